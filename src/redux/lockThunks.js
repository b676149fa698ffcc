import {hasLockTimeoutElapsed, readClock} from '../utils/lockTimeout';
import {loadBiometricStatus} from './biometricThunks';
import {
  appActivated,
  appBackgrounded,
  identityVerified,
  selectLock,
} from './lockSlice';
import {selectPolicy} from './serverProfileSlice';
import {refreshProfile} from './serverThunks';
import {selectSessionStatus} from './sessionSlice';
import {endSession, refreshExpiredToken} from './sessionThunks';

/**
 * Checks `pin` against the one attempt counter, unlocks the app, or ends the
 * session after the last attempt. Resolves to `{isCorrect, remainingAttempts}`.
 */
export const verifyPin =
  pin =>
  async (dispatch, getState, {pinLock}) => {
    const isCorrect = await pinLock.verifyPin(pin);
    const remainingAttempts =
      selectPolicy(getState()).maxPinAttempts - pinLock.getFailedAttempts();
    if (isCorrect) {
      dispatch(identityVerified());
    } else if (remainingAttempts <= 0) {
      await dispatch(endSession('pinAttempts'));
    }
    return {isCorrect, remainingAttempts};
  };

/** `inactive` is ignored, because iOS reports it for the biometric prompt. */
export const handleAppState =
  appState =>
  (dispatch, getState, {platform: {clock}, pinLock, flushState}) => {
    const reading = readClock(clock);
    const {backgroundTime, isAppActive} = selectLock(getState());
    if (appState === 'background') {
      dispatch(appBackgrounded(reading));
      flushState();
    } else if (appState === 'active' && !isAppActive) {
      const hasSession = ['needsLockSetup', 'signedIn'].includes(
        selectSessionStatus(getState()),
      );
      const hasTimedOut =
        hasSession &&
        backgroundTime !== null &&
        hasLockTimeoutElapsed(
          backgroundTime,
          reading,
          selectPolicy(getState()).lockTimeoutSec,
        );
      if (hasTimedOut && !pinLock.hasPin()) {
        // Otherwise another person could set the PIN of this session.
        dispatch(endSession('lockSetup'));
      }
      dispatch(refreshExpiredToken());
      dispatch(appActivated({shouldLock: hasTimedOut && pinLock.hasPin()}));
      dispatch(refreshProfile());
      dispatch(loadBiometricStatus());
    }
  };
