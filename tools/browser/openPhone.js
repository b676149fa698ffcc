const {TEST_PASSWORD} = require('../../dev/mock-server/testAccounts');

const TEST_PIN = '135790';
const SAFE_AREA_INSETS = {top: 47, bottom: 24};
const LANGUAGE_TAGS = {en: 'en-US', ko: 'ko-KR'};
// react-native-modal and React Navigation register a BackHandler, which only Android has.
const RENDERER_LIMITATION = /BackHandler is not supported on web/;

/** Looks up a key such as `auth.signIn.submit` in the app's strings. */
const createTranslator =
  language =>
  (key, values = {}) => {
    const [namespace, ...segments] = key.split('.');
    const text = segments.reduce(
      (node, segment) => node[segment],
      require(`../../src/i18n/${language}/${namespace}.json`),
    );
    return text.replace(/{{(\w+)}}/g, (placeholder, name) => values[name]);
  };

/** Opens the preview at `url` as a fresh install on a phone-sized page, and returns ways to drive it. */
const openPhone = async (
  browser,
  url,
  {
    language = 'en',
    colorScheme = 'light',
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    initScript,
  } = {},
) => {
  const context = await browser.newContext({
    viewport: {width, height},
    locale: LANGUAGE_TAGS[language],
    timezoneId: 'Asia/Seoul',
    colorScheme,
    deviceScaleFactor,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const consoleErrors = [];
  const t = createTranslator(language);
  page.on('pageerror', error => consoleErrors.push(error.message));
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      !RENDERER_LIMITATION.test(message.text()) &&
      consoleErrors.push(message.text()),
  );
  // Older versions of Chromium lack this command, and then draw no safe area.
  await devTools
    .send('Emulation.setSafeAreaInsetsOverride', {insets: SAFE_AREA_INSETS})
    .catch(() => {});
  if (initScript) {
    await page.addInitScript(initScript);
  }
  await page.goto(`${url}/app.html`);

  const phone = {
    page,
    devTools,
    consoleErrors,
    language,
    t,
    close: () => context.close(),

    /** The last match is the one in an open sheet. A string `name` matches exactly. */
    getControl: (name, role = 'button') =>
      page.getByRole(role, {name, exact: true}).last(),
    tap: (name, role) => phone.getControl(name, role).click(),
    fill: (label, text) =>
      page
        .getByLabel(label, {exact: true})
        .filter({visible: true})
        .last()
        .fill(text),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).first().waitFor(),
    enterPin: (pin = TEST_PIN) => phone.fill(t('auth.pin.label'), pin),

    /** Sends the app to the background and back, which makes it read the server's settings again. */
    leaveAndReturn: () =>
      page.evaluate(() =>
        ['background', 'active'].forEach(window.platform.appState.setState),
      ),
    setConnected: isConnected =>
      page.evaluate(
        value => window.platform.networkStatus.setConnected(value),
        isConnected,
      ),

    connect: async (code = 'HANUL') => {
      await phone.fill(t('auth.setup.addressLabel'), code);
      await phone.tap(t('auth.setup.connect'));
      await phone.tap(t('auth.setup.trust'));
    },

    submitCredentials: async (userId, password = TEST_PASSWORD) => {
      await phone.fill(t('auth.signIn.userId'), userId);
      await phone.fill(t('auth.signIn.password'), password);
      await phone.tap(t('auth.signIn.submit'));
    },

    createPin: async () => {
      await phone.waitForText(t('auth.pin.create'));
      await phone.enterPin();
      await phone.waitForText(t('auth.pin.confirm'));
      await phone.enterPin();
    },

    /** Goes from a fresh install to Home. */
    signIn: async (userId = 'jiwoo.kim') => {
      await phone.connect();
      await phone.submitCredentials(userId);
      await phone.createPin();
      await phone.getControl(t('settings.title')).waitFor();
    },
  };
  return phone;
};

module.exports = {openPhone, TEST_PIN};
