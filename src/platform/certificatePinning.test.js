import {
  addSslPinningErrorListener,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import {createCertificatePinning} from './certificatePinning';

jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-ssl-public-key-pinning', () => ({
  addSslPinningErrorListener: jest.fn(),
  initializeSslPinning: jest.fn(),
}));

const HOST = 'gw.university.example';
const [PIN_A, PIN_B, PIN_C] = [1, 2, 3].map(byte =>
  Buffer.alloc(32, byte).toString('base64'),
);

describe('applyPins', () => {
  it('pins exactly the host, without an expiry', async () => {
    await createCertificatePinning().applyPins(HOST, [PIN_A, PIN_B]);

    expect(initializeSslPinning).toHaveBeenCalledWith({
      [HOST]: {includeSubdomains: false, publicKeyHashes: [PIN_A, PIN_B]},
    });
  });

  it.each([[[PIN_A]], [[PIN_A, PIN_A]]])(
    'adds a second, distinct pin to %j',
    async hashes => {
      await createCertificatePinning().applyPins(HOST, hashes);

      const {publicKeyHashes} = initializeSslPinning.mock.lastCall[0][HOST];
      expect(publicKeyHashes).toEqual([
        PIN_A,
        expect.stringMatching(/^[\w+/]{43}=$/),
      ]);
      expect(publicKeyHashes[1]).not.toBe(PIN_A);
    },
  );

  it('rejects an empty list, which would disable pinning', async () => {
    await expect(
      createCertificatePinning().applyPins(HOST, []),
    ).rejects.toThrow('No pins');
    expect(initializeSslPinning).not.toHaveBeenCalled();
  });

  it('rejects a host that the library cannot pin', async () => {
    initializeSslPinning.mockRejectedValueOnce(new Error('invalid domain'));

    await expect(
      createCertificatePinning().applyPins('10.0.0.5', [PIN_A, PIN_B]),
    ).rejects.toThrow('invalid domain');
  });
});

describe('requiresRestart', () => {
  it.each([
    ['ios', 'new pins', HOST, [PIN_A, PIN_C], true],
    ['ios', 'the same pins in another order', HOST, [PIN_B, PIN_A], false],
    ['ios', 'another host', 'other.example', [PIN_C], false],
    ['android', 'new pins', HOST, [PIN_A, PIN_C], false],
  ])('on %s with %s', async (osName, description, host, hashes, expected) => {
    setPlatformOs(osName);
    const pinning = createCertificatePinning();
    await pinning.applyPins(HOST, [PIN_A, PIN_B]);

    expect(pinning.requiresRestart(host, hashes)).toBe(expected);
  });
});

describe('isCertificateError', () => {
  const createError = responseText => ({request: {responseText}});
  const emitPinningError = serverHostname =>
    addSslPinningErrorListener.mock.lastCall[0]({serverHostname});
  const settle = async promise => {
    await jest.runAllTimersAsync();
    return promise;
  };
  let pinning;

  beforeEach(() => {
    jest.useFakeTimers();
    pinning = createCertificatePinning();
  });
  afterEach(() => jest.useRealTimers());

  it("recognizes Android's message", async () => {
    const error = createError('Certificate pinning failure!');

    expect(await pinning.isCertificateError(error, HOST)).toBe(true);
  });

  it("waits for iOS's event, which can follow the failure", async () => {
    const result = pinning.isCertificateError(createError('cancelled'), HOST);
    jest.advanceTimersByTime(200);

    emitPinningError(HOST);

    expect(await settle(result)).toBe(true);
  });

  it('uses the event for a download, whose responseText throws', async () => {
    const request = {
      get responseText() {
        throw new Error('responseType is blob');
      },
    };

    emitPinningError(HOST);

    expect(await settle(pinning.isCertificateError({request}, HOST))).toBe(
      true,
    );
  });

  it.each([
    ['another host', 'other.example', 0],
    ['an earlier request', HOST, 5000],
  ])('ignores the event of %s', async (description, eventHost, ageMs) => {
    emitPinningError(eventHost);
    jest.advanceTimersByTime(ageMs);

    const result = pinning.isCertificateError(createError('timeout'), HOST);

    expect(await settle(result)).toBe(false);
  });
});
