import {createSlice} from '@reduxjs/toolkit';
import {sessionEnding} from './sessionSlice';

const IDLE = {};

/**
 * What is in progress for local drafts. It is never persisted.
 * - `sends`, by draft id: `{action, isRunning?, error?, documentId?}`. `documentId` is set once the draft is removed
 * - `uploads`, by attachment key: `{percent?, error?}`. An entry with neither is queued
 * - `lastWrite`: whether storage rejected the drafts, and which of them were too large to store
 */
const initialState = {
  sends: {},
  uploads: {},
  lastWrite: {hasFailed: false, oversizedIds: []},
};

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
    draftWriteFinished: (state, {payload: lastWrite}) => {
      state.lastWrite = lastWrite;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnding, ({lastWrite}) => ({
      ...initialState,
      lastWrite,
    })),
  selectors: {
    selectSend: (state, draftId) => state.sends[draftId] ?? IDLE,
    selectUpload: (state, key) => state.uploads[key],
    selectHasDraftWriteFailed: state => state.lastWrite.hasFailed,
    selectIsDraftOversized: (state, draftId) =>
      state.lastWrite.oversizedIds.includes(draftId),
  },
});

export const {sendChanged, uploadChanged, uploadEnded, draftWriteFinished} =
  draftActivitySlice.actions;
export const {
  selectSend,
  selectUpload,
  selectHasDraftWriteFailed,
  selectIsDraftOversized,
} = draftActivitySlice.selectors;
export default draftActivitySlice;
