import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {certificateRejected, responseReceived} from '../api/apiActions';
import {serverRemoved} from './serverProfileSlice';
import {signedOut} from './sessionSlice';

const connectionSlice = createSlice({
  name: 'connection',
  // online, offline or untrusted (the server's certificate was refused).
  initialState: 'online',
  reducers: {connectionLost: () => 'offline'},
  extraReducers: builder =>
    builder
      .addCase(certificateRejected, () => 'untrusted')
      .addMatcher(
        isAnyOf(responseReceived, serverRemoved, signedOut),
        () => 'online',
      ),
  selectors: {
    selectConnectionStatus: state => state,
    selectIsOnline: state => state === 'online',
  },
});

export const {connectionLost} = connectionSlice.actions;
export const {selectConnectionStatus, selectIsOnline} =
  connectionSlice.selectors;
export default connectionSlice;
