import {createSlice} from '@reduxjs/toolkit';
import {sessionEnding} from './sessionSlice';

const IDLE = {};

/**
 * What is in progress for local drafts. It is never persisted.
 * - `sends`, by draft id: `{action, isRunning?, error?, documentId?}`. `documentId` is set once the draft is removed
 * - `uploads`, by attachment key: `{percent?, error?}`. An entry with neither is queued
 */
const initialState = {sends: {}, uploads: {}, hasWriteFailed: false};

const draftActivitySlice = createSlice({
  name: 'draftActivity',
  initialState,
  reducers: {
    sendChanged: (state, {payload: {draftId, ...send}}) => {
      state.sends[draftId] = send;
    },
    uploadChanged: (state, {payload: {key, ...upload}}) => {
      state.uploads[key] = upload;
    },
    uploadEnded: (state, {payload: key}) => {
      delete state.uploads[key];
    },
    draftWriteFinished: (state, {payload: hasFailed}) => {
      state.hasWriteFailed = hasFailed;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnding, ({hasWriteFailed}) => ({
      ...initialState,
      hasWriteFailed,
    })),
  selectors: {
    selectSend: (state, draftId) => state.sends[draftId] ?? IDLE,
    selectUpload: (state, key) => state.uploads[key],
    selectHasDraftWriteFailed: state => state.hasWriteFailed,
  },
});

export const {sendChanged, uploadChanged, uploadEnded, draftWriteFinished} =
  draftActivitySlice.actions;
export const {selectSend, selectUpload, selectHasDraftWriteFailed} =
  draftActivitySlice.selectors;
export default draftActivitySlice;
