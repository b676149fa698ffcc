import ReactNativeBlobUtil from 'react-native-blob-util';
import {createMMKV, deleteMMKV} from 'react-native-mmkv';
import {createFakeEncryptedStore} from '../../dev/fakes/stores';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import {createEncryptedStore} from './encryptedStore';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {DocumentDir: '/Documents'}},
  ios: {excludeFromBackupKey: jest.fn()},
}));

const FIRST_KEY = 'a'.repeat(32);
const SECOND_KEY = 'b'.repeat(32);
const {excludeFromBackupKey} = ReactNativeBlobUtil.ios;

/** The content of the store's file, which outlasts a relaunch. */
let entries;
let fileKey;

// Like MMKV, it opens empty under a wrong key.
const openMmkv = ({encryptionKey}) => {
  if (encryptionKey !== fileKey) {
    entries.clear();
  }
  fileKey = encryptionKey;
  return {
    isEncrypted: encryptionKey !== '',
    getString: key => entries.get(key),
    set: (key, value) => entries.set(key, value),
    remove: key => entries.delete(key),
    clearAll: () => entries.clear(),
    encrypt: newKey => {
      fileKey = newKey;
    },
  };
};

beforeEach(() => {
  entries = new Map();
  fileKey = null;
  createMMKV.mockImplementation(openMmkv);
  deleteMMKV.mockImplementation(() => entries.clear());
});

describe.each([
  ['the adapter', createEncryptedStore],
  ['the fake', () => createFakeEncryptedStore(entries)],
])('the encryptedStore contract: %s', (name, createStore) => {
  const launchStore = async (key, isNewKey = false) => {
    const store = createStore();
    await store.open(key, {isNewKey});
    return store;
  };

  it('keeps a value across a relaunch', async () => {
    (await launchStore(FIRST_KEY, true)).setItem('title', '출장 신청');

    expect((await launchStore(FIRST_KEY)).getItem('title')).toBe('출장 신청');
  });

  it('reads null for a removed value', async () => {
    const store = await launchStore(FIRST_KEY, true);
    store.setItem('title', 'value');

    store.removeItem('title');

    expect(store.getItem('title')).toBeNull();
  });

  it('discards the values when it is opened again with a new key', async () => {
    const store = await launchStore(FIRST_KEY, true);
    store.setItem('title', 'value');

    await store.open(SECOND_KEY, {isNewKey: true});

    expect(store.getItem('title')).toBeNull();
  });

  it('keeps only what was written after a reset, under the new key', async () => {
    const store = await launchStore(FIRST_KEY, true);
    store.setItem('before', 'value');
    store.reset(SECOND_KEY);
    store.setItem('after', 'value');

    const relaunchedStore = await launchStore(SECOND_KEY);

    expect(relaunchedStore.getItem('before')).toBeNull();
    expect(relaunchedStore.getItem('after')).toBe('value');
  });
});

describe('open', () => {
  it('uses AES-256', async () => {
    await createEncryptedStore().open(FIRST_KEY, {isNewKey: false});

    expect(createMMKV.mock.lastCall[0].encryptionType).toBe('AES-256');
  });

  it('never deletes the file of an instance that is in use', async () => {
    const store = createEncryptedStore();
    await store.open(FIRST_KEY, {isNewKey: false});

    await store.open(SECOND_KEY, {isNewKey: true});

    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  it('rejects an unencrypted store on a retry too', async () => {
    const store = createEncryptedStore();
    const openStore = () => store.open('', {isNewKey: false});

    await expect(openStore()).rejects.toThrow('without encryption');
    await expect(openStore()).rejects.toThrow('without encryption');
  });

  it.each([
    ['ios', [['/Documents/mmkv']]],
    ['android', []],
  ])('on %s excludes %j from backups', async (osName, expectedCalls) => {
    setPlatformOs(osName);

    await createEncryptedStore().open(FIRST_KEY, {isNewKey: true});

    expect(excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  });
});
