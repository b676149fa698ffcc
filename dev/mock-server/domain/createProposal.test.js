const templates = require('../fixtures/templates.json');
const {localize} = require('../localize');
const {createProposal} = require('./createProposal');

const WEDNESDAY = '2027-01-13';

const propose = requestText =>
  localize(
    createProposal(templates, {requestText, localDate: WEDNESDAY}),
    'en',
  );

it.each([
  [
    'leave on Friday afternoon',
    'Half day (afternoon)',
    '2027-01-15',
    '2027-01-15',
  ],
  ['금요일 오후 반차', 'Half day (afternoon)', '2027-01-15', '2027-01-15'],
  ['내일 오전 반차', 'Half day (morning)', '2027-01-14', '2027-01-14'],
  ['SICK LEAVE TODAY', 'Sick leave', WEDNESDAY, WEDNESDAY],
  [
    '다음 주 월요일부터 수요일까지 연차',
    'Annual leave',
    '2027-01-18',
    '2027-01-20',
  ],
  ['vacation from Dec 30 to Jan 2', 'Annual leave', '2027-12-30', '2028-01-02'],
  ['2월 3일 휴가', 'Annual leave', '2027-02-03', '2027-02-03'],
])('proposes leave for %j', (text, leaveType, startDate, endDate) => {
  expect(propose(text)).toMatchObject({
    templateId: 'leave',
    fieldValues: {leaveType, startDate, endDate},
    confidence: 0.92,
  });
});

it.each(['Business trip to Busan next Tuesday', '다음 주 화요일 부산 출장'])(
  'proposes a trip for %j',
  text => {
    expect(propose(text).fieldValues).toEqual({
      destination: 'Busan',
      startDate: '2027-01-19',
      endDate: '2027-01-19',
    });
  },
);

it.each([
  ['Printing expense of 45,000 won yesterday', '2027-01-12'],
  ['어제 인쇄비 45,000원 지출', '2027-01-12'],
  ['금요일 인쇄비 4만 5천원 정산', '2027-01-08'],
  ['paid ₩45000 for printing on Dec 28', '2026-12-28'],
])('proposes an expense for %j', (text, paymentDate) => {
  expect(propose(text).fieldValues).toEqual({
    amount: '45000',
    account: 'Printing',
    paymentDate,
  });
});

it.each(['I need a day off', 'three days off from Monday', '2월 30일 휴가'])(
  'has low confidence in %j',
  text => {
    expect(propose(text).confidence).toBe(0.5);
  },
);

it('proposes nothing for another subject', () => {
  expect(propose('Where is the office?')).toBeNull();
});
