import {createSlice} from '@reduxjs/toolkit';
import {ownChangeConfirmed} from '../api/apiActions';
import {sessionEnded, signedOut} from './sessionSlice';

const initialState = {
  // The `{type, id}` that a link or a notice asked to open. It waits for the unlock.
  openRequest: null,
  // Documents that this device changed, whose push message needs no notice.
  ownChangeIds: {},
};

const notificationSlice = createSlice({
  name: 'notification',
  initialState,
  reducers: {
    openRequested: (state, {payload}) => {
      state.openRequest = payload;
    },
    openRequestHandled: state => {
      state.openRequest = null;
    },
    ownChangeEventReceived: (state, {payload}) => {
      delete state.ownChangeIds[payload];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(ownChangeConfirmed, (state, {payload}) => {
        state.ownChangeIds[payload] = true;
      })
      .addCase(sessionEnded, state => {
        state.ownChangeIds = {};
      })
      .addCase(signedOut, () => initialState),
  selectors: {
    selectOpenRequest: state => state.openRequest,
    selectIsOwnChange: (state, documentId) =>
      state.ownChangeIds[documentId] === true,
  },
});

export const {openRequested, openRequestHandled, ownChangeEventReceived} =
  notificationSlice.actions;
export const {selectOpenRequest, selectIsOwnChange} =
  notificationSlice.selectors;
export default notificationSlice;
