import {screen} from '@testing-library/react-native';
import {DRAFTER_ID} from '../support/drafting';
import {setUpApp} from '../support/setUpApp';
import {enterPin, tap} from '../support/user';

const app = setUpApp();

beforeEach(() => {
  app.server.submitDocument({
    id: 'badge',
    title: 'New badge',
    drafterId: DRAFTER_ID,
    approverIds: ['taemin.oh', 'jiwoo.kim'],
  });
});

const openOwnDocument = async () => {
  await app.launchSignedIn(DRAFTER_ID);
  await tap('Drafted', 'tab');
  await tap(/^New badge/);
};

it('withdraws a document whose first step is still current', async () => {
  await openOwnDocument();

  await tap('Withdraw');
  await tap('Withdraw');

  expect(await screen.findByText('Re-draft')).toBeOnTheScreen();
  expect(app.server.getDocument('badge').status).toBe('withdrawn');
});

it('hides Withdraw after the first approval', async () => {
  app.server.actOnDocument({
    documentId: 'badge',
    memberId: 'taemin.oh',
    action: 'approve',
  });

  await openOwnDocument();

  await screen.findByText('History');
  expect(screen.queryByText('Withdraw')).toBeNull();
});

it('withdraws only after the PIN when the policy asks for reauthentication', async () => {
  app.server.updateSettings({policy: {reauthOnApproval: true}});
  await openOwnDocument();

  await tap('Withdraw');
  await tap('Withdraw');
  await screen.findByLabelText('PIN');
  const statusBeforePin = app.server.getDocument('badge').status;
  await enterPin();

  await screen.findByText('Re-draft');
  expect(statusBeforePin).toBe('in_progress');
  expect(app.server.getDocument('badge').status).toBe('withdrawn');
});

it('disables Withdraw offline', async () => {
  await openOwnDocument();
  await screen.findByText('History');

  await app.setConnected(false);

  expect(screen.getByLabelText('Withdraw')).toBeDisabled();
});
