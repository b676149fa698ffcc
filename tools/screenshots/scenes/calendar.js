const TITLES = {
  editable: {en: /Budget review/, ko: /예산 검토/},
  readOnly: {en: /Weekly directors/, ko: /주간 처장 회의/},
};
const LONG_TITLE = {
  en: 'Joint review of the undergraduate curriculum reform with the colleges of engineering, humanities and natural sciences',
  ko: '공과대학·인문대학·자연과학대학 학부 교육과정 개편안 합동 검토 및 다음 학년도 교원 충원 계획 수립을 위한 확대 회의',
};

const openCalendar = async phone => {
  await phone.signIn();
  await phone.tap(phone.t('common.modules.calendar'), 'tab');
};

const tapField = (phone, key) =>
  phone.tap(new RegExp(`^${phone.t(`calendar.form.${key}`)},`));

module.exports = {
  month: async ({phone, server, capture}) => {
    const {t, language} = phone;
    await openCalendar(phone);
    await phone.waitForText(TITLES.editable[language]);
    await capture('month');
    await phone.tap(TITLES.readOnly[language]);
    await capture('read-only');
    await phone.tap(t('common.back'));
    await phone.setConnected(false);
    await capture('offline');
    await phone.tap(TITLES.editable[language]);
    await capture('form-offline');
    await phone.tap(t('common.close'));
    server.clearCalendarEvents();
    await phone.setConnected(true);
    await phone.waitForText(t('calendar.empty.all'));
    await capture('empty');
    server.addFault({
      route: 'GET /calendar',
      delayMs: 2000,
      status: 500,
      code: 'server_error',
    });
    await phone.tap(t('calendar.nextMonth'));
    await capture('loading');
    await phone.waitForText(t('errors.server_error.title'));
    await capture('error');
  },

  form: async ({phone, server, capture}) => {
    const {t, language} = phone;
    await openCalendar(phone);
    await phone.tap(t('calendar.newEvent'));
    await capture('new');
    await tapField(phone, 'scope');
    await capture('scope');
    await phone.tap(t('calendar.scopes.department'), 'radio');
    await tapField(phone, 'endDate');
    await phone.fill('date picker', '2020-01-01');
    await capture('date-picker');
    await phone.tap(t('common.done'));
    await phone.tap(t('calendar.form.save'));
    await capture('invalid');
    await phone.tap(t('common.close'));
    await capture('discard');
    await phone.tap(t('calendar.discard.action'));

    await phone.tap(TITLES.editable[language]);
    await phone.fill(t('calendar.form.title'), LONG_TITLE[language]);
    await phone.tap(t('calendar.allDay'), 'switch');
    server.addFault({
      route: 'PUT /calendar',
      status: 500,
      code: 'server_error',
    });
    await phone.tap(t('calendar.form.save'));
    await phone.waitForText(t('errors.server_error.title'));
    await capture('save-failed');
    await phone.tap(t('calendar.form.save'));
    await phone.waitForText(t('calendar.form.saved'));
    await capture('saved');
    await phone.tap(new RegExp(LONG_TITLE[language]));
    await phone.tap(t('calendar.delete.action'));
    await capture('delete');
  },
};
