import {createSlice} from '@reduxjs/toolkit';
import {sessionEnding, sessionRestored} from './sessionSlice';

// How long the app may take to become active again after a biometric prompt.
const PROMPT_RETURN_TIMEOUT_SEC = 2;

const initialState = {
  isLocked: false,
  isAppActive: true,
  // The clock readings of when the app went to the background.
  backgroundTime: null,
  biometricType: null,
  isBiometricEnabled: false,
  isBiometricInvalidated: false,
  isPromptOpen: false,
};

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appBackgrounded: (state, {payload}) => {
      state.isAppActive = false;
      state.backgroundTime ??= payload;
    },
    appActivated: (state, {payload: {shouldLock}}) => {
      state.isAppActive = true;
      state.backgroundTime = null;
      state.isLocked ||= shouldLock;
    },
    identityVerified: state => {
      state.isLocked = false;
      state.isBiometricInvalidated = false;
    },
    biometricsChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
    promptOpened: state => {
      state.isPromptOpen = true;
    },
    promptClosed: (state, {payload: {outcome, time}}) => {
      state.isPromptOpen = false;
      state.isBiometricInvalidated = outcome === 'invalidated';
      if (outcome === 'success') {
        // Some Android prompts send the app to the background. That time does not count as an absence.
        state.backgroundTime &&= {
          ...time,
          minTimeoutSec: PROMPT_RETURN_TIMEOUT_SEC,
        };
        state.isLocked = false;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionRestored, state => {
        state.isLocked = true;
      })
      .addCase(sessionEnding, ({isAppActive, biometricType}) => ({
        ...initialState,
        isAppActive,
        biometricType,
      })),
  selectors: {
    selectLock: state => state,
    selectIsLocked: state => state.isLocked,
    selectIsAppActive: state => state.isAppActive,
    /** In the foreground and unlocked. In the background the next lock is not yet decided. */
    selectIsInUse: state => state.isAppActive && !state.isLocked,
  },
});

export const {
  appBackgrounded,
  appActivated,
  identityVerified,
  biometricsChanged,
  promptOpened,
  promptClosed,
} = lockSlice.actions;
export const {selectLock, selectIsLocked, selectIsAppActive, selectIsInUse} =
  lockSlice.selectors;
export default lockSlice;
