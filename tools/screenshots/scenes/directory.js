const NAMES = {
  en: {
    planning: 'Planning',
    finance: 'Finance',
    hana: 'Hana Jung',
    haneul: 'Haneul Seo',
    rowoon: 'Rowoon Chae',
    taemin: 'Taemin Oh',
    jiwoo: 'Jiwoo Kim',
  },
  ko: {
    planning: '기획처',
    finance: '재무팀',
    hana: '정하나',
    haneul: '서하늘',
    rowoon: '채로운',
    taemin: '오태민',
    jiwoo: '김지우',
  },
};

const tapRow = (phone, name, role) => phone.tap(new RegExp(`^${name},`), role);

const searchMembers = (phone, text) =>
  phone.fill(phone.t('directory.search'), text);

const openContacts = async phone => {
  await phone.signIn();
  await phone.tap(phone.t('common.modules.contacts'), 'tab');
};

const openForm = async (phone, templateName) => {
  await phone.signIn('seoyeon.lee');
  await phone.tap(phone.t('approval.newDraft'));
  await tapRow(phone, templateName);
};

module.exports = {
  picker: async ({phone, capture}) => {
    const {t} = phone;
    const names = NAMES[phone.language];
    await openForm(phone, '(Leave request|휴가 신청서)');
    await phone.tap(t('draft.line.edit'));
    await capture('picker');
    await searchMembers(phone, names.finance);
    await tapRow(phone, names.hana, 'checkbox');
    await capture('picker-search');
    await phone.tap(t('common.close'));
    await capture('picker-discard');
  },

  pickerOffline: async ({phone, capture}) => {
    const {t} = phone;
    const names = NAMES[phone.language];
    await openForm(phone, '(Leave request|휴가 신청서)');
    await phone.setConnected(false);
    await phone.tap(t('draft.line.edit'));
    await phone.tap(t('directory.picker.remove', {name: names.taemin}));
    await phone.tap(t('directory.picker.remove', {name: names.jiwoo}));
    await capture('picker-offline');
  },

  pickerLongLine: async ({phone, server, capture}) => {
    server.addLargeTemplate({fieldCount: 0, stepCount: 20});
    await openForm(phone, '(Large form|대형 양식)');
    await phone.tap(phone.t('draft.line.edit'));
    await capture('picker-long-line');
  },

  contacts: async ({phone, capture}) => {
    const {t} = phone;
    const names = NAMES[phone.language];
    await openContacts(phone);
    await capture('chart');
    await searchMembers(phone, names.finance);
    await phone.waitForText(names.hana);
    await capture('search');
    await tapRow(phone, names.hana);
    await capture('card');
    await phone.tap(t('common.close'));
    await searchMembers(phone, names.haneul);
    await tapRow(phone, names.haneul);
    await capture('card-mail-only');
    await phone.tap(t('common.close'));
    await searchMembers(phone, names.rowoon);
    await tapRow(phone, names.rowoon);
    await capture('card-no-details');
    await phone.tap(t('common.close'));
    await searchMembers(phone, 'zzz');
    await phone.waitForText(t('directory.noMatches.title'));
    await capture('search-empty');
    await phone.tap(t('common.clear'));
    await phone.setConnected(false);
    await tapRow(phone, names.planning);
    await capture('offline');
  },

  contactStates: async ({phone, server, capture}) => {
    const {t} = phone;
    let releaseRequest;
    server.addFault({
      route: 'GET /departments',
      status: 500,
      holdRequestUntil: new Promise(resolve => {
        releaseRequest = resolve;
      }),
    });
    await openContacts(phone);
    await capture('loading');
    releaseRequest();
    await capture('error');
    server.addFault({
      route: 'GET /departments',
      rewriteBody: () => ({items: []}),
    });
    await phone.tap(t('common.retry'));
    await capture('empty');
  },

  largeOrganization: async ({phone, server, capture}) => {
    server.addMembers({memberCount: 50000, departmentCount: 2000});
    await openContacts(phone);
    await tapRow(phone, '(Research Support 1|연구지원1팀)');
    await phone
      .getControl(phone.t('directory.showMore', {total: 5}))
      .evaluate(button => button.scrollIntoView({block: 'center'}));
    await capture('show-more');
  },
};
