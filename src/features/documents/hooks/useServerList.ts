import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../../../shared/sync/hooks';

/**
 * Loads a list that the phone never stores. It loads again when the connection returns and when
 * `revision` changes.
 */
export function useServerList<Item>(
  queryKey: QueryKey,
  fetchList: () => Promise<{ items: Item[] }>,
  revision: number | undefined,
) {
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch } = useQuery({ queryKey, queryFn: fetchList, gcTime: 0 });

  useEffect(() => {
    if (!isOffline) void refetch();
  }, [isOffline, revision, refetch]);

  function refreshList() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return {
    items: data?.items,
    error,
    refetch,
    refreshProps: { refreshing: isRefreshing, onRefresh: refreshList },
  };
}
