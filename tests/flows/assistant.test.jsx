import {screen} from '@testing-library/react-native';
import {DRAFTER_ID, listDocumentsOf} from '../support/drafting';
import {setUpApp} from '../support/setUpApp';
import {tap, typeInto} from '../support/user';

const app = setUpApp();
// In Seoul this is Saturday, January 16 at 01:00, and in UTC it is still Friday.
const SATURDAY_IN_SEOUL = Date.parse('2027-01-15T16:00:00Z');

const sendRequest = async text => {
  await app.launchSignedIn(DRAFTER_ID);
  app.platform.clock.shiftWallClock(SATURDAY_IN_SEOUL - Date.now());
  await tap(/^(New draft|기안하기)$/);
  await typeInto(/^(What do you need|무엇을 기안할까요)/, text);
  await tap(/^(Send|보내기)$/);
};

it.each([
  [
    'leave on Friday afternoon',
    'en-US',
    'Confirm and submit',
    'Withdraw',
    'Half day (afternoon)',
  ],
  ['금요일 오후 반차', 'ko-KR', '확인 후 상신', '회수', '오후 반차'],
])(
  'submits %j in two taps after typing',
  async (text, languageTag, confirmLabel, withdrawLabel, leaveType) => {
    app.usePhone({languageTag});

    await sendRequest(text);
    await tap(confirmLabel);

    await screen.findByText(withdrawLabel);
    expect(listDocumentsOf(app.server)).toMatchObject([
      {
        status: 'in_progress',
        fieldValues: {
          leaveType,
          startDate: '2027-01-22',
          endDate: '2027-01-22',
        },
      },
    ]);
  },
);

it('shows absolute dates and submits nothing by itself', async () => {
  await sendRequest('leave on Friday afternoon');

  expect(await screen.findAllByText('Fri, Jan 22, 2027')).toHaveLength(2);
  expect(app.server.listRequests('POST /approvals')).toEqual([]);
});

it.each([
  ['low confidence', 'maybe leave on Friday', ['taemin.oh']],
  ['a missing field', 'half day on Friday', ['taemin.oh']],
  ['a missing line', 'leave on Friday', []],
])(
  'leads to the filled-in form for %s',
  async (description, text, defaultApproverIds) => {
    app.server.updateTemplate('leave', {defaultApproverIds});
    await sendRequest(text);

    await tap('Continue in the form');

    expect(
      await screen.findByLabelText('Start date, Jan 22, 2027'),
    ).toBeOnTheScreen();
  },
);

it('offers examples for a request that it does not understand', async () => {
  await sendRequest('Hello');

  await tap('Business trip to Busan next Tuesday');

  expect(await screen.findByText('Busan')).toBeOnTheScreen();
});

it('is absent while its flag is off', async () => {
  app.server.updateSettings({modules: {ai: false}});
  await app.launchSignedIn(DRAFTER_ID);

  await tap('New draft');

  await screen.findByText('Leave request');
  expect(screen.queryByLabelText('What do you need?')).toBeNull();
});
