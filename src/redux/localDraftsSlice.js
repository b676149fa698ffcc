import {createSelector, createSlice} from '@reduxjs/toolkit';
import {haveSameIds} from '../utils/draftRules';
import {selectProfile} from './serverProfileSlice';
import {selectMemberId, sessionEnding, signedOut} from './sessionSlice';

const MAX_RECENT_LINE_COUNT = 5;
const NO_LINES = [];

/**
 * `drafts` holds the local drafts of every member by `id`, and `recentLines` their lines by `ownerKey`.
 *
 * A draft has its content (title, bodyText, fieldValues, urgent, approvers, attachments), and:
 * - `ownerKey`: the base URL and the member id
 * - `clientDraftId`: what makes the server create one document for any number of requests
 * - `template`: the version that `fieldValues` belong to. `templateRevision` counts its changes
 * - `isPersistent`: false until the first edit or request. Only persistent drafts are stored and listed
 * - `revision`: counts edits, so that a request in progress can detect one
 * - `savedDocument`: `{id, contentVersion}` of the server's draft that it edits, or null
 * - `conflict`: `{code, documentId, contentVersion}` after a 409 or 404, or null
 * - `rejection`: `{approverName, comment}` of the document that it re-drafts, or null
 * - `isLineSimplified`: the document that it copies had parallel steps or roles
 * - `droppedValues`: `[{label, value}]` that a changed template has no field for
 *
 * An attachment is `{key, name, sizeBytes, mimeType, id, sourceId}`. `id` is null until it is
 * uploaded. `sourceId` names the attachment of a document that it came from.
 */
const initialState = {drafts: {}, recentLines: {}};

export const omitTransientDrafts = drafts =>
  Object.fromEntries(
    Object.entries(drafts).filter(([, draft]) => draft.isPersistent),
  );

/** A reducer for the draft `payload.draftId`. A late action for a removed draft does nothing. */
const updateDraft =
  recipe =>
  (state, {payload}) => {
    const draft = state.drafts[payload.draftId];
    if (draft) {
      recipe(draft, payload);
    }
  };

const editDraft = recipe =>
  updateDraft((draft, payload) => {
    recipe(draft, payload);
    draft.isPersistent = true;
    draft.revision += 1;
    draft.updatedAt = payload.time;
  });

const localDraftsSlice = createSlice({
  name: 'localDrafts',
  initialState,
  reducers: {
    draftCreated: (state, {payload: draft}) => {
      state.drafts[draft.id] = draft;
    },
    draftRemoved: (state, {payload: draftId}) => {
      delete state.drafts[draftId];
    },
    draftEdited: editDraft((draft, {changes}) => Object.assign(draft, changes)),
    /** Changes what the user did not type, so it does not count as an edit. */
    draftUpdated: updateDraft((draft, {changes}) =>
      Object.assign(draft, changes),
    ),
    attachmentAdded: editDraft((draft, {attachment}) => {
      draft.attachments.push(attachment);
    }),
    attachmentRemoved: editDraft((draft, {key}) => {
      draft.attachments = draft.attachments.filter(item => item.key !== key);
    }),
    attachmentUploaded: updateDraft((draft, {key, id}) => {
      const attachment = draft.attachments.find(item => item.key === key);
      if (attachment) {
        attachment.id = id;
      }
    }),
    attachmentsExpired: updateDraft((draft, {ids}) => {
      for (const attachment of draft.attachments) {
        attachment.id = ids.includes(attachment.id) ? null : attachment.id;
      }
    }),
    lineUsed: (state, {payload: {ownerKey, approvers}}) => {
      const ids = approvers.map(({id}) => id);
      const otherLines = (state.recentLines[ownerKey] ?? []).filter(
        line => !haveSameIds(line, ids),
      );
      state.recentLines[ownerKey] = [approvers, ...otherLines].slice(
        0,
        MAX_RECENT_LINE_COUNT,
      );
    },
    /** redux-persist writes whenever the identity of `drafts` changes. */
    draftWriteRetried: state => ({...state, drafts: {...state.drafts}}),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionEnding, state => {
        state.drafts = omitTransientDrafts(state.drafts);
      }),
  selectors: {
    /** Counts the drafts of all members, because Sign out deletes them all. */
    selectStoredDraftCount: state =>
      Object.keys(omitTransientDrafts(state.drafts)).length,
    selectIsDraftPresent: (state, draftId) => draftId in state.drafts,
  },
});

/** Identifies the signed-in member of the current server, or is null without one. */
export const selectOwnerKey = state =>
  selectMemberId(state) === undefined
    ? null
    : `${selectProfile(state).baseUrl} ${selectMemberId(state)}`;

/** The draft, if it belongs to the signed-in member. */
export const selectDraft = (state, draftId) => {
  const draft = state.localDrafts.drafts[draftId];
  return draft?.ownerKey === selectOwnerKey(state) ? draft : undefined;
};

/** The signed-in member's persistent drafts, the last edited first. */
export const selectOwnDrafts = createSelector(
  [state => state.localDrafts.drafts, selectOwnerKey],
  (drafts, ownerKey) =>
    Object.values(drafts)
      .filter(draft => draft.isPersistent && draft.ownerKey === ownerKey)
      .sort((first, second) => second.updatedAt - first.updatedAt),
);

export const selectRecentLines = state =>
  state.localDrafts.recentLines[selectOwnerKey(state)] ?? NO_LINES;

export const {
  draftCreated,
  draftRemoved,
  draftEdited,
  draftUpdated,
  attachmentAdded,
  attachmentRemoved,
  attachmentUploaded,
  attachmentsExpired,
  lineUsed,
  draftWriteRetried,
} = localDraftsSlice.actions;
export const {selectStoredDraftCount, selectIsDraftPresent} =
  localDraftsSlice.selectors;
export default localDraftsSlice;
