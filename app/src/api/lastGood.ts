import type { Resource } from '@domain/resources';
import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import type { z } from 'zod';
import { replyForgotten, replySaved } from '../redux/cache/slice';
import { isPatched } from '../redux/cache/thunks';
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

/**
 * Saves a reply when it comes. If the saved copy was patched meanwhile, the reply may be older than
 * the patch, so the copy stays and is handed to `onOvertaken`. A refetch follows every patch.
 */
export const saveWhenAnswered =
  (
    key: string,
    answer: Promise<unknown>,
    onOvertaken?: (copy: unknown) => void,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const scope = selectScope(getState());
    const isSameMember = () => scope === selectScope(getState());
    const copyAtStart = getState().cache.entries[key];

    function save(data: unknown) {
      const copy = getState().cache.entries[key];
      if (copy && copy !== copyAtStart && isPatched(copy)) {
        onOvertaken?.(copy.data);
      } else {
        dispatch(replySaved(key, data, Date.now()));
      }
    }

    return answer.then(
      data => {
        if (isSameMember()) {
          save(data);
        }
      },
      ({ error }: { error: unknown }) => {
        if (isSameMember() && isWithdrawn(error)) {
          dispatch(replyForgotten(key));
        }
      },
    );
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
