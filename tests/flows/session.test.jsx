import {screen, waitFor} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../dev/mock-server/testAccounts';
import {startRuntime} from '../../src/redux/startRuntime';
import {
  approve,
  openDocument,
  UPS_TITLE,
  waitForPrefetch,
  waitForRequestCount,
} from '../support/approvalSteps';
import {
  KEYS_OF_NO_USER,
  listStoredKeys,
  readStores,
} from '../support/readStores';
import {setUpApp} from '../support/setUpApp';
import {createPin, signOut, submitCredentials} from '../support/signInSteps';
import {enterPin, pullToRefresh, tap, TEST_PIN} from '../support/user';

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

describe('what is stored', () => {
  const workThroughSession = async () => {
    await app.storeProfile();
    await app.launch();
    await submitCredentials();
    await createPin();
    await openDocument();
    await tap(/^Specification.pdf/);
    await waitFor(() =>
      expect(app.platform.fileSystem.openedFiles).toHaveLength(1),
    );
    await approve();
    await screen.findByText('Next document (11)');
    await tap('Back');
  };

  it('keeps tokens, the PIN and documents out of the plain store', async () => {
    await workThroughSession();

    expect(readStores(app.platform, ['keyValueStore'])).not.toMatch(
      new RegExp(
        `access-|refresh-|${TEST_PIN}|${TEST_PASSWORD}|UPS units|battery life|Jiwoo`,
      ),
    );
  });

  it('neither stores nor sends the PIN itself', async () => {
    await workThroughSession();

    expect(
      readStores(app.platform, ['secureStore']) +
        JSON.stringify(app.server.listRequests()),
    ).not.toMatch(new RegExp(`\\b${TEST_PIN}\\b`));
  });

  it('keeps tokens out of the Redux store', async () => {
    await app.storeSession();
    const {store, services, stop} = await startRuntime(app.platform);

    await services.apiClient.refreshSession();
    const state = JSON.stringify(store.getState());
    stop();

    expect(state).not.toMatch(/access-|refresh-/);
  });

  it('leaves nothing after Sign out, even with a response in flight', async () => {
    await workThroughSession();
    const releaseResponse = app.holdResponses('GET /approvals$', Infinity);
    await tap('Completed', 'tab');

    await signOut();
    releaseResponse();
    await waitForRequestCount(app.server, '/auth/logout', 1);

    expect(listStoredKeys(app.platform)).toEqual(KEYS_OF_NO_USER);
  });

  it('changes the cache key on Sign out', async () => {
    await app.launchSignedIn();
    const previousKey = app.platform.secureStore.entries.get('cacheKey');

    await signOut();

    expect(app.platform.secureStore.entries.get('cacheKey')).not.toBe(
      previousKey,
    );
  });

  it('continues a wipe past a step that fails', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.platform.secureStore.failOnce('removeItem', 'lock');

    await signOut();

    expect(
      listStoredKeys(app.platform).filter(
        key => !KEYS_OF_NO_USER.includes(key),
      ),
    ).toEqual(['secureStore: lock']);
  });

  it('shows the next member none of the previous member’s documents', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.revokeSessions();
    await pullToRefresh();
    app.holdResponses('GET /approvals$', Infinity);

    await submitCredentials('haneul.seo');
    await createPin();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(UPS_TITLE)).toBeNull();
  });
});

describe('damaged storage', () => {
  const damageCache = ({encryptedStore: {entries}}) =>
    [...entries.keys()]
      .filter(key => key.startsWith('v1/'))
      .forEach(key => entries.set(key, '{"id":'));

  beforeEach(async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    await app.terminate();
  });

  it.each([
    ['a damaged cache', damageCache],
    [
      'a cached row of the wrong shape',
      ({encryptedStore}) =>
        encryptedStore.setItem('v1/summary/ups', '{"id":"ups"}'),
    ],
    [
      'a missing cache key',
      ({secureStore}) => secureStore.entries.delete('cacheKey'),
    ],
    [
      'one rejected keychain read',
      ({secureStore}) => secureStore.failOnce('getItem'),
    ],
    [
      'one rejected read of the profile',
      ({keyValueStore}) => keyValueStore.failOnce('getItem', 'profile'),
    ],
  ])(
    'starts locked and usable after %s',
    async (description, damageStorage) => {
      damageStorage(app.platform);

      await app.launch();
      await enterPin();

      expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
    },
  );

  it('wipes nothing while the keychain keeps rejecting, and recovers when the app is active again', async () => {
    const storedBefore = readStores(app.platform, [
      'secureStore',
      'encryptedStore',
    ]);
    app.platform.secureStore.failOnce('getItem', 'cacheKey');
    app.platform.secureStore.failOnce('getItem', 'cacheKey');
    await app.launch();
    await screen.findByText('Dojang couldn’t open its secure storage');
    const storedAfter = readStores(app.platform, [
      'secureStore',
      'encryptedStore',
    ]);

    await app.setAppState('active');

    expect(storedAfter).toBe(storedBefore);
    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('deletes the keychain items that outlived an uninstall', async () => {
    app.platform.keyValueStore.entries.clear();

    await app.launch();

    expect(
      readStores(app.platform, ['secureStore', 'encryptedStore']),
    ).not.toMatch(/accessToken|pinHash|UPS units/);
  });
});
