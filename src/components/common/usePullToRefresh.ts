import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

type PullToRefreshProps = { refreshing: boolean; onRefresh: () => void };

/** Returns `RefreshControl` props whose spinner shows for a pull only, not a background refetch. */
export function usePullToRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    // An offline refetch stays paused, which would leave the spinner on until reconnection.
    if (!refetch || !onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: startRefresh };
}
