import {isAnyOf} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import {requestUnanswered} from '../../api/apiActions';
import {fetchDiscovery} from '../../api/discoveryApi';
import {waitForBackoff} from '../../utils/backoff';
import {
  connectionLost,
  selectConnectionStatus,
  selectIsOnline,
} from '../connectionSlice';
import {appActivated} from '../lockSlice';
import {languageSelected, selectProfile} from '../serverProfileSlice';

const selectIsOffline = state => selectConnectionStatus(state) === 'offline';

/** Probes /discovery after an unanswered request, and keeps probing with backoff while offline. */
const startProbeListener = startListening => {
  // The probe's own failure must not start another probe.
  let isProbeInFlight = false;
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(requestUnanswered, connectionLost)(action) &&
      !isProbeInFlight &&
      !selectIsOffline(previousState),
    effect: async (
      action,
      {dispatch, getState, signal, cancelActiveListeners, extra},
    ) => {
      cancelActiveListeners();
      for (
        let failureCount = 1;
        selectProfile(getState()) && !signal.aborted;
        failureCount += 1
      ) {
        isProbeInFlight = true;
        await fetchDiscovery(extra.apiClient, {
          isBackground: true,
          signal,
        }).catch(
          error => error.code === 'unreachable' && dispatch(connectionLost()),
        );
        isProbeInFlight = false;
        if (!selectIsOffline(getState())) {
          return;
        }
        await waitForBackoff(extra.platform.clock, failureCount, signal);
      }
    },
  });
};

export const startConnectionListeners = (startListening, dispatch) => {
  startProbeListener(startListening);
  // RTK Query refetches what is on screen for these two actions.
  setupListeners(dispatch, (_, {onFocus, onOnline}) => {
    startListening({
      matcher: isAnyOf(appActivated, languageSelected),
      effect: () => dispatch(onFocus()),
    });
    startListening({
      predicate: (action, state, previousState) =>
        selectIsOnline(state) && !selectIsOnline(previousState),
      effect: () => dispatch(onOnline()),
    });
  });
};
