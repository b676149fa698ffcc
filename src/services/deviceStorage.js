import {createCacheStorage} from './cacheStorage';
import {createDocumentCache} from './documentCache';
import {createDownloads} from './downloads';
import {createEncryptedStorage} from './encryptedStorage';
import {createPinLock} from './pinLock';
import {createSecureRecord} from './secureRecord';

const INSTALL_MARKER = 'installed';
export const PERSIST_KEYS = {profile: 'profile', drafts: 'drafts'};

/** Runs every step, also after one has failed, and returns the errors. */
const runAllSteps = async steps => {
  const errors = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
};

/** Everything that the app keeps on the device, and the two ways to wipe it. */
export const createDeviceStorage = platform => {
  const {keyValueStore, secureStore, biometrics, fileSystem} = platform;
  const tokenStore = createSecureRecord(secureStore, 'session');
  const pinLock = createPinLock(platform);
  const cacheStorage = createCacheStorage(platform);
  const downloads = createDownloads(platform);
  const draftStorage = createEncryptedStorage(platform);

  const wipeSession = () =>
    runAllSteps([
      tokenStore.clear,
      pinLock.clear,
      biometrics.disable,
      cacheStorage.clear,
      downloads.clear,
      fileSystem.removeTemporaryFiles,
    ]);

  const wipeProfileAndDrafts = () =>
    runAllSteps([
      draftStorage.deleteKey,
      ...Object.values(PERSIST_KEYS).map(
        key => () => keyValueStore.removeItem(key),
      ),
      () => fileSystem.remove(fileSystem.draftDirectory),
    ]);

  return {
    tokenStore,
    pinLock,
    cacheStorage,
    documentCache: createDocumentCache(cacheStorage),
    downloads,
    draftStorage,
    wipeSession,
    wipeProfileAndDrafts,

    /** Rejects, and changes nothing, when a store cannot be read. */
    openStorage: async () => {
      // iOS keeps keychain items after the app is uninstalled.
      if (!(await keyValueStore.getItem(INSTALL_MARKER))) {
        await Promise.all([
          tokenStore.clear(),
          pinLock.clear(),
          cacheStorage.deleteKey(),
          draftStorage.deleteKey(),
        ]);
        await keyValueStore.setItem(INSTALL_MARKER, '1');
      }
      await Promise.all([
        tokenStore.load(),
        pinLock.load(),
        cacheStorage.open(),
      ]);
      await runAllSteps([downloads.clear]);
    },
  };
};
