import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import { useSync } from '../../../shared/session/hooks';
import { getHandler } from '../../../shared/sync/changes';
import { useIsOffline } from '../../../shared/sync/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { showToast } from '../../../shared/ui';
import type { DeletedItem } from '../domain/deletedItems';

const restoreRoutes = {
  post: '/posts/{id}/restore',
  task: '/tasks/{id}/restore',
  photo: '/media/{id}/restore',
  document: '/media/{id}/restore',
} as const;

const restoredMessages = {
  post: 'Restored to Posts',
  task: 'Restored to Tasks',
  photo: 'Restored to Docs',
  document: 'Restored to Docs',
};

export function useRecentlyDeleted(projectId: string) {
  const { api, puller, outbox } = useSync();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.projectResource(projectId, 'trash'),
    gcTime: 0,
    queryFn: () =>
      unwrapReply(api.GET('/projects/{id}/trash', { params: { path: { id: projectId } } })),
  });

  // The list changes when a queued deletion arrives, and can load again when the connection returns.
  const queuedDeletionCount = useStore(
    outbox.store,
    ({ operations }) =>
      operations.filter(({ change }) => getHandler(change).effect === 'delete').length,
  );
  useEffect(() => {
    if (!isOffline) void refetch();
  }, [isOffline, queuedDeletionCount, refetch]);

  const restoration = useMutation({
    async mutationFn({ type, id }: DeletedItem) {
      await unwrapReply<unknown>(api.POST(restoreRoutes[type], { params: { path: { id } } }));
      await Promise.all([puller.pullProject(projectId), refetch()]);
    },
    onSuccess: (_result, { type }) => showToast(restoredMessages[type]),
    onError: failure => showToast(getUserMessage(failure)),
  });

  function refresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return {
    items: data?.items,
    error,
    refreshProps: { refreshing: isRefreshing, onRefresh: refresh },
    restoringId: restoration.isPending ? restoration.variables.id : undefined,
    restore: restoration.mutate,
  };
}
