import { resources } from '@domain/resources';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { z } from 'zod';
import { callIfOnline } from '../redux/connection/thunks';
import type { AppDispatch } from '../redux/types';
import { type ApiError, expectApiError } from './ApiError';
import { canPostpone, postponed } from './postponing';
import type { ApiRequest } from './types';

interface Exchange {
  request: ApiRequest;
  reply: z.ZodType;
}

const baseQuery: BaseQueryFn<Exchange, unknown, ApiError> = async ({ request, reply }, context) => {
  const dispatch: AppDispatch = context.dispatch;
  if (context.startReason === 'invalidation' && dispatch(canPostpone(context.queryCacheKey!))) {
    return { error: postponed };
  }
  try {
    return { data: await dispatch(callIfOnline({ ...request, signal: context.signal }, reply)) };
  } catch (error) {
    return { error: expectApiError(error) };
  }
};

/** Each resource adds its endpoints through `defineQuery`, `defineList` and `defineMutation`. */
export const api = createApi({
  baseQuery,
  tagTypes: resources,
  refetchOnMountOrArgChange: true,
  // One slow request must not hold back the live updates of every other screen.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export const everythingChanged = () => api.util.invalidateTags([...resources]);
