const fs = require('node:fs');
const {startPreviewServer} = require('../../dev/preview/startPreviewServer');
const {launchChromium} = require('../../tools/browser/launchChromium');
const {openPhone} = require('../../tools/browser/openPhone');
const {BUNDLE_PATH} = require('./bundlePath');

/** Registers the hooks that give each test a reset mock server (`preview.server`) and `preview.openPhone(options)`. */
const setUpBrowser = () => {
  let browser;
  let previewServer;
  const preview = {
    openPhone: options => openPhone(browser, previewServer.url, options),
  };

  beforeAll(async () => {
    previewServer = await startPreviewServer({
      bundleCode: fs.readFileSync(BUNDLE_PATH, 'utf8'),
    });
    preview.server = previewServer.mockServer;
    browser = await launchChromium();
  });

  beforeEach(() => preview.server.reset());

  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );

  afterAll(async () => {
    await browser.close();
    await previewServer.close();
  });

  return preview;
};

module.exports = {setUpBrowser};
