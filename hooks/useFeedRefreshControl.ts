import { useState } from 'react';

import { useFeed } from './useFeed';

interface RefreshControlProps {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** Returns a list's pull-to-refresh props. A refresh in the background shows no indicator. */
export function useFeedRefreshControl(): RefreshControlProps {
  const { refresh } = useFeed();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refresh();
      setIsRefreshing(false);
    },
  };
}
