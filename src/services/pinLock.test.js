import {pbkdf2Sync, webcrypto} from 'node:crypto';
import {createFakeAsyncStore} from '../../dev/fakes/stores';
import {createPinLock} from './pinLock';

const PIN = '135790';

const createLock = async () => {
  const secureStore = createFakeAsyncStore(new Map());
  const crypto = {
    getRandomValues: bytes => webcrypto.getRandomValues(bytes),
    subtle: webcrypto.subtle,
  };
  const pinLock = createPinLock({secureStore, crypto});
  await pinLock.setPin(PIN);
  return {
    pinLock,
    crypto,
    readRecord: () => JSON.parse(secureStore.entries.get('lock')),
  };
};

it('stores PBKDF2-SHA256 of the PIN with 600,000 iterations', async () => {
  const {salt, pinHash} = (await createLock()).readRecord();

  expect(pinHash).toBe(
    pbkdf2Sync(PIN, Buffer.from(salt, 'base64'), 600000, 32, 'sha256').toString(
      'base64',
    ),
  );
});

it('uses a new salt for each PIN', async () => {
  const {pinLock, readRecord} = await createLock();
  const previousSalt = readRecord().salt;

  await pinLock.setPin(PIN);

  expect(readRecord().salt).not.toBe(previousSalt);
});

it('has stored the attempt when verification is interrupted', async () => {
  const {pinLock, crypto, readRecord} = await createLock();
  crypto.subtle = null;

  await pinLock.verifyPin(PIN).catch(() => {});

  expect(readRecord().failedAttempts).toBe(1);
});
