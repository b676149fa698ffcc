import {createAction, createSlice} from '@reduxjs/toolkit';
import {sessionRefreshed} from '../api/apiActions';

/** Resets the slices that outlive a session: the profile, the language and the drafts. */
export const signedOut = createAction('session/signedOut');

// status is signedOut, ending (while the wipe runs), needsLockSetup or signedIn.
const initialState = {
  status: 'signedOut',
  member: null,
  links: [],
  endReason: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, {payload: {member, links}}) => ({
      ...initialState,
      status: 'needsLockSetup',
      member,
      links,
    }),
    sessionRestored: (state, {payload: {member, links}}) => ({
      ...initialState,
      status: 'signedIn',
      member,
      links,
    }),
    lockSetupFinished: state => {
      state.status = state.member ? 'signedIn' : state.status;
    },
    sessionEnding: () => ({...initialState, status: 'ending'}),
    /** The payload is the reason that Sign-in shows, if any. */
    sessionEnded: (state, {payload}) => ({
      ...initialState,
      endReason: payload ?? null,
    }),
    endReasonDismissed: state => {
      state.endReason = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionRefreshed, (state, {payload}) => {
      Object.assign(state, payload);
    }),
  selectors: {
    selectSessionStatus: state => state.status,
    selectMember: state => state.member,
    selectMemberId: state => state.member?.id,
    selectLinks: state => state.links,
    selectEndReason: state => state.endReason,
  },
});

export const {
  sessionStarted,
  sessionRestored,
  lockSetupFinished,
  sessionEnding,
  sessionEnded,
  endReasonDismissed,
} = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectMember,
  selectMemberId,
  selectLinks,
  selectEndReason,
} = sessionSlice.selectors;
export default sessionSlice;
