import {hasLockTimeoutElapsed} from '../utils/lockTimeout';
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
    const reading = {
      wallTime: clock.now(),
      monotonicTime: clock.monotonicNow(),
    };
    const {departure, isAppActive} = selectLock(getState());
    if (appState === 'background') {
      dispatch(appBackgrounded(reading));
      flushState();
    } else if (appState === 'active' && !isAppActive) {
      const hasSession = ['needsLockSetup', 'signedIn'].includes(
        selectSessionStatus(getState()),
      );
      const hasTimedOut =
        hasSession &&
        departure !== null &&
        hasLockTimeoutElapsed(
          departure,
          reading,
          selectPolicy(getState()).lockTimeoutSec,
        );
      if (hasTimedOut && !pinLock.hasPin()) {
        // Whoever holds the phone now could otherwise choose the PIN.
        dispatch(endSession('lockSetup'));
      }
      dispatch(refreshExpiredToken());
      dispatch(appActivated({shouldLock: hasTimedOut && pinLock.hasPin()}));
      dispatch(refreshProfile());
      dispatch(loadBiometricStatus());
    }
  };
