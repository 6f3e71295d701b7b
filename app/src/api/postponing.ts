import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppDispatch } from '../redux/hooks';
import type { AppThunk, Stop } from '../redux/types';
import { ApiError } from './ApiError';
import type { QueryState } from './results';
import type { Reader } from './types';

/** Ends an update that is put off. As after any failure, the reply stays and keeps its age. */
export const postponed = new ApiError('unreachable');

/** Whether only covered screens show this reply, and it is not one to have ready for lost signal. */
export const canPostpone =
  (key: string): AppThunk<boolean> =>
  (_dispatch, getState, { readers }) => {
    const own = [...readers].filter(reader => reader.key === key);
    return (
      own.length > 0 &&
      own.every(reader => reader.canWait()) &&
      !getState().cache.pinnedKeys.includes(key)
    );
  };

const addReader =
  (reader: Reader): AppThunk<Stop> =>
  (_dispatch, _getState, { readers }) => {
    readers.add(reader);
    return () => readers.delete(reader);
  };

/** Lets a query's updates wait while its screen is covered, and catches up when it shows again. */
export function usePostponing(key: string | null, query: QueryState<unknown>): void {
  const dispatch = useAppDispatch();
  const screen = use(NavigationContext);
  const { currentData, error, refetch } = query;
  const isBehind = error === postponed;
  const hasReply = currentData !== undefined && (!error || isBehind);

  useEffect(
    () => dispatch(addReader({ key, canWait: () => hasReply && screen?.isFocused() === false })),
    [dispatch, hasReply, key, screen],
  );

  useEffect(() => {
    if (!isBehind) {
      return undefined;
    }
    if (screen?.isFocused()) {
      refetch();
    }
    return screen?.addListener('focus', () => refetch());
  }, [isBehind, refetch, screen]);
}
