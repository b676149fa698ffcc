import {act, configure, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {startMockServer} from '../../dev/mock-server/startMockServer';
import {TEST_PASSWORD} from '../../dev/mock-server/testAccounts';
import App from '../../src/App';
import {connectToServer, trustServer} from '../../src/redux/serverThunks';
import {signIn} from '../../src/redux/sessionThunks';
import {startRuntime} from '../../src/redux/startRuntime';
import {createTestPlatform} from './createTestPlatform';
import {enterPin, TEST_PIN} from './user';

export const BASE_URL = 'https://groupware.hanul.example';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

configure({asyncUtilTimeout: 15000});

/**
 * Registers the hooks that give each test a reset mock server (`app.server`) and a
 * new phone (`app.platform`), and returns the ways to launch the whole app on it.
 */
export const setUpApp = () => {
  let rendering = null;

  /** Runs `task(runtime)` without a screen, to leave state in the phone's stores. */
  const arrangeStores = async task => {
    const runtime = await startRuntime(app.platform);
    await task(runtime);
    runtime.stop();
  };

  const app = {
    /** Replaces the phone with one that has `{languageTag, timeZone}`. */
    usePhone: localeOptions => {
      app.platform?.closeTransport();
      app.platform = createTestPlatform(app.server, localeOptions);
    },

    launch: async () => {
      rendering = render(
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
          <App platform={app.platform} />
        </SafeAreaProvider>,
      );
      await screen.findAllByRole('heading');
    },

    terminate: async () => {
      await act(async () => rendering?.unmount());
      rendering = null;
    },

    relaunch: async () => {
      await app.terminate();
      await app.launch();
    },

    storeProfile: (baseUrl = BASE_URL) =>
      arrangeStores(async ({store}) =>
        store.dispatch(
          trustServer(await store.dispatch(connectToServer(baseUrl))),
        ),
      ),

    /** Leaves the phone as it is after `userId` signed in, set TEST_PIN and closed the app. */
    storeSession: async (
      userId = 'jiwoo.kim',
      {baseUrl, hasBiometrics} = {},
    ) => {
      await app.storeProfile(baseUrl);
      await arrangeStores(async ({store, services: {pinLock}}) => {
        await store.dispatch(signIn({userId, password: TEST_PASSWORD}));
        await pinLock.setPin(TEST_PIN);
        if (hasBiometrics) {
          app.platform.biometrics.setType('fingerprint');
          await pinLock.enableBiometrics();
        }
      });
    },

    /** Launches as `userId`, and unlocks. */
    launchSignedIn: async (userId, options) => {
      await app.storeSession(userId, options);
      await app.launch();
      await enterPin();
    },

    setAppState: state =>
      act(async () => app.platform.appState.setState(state)),

    advanceClock: durationMs =>
      act(async () => app.platform.clock.advance(durationMs)),

    /** Sends the app to the background for `durationMs`, and brings it back. */
    leaveAndReturn: async (durationMs = 0) => {
      await app.setAppState('background');
      await app.advanceClock(durationMs);
      await app.setAppState('active');
    },

    setConnected: isConnected =>
      act(async () => app.platform.networkStatus.setConnected(isConnected)),

    openLink: url => act(async () => app.platform.linking.receiveUrl(url)),

    /** Holds the responses to `route` until the returned function is called. */
    holdResponses: (route, count = 1) => {
      let release;
      const holdResponseUntil = new Promise(resolve => {
        release = resolve;
      });
      app.server.addFault({route, count, holdResponseUntil});
      return release;
    },
  };

  beforeAll(async () => {
    app.server = await startMockServer();
  });

  beforeEach(() => {
    // Responses from a real server update the tree at any time, not only inside act().
    global.IS_REACT_ACT_ENVIRONMENT = false;
    app.server.reset();
    app.usePhone();
  });

  afterEach(async () => {
    await app.terminate();
    app.platform.closeTransport();
  });

  afterAll(() => app.server.close());

  return app;
};
