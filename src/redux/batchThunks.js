import {boxList, sendAction} from '../api/approvalsApi';
import {runConcurrently} from '../utils/runConcurrently';

const BATCH_CONCURRENCY = 4;

/** Approves each of `summaries` at the version that was selected, and calls `onResult(id, error?)` for each. */
export const approveBatch = (summaries, onResult) => async dispatch => {
  await runConcurrently(summaries, BATCH_CONCURRENCY, ({id, contentVersion}) =>
    dispatch(
      sendAction({documentId: id, action: 'approve', contentVersion}),
    ).then(
      () => onResult(id),
      error => onResult(id, error),
    ),
  );
  dispatch(boxList.refreshAll());
};
