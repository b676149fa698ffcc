const UPS_ROW = /^(Replacement UPS|전산실 무정전)/;
const BUDGET_ROW = /^(Operating budget|부서별 운영 예산)/;
const LONG_LINE = [
  'taemin.oh',
  'subin.lim',
  'doyun.kang',
  'nayeon.kwak',
  'jiwoo.kim',
  'minseo.jang',
  'seojun.yoon',
];

module.exports = {
  box: async ({phone, server, capture}) => {
    const {t} = phone;
    await phone.signIn();
    await phone.getControl(UPS_ROW).waitFor();
    await capture('box');
    await phone.tap(t('approval.boxes.drafted'), 'tab');
    await capture('box-drafted');
    server.addFault({
      route: 'GET /approvals$',
      delayMs: 1000,
      disconnect: true,
      count: Infinity,
    });
    await phone.tap(t('approval.boxes.completed'), 'tab');
    await capture('box-loading');
    await phone.waitForText(t('errors.unreachable.title'));
    await capture('box-error');
    server.clearFaults();
    await phone.tap(new RegExp(t('approval.boxes.pending')), 'tab');
    await phone.tap(t('approval.search.action'));
    await phone.fill(t('approval.search.placeholder'), 'xyz');
    await phone.waitForText(t('approval.empty.title'));
    await capture('search-empty');
    await phone.tap(t('approval.search.close'));
    server.submitDocument({});
    await phone.waitForText(t('common.notices.approval'));
    await capture('notice');
  },

  connection: async ({phone, server, capture}) => {
    server.updateSettings({modules: {board: false}});
    await phone.signIn();
    await phone.tap(phone.t('common.modules.board'), 'tab');
    await capture('module-disabled');
    await phone.tap(
      new RegExp(`^${phone.t('common.modules.approval')}`),
      'tab',
    );
    server.addFault({
      route: 'GET /approvals$',
      count: Infinity,
      status: 502,
      body: 'Bad gateway',
    });
    await phone.leaveAndReturn();
    await phone.waitForText(phone.t('common.refreshFailed'));
    await capture('refresh-failed');
    await phone.setConnected(false);
    await capture('offline-box');
    await phone.tap(UPS_ROW);
    await capture('offline-document');
    await phone.tap(phone.t('common.back'));
    server.serveKey('C');
    await phone.setConnected(true);
    await capture('untrusted');
  },

  document: async ({phone, server, capture}) => {
    const {t} = phone;
    server.updateSettings({policy: {reauthOnApproval: true}});
    await phone.signIn();
    await phone.tap(UPS_ROW);
    await capture('document');
    server.addFault({route: '/attachments/', delayMs: 5000});
    await phone.tap(/\.pdf/);
    await phone.page
      .getByText(t('approval.history.title'))
      .evaluate(element => element.scrollIntoView());
    await capture('document-end');
    await phone.tap(t('approval.reject.action'));
    await phone.waitForText(t('approval.reject.title'));
    await phone.tap(t('approval.reject.action'));
    await capture('reject');
    server.editDocument('ups', {fieldValues: {amount: '9120000'}});

    await phone.waitForText(t('errors.document_changed.title'));
    await capture('edited');
    await phone.tap(t('approval.approve.action'));
    await capture('approve');
    await phone.tap(t('approval.approve.action'));
    await capture('reauthentication');
    server.addFault({route: '/approve$', status: 500, body: 'Bad gateway'});
    await phone.enterPin();
    await phone.waitForText(t('errors.server_error.title'));
    await capture('approve-failed');
    await phone.tap(t('common.retry'));
    await phone.waitForText(t('approval.nextDocument', {remaining: 11}));
    await capture('approved');
  },

  longContent: async ({phone, server, capture}) => {
    const title = {
      ko: '장기 발전 계획에 따른 캠퍼스 시설 개선 '.repeat(9).trim(),
      en: 'Campus improvements under the long-term plan '.repeat(4).trim(),
    };
    const documentId = server.submitDocument({
      title,
      urgent: true,
      approverIds: LONG_LINE,
      attachmentIds: ['quotes'],
    });
    LONG_LINE.slice(0, 4).forEach(memberId =>
      server.actOnDocument({documentId, memberId, action: 'approve'}),
    );
    await phone.signIn();
    await capture('long-row');
    await phone.tap(new RegExp(title[phone.language]));
    await capture('long-document');
    await phone.tap(phone.t('common.back'));
    await phone.tap(BUDGET_ROW);
    await phone.tap(phone.t('common.body.expand'));
    await capture('full-screen-body');
  },

  batch: async ({phone, server, capture}) => {
    const {t} = phone;
    await phone.signIn();
    await phone.tap(t('approval.batch.start'));
    await phone.tap(UPS_ROW, 'checkbox');
    await capture('selection');
    await phone.tap(t('approval.batch.all'));
    await phone.tap(t('approval.batch.action', {total: 12}));
    await capture('batch-confirmation');
    server.addFault({
      route: '/printing/approve',
      status: 500,
      body: 'Bad gateway',
    });
    await phone.tap(t('approval.batch.confirm'));
    await phone.waitForText(t('approval.batch.retry'));
    await capture('batch-result');
    await phone.tap(t('common.done'));
    await phone.tap(/^(Printing and postage|학사 안내문)/);
    await phone.tap(t('approval.approve.action'));
    await phone.waitForText(t('approval.approve.title'));
    await phone.tap(t('approval.approve.action'));
    await phone.waitForText(t('approval.cleared.title'));
    await capture('last-approved');
    await phone.tap(t('approval.cleared.action'));
    await capture('box-cleared');
  },
};
