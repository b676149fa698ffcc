import * as Keychain from 'react-native-keychain';
import {createSerialQueue} from '../utils/createSerialQueue';

const toService = key => `app.dojang.mobile.${key}`;

export const createSecureStore = () => {
  // iOS writes by deleting and adding, and Android's reset bypasses its write mutex.
  const enqueue = createSerialQueue();
  return {
    getItem: key =>
      enqueue(async () => {
        const credentials = await Keychain.getGenericPassword({
          service: toService(key),
        });
        return credentials ? credentials.password : null;
      }),
    setItem: (key, value) =>
      enqueue(() =>
        Keychain.setGenericPassword(key, value, {
          service: toService(key),
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
          // A token refresh can finish after the device locks, and that write must not fail.
          accessible:
            key === 'session'
              ? Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
              : Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        }),
      ),
    removeItem: key =>
      enqueue(() => Keychain.resetGenericPassword({service: toService(key)})),
  };
};
