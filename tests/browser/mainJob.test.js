const {setUpBrowser} = require('./setUpBrowser');

const preview = setUpBrowser();

it('goes from a fresh install to an approved document without a console error', async () => {
  const phone = await preview.openPhone();

  await phone.signIn();
  await phone.tap(/Replacement UPS units/);
  await phone.tap('Approve');
  await phone.fill('Comment (optional)', 'Go ahead');
  await phone.tap('Approve');
  await phone.waitForText('Next document (11)');

  expect(preview.server.getDocument('ups').line[1]).toMatchObject({
    state: 'approved',
    comment: 'Go ahead',
  });
  expect(phone.consoleErrors).toEqual([]);
});
