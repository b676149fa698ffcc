import {createSlice} from '@reduxjs/toolkit';
import {sessionEnding, sessionRestored} from './sessionSlice';

const initialState = {
  isLocked: false,
  isAppActive: true,
  // The clock readings of when the app went to the background.
  departure: null,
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
      state.departure ??= payload;
    },
    appActivated: (state, {payload: {shouldLock}}) => {
      state.isAppActive = true;
      state.departure = null;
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
    promptClosed: (state, {payload: outcome}) => {
      state.isPromptOpen = false;
      state.isBiometricInvalidated = outcome === 'invalidated';
      if (outcome === 'success') {
        // Some Android prompts send the app to the background, which must not lock it again.
        state.departure = null;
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
export const {selectLock, selectIsLocked, selectIsAppActive} =
  lockSlice.selectors;
export default lockSlice;
