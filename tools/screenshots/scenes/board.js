const openBoards = phone => phone.tap(phone.t('common.modules.board'), 'tab');

module.exports = {
  read: async ({phone, capture}) => {
    const {t} = phone;
    await phone.signIn();
    await openBoards(phone);
    await phone.getControl(/^(Suggestions|제안 게시판)/).waitFor();
    await capture('boards');
    await phone.tap(/^(Suggestions|제안 게시판)/);
    await phone.waitForText(t('board.noPosts.title'));
    await capture('no-posts');
    await phone.tap(t('common.back'));
    await phone.tap(/^(Announcements|공지사항)/);
    await phone.waitForText(t('board.pinned'));
    await capture('posts');
    await phone.tap(/spending guidelines|집행 지침/);
    await phone.waitForText(t('common.attachments.title'));
    await capture('post');
    await phone.tap(t('common.back'));
    await phone.setConnected(false);
    await capture('offline');
  },

  states: async ({phone, server, capture}) => {
    const {t} = phone;
    server.getOrganization().boards.clear();
    server.addFault({
      route: 'GET /boards$',
      status: 502,
      body: 'Bad Gateway',
      count: Infinity,
    });
    await phone.signIn();
    await openBoards(phone);
    await phone.waitForText(t('errors.server_error.title'));
    await capture('error');
    server.clearFaults();
    await phone.tap(t('common.retry'));
    await phone.waitForText(t('board.noBoards.title'));
    await capture('no-boards');
    server.updateSettings({modules: {board: false}});
    await phone.leaveAndReturn();
    await phone.waitForText(t('common.moduleDisabled.title'));
    await capture('disabled');
  },
};
