import type { Draft } from '@reduxjs/toolkit';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import { patchReplies } from '../redux/cache/thunks';
import type { AppThunk } from '../redux/types';
import { api } from './api';
import { cacheKey, type ReadDefinition, receiveReply, useLastGood } from './lastGood';
import type { Loaded } from './results';

/** Adds an endpoint that reads one record, and returns its hook. */
export function defineQuery<Reply, Arg = void>(definition: ReadDefinition<Arg, Reply>) {
  const { name, request, reply, shows } = definition;
  const keyOf = (arg: Arg) => cacheKey(name, request(arg));

  const extended = api.injectEndpoints({
    overrideExisting: __DEV__,
    endpoints: build => ({
      [name]: build.query<unknown, unknown>({
        query: arg => ({ request: request(arg as Arg), reply }),
        serializeQueryArgs: ({ queryArgs }) => keyOf(queryArgs as Arg),
        providesTags: shows,
        onQueryStarted: (arg, query) =>
          query.dispatch(receiveReply(name, query, keyOf(arg as Arg))),
      }),
    }),
  });
  const endpoint = extended.endpoints[name]!;

  function useQuery(arg: Arg | SkipToken): Loaded<Reply> {
    const key = arg === skipToken ? null : keyOf(arg);
    return useLastGood(key, endpoint.useQuery(arg)) as Loaded<Reply>;
  }

  /** Fetches and saves a reply that no screen shows yet. */
  const fetchAhead =
    (arg: Arg): AppThunk<Promise<Reply>> =>
    dispatch =>
      dispatch(
        endpoint.initiate(arg, { subscribe: false, forceRefetch: true }),
      ).unwrap() as Promise<Reply>;

  /** Edits every copy that the phone holds, in memory and saved. */
  const patch =
    (edit: (draft: Draft<Reply>) => void): AppThunk =>
    (dispatch, getState) => {
      const recipe = (draft: unknown) => {
        edit(draft as Draft<Reply>);
      };
      for (const arg of extended.util.selectCachedArgsForQuery(getState(), name)) {
        dispatch(extended.util.updateQueryData(name, arg, recipe));
      }
      dispatch(patchReplies(name, recipe));
    };

  return Object.assign(useQuery, { keyOf, fetchAhead, patch });
}
