import {Buffer} from 'buffer';
import {createSerialQueue} from '../utils/createSerialQueue';
import {createRandomBytes} from '../utils/random';

const KEY_NAME = 'draftsKey';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

/** An asynchronous storage that keeps AES-GCM ciphertext in the plain key-value store. */
export const createEncryptedStorage = ({
  keyValueStore,
  secureStore,
  crypto,
}) => {
  const enqueue = createSerialQueue();
  let cryptoKey = null;

  const loadKey = async () => {
    if (!cryptoKey) {
      let encodedKey = await secureStore.getItem(KEY_NAME);
      if (!encodedKey) {
        encodedKey = createRandomBytes(crypto, KEY_BYTE_COUNT).toString(
          'base64',
        );
        await secureStore.setItem(KEY_NAME, encodedKey);
      }
      cryptoKey = await crypto.subtle.importKey(
        'raw',
        Buffer.from(encodedKey, 'base64'),
        {name: 'AES-GCM'},
        false,
        ['encrypt', 'decrypt'],
      );
    }
    return cryptoKey;
  };

  const decrypt = async (key, encodedValue) => {
    const bytes = Buffer.from(encodedValue, 'base64');
    try {
      const plaintext = await crypto.subtle.decrypt(
        {name: 'AES-GCM', iv: bytes.subarray(0, IV_BYTE_COUNT)},
        key,
        bytes.subarray(IV_BYTE_COUNT),
      );
      return Buffer.from(plaintext).toString();
    } catch {
      // The key was lost or the ciphertext is damaged. Neither is transient.
      return null;
    }
  };

  return {
    getItem: name =>
      enqueue(async () => {
        const encodedValue = await keyValueStore.getItem(name);
        return encodedValue && decrypt(await loadKey(), encodedValue);
      }),

    setItem: (name, value) =>
      enqueue(async () => {
        const iv = createRandomBytes(crypto, IV_BYTE_COUNT);
        const ciphertext = await crypto.subtle.encrypt(
          {name: 'AES-GCM', iv},
          await loadKey(),
          Buffer.from(value),
        );
        await keyValueStore.setItem(
          name,
          Buffer.concat([iv, Buffer.from(ciphertext)]).toString('base64'),
        );
      }),

    removeItem: name => enqueue(() => keyValueStore.removeItem(name)),

    deleteKey: () =>
      enqueue(() => {
        cryptoKey = null;
        return secureStore.removeItem(KEY_NAME);
      }),
  };
};
