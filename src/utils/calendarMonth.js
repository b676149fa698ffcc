import {
  addCalendarDays,
  formatAsCalendarDate,
  parseCalendarDate,
} from './formatters';
import {formatWithOffset, getDayStart} from './wallTime';

// A month is `YYYY-MM`. Calendar dates sort as strings.

const WEEK_LENGTH = 7;

/** Intl options that name a day, such as "Monday, January 11". */
export const DAY_TITLE_FORMAT = {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
};

export const getMonth = date => date.slice(0, 7);

export const addMonths = (month, monthCount) => {
  const firstDay = parseCalendarDate(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(formatAsCalendarDate(firstDay));
};

/** The calendar dates of each week that has a day in `month`, from Sunday to Saturday. */
export const listWeeks = month => {
  const firstDate = `${month}-01`;
  const weeks = [];
  let sunday = addCalendarDays(
    firstDate,
    -parseCalendarDate(firstDate).getUTCDay(),
  );
  while (getMonth(sunday) <= month) {
    weeks.push(
      Array.from({length: WEEK_LENGTH}, (_, dayIndex) =>
        addCalendarDays(sunday, dayIndex),
      ),
    );
    sunday = addCalendarDays(sunday, WEEK_LENGTH);
  }
  return weeks;
};

/** Turns consecutive `dates` into `{date, startTime, endTime}`. A day lasts 23 or 25 hours at a daylight-saving change. */
export const listDays = (formatters, dates) => {
  const boundaries = [...dates, addCalendarDays(dates.at(-1), 1)].map(date =>
    getDayStart(formatters, date),
  );
  return dates.map((date, index) => ({
    date,
    startTime: boundaries[index],
    endTime: boundaries[index + 1],
  }));
};

/** The API's range for `days`. It keeps the offset, since the server compares all-day events by the dates written in it. */
export const getRequestRange = (formatters, days) => ({
  from: formatWithOffset(formatters, days[0].startTime),
  to: formatWithOffset(formatters, days.at(-1).endTime),
});

// An end is exclusive, but an event with no duration still shows on the day of its start.
const overlaps = (start, end, dayStart, dayEnd) =>
  start < dayEnd && (end > dayStart || start >= dayStart);

const compareEntries = (first, second) =>
  Number(second.event.allDay) - Number(first.event.allDay) ||
  first.startTime - second.startTime ||
  first.endTime - second.endTime;

/**
 * Maps the date of each of `days` to its events: all-day events first, then by
 * start. It makes no Intl call, which on Hermes would be a native call per event.
 */
export const groupEventsByDate = (events, days) => {
  const entries = events
    .map(event => ({
      event,
      startTime: Date.parse(event.start),
      endTime: Date.parse(event.end),
    }))
    .sort(compareEntries);
  return new Map(
    days.map(day => {
      const nextDate = addCalendarDays(day.date, 1);
      const dayEntries = entries.filter(({event, startTime, endTime}) =>
        event.allDay
          ? overlaps(event.start, event.end, day.date, nextDate)
          : overlaps(startTime, endTime, day.startTime, day.endTime),
      );
      return [day.date, dayEntries.map(({event}) => event)];
    }),
  );
};
