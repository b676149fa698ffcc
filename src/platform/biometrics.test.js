import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';
import {createFakeBiometrics} from '../../dev/fakes/biometrics';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import {createBiometrics} from './biometrics';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getSupportedBiometryType: jest.fn(),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-biometrics', () => jest.fn());

const sensor = {
  isSensorAvailable: jest.fn(),
  createKeys: jest.fn(),
  deleteKeys: jest.fn(),
  createSignature: jest.fn(),
};
ReactNativeBiometrics.mockImplementation(() => sensor);

const PROMPT = {title: 'Unlock Dojang', cancelLabel: 'Use PIN'};
let hasValidKey;

beforeEach(() => {
  hasValidKey = false;
  [Keychain.setGenericPassword, sensor.createKeys].forEach(createKey =>
    createKey.mockImplementation(async () => {
      hasValidKey = true;
    }),
  );
  [Keychain.resetGenericPassword, sensor.deleteKeys].forEach(deleteKey =>
    deleteKey.mockImplementation(async () => {
      hasValidKey = false;
    }),
  );
  Keychain.getGenericPassword.mockImplementation(
    async () => hasValidKey && {password: 'secret'},
  );
  sensor.createSignature.mockImplementation(() =>
    hasValidKey
      ? Promise.resolve({success: true})
      : Promise.reject({
          code: 'Error signing payload: Key permanently invalidated',
        }),
  );
});

const createAdapter = osName => {
  setPlatformOs(osName);
  return {
    ...createBiometrics(),
    enrollAnother: () => {
      hasValidKey = false;
    },
  };
};

const createAcceptingFake = () => {
  const fake = createFakeBiometrics(new Map());
  fake.subscribeToPrompt(
    title => title && queueMicrotask(() => fake.answerPrompt('success')),
  );
  return fake;
};

describe.each([
  ['the iOS adapter', () => createAdapter('ios')],
  ['the Android adapter', () => createAdapter('android')],
  ['the fake', createAcceptingFake],
])('the biometrics contract: %s', (name, createSubject) => {
  it('authenticates once enabled', async () => {
    const biometrics = createSubject();
    await biometrics.enable('secret');

    expect(await biometrics.authenticate(PROMPT)).toBe('success');
  });

  it.each(['enrollAnother', 'disable'])(
    'reports invalidated after %s',
    async method => {
      const biometrics = createSubject();
      await biometrics.enable('secret');

      await biometrics[method]();

      expect(await biometrics.authenticate(PROMPT)).toBe('invalidated');
    },
  );
});

describe('on iOS', () => {
  it.each([
    ['FaceID', 'face'],
    ['TouchID', 'fingerprint'],
    [null, null],
  ])('maps the sensor %s to %s', async (biometryType, expectedType) => {
    Keychain.getSupportedBiometryType.mockResolvedValue(biometryType);

    expect(await createAdapter('ios').getType()).toBe(expectedType);
  });

  it('binds the item to the current enrollment and to this device', async () => {
    await createAdapter('ios').enable('secret');

    expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    });
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_AUTH_INTERACTION_NOT_ALLOWED', 'failed'],
  ])('maps the error %s to %s', async (code, expectedOutcome) => {
    Keychain.getGenericPassword.mockRejectedValue({code});

    expect(await createAdapter('ios').authenticate(PROMPT)).toBe(
      expectedOutcome,
    );
  });
});

describe('on Android', () => {
  it.each([
    [true, 'fingerprint'],
    [false, null],
  ])('maps the availability %s to %s', async (available, expectedType) => {
    sensor.isSensorAvailable.mockResolvedValue({available});

    expect(await createAdapter('android').getType()).toBe(expectedType);
  });

  it("prompts with the app's text and without the device credential", async () => {
    await createAdapter('android').authenticate(PROMPT);

    expect(sensor.createSignature.mock.lastCall[0]).toMatchObject({
      promptMessage: 'Unlock Dojang',
      cancelButtonText: 'Use PIN',
    });
    expect(ReactNativeBiometrics).toHaveBeenCalledWith({
      allowDeviceCredentials: false,
    });
  });

  it('reports a dismissed prompt as cancelled', async () => {
    sensor.createSignature.mockResolvedValue({success: false});

    expect(await createAdapter('android').authenticate(PROMPT)).toBe(
      'cancelled',
    );
  });

  it.each([
    'Too many attempts. Try again later.',
    'Error signing payload: FragmentActivity must not be null.',
  ])('reports "%s" as failed', async code => {
    sensor.createSignature.mockRejectedValue({code});

    expect(await createAdapter('android').authenticate(PROMPT)).toBe('failed');
  });
});
