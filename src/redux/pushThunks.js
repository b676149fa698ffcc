import {boxList, fetchDocument, invalidateDocument} from '../api/approvalsApi';
import {invalidateBoards} from '../api/boardApi';
import {inboxList} from '../api/mailApi';
import {RESYNC_MESSAGE_TYPE} from '../api/pollingPushChannel';
import {PAGE_SIZE} from '../config/limits';
import {BOXES} from '../config/modules';
import {ownChangeEventReceived, selectIsOwnChange} from './notificationSlice';
import {selectIsModuleEnabled} from './serverProfileSlice';
import {selectSessionStatus} from './sessionSlice';

const REFRESH_ACTIONS = {
  approval: boxList.refreshAll,
  mail: inboxList.refreshAll,
  board: invalidateBoards,
};
const TYPES_WITH_NOTICE = ['approval', 'mail'];

const hasRowAfterFirstPage = (state, documentId) =>
  BOXES.some(box =>
    boxList
      .selectList(state, {box})
      ?.items.slice(PAGE_SIZE)
      .some(({id}) => id === documentId),
  );

const refreshDocument = documentId => (dispatch, getState) => {
  dispatch(invalidateDocument(documentId));
  // A refresh of a box reads only its first page.
  if (hasRowAfterFirstPage(getState(), documentId)) {
    dispatch(fetchDocument(documentId, {isBackground: true})).catch(() => {});
  }
};

/** Refreshes what the message concerns, and resolves to whether to show a notice. */
export const receivePushMessage =
  (type, id) =>
  async (dispatch, getState, {apiClient}) => {
    // The message about this device's own action can arrive before that action's response.
    await apiClient.waitUntilIdle();
    if (selectSessionStatus(getState()) !== 'signedIn') {
      return false;
    }
    if (type === 'approval' && selectIsOwnChange(getState(), id)) {
      dispatch(ownChangeEventReceived(id));
      return false;
    }
    const moduleKeys = Object.keys(REFRESH_ACTIONS).filter(
      key =>
        [key, RESYNC_MESSAGE_TYPE].includes(type) &&
        selectIsModuleEnabled(getState(), key),
    );
    moduleKeys.forEach(key => dispatch(REFRESH_ACTIONS[key]()));
    if (type === 'approval') {
      dispatch(refreshDocument(id));
    }
    return TYPES_WITH_NOTICE.includes(type) && moduleKeys.length > 0;
  };
