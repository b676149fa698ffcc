import {screen} from '@testing-library/react-native';
import {
  approve,
  openDocument,
  UPS_TITLE,
  waitForPrefetch,
  waitForRequestCount,
  waitForTextToLeave,
} from '../support/approvalSteps';
import {readStores} from '../support/readStores';
import {setUpApp} from '../support/setUpApp';
import {enterPin, pullToRefresh, tap, typeInto} from '../support/user';

const BANNER = 'Offline – read only';

const app = setUpApp();

beforeEach(async () => {
  app.server.updateSettings({eventsEnabled: false});
  await app.launchSignedIn();
  await waitForPrefetch(app.platform);
});

it('shows the cached box before the server answers, then refreshes it', async () => {
  await app.terminate();
  app.server.submitDocument({title: 'Sent overnight'});
  const releaseResponse = app.holdResponses('GET /approvals$');
  await app.launch();
  await enterPin();
  screen.getByText(UPS_TITLE);

  releaseResponse();

  expect(await screen.findByText('Sent overnight')).toBeOnTheScreen();
});

it('is not offline after one unanswered request while discovery answers', async () => {
  const probeCount = app.server.listRequests('/discovery').length;
  app.server.addFault({route: 'GET /approvals$', disconnect: true});

  await pullToRefresh();
  await waitForRequestCount(app.server, '/discovery', probeCount + 1);

  expect(screen.queryByText(BANNER)).toBeNull();
});

it('recovers by itself when the server answers again', async () => {
  app.server.addFault({route: '.', count: Infinity, disconnect: true});
  await pullToRefresh();
  await screen.findByText(BANNER);
  app.server.submitDocument({title: 'Sent during the outage'});

  app.server.clearFaults();

  expect(await screen.findByText('Sent during the outage')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

it('recovers when the device is connected again', async () => {
  await app.setConnected(false);
  await screen.findByText(BANNER);

  await app.setConnected(true);

  await waitForTextToLeave(BANNER);
  expect(screen.getByText(UPS_TITLE)).toBeOnTheScreen();
});

it('offers Retry for a box that was never cached', async () => {
  await app.setConnected(false);

  await tap('Completed', 'tab');

  expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
});

it('searches the cache, and says so', async () => {
  await app.setConnected(false);
  await tap('Search');

  await typeInto('Title, drafter or number', 'JIHO');

  await screen.findByText('Searching only the documents saved on this phone.');
  expect(
    screen.getByText('Admissions fair in Busan, three days'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(UPS_TITLE)).toBeNull();
});

it('removes a document that the server now refuses', async () => {
  app.server.getDocument('ups').line = [];

  await tap(new RegExp(UPS_TITLE));

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  expect(readStores(app.platform, ['encryptedStore'])).not.toContain(UPS_TITLE);
});

it('opens a prefetched document without waiting for the server', async () => {
  app.holdResponses('GET /approvals/', Infinity);

  await openDocument();

  expect(screen.getByText('8,400,000 KRW')).toBeOnTheScreen();
});

describe('while the box fails with a server error', () => {
  beforeEach(async () => {
    await app.terminate();
    app.server.addFault({
      route: 'GET /approvals$',
      count: Infinity,
      status: 502,
      body: 'Bad gateway',
    });
    await app.launch();
    await enterPin();
  });

  it('says that the cached box may be out of date', async () => {
    expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  });

  it('removes an approved row from the cached box', async () => {
    await openDocument();
    await approve();
    await screen.findByText('Approved');

    await tap('Back');

    expect(await screen.findByText('Pending 11')).toBeOnTheScreen();
  });
});
