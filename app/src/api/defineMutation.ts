import type { Resource } from '@domain/resources';
import { useCallback } from 'react';
import type { z } from 'zod';
import type { AppDispatch, AppThunk } from '../redux/types';
import { api } from './api';
import { isRefusal } from './ApiError';
import { noReply } from './http';
import type { ApiRequest } from './types';

interface WriteDefinition<Arg, Reply> {
  /** Unique among all endpoints. */
  name: string;
  request: (arg: Arg) => ApiRequest;
  reply?: z.ZodType<Reply>;
  /** Whatever shows one of these is fetched again after the save. */
  changes: Resource[];
  /** Writes the reply into the copies that the phone holds, before they are fetched again. */
  onSaved?: (reply: Reply) => AppThunk;
}

type Mutation<Arg, Reply> = [save: (arg: Arg) => Promise<Reply>, state: { isSaving: boolean }];

/**
 * Adds an endpoint that needs a connection, and returns its hook.
 * `save` rejects with an `ApiError`, at once when the phone is offline.
 */
export function defineMutation<Reply = null, Arg = void>({
  name,
  request,
  reply,
  changes,
  onSaved,
}: WriteDefinition<Arg, Reply>): () => Mutation<Arg, Reply> {
  const endpoint = api.injectEndpoints({
    overrideExisting: __DEV__,
    endpoints: build => ({
      [name]: build.mutation<unknown, unknown>({
        async queryFn(arg, context, _options, baseQuery) {
          const dispatch: AppDispatch = context.dispatch;
          const result = await baseQuery({ request: request(arg as Arg), reply: reply ?? noReply });
          if (onSaved && !result.error) {
            dispatch(onSaved(result.data as Reply));
          }
          return result;
        },
        // These refusals mean that what the screen shows is out of date.
        invalidatesTags: (_, error) => (!error || isRefusal(error, 404, 409, 410) ? changes : []),
      }),
    }),
  }).endpoints[name]!;

  return function useMutation() {
    const [trigger, { isLoading }] = endpoint.useMutation();
    const save = useCallback((arg: Arg) => trigger(arg).unwrap() as Promise<Reply>, [trigger]);
    return [save, { isSaving: isLoading }];
  };
}
