import type { Resource } from '@domain/resources';
import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import type { z } from 'zod';
import { replyForgotten, replySaved } from '../redux/cache/slice';
import { useAppSelector } from '../redux/hooks';
import { selectScope } from '../redux/session/selectors';
import type { AppThunk } from '../redux/types';
import { ApiError, isRefusal } from './ApiError';
import { pathAndQuery } from './http';
import type { Loaded } from './results';
import type { ApiRequest } from './types';

export interface ReadDefinition<Arg, Reply> {
  /** Unique among all endpoints. */
  name: string;
  request: (arg: Arg) => ApiRequest;
  reply: z.ZodType<Reply>;
  /** The reply is fetched again when one of these changes, here or on another phone. */
  shows: Resource[];
}

interface QueryState<Data> {
  currentData?: Data;
  error?: ApiError | SerializedError;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Named after the request, so that two spellings of one filter share a saved copy. */
export const cacheKey = (name: string, request: ApiRequest): string =>
  `${name} ${pathAndQuery(request)}${request.body ? JSON.stringify(request.body) : ''}`;

/** The server has withdrawn the record, so no earlier copy may stand in for it. */
const isWithdrawn = (error: unknown) => isRefusal(error, 403, 404);

export const saveWhenAnswered =
  (key: string, answered: Promise<unknown>, read: () => unknown): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const scope = selectScope(getState());
    const action = await answered.then(
      () => (read() === undefined ? null : replySaved(key, read(), Date.now())),
      ({ error }: { error: unknown }) => (isWithdrawn(error) ? replyForgotten(key) : null),
    );
    if (action && scope === selectScope(getState())) {
      dispatch(action);
    }
  };

function toApiError(error: ApiError | SerializedError): ApiError {
  return error instanceof ApiError ? error : new ApiError('refused', { message: error.message });
}

/** Shows the saved copy under `key` until the query has data. A skipped query has no key. */
export function useLastGood<Data>(key: string | null, query: QueryState<Data>): Loaded<Data> {
  const { currentData, error, isFetching, refetch } = query;
  const saved = useAppSelector(state =>
    key !== null && currentData === undefined ? state.cache.entries[key] : undefined,
  );
  const refresh = useCallback(async () => {
    if (key !== null) {
      await refetch();
    }
  }, [key, refetch]);

  const data = isWithdrawn(error) ? undefined : (currentData ?? (saved?.data as Data | undefined));
  const failure = data === undefined && error && !isFetching ? toApiError(error) : undefined;
  return {
    data,
    isLoading: key !== null && data === undefined && !failure,
    error: failure,
    savedAt: saved?.savedAt ?? query.fulfilledTimeStamp,
    refresh,
  };
}
