import {
  addMonths,
  getRequestRange,
  groupEventsByDate,
  listDays,
  listWeeks,
} from './calendarMonth';
import {createFormatters} from './formatters';

const HOUR_MS = 60 * 60 * 1000;
const SEOUL = 'Asia/Seoul';
const LOS_ANGELES = 'America/Los_Angeles';

const listDaysOfMonth = (timeZone, month) =>
  listDays(createFormatters('en-US', timeZone), listWeeks(month).flat());

const listDatesOfEvent = (event, timeZone, month) =>
  [...groupEventsByDate([event], listDaysOfMonth(timeZone, month))]
    .filter(([, events]) => events.length > 0)
    .map(([date]) => date);

it.each([
  ['2027-01', 1, '2027-02'],
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('adds to %s %i months', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

it.each([
  ['2027-01', 6, '2026-12-27', '2027-02-06'],
  ['2026-02', 4, '2026-02-01', '2026-02-28'],
  ['2028-02', 5, '2028-01-30', '2028-03-04'],
])('fills %s with %i whole weeks', (month, weekCount, firstDate, lastDate) => {
  const weeks = listWeeks(month);

  expect(weeks).toHaveLength(weekCount);
  expect(weeks[0][0]).toBe(firstDate);
  expect(weeks.at(-1)[6]).toBe(lastDate);
});

it.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('gives %s in Los Angeles %i hours', (date, hourCount) => {
  const [day] = listDays(createFormatters('en-US', LOS_ANGELES), [date]);

  expect(day.endTime - day.startTime).toBe(hourCount * HOUR_MS);
});

it.each([
  [SEOUL, '2027-02-28T00:00:00+09:00', '2027-04-04T00:00:00+09:00'],
  [LOS_ANGELES, '2027-02-28T00:00:00-08:00', '2027-04-04T00:00:00-07:00'],
])('requests the whole grid with the offsets of %s', (timeZone, from, to) => {
  const formatters = createFormatters('en-US', timeZone);

  expect(
    getRequestRange(formatters, listDaysOfMonth(timeZone, '2027-03')),
  ).toEqual({from, to});
});

describe('groupEventsByDate', () => {
  it.each([
    [SEOUL, '2027-01-15'],
    [LOS_ANGELES, '2027-01-14'],
  ])('puts a timed event on its date in %s', (timeZone, date) => {
    const event = {
      allDay: false,
      start: '2027-01-15T01:00:00Z',
      end: '2027-01-15T02:00:00Z',
    };

    expect(listDatesOfEvent(event, timeZone, '2027-01')).toEqual([date]);
  });

  it.each([SEOUL, LOS_ANGELES])(
    'never shifts an all-day event in %s',
    timeZone => {
      const event = {allDay: true, start: '2027-01-15', end: '2027-01-16'};

      expect(listDatesOfEvent(event, timeZone, '2027-01')).toEqual([
        '2027-01-15',
      ]);
    },
  );

  it.each([
    [
      'ends at midnight',
      '2027-01-15T23:00+09:00',
      '2027-01-16T00:00+09:00',
      ['2027-01-15'],
    ],
    [
      'has no duration',
      '2027-01-15T00:00+09:00',
      '2027-01-15T00:00+09:00',
      ['2027-01-15'],
    ],
    [
      'crosses the end of the month',
      '2027-01-31T22:00+09:00',
      '2027-02-01T01:00+09:00',
      ['2027-01-31', '2027-02-01'],
    ],
    [
      'began a year before',
      '2026-01-01T09:00+09:00',
      '2026-12-27T09:00+09:00',
      ['2026-12-27'],
    ],
    [
      'is outside the grid',
      '2027-02-07T00:00+09:00',
      '2027-02-07T01:00+09:00',
      [],
    ],
  ])('finds the dates of an event that %s', (_, start, end, dates) => {
    expect(
      listDatesOfEvent({allDay: false, start, end}, SEOUL, '2027-01'),
    ).toEqual(dates);
  });

  it('keeps the last hour of a 25-hour day on that day', () => {
    const event = {
      allDay: false,
      start: '2027-11-07T23:15:00-08:00',
      end: '2027-11-07T23:45:00-08:00',
    };

    expect(listDatesOfEvent(event, LOS_ANGELES, '2027-11')).toEqual([
      '2027-11-07',
    ]);
  });

  it('lists all-day events first, and the others by start whatever their offset', () => {
    const events = [
      {
        id: 'noon',
        allDay: false,
        start: '2027-01-15T03:00Z',
        end: '2027-01-15T04:00Z',
      },
      {
        id: 'morning',
        allDay: false,
        start: '2027-01-15T07:00+09:00',
        end: '2027-01-15T08:00+09:00',
      },
      {id: 'allDay', allDay: true, start: '2027-01-15', end: '2027-01-16'},
    ];

    const eventsByDate = groupEventsByDate(
      events,
      listDaysOfMonth(SEOUL, '2027-01'),
    );

    expect(eventsByDate.get('2027-01-15').map(({id}) => id)).toEqual([
      'allDay',
      'morning',
      'noon',
    ]);
  });
});
