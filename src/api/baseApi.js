import {createApi} from '@reduxjs/toolkit/query/react';
import {ApiError} from './ApiError';

/** Runs `task` for an RTK Query `queryFn`. An ApiError becomes a plain object. */
export const toQueryResult = async task => {
  try {
    return {data: (await task()) ?? null};
  } catch (error) {
    return {
      error: error instanceof ApiError ? {...error} : {code: 'unexpected'},
    };
  }
};

/** Each resource injects its endpoints. A `query` returns the options of `apiClient.request`. */
export const baseApi = createApi({
  baseQuery: (options, {extra, signal}) =>
    toQueryResult(() => extra.apiClient.request({...options, signal})),
  // With the default, an upload in progress delays every refresh.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
