import {
  createDefaultPeriod,
  findDateOfEvent,
  getEventDates,
  isEndBeforeStart,
  moveStart,
  toEventTimes,
  toPeriod,
} from './eventRules';
import {createFormatters} from './formatters';

const seoul = createFormatters('en-US', 'Asia/Seoul');
const losAngeles = createFormatters('en-US', 'America/Los_Angeles');

const createWallTime = text => ({
  date: text.slice(0, 10),
  time: text.slice(11),
});
const createPeriod = (start, end, allDay = false) => ({
  allDay,
  start: createWallTime(start),
  end: createWallTime(end),
});

it.each([
  [
    'the next full hour today',
    '2027-01-15T14:20+09:00',
    '2027-01-15 15:00',
    '2027-01-15 16:00',
  ],
  [
    '23:00 late today',
    '2027-01-15T23:20+09:00',
    '2027-01-15 23:00',
    '2027-01-16 00:00',
  ],
  [
    '09:00 on another day',
    '2027-01-10T14:20+09:00',
    '2027-01-15 09:00',
    '2027-01-15 10:00',
  ],
])('starts a new event at %s', (_, now, start, end) => {
  expect(createDefaultPeriod(seoul, '2027-01-15', now)).toEqual(
    createPeriod(start, end),
  );
});

it.each([
  [true, '2027-01-30', '2027-02-02', '2027-01-30', '2027-02-01'],
  [true, '2027-01-30', '2027-01-30', '2027-01-30', '2027-01-30'],
  [
    false,
    '2027-01-30T23:00+09:00',
    '2027-01-31T00:00+09:00',
    '2027-01-30',
    '2027-01-30',
  ],
  [
    false,
    '2027-01-30T00:00+09:00',
    '2027-01-30T00:00+09:00',
    '2027-01-30',
    '2027-01-30',
  ],
])(
  'finds the dates of an event with allDay %s from %s to %s',
  (allDay, start, end, firstDate, lastDate) => {
    expect(getEventDates(seoul, {allDay, start, end})).toEqual({
      firstDate,
      lastDate,
    });
  },
);

it.each([
  ['2027-01-31', '2027-01-31'],
  ['2027-02-02', '2027-01-30'],
  ['2027-01-29', '2027-01-30'],
])('with %s preferred, shows an event on %s', (preferredDate, expected) => {
  const event = {allDay: true, start: '2027-01-30', end: '2027-02-02'};

  expect(findDateOfEvent(seoul, event, preferredDate)).toBe(expected);
});

describe('moveStart', () => {
  it('keeps the duration', () => {
    const period = createPeriod('2027-01-15 09:00', '2027-01-15 10:30');

    expect(moveStart(period, createWallTime('2027-01-31 23:00'))).toEqual(
      createPeriod('2027-01-31 23:00', '2027-02-01 00:30'),
    );
  });

  it('leaves an end that was before the start', () => {
    const period = createPeriod('2027-01-15 09:00', '2027-01-15 08:00');

    expect(moveStart(period, createWallTime('2027-01-15 07:00'))).toEqual(
      createPeriod('2027-01-15 07:00', '2027-01-15 08:00'),
    );
  });

  it('moves the end of an all-day period whatever its hidden times', () => {
    const period = createPeriod('2027-01-15 23:00', '2027-01-15 00:00', true);

    expect(moveStart(period, createWallTime('2027-01-20 23:00')).end.date).toBe(
      '2027-01-20',
    );
  });
});

describe('toEventTimes', () => {
  it.each([seoul, losAngeles])(
    'sends all-day dates with an exclusive end in $timeZone',
    formatters => {
      const period = createPeriod('2027-01-15 09:00', '2027-01-31 10:00', true);

      expect(toEventTimes(formatters, period)).toEqual({
        allDay: true,
        start: '2027-01-15',
        end: '2027-02-01',
      });
    },
  );

  it('gives each side of a daylight-saving change its own offset', () => {
    const period = createPeriod('2027-03-13 22:00', '2027-03-14 09:00');

    expect(toEventTimes(losAngeles, period)).toEqual({
      allDay: false,
      start: '2027-03-13T22:00:00-08:00',
      end: '2027-03-14T09:00:00-07:00',
    });
  });

  it.each([
    ['dates', {allDay: true, start: '2027-01-30', end: '2027-02-02'}],
    [
      'seconds',
      {
        allDay: false,
        start: '2027-01-15T09:00:30Z',
        end: '2027-01-15T23:59:59Z',
      },
    ],
    [
      'a repeated hour',
      {
        allDay: false,
        start: '2027-11-07T01:45:00-07:00',
        end: '2027-11-07T01:15:00-08:00',
      },
    ],
  ])('leaves an unchanged event with %s as it is', (_, event) => {
    expect(
      toEventTimes(losAngeles, toPeriod(losAngeles, event), event),
    ).toEqual(event);
  });

  it('sends instants once All day is turned off', () => {
    const event = {allDay: true, start: '2027-01-15', end: '2027-01-16'};
    const period = {...toPeriod(seoul, event), allDay: false};

    expect(toEventTimes(seoul, period, event)).toEqual({
      allDay: false,
      start: '2027-01-15T09:00:00+09:00',
      end: '2027-01-15T10:00:00+09:00',
    });
  });
});

it.each([
  ['2027-01-15 09:00', '2027-01-15 08:59', false, true],
  ['2027-01-15 09:00', '2027-01-15 09:00', false, false],
  ['2027-01-15 09:00', '2027-01-15 08:00', true, false],
  ['2027-01-15 09:00', '2027-01-14 10:00', true, true],
])(
  'from %s to %s with allDay %s, isEndBeforeStart is %s',
  (start, end, allDay, expected) => {
    expect(
      isEndBeforeStart(toEventTimes(seoul, createPeriod(start, end, allDay))),
    ).toBe(expected);
  },
);
