import {readClock} from '../utils/lockTimeout';
import {
  biometricsChanged,
  promptClosed,
  promptOpened,
  selectLock,
} from './lockSlice';
import {selectPolicy} from './serverProfileSlice';

/** The sensor (face or fingerprint) that the device has and the policy allows, or null. */
export const selectAllowedBiometricType = state =>
  selectPolicy(state)?.biometricAllowed
    ? selectLock(state).biometricType
    : null;

export const selectCanUseBiometrics = state =>
  selectAllowedBiometricType(state) !== null &&
  selectLock(state).isBiometricEnabled;

export const loadBiometricStatus =
  () =>
  async (dispatch, getState, {platform, pinLock}) => {
    const biometricType = await platform.biometrics.getType().catch(() => null);
    dispatch(
      biometricsChanged({
        biometricType,
        isBiometricEnabled: pinLock.isBiometricEnabled(),
      }),
    );
  };

export const enableBiometrics =
  () =>
  async (dispatch, getState, {pinLock}) => {
    await pinLock.enableBiometrics();
    dispatch(biometricsChanged({isBiometricEnabled: true}));
  };

export const disableBiometrics =
  () =>
  async (dispatch, getState, {pinLock}) => {
    dispatch(biometricsChanged({isBiometricEnabled: false}));
    await pinLock.disableBiometrics();
  };

export const applyBiometricPolicy = () => async (dispatch, getState) => {
  if (
    selectLock(getState()).isBiometricEnabled &&
    !selectPolicy(getState()).biometricAllowed
  ) {
    // After a failed write the stored policy still keeps biometrics from being offered.
    await dispatch(disableBiometrics()).catch(() => {});
  }
};

/** Shows the system prompt, and resolves to whether it verified the user. */
export const verifyBiometrics =
  promptText =>
  async (dispatch, getState, {platform, pinLock}) => {
    if (selectLock(getState()).isPromptOpen) {
      return false;
    }
    dispatch(promptOpened());
    const outcome = await platform.biometrics.authenticate(promptText);
    dispatch(promptClosed({outcome, time: readClock(platform.clock)}));
    if (outcome === 'success') {
      // After a failed write the next correct PIN resets the count.
      pinLock.resetFailedAttempts().catch(() => {});
    }
    if (outcome === 'invalidated') {
      // After a failed write the next prompt reports the invalidated key again.
      await dispatch(disableBiometrics()).catch(() => {});
    }
    return outcome === 'success';
  };
