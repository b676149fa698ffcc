import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

// drafts holds the local drafts of every member, by clientDraftId.
const initialState = {drafts: {}};

const localDraftsSlice = createSlice({
  name: 'localDrafts',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    /** Counts the drafts of all members, because Sign out deletes them all. */
    selectStoredDraftCount: state => Object.keys(state.drafts).length,
  },
});

export const {selectStoredDraftCount} = localDraftsSlice.selectors;
export default localDraftsSlice;
