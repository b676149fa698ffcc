import {useDispatch} from 'react-redux';
import {hasNextPage} from '../api/pageLoader';
import {useAsyncTask} from './useAsyncTask';

const NO_ITEMS = [];

// The start of a background refresh changes neither value, so it renders nothing.
const selectFromResult = ({currentData, error, isFetching}) => ({
  currentData,
  error: isFetching ? undefined : error,
});

/**
 * Reads a list of `injectPagedQuery`, in the shape that PagedList takes.
 * `fallbackList` shows until the server answers. Other options go to RTK Query.
 */
export const usePagedList = (
  pagedQuery,
  argument,
  {fallbackList, ...queryOptions} = {},
) => {
  const dispatch = useDispatch();
  const {currentData, error, refetch} = pagedQuery.endpoint.useQuery(argument, {
    ...queryOptions,
    selectFromResult,
  });
  const list = currentData ?? fallbackList;
  const nextPageTask = useAsyncTask(() =>
    dispatch(pagedQuery.loadNextPage(argument)),
  );
  return {
    list,
    items: list?.items ?? NO_ITEMS,
    error,
    retry: refetch,
    restart: async () => {
      nextPageTask.clearError();
      return queryOptions.skip ? {} : dispatch(pagedQuery.restart(argument));
    },
    hasNextPage: Boolean(currentData) && hasNextPage(currentData),
    nextPageTask,
  };
};
