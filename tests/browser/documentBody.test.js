const {setUpBrowser} = require('./setUpBrowser');

const preview = setUpBrowser();

const openBody = async title => {
  const phone = await preview.openPhone({width: 360});
  await phone.signIn();
  await phone.tap(title);
  return {phone, body: phone.page.frameLocator('iframe')};
};

it('scrolls a 900 px table with merged cells to its last column on a 360 wide screen', async () => {
  const {body} = await openBody(/Operating budget/);
  const lastCell = body.getByText('Higher subscription fees');

  await lastCell.scrollIntoViewIfNeeded();

  const {x, width} = await lastCell.boundingBox();
  expect(x).toBeGreaterThanOrEqual(0);
  expect(x + width).toBeLessThanOrEqual(360);
});

it('gives the body the height of its content', async () => {
  preview.server.editDocument('ups', {
    bodyHtml: '<div style="height:700px">Tall</div>',
  });
  const {phone} = await openBody(/Replacement UPS/);

  const height = await phone.page.waitForFunction(
    () =>
      document.querySelector('iframe').offsetHeight > 120 &&
      document.querySelector('iframe').offsetHeight,
  );

  expect(await height.jsonValue()).toBe(700);
});
