import {screen} from '@testing-library/react-native';
import {startRuntime} from '../../src/redux/startRuntime';
import {
  UPS_TITLE,
  waitForPrefetch,
  waitForRequestCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {pullToRefresh} from '../support/user';

const app = setUpApp();

describe('token refresh', () => {
  beforeEach(() => app.server.updateSettings({eventsEnabled: false}));

  it('refreshes once for three simultaneous 401s and a late one', async () => {
    await app.storeSession();
    const {services, stop} = await startRuntime(app.platform);
    const getDocument = id =>
      services.apiClient.request({path: `/approvals/${id}`});
    app.server.expireAccessTokens();
    const releaseLateResponse = app.holdResponses('/approvals/budget');

    const lateRequest = getDocument('budget');
    const documents = await Promise.all(
      ['ups', 'printing', 'journals'].map(getDocument),
    );
    releaseLateResponse();
    documents.push(await lateRequest);
    stop();

    expect(documents.map(({id}) => id)).toEqual([
      'ups',
      'printing',
      'journals',
      'budget',
    ]);
    expect(app.server.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('refreshes an expired token while the lock is still up', async () => {
    await app.storeSession();
    app.platform.clock.advance(31 * 60 * 1000);

    await app.launch();

    await waitForRequestCount(app.server, '/auth/refresh', 1);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('returns to Sign-in with the reason when the server rejects the refresh', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.revokeSessions();

    await pullToRefresh();

    expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
  });

  it('returns to Sign-in when the server answers 401 again', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.addFault({
      route: 'GET /approvals$',
      count: 2,
      status: 401,
      code: 'unauthorized',
    });

    await pullToRefresh();

    expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
  });

  it('stays signed in when the connection drops during a refresh', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.expireAccessTokens();
    app.server.addFault({
      route: '/auth/refresh|/discovery',
      count: Infinity,
      dropResponse: true,
    });

    await pullToRefresh();

    expect(await screen.findByText('Offline – read only')).toBeOnTheScreen();
    expect(screen.getByText(UPS_TITLE)).toBeOnTheScreen();
  });
});
