const {createLocalizedText} = require('../localize');
const {parseDates} = require('./parseDates');

const CONFIDENT = 0.92;
const UNSURE = 0.5;
// The rules read no duration, short range or doubt, so these words lower the confidence.
const UNHANDLED_WORDS =
  /maybe|perhaps|sometime|\bor\b|\bnot\b|cancel|\b(days|weeks?)\b|\d\s*[-~]\s*\d|아마|쯤|또는|취소|일간|동안|이틀|사흘|\d박|부터\s*\d+일/;

// Each pattern selects the option with this English name.
const LEAVE_TYPES = [
  ['Half day (afternoon)', /afternoon|오후/],
  ['Half day (morning)', /morning|오전/],
  ['Sick leave', /sick|병가/],
  ['Family event', /wedding|funeral|family|경조/],
  ['Annual leave', /^(?!.*(half|반차))/],
];
const ACCOUNTS = [
  ['Printing', /print|인쇄/],
  ['Books and journals', /book|journal|도서/],
  ['Events', /event|catering|행사/],
  ['Office supplies', /supplies|stationery|사무용품/],
  ['Travel', /travel|trip|taxi|train|여비|출장비|교통비|택시/],
  ['Facility maintenance', /repair|maintenance|수리|유지보수/],
];
const CITIES = [
  {ko: '서울', en: 'Seoul'},
  {ko: '부산', en: 'Busan'},
  {ko: '대구', en: 'Daegu'},
  {ko: '인천', en: 'Incheon'},
  {ko: '광주', en: 'Gwangju'},
  {ko: '대전', en: 'Daejeon'},
  {ko: '울산', en: 'Ulsan'},
  {ko: '세종', en: 'Sejong'},
  {ko: '제주', en: 'Jeju'},
];

const findOption = (template, key, rules, text) => {
  const [name] = rules.find(([, pattern]) => pattern.test(text)) ?? [];
  return template.fields
    .find(field => field.key === key)
    ?.options.find(option => option.en === name);
};

/** Reads amounts such as `45,000 won`, `₩45000` and `4만 5천원`. */
const parseAmount = text => {
  const compactText = text.replace(/,|(?<=[만천₩])\s+|\s+(?=원|won|krw)/g, '');
  const [, tenThousands = 0, thousands = 0, units = 0] =
    /₩(?:([\d.]+)만)?(?:(\d+)천)?(\d+)?/.exec(compactText) ??
    /(?=\d)(?:([\d.]+)만)?(?:(\d+)천)?(\d+)?(?:원|won|krw)/.exec(compactText) ??
    [];
  const amount = tenThousands * 10000 + thousands * 1000 + Number(units);
  return amount > 0 ? String(Math.round(amount)) : undefined;
};

const createTitle = (subject, date) =>
  createLocalizedText(language => {
    if (!date) {
      return subject[language];
    }
    const dateText = new Date(date).toLocaleDateString(language, {
      timeZone: 'UTC',
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    });
    return language === 'ko'
      ? `${dateText} ${subject.ko}`
      : `${subject.en} on ${dateText}`;
  });

const proposeLeave = (template, text, dates) => {
  const leaveType = findOption(template, 'leaveType', LEAVE_TYPES, text);
  return {
    subject: leaveType ?? template.name,
    fieldValues: {leaveType, startDate: dates[0], endDate: dates.at(-1)},
  };
};

const proposeTrip = (template, text, dates) => {
  const destination = CITIES.find(
    ({ko, en}) => text.includes(ko) || text.includes(en.toLowerCase()),
  );
  return {
    subject: destination
      ? {ko: `${destination.ko} 출장`, en: `Trip to ${destination.en}`}
      : template.name,
    fieldValues: {
      destination,
      startDate: dates[0],
      endDate: dates.at(-1),
      amount: parseAmount(text),
    },
  };
};

const proposeExpense = (template, text, dates) => {
  const account = findOption(template, 'account', ACCOUNTS, text);
  return {
    subject: account
      ? {ko: `${account.ko} 지출`, en: `${account.en} expense`}
      : template.name,
    fieldValues: {amount: parseAmount(text), account, paymentDate: dates[0]},
  };
};

const INTENTS = [
  {
    templateId: 'expense',
    pattern: /expense|reimburs|spent|paid|지출|정산/,
    propose: proposeExpense,
    isPast: true,
  },
  {templateId: 'trip', pattern: /\btrip\b|출장/, propose: proposeTrip},
  {
    templateId: 'leave',
    pattern: /\b(leave|off|vacation|half.day)\b|휴가|연차|반차|병가/,
    propose: proposeLeave,
  },
];

/** The proposal for a request in Korean or English, or null when no rule matches it. */
const createProposal = (templates, {requestText, localDate}) => {
  const text = requestText.normalize('NFKC').toLowerCase();
  const intent = INTENTS.find(({pattern}) => pattern.test(text));
  const template = templates.find(({id}) => id === intent?.templateId);
  if (!template) {
    return null;
  }
  const dates = parseDates(text, {today: localDate, isPast: intent.isPast});
  const {subject, fieldValues} = intent.propose(template, text, dates);
  return {
    requestText,
    templateId: template.id,
    title: createTitle(subject, dates[0]),
    fieldValues,
    confidence:
      dates.length > 0 && !UNHANDLED_WORDS.test(text) ? CONFIDENT : UNSURE,
  };
};

module.exports = {createProposal};
