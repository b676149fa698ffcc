import {boxList, invalidateDocument} from '../api/approvalsApi';
import {invalidateBoards} from '../api/boardApi';
import {inboxList} from '../api/mailApi';
import {RESYNC_MESSAGE_TYPE} from '../api/pollingPushChannel';
import {ownChangeEchoed, selectIsOwnChange} from './notificationSlice';
import {selectIsModuleEnabled} from './serverProfileSlice';
import {selectSessionStatus} from './sessionSlice';

const REFRESH_ACTIONS = {
  approval: boxList.refreshAll,
  mail: inboxList.refreshAll,
  board: invalidateBoards,
};

/** Refreshes what the message concerns, and resolves to whether it deserves a notice. */
export const receivePushMessage =
  (type, id) =>
  async (dispatch, getState, {apiClient}) => {
    // The message about this device's own action can arrive before that action's response.
    await apiClient.waitUntilIdle();
    if (selectSessionStatus(getState()) !== 'signedIn') {
      return false;
    }
    const moduleKeys = Object.keys(REFRESH_ACTIONS).filter(
      key =>
        [key, RESYNC_MESSAGE_TYPE].includes(type) &&
        selectIsModuleEnabled(getState(), key),
    );
    moduleKeys.forEach(key => dispatch(REFRESH_ACTIONS[key]()));
    if (type !== 'approval') {
      return type === 'mail' && moduleKeys.length > 0;
    }
    if (selectIsOwnChange(getState(), id)) {
      dispatch(ownChangeEchoed(id));
      return false;
    }
    dispatch(invalidateDocument(id));
    return moduleKeys.length > 0;
  };
