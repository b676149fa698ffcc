import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {PAGE_SIZE} from '../config/limits';
import {baseApi, toQueryResult} from './baseApi';
import {extendList, refreshList} from './pageLoader';

/** Keeps the identity of each unchanged row, so that it does not render again. */
const shareRows = (previousList, list) => {
  const previousItems = new Map(
    previousList?.items.map(item => [item.id, item]),
  );
  return {
    ...list,
    items: list.items.map(item =>
      copyWithStructuralSharing(previousItems.get(item.id), item),
    ),
  };
};

/**
 * Defines a paged list for `usePagedList`. One cache entry holds all loaded pages
 * of one argument. `createRequest(argument)` returns `{path, params?}`.
 */
export const injectPagedQuery = ({name, schema, createRequest}) => {
  const selectList = (state, argument) => endpoint.select(argument)(state).data;
  const listArguments = state =>
    baseApi.util.selectCachedArgsForQuery(state, name);

  /** Runs `loadList` again when the list was edited meanwhile, so that a handled row never returns. */
  const loadWithoutConflict = async (
    loadList,
    argument,
    getState,
    {apiClient, platform},
  ) => {
    const {path, params} = createRequest(argument);
    const fetchPage = async page => ({
      ...(await apiClient.request({
        path,
        params: {...params, page, size: PAGE_SIZE},
        schema,
      })),
      fetchedAt: platform.clock.now(),
    });
    let previousList;
    let nextList;
    do {
      previousList = selectList(getState(), argument);
      nextList = await loadList(previousList, fetchPage);
    } while (
      ![previousList, undefined].includes(selectList(getState(), argument))
    );
    return shareRows(previousList, nextList);
  };

  const endpoint = baseApi
    .enhanceEndpoints({addTagTypes: [name]})
    .injectEndpoints({
      endpoints: builder => ({
        [name]: builder.query({
          queryFn: (argument, {getState, extra}) =>
            toQueryResult(() =>
              loadWithoutConflict(refreshList, argument, getState, extra),
            ),
          providesTags: [name],
          // It compares rows by index, which shifts. shareRows compares them by id.
          structuralSharing: false,
        }),
      }),
    }).endpoints[name];

  const updateList = (argument, recipe) =>
    baseApi.util.updateQueryData(name, argument, recipe);

  return {
    endpoint,
    selectList,

    setList: (argument, list) =>
      baseApi.util.upsertQueryEntries([
        {endpointName: name, arg: argument, value: list},
      ]),

    /** Applies `recipe(list, argument)`, an Immer recipe, to every cached list. */
    updateAll: recipe => (dispatch, getState) =>
      listArguments(getState()).forEach(argument =>
        dispatch(
          updateList(argument, list => {
            recipe(list, argument);
          }),
        ),
      ),

    /** Refreshes the lists on screen, and drops the others. */
    refreshAll: () => async (dispatch, getState) => {
      // RTK Query does not refetch a query in progress, whose response may predate the change.
      await Promise.all(
        listArguments(getState()).map(argument =>
          dispatch(baseApi.util.getRunningQueryThunk(name, argument)),
        ),
      );
      dispatch(baseApi.util.invalidateTags([name]));
    },

    /** Replaces the list with a fresh first page. Resolves to `{error?}`. */
    restart: argument => dispatch => {
      dispatch(
        updateList(argument, list => {
          list.shouldRestart = true;
        }),
      );
      return dispatch(
        endpoint.initiate(argument, {subscribe: false, forceRefetch: true}),
      );
    },

    loadNextPage: argument => async (dispatch, getState, services) => {
      const list = await loadWithoutConflict(
        extendList,
        argument,
        getState,
        services,
      );
      dispatch(updateList(argument, () => list));
    },
  };
};
