const DRAFTER_ID = 'seoyeon.lee';
const TEXTS = {
  en: {
    leave: /^Leave request/,
    trip: /^Business trip/,
    leaveType: /^Leave type,/,
    halfDay: 'Half day (afternoon)',
    dates: [/^Start date,/, /^End date,/],
    title: 'Half day on Friday, January 15',
    tripTitle: 'Admissions fair in Daegu',
    body: 'Hospital appointment.',
    rejected: /^Reprint of the admissions brochure/,
    saved: /^Banners for the open day/,
    vague: 'I need a day off',
  },
  ko: {
    leave: /^휴가 신청서/,
    trip: /^출장 신청서/,
    leaveType: /^휴가 종류,/,
    halfDay: '오후 반차',
    dates: [/^시작일,/, /^종료일,/],
    title: '1월 15일 금요일 오후 반차',
    tripTitle: '대구 입학 박람회',
    body: '병원 진료가 있습니다.',
    rejected: /^모집 요강 추가 인쇄비/,
    saved: /^입학 설명회 현수막 제작/,
    vague: '휴가 쓰고 싶어요',
  },
};

const attachFiles = async (phone, files) => {
  await phone.page.evaluate(descriptions => {
    window.platform.filePicker.chooseFiles = async () =>
      descriptions.map(file => ({...file, bytes: new Uint8Array(64)}));
  }, files);
  await phone.tap(phone.t('draft.attachments.sources.pickFiles'));
};

const scrollToEnd = async ({page}) => {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 3000);
};

const openOwnDocument = async (phone, title) => {
  await phone.signIn(DRAFTER_ID);
  await phone.tap(phone.t('approval.boxes.drafted'), 'tab');
  await phone.tap(title);
};

module.exports = {
  form: async ({phone, server, capture}) => {
    const {t} = phone;
    const texts = TEXTS[phone.language];
    await phone.signIn(DRAFTER_ID);
    await phone.tap(t('approval.newDraft'));
    await phone.tap(texts.trip);
    await phone.fill(t('draft.form.title'), texts.tripTitle);
    await phone.tap(t('draft.submit.action'));
    await capture('form-errors');
    await phone.tap(t('common.back'));
    await capture('list');
    await phone.tap(texts.leave);
    await phone.fill(t('draft.form.title'), texts.title);
    await phone.tap(texts.leaveType);
    await capture('options');
    await phone.tap(texts.halfDay, 'radio');
    for (const date of texts.dates) {
      await phone.tap(date);
      await phone.fill('date picker', '2027-01-15');
      await phone.tap(t('common.done'));
    }
    await phone.fill(t('common.body.title'), texts.body);
    await capture('form');
    await phone.tap(t('draft.attachments.addLabel'));
    await capture('attachment-sources');
    server.addFault({
      route: 'POST /attachments',
      status: 500,
      code: 'server_error',
    });
    server.addFault({route: 'POST /attachments', delayMs: 2500});
    await attachFiles(phone, [
      {name: 'appointment.pdf', sizeBytes: 186000},
      {name: '진단서(최종).hwp', sizeBytes: 2400000},
      {name: 'scan.zip', sizeBytes: 30000000},
    ]);
    await phone.waitForText(t('draft.attachments.refused'));
    await scrollToEnd(phone);
    await capture('attachments');
    await phone.tap(t('draft.submit.action'));
    await capture('confirmation');
    server.addFault({route: 'POST /approvals', dropResponse: true, count: 3});
    await phone.tap(t('draft.submit.action'));
    await phone.waitForText(t('errors.unreachable.title'));
    await capture('submit-failed');
    server.clearFaults();
    await phone.fill(t('common.body.title'), texts.tripTitle);
    await phone.tap(t('common.retry'));
    await phone.waitForText(t('draft.conflicts.already_submitted.title'));
    await capture('conflict');
    await phone.tap(t('draft.discard.action'));
    await capture('discard');
  },

  offline: async ({phone, capture}) => {
    const {t} = phone;
    await phone.signIn(DRAFTER_ID);
    await phone.tap(t('approval.newDraft'));
    await phone.getControl(TEXTS[phone.language].trip).waitFor();
    await phone.setConnected(false);
    await capture('list-offline');
    await phone.tap(TEXTS[phone.language].trip);
    await phone.page.evaluate(() =>
      window.platform.keyValueStore.failOnce('setItem', 'drafts'),
    );
    await phone.fill(t('draft.form.title'), TEXTS[phone.language].tripTitle);
    await capture('form-offline');
  },

  listError: async ({phone, server, capture}) => {
    server.addFault({
      route: 'GET /templates',
      status: 500,
      code: 'server_error',
      count: Infinity,
    });
    await phone.signIn(DRAFTER_ID);
    await phone.tap(phone.t('approval.newDraft'));
    await phone.waitForText(phone.t('errors.server_error.title'));
    await capture('list-error');
  },

  redraft: async ({phone, server, capture}) => {
    const {fields} = server.getOrganization().templates[2];
    server.updateTemplate('expense', {fields: fields.slice(0, 2)});
    await openOwnDocument(phone, TEXTS[phone.language].rejected);
    await capture('rejected');
    await phone.tap(phone.t('draft.redraft'));
    await capture('redraft');
  },

  limits: async ({phone, server, capture}) => {
    const {t} = phone;
    for (const {line} of server.getOrganization().documents.values()) {
      line.forEach(step => Object.assign(step, {order: 1}));
    }
    await openOwnDocument(phone, TEXTS[phone.language].rejected);
    await phone.tap(t('draft.redraft'));
    await capture('simplified-line');
    await phone.fill(t('common.body.title'), '가나다 '.repeat(150000));
    await phone.waitForText(t('draft.oversized.title'));
    await capture('oversized');
  },

  saved: async ({phone, capture}) => {
    await openOwnDocument(phone, TEXTS[phone.language].saved);
    await capture('saved');
    await phone.tap(phone.t('draft.editAndSubmit'));
    await capture('saved-form');
  },

  assistant: async ({phone, capture}) => {
    const {t} = phone;
    const sendRequest = async text => {
      await phone.fill(t('draft.assistant.inputLabel'), text);
      await phone.tap(t('draft.assistant.send'));
    };
    await phone.signIn(DRAFTER_ID);
    await phone.tap(t('approval.newDraft'));
    await sendRequest(t('draft.assistant.examples.leave'));
    await phone.waitForText(t('draft.assistant.check'));
    await capture('assistant');
    await sendRequest(TEXTS[phone.language].vague);
    await capture('assistant-incomplete');
    await sendRequest('Hello');
    await capture('assistant-examples');
  },
};
