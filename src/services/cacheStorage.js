import {parseJson} from '../utils/parseJson';
import {createRandomBytes} from '../utils/random';

const KEY_NAME = 'cacheKey';
const KEY_PREFIX = 'v1/';
// 24 bytes are the 32 base64 characters that MMKV's AES-256 reads.
const KEY_BYTE_COUNT = 24;

/** JSON values in the encrypted store, whose key lives in the secure store. */
export const createCacheStorage = ({encryptedStore, secureStore, crypto}) => {
  const createKey = () =>
    createRandomBytes(crypto, KEY_BYTE_COUNT).toString('base64');
  return {
    open: async () => {
      const storedKey = await secureStore.getItem(KEY_NAME);
      const key = storedKey ?? createKey();
      if (!storedKey) {
        await secureStore.setItem(KEY_NAME, key);
      }
      await encryptedStore.open(key, {isNewKey: !storedKey});
    },

    /** Returns null for a missing or damaged value. */
    read: name => parseJson(encryptedStore.getItem(KEY_PREFIX + name)),

    write: (name, value) => {
      try {
        encryptedStore.setItem(KEY_PREFIX + name, JSON.stringify(value));
      } catch {
        // The server has the original, so a full disk must not fail the request that fetched it.
      }
    },

    remove: name => encryptedStore.removeItem(KEY_PREFIX + name),

    deleteKey: () => secureStore.removeItem(KEY_NAME),

    clear: async () => {
      const key = createKey();
      encryptedStore.reset(key);
      await secureStore.setItem(KEY_NAME, key);
    },
  };
};
