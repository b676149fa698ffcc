import {boxList} from '../api/approvalsApi';
import {sendAction} from '../api/documentActionsApi';
import {runConcurrently} from '../utils/runConcurrently';

const BATCH_CONCURRENCY = 4;

/** Approves each of `summaries` at the version that was selected, and calls `onResult(id, error?)` for each. */
export const approveBatch = (summaries, onResult) => async dispatch => {
  await runConcurrently(summaries, BATCH_CONCURRENCY, document =>
    dispatch(sendAction({document, action: 'approve'})).then(
      () => onResult(document.id),
      error => onResult(document.id, error),
    ),
  );
  dispatch(boxList.refreshAll());
};
