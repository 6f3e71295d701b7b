import { useState } from 'react';

/** Shows the spinner for a refresh that the user pulled, and not for those in the background. */
export function usePullToRefresh(refresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([refresh?.()]);
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
}
