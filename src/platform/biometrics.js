import {Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.dojang.mobile.biometrics';

// Only a keychain item with BIOMETRY_CURRENT_SET is invalidated by a new enrollment on iOS.
const createIosBiometrics = () => ({
  getType: async () => {
    const type = await Keychain.getSupportedBiometryType();
    return (
      type &&
      (type === Keychain.BIOMETRY_TYPE.TOUCH_ID ? 'fingerprint' : 'face')
    );
  },
  enable: secret =>
    Keychain.setGenericPassword('biometrics', secret, {
      service: SERVICE,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    }),
  authenticate: async ({title, cancelLabel}) => {
    try {
      const credentials = await Keychain.getGenericPassword({
        service: SERVICE,
        authenticationPrompt: {title, cancel: cancelLabel},
      });
      return credentials ? 'success' : 'invalidated';
    } catch (error) {
      return error.code === 'E_AUTH_CANCELED' ? 'cancelled' : 'failed';
    }
  },
  disable: () => Keychain.resetGenericPassword({service: SERVICE}),
});

// The library uses the same prefix when it has no activity to show the prompt in.
const isUnusableKeyError = ({code = ''}) =>
  code.startsWith('Error signing payload') &&
  !code.includes('FragmentActivity');

// Only a key that needs authentication for each use is invalidated by a new enrollment on Android.
const createAndroidBiometrics = () => {
  const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});
  return {
    getType: async () =>
      (await sensor.isSensorAvailable()).available ? 'fingerprint' : null,
    enable: () => sensor.createKeys(),
    authenticate: async ({title, cancelLabel}) => {
      try {
        const {success} = await sensor.createSignature({
          promptMessage: title,
          cancelButtonText: cancelLabel,
          payload: SERVICE,
        });
        return success ? 'success' : 'cancelled';
      } catch (error) {
        return isUnusableKeyError(error) ? 'invalidated' : 'failed';
      }
    },
    disable: () => sensor.deleteKeys(),
  };
};

/** `authenticate` resolves to success, cancelled, invalidated or failed. */
export const createBiometrics = () =>
  Platform.OS === 'ios' ? createIosBiometrics() : createAndroidBiometrics();
