import { useState } from 'react';

export interface PullState {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The indicator follows pulls only. On iOS it would shift the list at every automatic refresh. */
export function usePullToRefresh(refresh: () => Promise<void>): PullState {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
