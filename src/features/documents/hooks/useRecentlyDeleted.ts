import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import type { Media, Post, Task } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { getHandler } from '../../../shared/sync/changes';
import { queryKeys } from '../../../shared/sync/keys';
import { showToast } from '../../../shared/ui';
import type { DeletedItem } from '../domain/deletedItems';
import { useServerList } from './useServerList';

const restoreRoutes = {
  post: '/posts/{id}/restore',
  task: '/tasks/{id}/restore',
  photo: '/media/{id}/restore',
  document: '/media/{id}/restore',
} as const;

function formatRestoration(type: DeletedItem['type'], row: Post | Task | Media): string {
  if (type === 'post') return 'Restored to Posts';
  if (type === 'task') return 'Restored to Tasks';
  const isAttachment = 'isAttachment' in row && row.isAttachment;
  return isAttachment ? 'Restored to where it was attached' : 'Restored to Docs';
}

export function useRecentlyDeleted(projectId: string) {
  const { api, puller, outbox } = useSync();
  // The list changes when a queued deletion arrives.
  const queuedDeletionCount = useStore(
    outbox.store,
    ({ operations }) =>
      operations.filter(({ change }) => getHandler(change).effect === 'delete').length,
  );
  const { items, error, refetch, refreshProps } = useServerList(
    queryKeys.projectResource(projectId, 'trash'),
    () => unwrapReply(api.GET('/projects/{id}/trash', { params: { path: { id: projectId } } })),
    queuedDeletionCount,
  );

  const restoration = useMutation({
    async mutationFn({ type, id }: DeletedItem) {
      const row = await unwrapReply<Post | Task | Media>(
        api.POST(restoreRoutes[type], { params: { path: { id } } }),
      );
      await Promise.all([puller.pullProject(projectId), refetch()]);
      return row;
    },
    onSuccess: (row, { type }) => showToast(formatRestoration(type, row)),
    onError: failure => showToast(getUserMessage(failure)),
  });

  return {
    items,
    error,
    refreshProps,
    restoringId: restoration.isPending ? restoration.variables.id : undefined,
    restore: restoration.mutate,
  };
}
