import type { Resource } from '@domain/resources';
import { api } from '../api/api';
import { useAppDispatch } from '../redux/hooks';

/** A screen's pull to refresh, widened to what its sections fetch for themselves. */
export function useRefreshWith(refresh: () => Promise<void>, resources: Resource[]) {
  const dispatch = useAppDispatch();
  return () => Promise.all([refresh(), dispatch(api.util.invalidateTags(resources))]);
}
