import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {createMMKV, deleteMMKV} from 'react-native-mmkv';

const STORE_ID = 'dojang-cache';
const ENCRYPTION_TYPE = 'AES-256';

export const createEncryptedStore = () => {
  let mmkv;

  const reset = encryptionKey => {
    mmkv.clearAll();
    mmkv.encrypt(encryptionKey, ENCRYPTION_TYPE);
  };

  return {
    /** `encryptionKey` has 32 characters. `isNewKey` discards what an earlier key encrypted. */
    open: async (encryptionKey, {isNewKey}) => {
      // MMKV keeps one native instance for the process, and deleteMMKV frees it while it is in use.
      if (!mmkv) {
        if (isNewKey) {
          deleteMMKV(STORE_ID);
        }
        mmkv = createMMKV({
          id: STORE_ID,
          encryptionKey,
          encryptionType: ENCRYPTION_TYPE,
        });
      } else if (isNewKey) {
        reset(encryptionKey);
      }
      if (!mmkv.isEncrypted) {
        throw new Error(`MMKV store ${STORE_ID} opened without encryption`);
      }
      if (Platform.OS === 'ios') {
        await ReactNativeBlobUtil.ios.excludeFromBackupKey(
          `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/mmkv`,
        );
      }
    },
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    reset,
  };
};
