import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns RefreshControl props whose spinner shows for a pull, not for a background refetch. */
export const usePullToRefresh = refetch => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    // An offline refetch is paused, and its promise would keep the spinner up until reconnection.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    try {
      await refetch();
    } finally {
      setRefreshing(false);
    }
  };

  return { refreshing, onRefresh };
};
