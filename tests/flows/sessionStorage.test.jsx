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
import {pullToRefresh, tap, TEST_PIN} from '../support/user';

const app = setUpApp();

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
