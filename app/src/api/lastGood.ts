import type { Resource } from '@domain/resources';
import { createNextState, type SerializedError } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import type { z } from 'zod';
import { replyForgotten, replySaved } from '../redux/cache/slice';
import { followPatches, type Patch } from '../redux/cache/thunks';
import { useAppSelector } from '../redux/hooks';
import { selectScope } from '../redux/session/selectors';
import type { AppThunk } from '../redux/types';
import { ApiError, isRefusal } from './ApiError';
import { pathAndQuery } from './http';
import { usePostponing } from './postponing';
import type { Loaded, QueryState } from './results';
import { useRetrying } from './retrying';
import type { ApiRequest } from './types';

export interface ReadDefinition<Arg, Reply> {
  /** Unique among all endpoints. */
  name: string;
  request: (arg: Arg) => ApiRequest;
  reply: z.ZodType<Reply>;
  /** The reply is fetched again when one of these changes, here or on another phone. */
  shows: Resource[];
}

/** Named after the request, so that two spellings of one filter share a saved copy. */
export const cacheKey = (name: string, request: ApiRequest): string =>
  `${name} ${pathAndQuery(request)}${request.body ? JSON.stringify(request.body) : ''}`;

/** The server has withdrawn the record, so no earlier copy may stand in for it. */
const isWithdrawn = (error: unknown) => isRefusal(error, 403, 404);

interface RunningQuery<Reply> {
  queryFulfilled: Promise<{ data: Reply }>;
  getCacheEntry: () => { data?: unknown };
  updateCachedData: (patch: Patch) => void;
}

/**
 * Gives a reply the patches that were made while it was on its way, since it may be older than
 * they are. With a `key`, it is then saved.
 */
export const receiveReply =
  <Reply>(
    name: string,
    query: RunningQuery<Reply>,
    key: string | null,
    partToSave = (reply: Reply): unknown => reply,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const scope = selectScope(getState());
    const isSameMember = () => scope === selectScope(getState());
    const missed: Patch[] = [];
    const catchUp: Patch = draft => missed.forEach(patch => patch(draft));

    function onReply({ data }: { data: Reply }) {
      if (!isSameMember()) {
        return;
      }
      // An overtaken reply that no screen shows has been dropped already.
      if (missed.length > 0 && query.getCacheEntry().data !== undefined) {
        query.updateCachedData(catchUp);
      }
      if (key !== null) {
        dispatch(replySaved(key, partToSave(createNextState(data, catchUp)), Date.now()));
      }
    }

    function onFailure({ error }: { error: unknown }) {
      if (key !== null && isSameMember() && isWithdrawn(error)) {
        dispatch(replyForgotten(key));
      }
    }

    const stopFollowing = dispatch(followPatches(name, patch => missed.push(patch)));
    return query.queryFulfilled.then(onReply, onFailure).finally(stopFollowing);
  };

function toApiError(error: ApiError | SerializedError): ApiError {
  return error instanceof ApiError ? error : new ApiError('refused', { message: error.message });
}

/** Shows the saved copy under `key` until the query has data. A skipped query has no key. */
export function useLastGood<Data>(key: string | null, query: QueryState<Data>): Loaded<Data> {
  const { currentData, error, isFetching, refetch } = query;
  usePostponing(key, query);
  const saved = useAppSelector(state =>
    key !== null && currentData === undefined ? state.cache.entries[key] : undefined,
  );
  const refresh = useCallback(async () => {
    if (key !== null) {
      await refetch();
    }
  }, [key, refetch]);

  const data = isWithdrawn(error) ? undefined : (currentData ?? (saved?.data as Data | undefined));
  useRetrying(query, data !== undefined);
  const failure = data === undefined && error && !isFetching ? toApiError(error) : undefined;
  return {
    data,
    isLoading: key !== null && data === undefined && !failure,
    error: failure,
    savedAt: saved?.savedAt ?? query.fulfilledTimeStamp,
    refresh,
  };
}
