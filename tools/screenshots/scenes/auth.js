module.exports = {
  firstRun: async ({phone, capture}) => {
    const {t} = phone;
    await capture('setup');
    await phone.fill(
      t('auth.setup.addressLabel'),
      'http://groupware.hanul.example',
    );
    await phone.tap(t('auth.setup.connect'));
    await capture('setup-error');
    await phone.fill(t('auth.setup.addressLabel'), 'HANUL');
    await phone.tap(t('auth.setup.connect'));
    await phone.waitForText(t('auth.setup.confirmTitle'));
    await capture('confirmation');
    await phone.tap(t('auth.setup.trust'));
    await phone.submitCredentials('jiwoo.kim', 'wrong-password');
    await capture('sign-in-error');
    await phone.tap(t('auth.signIn.help'));
    await capture('sign-in-help');
    await phone.tap(t('common.close'));
    await phone.page.evaluate(() =>
      window.platform.biometrics.setType('fingerprint'),
    );
    await phone.submitCredentials('jiwoo.kim');
    await phone.enterPin('123456');
    await capture('pin-refused');
    await phone.createPin();
    await phone.waitForText(t('auth.biometrics.offer'));
    await capture('biometric-offer');
    await phone.tap(t('auth.biometrics.turnOn'));
    await phone.getControl(t('settings.title')).waitFor();
    await phone.page.reload();
    await phone.enterPin('135');
    await capture('lock');
    await phone.tap(t('auth.pin.forgot'));
    await capture('forgot-pin');
    await phone.tap(t('auth.pin.signInAgain'));
    await capture('session-ended');
  },

  twoFactor: async ({phone, capture}) => {
    await phone.connect('SAEBOM');
    await phone.submitCredentials('jiwoo.kim');
    await phone.fill(phone.t('auth.twoFactor.code'), '000000');
    await phone.waitForText(phone.t('errors.invalid_code.title'));
    await phone.fill(phone.t('auth.twoFactor.code'), '481');
    await capture('two-factor');
  },

  settings: async ({phone, capture}) => {
    const {t} = phone;
    await phone.signIn();
    await phone.page.evaluate(() =>
      window.platform.biometrics.setType('fingerprint'),
    );
    await phone.leaveAndReturn();
    await phone.tap(t('settings.title'));
    await capture('settings');
    await phone.tap(t('settings.changePin'));
    await capture('change-pin');
    await phone.tap(t('common.cancel'));
    await phone.tap(new RegExp(t('settings.language')));
    await capture('language');
    await phone.tap(t('common.close'));
    await phone.tap(t('settings.signOut'));
    await capture('sign-out');
  },
};
