import {ApiError, isAccessRefused} from '../api/ApiError';
import {applyOwnChange, boxList, fetchDocument} from '../api/approvalsApi';
import {postDraft} from '../api/draftsApi';
import {invalidateTemplates} from '../api/templatesApi';
import {hasContent, toRequestContent, validateDraft} from '../utils/draftRules';
import {selectSend, sendChanged} from './draftActivitySlice';
import {
  requireDraft,
  selectAttachmentLimits,
  uploadDraftAttachment,
} from './draftAttachmentThunks';
import {discardDraft} from './draftThunks';
import {
  attachmentsExpired,
  draftUpdated,
  lineUsed,
  selectDraft,
} from './localDraftsSlice';
import {selectMemberId} from './sessionSlice';

const CONFLICT_CODES = [
  'already_submitted',
  'already_processed',
  'document_changed',
];

/** The result of `validateDraft` for the signed-in member and the server's limits. */
export const findDraftProblems = (state, draft) =>
  validateDraft(draft, {
    drafterId: selectMemberId(state),
    ...selectAttachmentLimits(state),
  });

/**
 * Handles one of CONFLICT_CODES or a 404. Resolves to the server's document when it already holds `content`, which
 * means that only a response was lost. Otherwise it records the conflict and rejects with `error`.
 */
const examineConflict = (draft, content, error) => async dispatch => {
  const documentId = error.documentId ?? draft.savedDocument?.id;
  const document =
    error.status === 409 && documentId
      ? await dispatch(fetchDocument(documentId)).catch(fetchError => {
          if (!isAccessRefused(fetchError)) {
            throw fetchError;
          }
        })
      : undefined;
  if (document && hasContent(document, content)) {
    return document;
  }
  const existingCode =
    document?.status === 'draft' ? 'document_changed' : 'already_submitted';
  const conflict = {
    code: document || error.documentId ? existingCode : 'not_found',
    documentId,
    contentVersion: document?.contentVersion,
  };
  dispatch(draftUpdated({draftId: draft.id, changes: {conflict}}));
  throw Object.assign(error, {isConflict: true});
};

/** Points a draft that stays on the phone at the `document` that the server made of it. */
const linkDraft = (draftId, {id, status, contentVersion}) =>
  draftUpdated({
    draftId,
    changes:
      status === 'draft'
        ? {savedDocument: {id, contentVersion}, conflict: null}
        : {conflict: {code: 'already_submitted', documentId: id}},
  });

/** Sends the content of `draft`, a snapshot, and repeats the request once for a failure that the app can repair. */
const deliverDraft =
  (draft, action, canRepeat = true) =>
  async (dispatch, getState, {apiClient, flushState}) => {
    const attachmentIds = await Promise.all(
      draft.attachments.map(({key}) =>
        dispatch(uploadDraftAttachment(draft.id, key)),
      ),
    );
    // The clientDraftId is stored first, so that a retry after a relaunch reuses it.
    await flushState();
    const {clientDraftId, savedDocument} = requireDraft(getState(), draft.id);
    const content = toRequestContent(draft, attachmentIds);
    const repeatOrThrow = error => {
      if (!canRepeat) {
        throw error;
      }
      return dispatch(deliverDraft(draft, action, false));
    };
    try {
      const document = await postDraft(apiClient, {
        action,
        clientDraftId,
        id: savedDocument?.id,
        contentVersion: savedDocument?.contentVersion ?? undefined,
        ...content,
      });
      dispatch(applyOwnChange(document));
      return document;
    } catch (error) {
      if (error.code === 'attachment_expired') {
        const ids = error.attachmentIds ?? attachmentIds;
        dispatch(attachmentsExpired({draftId: draft.id, ids}));
        return repeatOrThrow(error);
      }
      const isConflict =
        CONFLICT_CODES.includes(error.code) ||
        (error.status === 404 && savedDocument);
      if (!isConflict) {
        throw error;
      }
      const document = await dispatch(examineConflict(draft, content, error));
      if (action === 'submit' && document.status === 'draft') {
        // An earlier save of this content advanced the contentVersion.
        dispatch(linkDraft(draft.id, document));
        return repeatOrThrow(error);
      }
      return document;
    }
  };

/** Removes the local `draft` that became `document`, unless it was edited during the request. */
const completeSend =
  (draft, action, document) => async (dispatch, getState) => {
    const {id: draftId, ownerKey, approvers, revision} = draft;
    const isUnedited = requireDraft(getState(), draftId).revision === revision;
    dispatch(boxList.refreshAll());
    dispatch(lineUsed({ownerKey, approvers}));
    if (isUnedited) {
      dispatch(sendChanged({draftId, action, documentId: document.id}));
      await dispatch(discardDraft(draftId));
    } else {
      dispatch(linkDraft(draftId, document));
      dispatch(sendChanged({draftId, action}));
    }
  };

/**
 * Validates a draft, uploads its files and sends it. `action` is save or submit. Resolves to the
 * document. After any rejection the draft is still on the phone, and calling again is safe. It
 * rejects with `cancelled` while another call for the same draft is running.
 */
export const sendDraft = (draftId, action) => async (dispatch, getState) => {
  const draft = requireDraft(getState(), draftId);
  if (selectSend(getState(), draftId).isRunning) {
    throw new ApiError('cancelled');
  }
  const problems = findDraftProblems(getState(), draft);
  if (problems.length > 0) {
    throw new ApiError('validation_failed', {problems});
  }
  dispatch(sendChanged({draftId, action, isRunning: true}));
  try {
    dispatch(draftUpdated({draftId, changes: {isPersistent: true}}));
    const document = await dispatch(deliverDraft(draft, action));
    await dispatch(completeSend(draft, action, document));
    return document;
  } catch (error) {
    if (selectDraft(getState(), draftId)) {
      // A conflict is reported through the draft, where it outlasts a relaunch.
      const isReported = error.code === 'cancelled' || error.isConflict;
      dispatch(
        sendChanged({draftId, action, error: isReported ? null : {...error}}),
      );
    }
    if (error.code === 'validation_failed') {
      dispatch(invalidateTemplates());
    }
    throw error;
  }
};
