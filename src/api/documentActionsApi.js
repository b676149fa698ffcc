import {listCurrentSteps} from '../utils/approvalRules';
import {isAccessRefused} from './ApiError';
import {applyOwnChange, boxList, reloadDocument} from './approvalsApi';
import {buildPath} from './buildPath';
import {readCachedBox} from './cachedDocuments';
import {documentSchema} from './schemas';

const PENDING_BOX = {box: 'pending'};

/** While Pending shows from the cache, makes that copy the list, so that a handled row can leave it. */
const adoptCachedPendingBox =
  () =>
  (dispatch, getState, {documentCache}) => {
    const cachedList =
      !boxList.selectList(getState(), PENDING_BOX) &&
      readCachedBox(documentCache, PENDING_BOX.box);
    if (cachedList) {
      dispatch(
        boxList.setList(PENDING_BOX, {...cachedList, shouldRestart: true}),
      );
    }
  };

/** Whether the server refused an action for good, so that Retry would not help. */
export const isActionRefused = error =>
  error.status === 409 || isAccessRefused(error);

/**
 * Sends `action` (approve, reject or withdraw) for `document` as the user read it, and resolves to the
 * new document. After a refusal it fetches the document again before it rejects, and the code of a 409
 * is document_changed or already_processed. The caller refreshes the boxes, once for any number of actions.
 * `onRecorded` runs before the new document renders, so a screen that it replaces renders no more.
 */
export const sendAction =
  ({document, action, comment, onRecorded}) =>
  async (dispatch, getState, {apiClient}) => {
    const data = {
      contentVersion: document.contentVersion ?? undefined,
      comment: comment || undefined,
    };
    try {
      const newDocument = await apiClient.request({
        method: 'post',
        path: buildPath`/approvals/${document.id}/${action}`,
        data,
        // A member can hold several steps of one line, and each needs its own Idempotency-Key.
        writeId: JSON.stringify([listCurrentSteps(document)[0]?.order, data]),
        schema: documentSchema,
      });
      dispatch(adoptCachedPendingBox());
      dispatch(applyOwnChange(newDocument));
      onRecorded?.();
      return newDocument;
    } catch (error) {
      if (isActionRefused(error)) {
        dispatch(adoptCachedPendingBox());
        await dispatch(reloadDocument(document.id));
      }
      if (error.status === 409 && error.code !== 'document_changed') {
        error.code = 'already_processed';
      }
      throw error;
    }
  };
