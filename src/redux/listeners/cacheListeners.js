import {boxList, fetchDocument} from '../../api/approvalsApi';
import {BOXES} from '../../config/modules';
import {runConcurrently} from '../../utils/runConcurrently';
import {selectSessionStatus} from '../sessionSlice';

const PREFETCH_COUNT = 20;
const PREFETCH_CONCURRENCY = 2;

const createBoxSelector = box => {
  const selectQuery = boxList.endpoint.select({box});
  return state =>
    selectSessionStatus(state) === 'signedIn'
      ? selectQuery(state).data
      : undefined;
};

const createChangePredicate = selectBox => (action, state, previousState) => {
  const previousList = selectBox(previousState);
  return ![undefined, previousList].includes(selectBox(state));
};

const startPrefetchListener = startListening => {
  const selectPending = createBoxSelector('pending');
  let isPrefetching = false;
  startListening({
    predicate: createChangePredicate(selectPending),
    effect: async (
      action,
      {dispatch, getState, extra: {apiClient, documentCache}},
    ) => {
      if (isPrefetching) {
        return;
      }
      isPrefetching = true;
      const listUnfetched = () =>
        documentCache.filterUnfetched(
          selectPending(getState())?.items.slice(0, PREFETCH_COUNT) ?? [],
        );
      const prefetchDocument = async ({id}) => {
        await apiClient.waitUntilIdle();
        if (listUnfetched().some(summary => summary.id === id)) {
          // A failed document is fetched when it is opened, or after the next change of the box.
          await dispatch(fetchDocument(id, {isBackground: true})).catch(
            () => {},
          );
        }
      };
      let list;
      do {
        list = selectPending(getState());
        await runConcurrently(
          listUnfetched(),
          PREFETCH_CONCURRENCY,
          prefetchDocument,
        );
      } while (list !== selectPending(getState()));
      isPrefetching = false;
    },
  });
};

/** Keeps each box in the offline cache, and fetches the next pending documents ahead of the user. */
export const startCacheListeners = startListening => {
  for (const box of BOXES) {
    const selectBox = createBoxSelector(box);
    startListening({
      predicate: createChangePredicate(selectBox),
      effect: (action, {getState, extra}) =>
        extra.documentCache.writeBox(box, selectBox(getState())),
    });
  }
  startPrefetchListener(startListening);
};
