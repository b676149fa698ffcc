import {webcrypto} from 'node:crypto';
import {createFakeAsyncStore} from '../../dev/fakes/stores';
import {createEncryptedStorage} from './encryptedStorage';

it('uses a new IV for each write', async () => {
  const keyValueStore = createFakeAsyncStore(new Map());
  const storage = createEncryptedStorage({
    keyValueStore,
    secureStore: createFakeAsyncStore(new Map()),
    crypto: webcrypto,
  });

  await storage.setItem('first', 'same text');
  await storage.setItem('second', 'same text');

  expect(keyValueStore.entries.get('first')).not.toBe(
    keyValueStore.entries.get('second'),
  );
});
