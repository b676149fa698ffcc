const DAY_MS = 24 * 60 * 60 * 1000;
const WEEKDAYS = {
  ko: [...'월화수목금토일'],
  en: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
};
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DAY_OFFSETS = {
  어제: -1,
  오늘: 0,
  내일: 1,
  모레: 2,
  yesterday: -1,
  today: 0,
  tomorrow: 1,
  'day after tomorrow': 2,
};
const WEEK_OFFSETS = {지난: -1, 이번: 0, 다음: 1, last: -1, this: 0, next: 1};

const addDays = (calendarDate, dayCount) =>
  new Date(Date.parse(calendarDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);

/** Weeks start on Monday. Without `week`, the nearest such day from `baseDate` on, or back with `isPast`. */
const resolveWeekday = ({week, weekday}, {today, baseDate, isPast}) => {
  const index = Math.max(
    WEEKDAYS.ko.indexOf(weekday),
    WEEKDAYS.en.indexOf(weekday.slice(0, 3)),
  );
  const getOffset = date => index - ((new Date(date).getUTCDay() + 6) % 7);
  if (week) {
    return addDays(today, getOffset(today) + 7 * WEEK_OFFSETS[week]);
  }
  const offset = getOffset(baseDate);
  return addDays(baseDate, isPast ? (offset - 7) % 7 : (offset + 7) % 7);
};

/** The first such day from `baseDate` on, or back with `isPast`. Undefined when no such day exists. */
const resolveMonthDay = ({month, day}, {baseDate, isPast}) => {
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3)) + 1;
  const suffix = [monthNumber, day]
    .map(part => `-${String(part).padStart(2, '0')}`)
    .join('');
  const year = Number(baseDate.slice(0, 4));
  return [year, year + (isPast ? -1 : 1)]
    .map(candidateYear => candidateYear + suffix)
    .filter(date => Date.parse(date) && addDays(date, 0) === date)
    .find(date => (isPast ? date <= baseDate : date >= baseDate));
};

const RULES = [
  [
    new RegExp(`(?<word>${Object.keys(DAY_OFFSETS).join('|')})`, 'g'),
    ({word}, {today}) => addDays(today, DAY_OFFSETS[word]),
  ],
  [
    /(?:(?<week>지난|이번|다음)\s*주?\s*)?(?<weekday>[월화수목금토일])요일/g,
    resolveWeekday,
  ],
  [
    /\b(?:(?<week>last|this|next)\s+(?:week\s+)?)?(?<weekday>(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/g,
    resolveWeekday,
  ],
  [/(?<month>\d{1,2})월\s*(?<day>\d{1,2})일/g, resolveMonthDay],
  [
    new RegExp(
      `\\b(?<month>${MONTHS.join('|')})[a-z]*\\.?\\s+(?<day>\\d{1,2})(?![\\d,]\\d|\\d)`,
      'g',
    ),
    resolveMonthDay,
  ],
];

/** The calendar dates that lowercase `text` names, in order. Each is resolved from the one before it. */
const parseDates = (text, {today, isPast}) => {
  const mentions = RULES.flatMap(([pattern, resolveDate]) =>
    [...text.matchAll(pattern)].map(match => ({match, resolveDate})),
  ).sort((first, second) => first.match.index - second.match.index);
  const dates = [];
  for (const {match, resolveDate} of mentions) {
    const baseDate = dates.at(-1) ?? today;
    const date = resolveDate(match.groups, {today, baseDate, isPast});
    if (date) {
      dates.push(date);
    }
  }
  return dates;
};

module.exports = {parseDates};
