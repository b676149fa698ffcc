import {createFormatters, formatFieldValue, isCalendarDate} from './formatters';

const seoul = createFormatters('en-US', 'Asia/Seoul');
const NOW = '2027-01-11T09:30:00+09:00';

it.each([
  ['2027-01-10T15:05:00Z', /^12:05\sAM$/],
  ['2027-01-10T14:55:00Z', /^Yesterday$/],
  ['2027-01-08T00:00:00Z', /^Jan 8$/],
  ['2026-12-31T00:00:00Z', /^Dec 31, 2026$/],
])('dates a row of %s in the device’s time zone', (instant, expected) => {
  expect(seoul.formatRecentInstant(instant, NOW, 'Yesterday')).toMatch(
    expected,
  );
});

it.each([
  [{type: 'number', unit: '원'}, '8400000', '8,400,000원'],
  [{type: 'number', unit: 'km'}, '0.125', '0.125 km'],
  [{type: 'number'}, '12345678901234567890', '12345678901234567890'],
  [{type: 'number'}, 'about ten', 'about ten'],
  [{type: 'date'}, 'next week', 'next week'],
  [{type: 'text'}, '1000', '1000'],
])('formats the field %j with %s as %s', (field, value, expected) => {
  expect(formatFieldValue(seoul, field, value)).toBe(expected);
});

it('writes a calendar date in the device’s locale', () => {
  expect(
    createFormatters('ko-KR', 'America/Los_Angeles').formatCalendarDate(
      '2027-01-15',
    ),
  ).toBe('2027년 1월 15일 (금)');
});

it.each([
  [1, '1 KB'],
  [186368, '182 KB'],
  [1258291, '1.2 MB'],
])('writes %i bytes as %s', (sizeBytes, expected) => {
  expect(seoul.formatFileSize(sizeBytes)).toBe(expected);
});

it.each(['2027-02-30', '2027-1-5', '', undefined])(
  'does not take %s for a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
