import * as Keychain from 'react-native-keychain';
import {createFakeAsyncStore} from '../../dev/fakes/stores';
import {createSecureStore} from './secureStore';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const credentialsByService = new Map();
  Keychain.getGenericPassword.mockImplementation(
    async ({service}) => credentialsByService.get(service) ?? false,
  );
  // A write takes longer than a read or a reset.
  Keychain.setGenericPassword.mockImplementation(
    async (username, password, {service}) => {
      await new Promise(setImmediate);
      credentialsByService.set(service, {username, password});
    },
  );
  Keychain.resetGenericPassword.mockImplementation(async ({service}) =>
    credentialsByService.delete(service),
  );
});

describe.each([
  ['the adapter', createSecureStore],
  ['the fake', () => createFakeAsyncStore(new Map())],
])('the secureStore contract: %s', (name, createStore) => {
  it('reads null for a missing key', async () => {
    expect(await createStore().getItem('session')).toBeNull();
  });

  it('keeps one value per key', async () => {
    const store = createStore();

    await store.setItem('session', 'tokens');
    await store.setItem('lock', 'hash');

    expect(await store.getItem('session')).toBe('tokens');
  });

  it('applies a removal after an unfinished write', async () => {
    const store = createStore();

    await Promise.all([
      store.setItem('session', 'tokens'),
      store.removeItem('session'),
    ]);

    expect(await store.getItem('session')).toBeNull();
  });
});

describe('createSecureStore', () => {
  it.each([
    ['session', 'AccessibleAfterFirstUnlockThisDeviceOnly'],
    ['lock', 'AccessibleWhenUnlockedThisDeviceOnly'],
    ['cacheKey', 'AccessibleWhenUnlockedThisDeviceOnly'],
  ])('stores %s as %s, without a prompt', async (key, accessible) => {
    await createSecureStore().setItem(key, 'value');

    expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(key, 'value', {
      service: `app.dojang.mobile.${key}`,
      storage: 'KeystoreAESGCM_NoAuth',
      accessible,
    });
  });

  it('rejects a failed read, and serves the next one', async () => {
    const store = createSecureStore();
    await store.setItem('lock', 'hash');
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

    await expect(store.getItem('lock')).rejects.toThrow('locked');
    expect(await store.getItem('lock')).toBe('hash');
  });
});
