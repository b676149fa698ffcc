import {addCalendarDays} from './formatters';
import {
  formatWithOffset,
  parseWallTime,
  toTimestamp,
  toUtcWallTime,
  toWallTime,
} from './wallTime';

// The form edits a period, `{allDay, start, end}`, whose start and end are wall times.
// An all-day period includes its end date, and keeps its times for when All day is turned off.

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
const LAST_HOUR = 23;

const addDuration = (wallTime, durationMs) =>
  toUtcWallTime(parseWallTime(wallTime) + durationMs);

/** One hour on `date`: from the next full hour if that is today, and otherwise from 09:00. */
export const createDefaultPeriod = (formatters, date, now) => {
  const currentWallTime = toWallTime(formatters, now);
  const nextHour = Math.min(
    Number(currentWallTime.time.slice(0, 2)) + 1,
    LAST_HOUR,
  );
  const start = {
    date,
    time:
      date === currentWallTime.date
        ? `${String(nextHour).padStart(2, '0')}:00`
        : DEFAULT_START_TIME,
  };
  return {allDay: false, start, end: addDuration(start, HOUR_MS)};
};

/** The first and the last calendar date on which `event` shows. */
export const getEventDates = (formatters, {allDay, start, end}) => {
  const [firstDate, lastDate] = allDay
    ? [start, addCalendarDays(end, -1)]
    : [start, Date.parse(end) - 1].map(formatters.toCalendarDate);
  return {firstDate, lastDate: lastDate < firstDate ? firstDate : lastDate};
};

/** `preferredDate` if `event` shows on it, and otherwise the event's first date. */
export const findDateOfEvent = (formatters, event, preferredDate) => {
  const {firstDate, lastDate} = getEventDates(formatters, event);
  return firstDate <= preferredDate && preferredDate <= lastDate
    ? preferredDate
    : firstDate;
};

export const toPeriod = (formatters, event) => {
  if (!event.allDay) {
    return {
      allDay: false,
      start: toWallTime(formatters, event.start),
      end: toWallTime(formatters, event.end),
    };
  }
  const {firstDate, lastDate} = getEventDates(formatters, event);
  return {
    allDay: true,
    start: {date: firstDate, time: DEFAULT_START_TIME},
    end: {date: lastDate, time: DEFAULT_END_TIME},
  };
};

/** A period that ends at midnight has no time on its end date, so turning `allDay` on leaves that date out. */
export const setAllDay = ({start, end}, allDay) => ({
  allDay,
  start,
  end:
    allDay && end.time === '00:00' && end.date > start.date
      ? addDuration(end, -MINUTE_MS)
      : end,
});

/** Moves the end along with the start. An end before the start stays, so that a new start can correct it. */
export const moveStart = (period, start) => {
  const durationMs = parseWallTime(period.end) - parseWallTime(period.start);
  const isOrdered = period.allDay
    ? period.start.date <= period.end.date
    : durationMs >= 0;
  return {
    ...period,
    start,
    end: isOrdered ? addDuration(start, durationMs) : period.end,
  };
};

/** An unchanged `wallTime` keeps `storedInstant`, which may have seconds or lie in a repeated hour. */
const toInstant = (formatters, wallTime, storedInstant) =>
  storedInstant &&
  parseWallTime(toWallTime(formatters, storedInstant)) ===
    parseWallTime(wallTime)
    ? storedInstant
    : formatWithOffset(formatters, toTimestamp(formatters, wallTime));

/** The API's `{allDay, start, end}` for `period`. `storedEvent` is the event being edited, if any. */
export const toEventTimes = (formatters, {allDay, start, end}, storedEvent) => {
  if (allDay) {
    return {allDay, start: start.date, end: addCalendarDays(end.date, 1)};
  }
  const storedTimes = storedEvent?.allDay ? undefined : storedEvent;
  return {
    allDay,
    start: toInstant(formatters, start, storedTimes?.start),
    end: toInstant(formatters, end, storedTimes?.end),
  };
};

/** Takes the result of `toEventTimes`, where an all-day end is exclusive. */
export const isEndBeforeStart = ({allDay, start, end}) =>
  allDay ? end <= start : Date.parse(end) < Date.parse(start);

/** Whether `event` holds the `content` of a request. The server may write an instant with another offset. */
export const hasEventContent = (event, content) =>
  ['title', 'scope', 'allDay'].every(key => event[key] === content[key]) &&
  ['start', 'end'].every(
    key => Date.parse(event[key]) === Date.parse(content[key]),
  );
