import fc from 'fast-check';
import {createFormatters} from './formatters';
import {formatWithOffset, toTimestamp, toWallTime} from './wallTime';

const MINUTE_MS = 60 * 1000;
const createZone = timeZone => createFormatters('en-US', timeZone);

describe('toWallTime', () => {
  it.each([
    ['Asia/Seoul', '2027-01-15', '00:30'],
    ['America/Los_Angeles', '2027-01-14', '07:30'],
    ['Asia/Kathmandu', '2027-01-14', '21:15'],
  ])('reads an instant in %s', (timeZone, date, time) => {
    expect(toWallTime(createZone(timeZone), '2027-01-14T15:30:00Z')).toEqual({
      date,
      time,
    });
  });

  it('does not depend on the digits or the calendar of the locale', () => {
    const formatters = createFormatters('fa-IR', 'Asia/Seoul');

    expect(toWallTime(formatters, '2027-01-15T05:00:00Z')).toEqual({
      date: '2027-01-15',
      time: '14:00',
    });
  });
});

describe('toTimestamp', () => {
  it.each([
    [
      'east of UTC',
      'Asia/Seoul',
      '2027-01-15',
      '09:00',
      '2027-01-15T09:00:00+09:00',
    ],
    [
      'at UTC',
      'Europe/London',
      '2027-01-15',
      '09:00',
      '2027-01-15T09:00:00+00:00',
    ],
    [
      'west of UTC',
      'America/St_Johns',
      '2027-01-15',
      '09:00',
      '2027-01-15T09:00:00-03:30',
    ],
    [
      '14 hours ahead',
      'Pacific/Kiritimati',
      '2027-01-15',
      '00:00',
      '2027-01-15T00:00:00+14:00',
    ],
    [
      'after a change',
      'America/Los_Angeles',
      '2027-03-14',
      '09:00',
      '2027-03-14T09:00:00-07:00',
    ],
    [
      'that is skipped',
      'America/Los_Angeles',
      '2027-03-14',
      '02:30',
      '2027-03-14T03:30:00-07:00',
    ],
    [
      'that is repeated',
      'America/Los_Angeles',
      '2027-11-07',
      '01:30',
      '2027-11-07T01:30:00-07:00',
    ],
    [
      'that is a skipped midnight',
      'America/Santiago',
      '2024-09-08',
      '00:00',
      '2024-09-08T01:00:00-03:00',
    ],
  ])('resolves a wall time %s', (_, timeZone, date, time, expected) => {
    const formatters = createZone(timeZone);

    const timestamp = toTimestamp(formatters, {date, time});

    expect(formatWithOffset(formatters, timestamp)).toBe(expected);
    expect(timestamp).toBe(Date.parse(expected));
  });

  it('keeps the wall time of any instant', () => {
    const zones = ['America/Los_Angeles', 'Australia/Lord_Howe'].map(
      createZone,
    );
    const minutes = fc.integer({min: 28_000_000, max: 32_000_000});

    fc.assert(
      fc.property(fc.constantFrom(...zones), minutes, (formatters, minute) => {
        const wallTime = toWallTime(formatters, minute * MINUTE_MS);
        expect(
          toWallTime(formatters, toTimestamp(formatters, wallTime)),
        ).toEqual(wallTime);
      }),
      {seed: 1},
    );
  });
});
