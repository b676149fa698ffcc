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

/** Probes /discovery after an unanswered request, and keeps probing with backoff while offline. */
const startProbeListener = startListening => {
  let isProbing = false;
  startListening({
    predicate: action =>
      !isProbing &&
      (requestUnanswered.match(action) || connectionLost.match(action)),
    effect: async (
      action,
      {dispatch, getState, signal, extra: {apiClient, platform}},
    ) => {
      isProbing = true;
      for (
        let failureCount = 1;
        selectProfile(getState()) && !signal.aborted;
        failureCount += 1
      ) {
        const error = await fetchDiscovery(apiClient, {
          isBackground: true,
          signal,
        }).then(
          () => null,
          reason => reason,
        );
        if (error?.code === 'unreachable') {
          dispatch(connectionLost());
        }
        if (selectConnectionStatus(getState()) === 'offline') {
          await waitForBackoff(platform.clock, failureCount, signal);
        }
        if (selectConnectionStatus(getState()) !== 'offline') {
          break;
        }
      }
      isProbing = false;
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
