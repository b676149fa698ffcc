import {Buffer} from 'buffer';
import {createSerialQueue} from '../utils/createSerialQueue';
import {createRandomBytes, createRandomId} from '../utils/random';
import {createSecureRecord} from './secureRecord';

const ITERATION_COUNT = 600000;
const SALT_BYTE_COUNT = 16;
const HASH_BIT_COUNT = 256;

/** The PIN's hash, its one attempt counter, and whether biometrics may replace it. */
export const createPinLock = ({secureStore, crypto, biometrics}) => {
  const record = createSecureRecord(secureStore, 'lock');
  const enqueue = createSerialQueue();

  const hashPin = async (pin, {salt, iterationCount}) => {
    const key = await crypto.subtle.importKey(
      'raw',
      Buffer.from(pin),
      {name: 'PBKDF2'},
      false,
      ['deriveBits'],
    );
    const parameters = {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: Buffer.from(salt, 'base64'),
      iterations: iterationCount,
    };
    return Buffer.from(
      await crypto.subtle.deriveBits(parameters, key, HASH_BIT_COUNT),
    ).toString('base64');
  };

  // A wipe can remove the record while a hash or a prompt is in progress.
  const updateRecord = async changes => {
    if (record.get()) {
      await record.set({...record.get(), ...changes});
    }
  };

  return {
    load: record.load,
    hasPin: () => record.get() !== null,
    getFailedAttempts: () => record.get()?.failedAttempts ?? 0,
    isBiometricEnabled: () => record.get()?.isBiometricEnabled ?? false,

    setPin: pin =>
      enqueue(async () => {
        const parameters = {
          salt: createRandomBytes(crypto, SALT_BYTE_COUNT).toString('base64'),
          iterationCount: ITERATION_COUNT,
        };
        const pinHash = await hashPin(pin, parameters);
        await record.set({
          isBiometricEnabled: false,
          ...record.get(),
          ...parameters,
          pinHash,
          failedAttempts: 0,
        });
      }),

    verifyPin: pin =>
      enqueue(async () => {
        const storedLock = record.get();
        // The attempt is stored first, so that terminating the app does not undo it.
        await updateRecord({failedAttempts: storedLock.failedAttempts + 1});
        const isCorrect =
          (await hashPin(pin, storedLock)) === storedLock.pinHash;
        if (isCorrect) {
          await updateRecord({failedAttempts: 0});
        }
        return isCorrect;
      }),

    resetFailedAttempts: () => enqueue(() => updateRecord({failedAttempts: 0})),

    enableBiometrics: async () => {
      await biometrics.enable(createRandomId(crypto));
      await updateRecord({isBiometricEnabled: true});
    },

    disableBiometrics: async () => {
      await updateRecord({isBiometricEnabled: false});
      await biometrics.disable();
    },

    clear: () => enqueue(record.clear),
  };
};
