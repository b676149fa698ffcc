import {screen} from '@testing-library/react-native';
import {UPS_TITLE, waitForTextToLeave} from '../support/approvalSteps';
import {attachFiles, DRAFTER_ID, openForm, RECEIPT} from '../support/drafting';
import {setUpApp} from '../support/setUpApp';
import {createPin, submitCredentials} from '../support/signInSteps';
import {enterPin, tap, typeInto} from '../support/user';

const app = setUpApp();
const TITLE = '출장비 정산';

const writeTrip = async () => {
  await app.launchSignedIn(DRAFTER_ID);
  await openForm('Business trip');
  await typeInto('Title', TITLE);
  await typeInto('Destination', 'Daegu');
};

const relaunch = async () => {
  await app.setAppState('background');
  await app.terminate();
  await app.setAppState('active');
  await app.launch();
  await enterPin();
};

const expireSessionAndSignIn = async userId => {
  app.server.revokeSessions();
  await app.leaveAndReturn();
  await submitCredentials(userId);
  await createPin();
};

it('restores the title, fields, line and attachments after a termination', async () => {
  await writeTrip();
  await tap('Edit approval line');
  await tap('Remove Jiwoo Kim');
  await tap(/^Done/);
  await attachFiles(app.platform, [RECEIPT]);
  await screen.findByText(RECEIPT.name);

  await relaunch();
  await openForm(TITLE);

  expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Daegu')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^1\. Taemin Oh/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^2\. /)).toBeNull();
  expect(screen.getByText(RECEIPT.name)).toBeOnTheScreen();
});

it('keeps typed text under the lock', async () => {
  await writeTrip();

  await app.leaveAndReturn(301 * 1000);
  await enterPin();

  expect(await screen.findByDisplayValue('Daegu')).toBeOnTheScreen();
});

it('offers the draft again after an expired session', async () => {
  await writeTrip();

  await expireSessionAndSignIn(DRAFTER_ID);
  await openForm(TITLE);

  expect(screen.getByDisplayValue('Daegu')).toBeOnTheScreen();
});

it('shows a colleague who signs in none of the drafts', async () => {
  await writeTrip();

  await expireSessionAndSignIn('seoyeon.lee');
  await tap('New draft');

  await screen.findByText('Business trip');
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('shows a colleague who signs in none of the cached documents', async () => {
  await app.launchSignedIn('jiwoo.kim');
  await screen.findByText(UPS_TITLE);
  await app.setAppState('background');
  app.server.addFault({route: 'GET /approvals', status: 500, count: Infinity});

  await expireSessionAndSignIn(DRAFTER_ID);

  await screen.findByText('Retry');
  expect(screen.queryByText(UPS_TITLE)).toBeNull();
});

it('can be written offline from the cached forms', async () => {
  await writeTrip();
  await app.setConnected(false);
  await relaunch();

  await openForm('Leave request');
  await typeInto('Title', 'Day off');
  await tap('Back');

  expect(await screen.findByText('Day off')).toBeOnTheScreen();
});

it('points out the value of a field that the template has lost', async () => {
  await writeTrip();
  const {fields} = app.server.getOrganization().templates[1];
  await typeInto('Estimated cost', '9,000');

  app.server.updateTemplate('trip', {fields: fields.slice(1)});
  await app.leaveAndReturn();

  expect(await screen.findByText('Destination: Daegu')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9,000')).toBeOnTheScreen();
});

it('reports a failed write until Retry has stored the draft', async () => {
  await writeTrip();
  const {setItem} = app.platform.keyValueStore;
  app.platform.keyValueStore.setItem = async () => {
    throw new Error('The disk is full');
  };
  await typeInto('Destination', 'Busan');
  await screen.findByText('Couldn’t save on this phone');
  app.platform.keyValueStore.setItem = setItem;

  await tap('Retry');
  await waitForTextToLeave('Couldn’t save on this phone');
  await relaunch();
  await openForm(TITLE);

  expect(screen.getByDisplayValue('Busan')).toBeOnTheScreen();
});

it('says that a draft is too long to keep, until it is shortened', async () => {
  await writeTrip();
  await typeInto('Body', '가'.repeat(500000));
  await screen.findByText('Too long to keep on this phone');

  await typeInto('Body', 'Short');

  await waitForTextToLeave('Too long to keep on this phone');
  expect(screen.queryByText('Couldn’t save on this phone')).toBeNull();
});

it('leaves the list when it is discarded', async () => {
  await writeTrip();

  await tap('Discard draft');
  await tap('Discard');

  await screen.findByText('Forms');
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is counted in the warning of Sign out', async () => {
  await writeTrip();
  await tap('Back');
  await tap('Close');

  await tap('Settings');
  await tap('Sign out');

  expect(
    await screen.findByText(/^1 draft exists only on this phone/),
  ).toBeOnTheScreen();
});
