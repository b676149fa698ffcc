import {webcrypto} from 'node:crypto';
import QuickCrypto from 'react-native-quick-crypto';
import {createFakeAsyncStore} from '../../dev/fakes/stores';
import {createDownloads} from '../services/downloads';
import {createEncryptedStorage} from '../services/encryptedStorage';
import {createPinLock} from '../services/pinLock';

// The library's own JavaScript runs here, with the Buffer that a phone gets.
jest.mock('buffer', () => require('buffer/'));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock(
  'react-native-nitro-modules',
  () => require('../../tests/support/nitroCryptoMock').nitroCryptoMock,
);
jest.mock('react-native', () => ({
  Platform: {constants: {reactNativeVersion: {major: 0, minor: 86}}},
}));

const createStores = () => ({
  secureStore: createFakeAsyncStore(new Map()),
  keyValueStore: createFakeAsyncStore(new Map()),
});

describe('react-native-quick-crypto as platform.crypto', () => {
  it.each([
    ['quick-crypto', 'WebCrypto', QuickCrypto, webcrypto],
    ['WebCrypto', 'quick-crypto', webcrypto, QuickCrypto],
  ])(
    'lets %s encrypt drafts that %s decrypts',
    async (writerName, readerName, writer, reader) => {
      const stores = createStores();
      await createEncryptedStorage({...stores, crypto: writer}).setItem(
        'drafts',
        '출장 신청서',
      );

      const storage = createEncryptedStorage({...stores, crypto: reader});

      expect(await storage.getItem('drafts')).toBe('출장 신청서');
    },
  );

  it('hashes a PIN as WebCrypto does', async () => {
    const stores = createStores();
    await createPinLock({...stores, crypto: QuickCrypto}).setPin('482915');

    const pinLock = createPinLock({...stores, crypto: webcrypto});
    await pinLock.load();

    expect(await pinLock.verifyPin('482915')).toBe(true);
  });

  it('derives a download path as WebCrypto does', async () => {
    const getPath = crypto =>
      createDownloads({fileSystem: {downloadDirectory: ''}, crypto}).getPath({
        id: 'attachment/1',
        name: 'quotes.pdf',
      });

    expect(await getPath(QuickCrypto)).toBe(await getPath(webcrypto));
  });
});
