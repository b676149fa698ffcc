const {setUpBrowser} = require('./setUpBrowser');

const preview = setUpBrowser();

it('scrolls a long form to its first error', async () => {
  preview.server.addLargeTemplate({fieldCount: 60, stepCount: 20});
  const phone = await preview.openPhone();
  await phone.signIn();
  await phone.tap('New draft');
  await phone.tap(/^Large form/);
  await phone.fill('Field 30', 'x');
  await phone.fill('Field 58', 'x');
  await phone.fill('Title', 'Inventory');

  await phone.tap('Submit');

  const input = await phone.page
    .getByLabel('Field 30', {exact: true})
    .elementHandle();
  const isNearTop = await phone.page.waitForFunction(element => {
    const {top} = element.getBoundingClientRect();
    return top > 0 && top < 200;
  }, input);
  expect(await isNearTop.jsonValue()).toBe(true);
});
