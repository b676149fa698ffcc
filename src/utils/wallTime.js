import {formatAsCalendarDate} from './formatters';

// A wall time is `{date: 'YYYY-MM-DD', time: 'HH:mm'}`: what a clock shows, in no time zone.
// Conversions take `formatters`, whose time zone is the device's and not the engine's default.

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_24_HOUR = {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'};

/** Reads a wall time as UTC, where arithmetic meets no daylight-saving change. */
export const parseWallTime = ({date, time}) =>
  Date.parse(`${date}T${time}:00Z`);

/** The inverse of `parseWallTime`. */
export const toUtcWallTime = timestamp => {
  const utcDate = new Date(timestamp);
  return {
    date: formatAsCalendarDate(utcDate),
    time: utcDate.toISOString().slice(11, 16),
  };
};

export const toWallTime = (formatters, instant) => ({
  date: formatters.toCalendarDate(instant),
  time: formatters.formatInstant(instant, CLOCK_24_HOUR, 'en-GB'),
});

/** `timestamp` must be a whole minute. */
const getOffsetMs = (formatters, timestamp) =>
  parseWallTime(toWallTime(formatters, timestamp)) - timestamp;

/**
 * The instant of `wallTime`. At a daylight-saving change, a repeated time is its
 * first occurrence, and a skipped time moves forward by the length of the gap.
 */
export const toTimestamp = (formatters, wallTime) => {
  const utcTimestamp = parseWallTime(wallTime);
  const offsets = [-DAY_MS, DAY_MS].map(distanceMs =>
    getOffsetMs(formatters, utcTimestamp + distanceMs),
  );
  const validOffsetMs = offsets.find(
    offsetMs => getOffsetMs(formatters, utcTimestamp - offsetMs) === offsetMs,
  );
  return utcTimestamp - (validOffsetMs ?? offsets[0]);
};

export const getDayStart = (formatters, date) =>
  toTimestamp(formatters, {date, time: '00:00'});

/** ISO 8601 with the time zone's offset, such as 2027-01-15T09:00:00+09:00. `timestamp` must be a whole minute. */
export const formatWithOffset = (formatters, timestamp) => {
  const offsetMs = getOffsetMs(formatters, timestamp);
  const {date, time} = toUtcWallTime(timestamp + offsetMs);
  const sign = offsetMs < 0 ? '-' : '+';
  return `${date}T${time}:00${sign}${toUtcWallTime(Math.abs(offsetMs)).time}`;
};
