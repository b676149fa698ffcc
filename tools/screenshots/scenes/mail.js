const openInbox = phone =>
  phone.tap(new RegExp(`^${phone.t('common.modules.mail')}`), 'tab');

module.exports = {
  read: async ({phone, server, capture}) => {
    const {t} = phone;
    await phone.signIn();
    await openInbox(phone);
    await capture('inbox');
    await phone.tap(/Budget, second round|2차 예산 조정/);
    await phone.waitForText(t('common.attachments.title'));
    await capture('message');
    await phone.tap(t('common.back'));
    await phone.tap(/Tax settlement|연말정산/);
    await phone.getControl(new RegExp(`^${t('mail.to')},`)).waitFor();
    await capture('recipients-collapsed');
    await phone.tap(new RegExp(`^${t('mail.to')},`));
    await capture('recipients-expanded');
    await phone.tap(t('common.back'));
    server.deliverMail({
      senderId: 'international',
      subject: {
        ko: '해외 자매대학 교환학생 파견 및 초청 프로그램 운영 결과 보고 '.repeat(
          5,
        ),
        en: 'Report on the exchange programs with our partner universities '.repeat(
          3,
        ),
      },
    });
    await phone.waitForText(t('common.notices.mail'));
    await capture('new-mail');
    await phone.tap(t('common.notices.open'));
    await capture('long-subject');
    await phone.tap(t('common.back'));
    await phone.setConnected(false);
    await capture('offline');
    await phone.tap(/Library committee|운영위원회/);
    await capture('message-offline');
  },

  states: async ({phone, server, capture}) => {
    server.addFault({
      route: 'GET /mail$',
      status: 502,
      body: 'Bad Gateway',
      count: Infinity,
    });
    await phone.signIn('haneul.seo');
    await openInbox(phone);
    await phone.waitForText(phone.t('errors.server_error.title'));
    await capture('error');
    server.clearFaults();
    server.addFault({route: 'GET /mail$', delayMs: 2000});
    await phone.tap(phone.t('common.retry'));
    await capture('loading');
    await phone.waitForText(phone.t('mail.empty.title'));
    await capture('empty');
  },
};
