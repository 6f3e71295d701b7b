import { useEffect, useRef } from 'react';
import { backoffDelay } from '../services/backoff';
import { ApiError, isFinal } from './ApiError';
import type { QueryState } from './results';

/**
 * Fetches again after a passing refusal while an older copy is shown. The phone is online, so no
 * banner gives the copy's age and no reconnection renews it.
 */
export function useRetrying({ error, refetch }: QueryState<unknown>, showsCopy: boolean): void {
  const failures = useRef(0);

  useEffect(() => {
    if (!(showsCopy && error instanceof ApiError && error.kind === 'refused' && !isFinal(error))) {
      failures.current = 0;
      return undefined;
    }
    const timer = setTimeout(() => refetch(), backoffDelay(failures.current++));
    return () => clearTimeout(timer);
  }, [error, refetch, showsCopy]);
}
