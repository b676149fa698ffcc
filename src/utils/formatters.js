const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const PLAIN_DECIMAL = /^(-?\d+)(?:\.(\d+))?$/;
const MAX_EXACT_DIGIT_COUNT = 15;
const DAY_MS = 24 * 60 * 60 * 1000;
const KILOBYTE = 1024;

const TIME = {hour: 'numeric', minute: '2-digit'};
const MONTH_DAY = {month: 'short', day: 'numeric'};
const FULL_DATE = {year: 'numeric', ...MONTH_DAY};

/** Reads `YYYY-MM-DD` as midnight UTC. Format the result in UTC, so that it never shifts. */
export const parseCalendarDate = calendarDate =>
  new Date(`${calendarDate}T00:00:00Z`);

export const formatAsCalendarDate = utcDate =>
  utcDate.toISOString().slice(0, 10);

export const isCalendarDate = text => {
  const date = parseCalendarDate(text);
  return (
    CALENDAR_DATE.test(text) &&
    !Number.isNaN(date.getTime()) &&
    formatAsCalendarDate(date) === text
  );
};

export const addCalendarDays = (calendarDate, dayCount) =>
  formatAsCalendarDate(
    new Date(parseCalendarDate(calendarDate).getTime() + dayCount * DAY_MS),
  );

/** Formatters for one locale and time zone. An `instant` is anything that `new Date` takes. */
export const createFormatters = (languageTag, timeZone) => {
  // Constructing an Intl formatter costs far more than using it.
  const dateFormats = new Map();
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: MAX_EXACT_DIGIT_COUNT,
  });

  const formatInstant = (instant, options, locale = languageTag) => {
    const key = locale + JSON.stringify(options);
    if (!dateFormats.has(key)) {
      dateFormats.set(
        key,
        new Intl.DateTimeFormat(locale, {timeZone, ...options}),
      );
    }
    return dateFormats.get(key).format(new Date(instant));
  };

  /** The calendar date of `instant` in the time zone. */
  const toCalendarDate = instant => {
    const [month, day, year] = formatInstant(
      instant,
      {year: 'numeric', month: '2-digit', day: '2-digit'},
      'en-US',
    ).split('/');
    return `${year}-${month}-${day}`;
  };

  /** Groups a plain decimal. Text that a Number cannot hold exactly stays as it is. */
  const formatNumber = text => {
    const [, integer, fraction = ''] = PLAIN_DECIMAL.exec(text) ?? [];
    return integer && integer.length + fraction.length <= MAX_EXACT_DIGIT_COUNT
      ? numberFormat.format(Number(text))
      : text;
  };

  return {
    timeZone,
    formatInstant,
    toCalendarDate,
    formatNumber,
    formatTime: instant => formatInstant(instant, TIME),
    formatMonthDay: instant => formatInstant(instant, MONTH_DAY),
    formatDateTime: instant => formatInstant(instant, {...FULL_DATE, ...TIME}),

    formatCalendarDate: (
      calendarDate,
      options = {...FULL_DATE, weekday: 'short'},
    ) =>
      isCalendarDate(calendarDate)
        ? formatInstant(parseCalendarDate(calendarDate), {
            ...options,
            timeZone: 'UTC',
          })
        : calendarDate,

    /** The time for today, `yesterdayLabel` for yesterday, and otherwise the date. */
    formatRecentInstant: (instant, now, yesterdayLabel) => {
      const [date, today] = [instant, now].map(toCalendarDate);
      if (date === today) {
        return formatInstant(instant, TIME);
      }
      if (date === addCalendarDays(today, -1)) {
        return yesterdayLabel;
      }
      return formatInstant(
        instant,
        date.slice(0, 4) === today.slice(0, 4) ? MONTH_DAY : FULL_DATE,
      );
    },

    formatFileSize: sizeBytes => {
      const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
      return kilobytes < KILOBYTE
        ? `${numberFormat.format(kilobytes)} KB`
        : `${numberFormat.format(Math.round((kilobytes / KILOBYTE) * 10) / 10)} MB`;
    },
  };
};

/** The display text of a template field's `value`. */
export const formatFieldValue = (formatters, {type, unit}, value) => {
  if (type === 'date') {
    return formatters.formatCalendarDate(value);
  }
  const text = type === 'number' ? formatters.formatNumber(value) : value;
  if (!unit) {
    return text;
  }
  return /^[가-힣%]/.test(unit) ? `${text}${unit}` : `${text} ${unit}`;
};
