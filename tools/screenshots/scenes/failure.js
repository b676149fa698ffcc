module.exports = {
  launch: async ({phone, capture}) => {
    // The preview assigns window.platform before the app first reads the keychain.
    await phone.page.addInitScript(() =>
      Object.defineProperty(window, 'platform', {
        set: platform => {
          platform.secureStore.getItem = () =>
            Promise.reject(new Error('Simulated keychain failure'));
        },
      }),
    );
    await phone.page.reload();
    await phone.waitForText(phone.t('common.launchFailure.title'));
    await capture('launch');
  },

  render: async ({phone, capture}) => {
    await phone.signIn();
    await phone.page.evaluate(() => {
      window.platform.WebView = () => {
        throw new Error('Simulated render failure');
      };
    });
    await phone.tap(/UPS|무정전/);
    await phone.waitForText(phone.t('common.crash.title'));
    await capture('render');
  },
};
