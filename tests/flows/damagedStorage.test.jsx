import {screen} from '@testing-library/react-native';
import {UPS_TITLE, waitForPrefetch} from '../support/approvalSteps';
import {readStores} from '../support/readStores';
import {setUpApp} from '../support/setUpApp';
import {enterPin} from '../support/user';

const app = setUpApp();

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
