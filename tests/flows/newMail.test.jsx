import {act, screen, waitFor} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/screens/main/mail/useInboxPolling';
import {refreshList} from '../support/refreshList';
import {BASE_URL, setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

const deliverMail = () =>
  app.server.deliverMail({recipientIds: ['haneul.seo'], subject: 'Team lunch'});

const openEmptyInbox = async () => {
  await app.launchSignedIn('haneul.seo');
  await tap('Mail', 'tab');
  await screen.findByText('No mail');
  // A poll is dropped while the request that the screen made on mount is in progress.
  await refreshList();
};

/** Skips one poll interval, and resolves to the number of inbox requests that it started. */
const countPollsInNextInterval = async () => {
  const {clock, fetchUnpinnedDiscovery, transportLog} = app.platform;
  const startIndex = transportLog.length;
  const intervalElapsed = new Promise(resolve =>
    clock.startTimer(resolve, POLL_INTERVAL_MS),
  );
  await app.advanceClock(POLL_INTERVAL_MS);
  await act(() => intervalElapsed);
  // One network round trip outlasts the promise chain between a timer and its request.
  await act(() => fetchUnpinnedDiscovery(`${BASE_URL}/discovery`, {}));
  return transportLog.slice(startIndex).filter(entry => entry.includes('/mail'))
    .length;
};

describe('with events', () => {
  const waitForLongPoll = () =>
    waitFor(() =>
      expect(
        app.server.listRequests('GET /events').at(-1)?.query.after,
      ).toBeDefined(),
    );

  it('adds new mail to the inbox and the badge', async () => {
    await openEmptyInbox();
    await waitForLongPoll();

    deliverMail();

    expect(await screen.findByText('Team lunch')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mail, 1')).toBeOnTheScreen();
  });

  it('opens new mail from its notice', async () => {
    await app.launchSignedIn('haneul.seo');
    await waitForLongPoll();
    deliverMail();

    await tap('Open');

    expect(await screen.findByText('Team lunch')).toBeOnTheScreen();
  });
});

describe('without events', () => {
  beforeEach(() => app.server.updateSettings({eventsEnabled: false}));

  it('polls for new mail while the inbox is visible', async () => {
    await openEmptyInbox();
    deliverMail();

    await app.advanceClock(POLL_INTERVAL_MS);

    expect(await screen.findByText('Team lunch')).toBeOnTheScreen();
  });

  it('polls once in an interval', async () => {
    await openEmptyInbox();

    expect(await countPollsInNextInterval()).toBe(1);
  });

  it('does not poll while another tab is focused', async () => {
    await openEmptyInbox();

    await tap('Approval', 'tab');

    expect(await countPollsInNextInterval()).toBe(0);
  });

  it('does not poll in the background', async () => {
    await openEmptyInbox();

    await app.setAppState('background');

    expect(await countPollsInNextInterval()).toBe(0);
  });

  it('fetches new mail as soon as the inbox is focused again', async () => {
    await openEmptyInbox();
    await tap('Approval', 'tab');
    deliverMail();

    await tap('Mail', 'tab');

    expect(await screen.findByText('Team lunch')).toBeOnTheScreen();
  });
});
