import {screen} from '@testing-library/react-native';
import {approve, openDocument} from '../support/approvalSteps';
import {BUDGET_REVIEW, openCalendar, tapLabel} from '../support/calendar';
import {confirmSubmit, DRAFTER_ID, openForm} from '../support/drafting';
import {
  addNullAndUnknownProperties,
  omitOptionalProperties,
  reshapeResponses,
} from '../support/foreignServer';
import {setUpApp} from '../support/setUpApp';
import {connectTo, createPin, submitCredentials} from '../support/signInSteps';
import {tap, typeInto} from '../support/user';

const app = setUpApp();

const ABSENT_VALUE_TEXT = /\b(null|undefined|NaN|Invalid Date)\b/;

const listAbsentValueTexts = () => [
  ...screen.queryAllByText(ABSENT_VALUE_TEXT).map(({props}) => props.children),
  ...screen
    .queryAllByLabelText(ABSENT_VALUE_TEXT)
    .map(({props}) => props['aria-label']),
];

describe.each([
  ['only the required properties', omitOptionalProperties],
  [
    'unknown properties, and null for optional ones',
    addNullAndUnknownProperties,
  ],
])('a server that sends %s', (name, reshapeObject) => {
  beforeEach(() => reshapeResponses(app.server, reshapeObject));

  it('leads from setup through two-factor sign-in to the box', async () => {
    app.server.updateSettings({policy: {require2fa: true}});
    await app.launch();
    await connectTo('HANUL');
    await tap('Trust and continue');
    await submitCredentials();
    await screen.findByText('Enter the code');
    await typeInto('Code', app.server.getStatus().twoFactorCode);
    await createPin();

    expect(await screen.findByLabelText('Approval, 12')).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });

  it('takes an approval', async () => {
    await app.launchSignedIn();
    await openDocument();

    await approve();

    expect(
      await screen.findByLabelText(/^Seojun Yoon, Provost, Now/),
    ).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });

  it('takes a new document', async () => {
    await app.launchSignedIn(DRAFTER_ID);
    await openForm('General proposal');
    await typeInto('Title', 'New badge');
    await tap('Choose approvers');
    await typeInto('Search by name or department', 'Taemin');
    await tap(/^Taemin Oh, .* · /, 'checkbox');
    await tap(/^Done/);

    await confirmSubmit();

    expect(
      await screen.findByLabelText(/^Taemin Oh, Team lead, Now/),
    ).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });

  it('shows a mail message', async () => {
    app.server.deliverMail({recipientIds: [DRAFTER_ID], subject: 'Team lunch'});
    await app.launchSignedIn(DRAFTER_ID);
    await tapLabel(/^Mail/);

    await tapLabel(/Team lunch/);

    expect(await screen.findByText('To')).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });

  it('shows a post', async () => {
    app.server.publishPost({
      boardId: 'suggestions',
      authorId: 'yuna.han',
      title: 'Bicycle racks',
    });
    await app.launchSignedIn(DRAFTER_ID);
    await tapLabel('Board');
    await tapLabel(/^Suggestions/);

    await tapLabel(/Bicycle racks/);

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });

  it('shows the calendar', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW]});

    expect(await screen.findByText('Budget review')).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });

  it('shows the organization chart', async () => {
    await app.launchSignedIn('seongho.ryu');

    await tapLabel('Contacts');

    expect(
      await screen.findByLabelText('Seongho Ryu, Director'),
    ).toBeOnTheScreen();
    expect(listAbsentValueTexts()).toEqual([]);
  });
});
