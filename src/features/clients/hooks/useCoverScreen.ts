import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import { useProjectList } from '../../projects';
import { selectClientRows } from '../domain/overview';

export function useCoverScreen(projectId: string) {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
  const { rows, isLoading, error } = useCollection(projectId, 'media');
  const summary = useProjectList().value?.find(({ id }) => id === projectId);
  const [coverMediaId, setCoverMediaId] = useState(
    summary?.isCoverChosen ? (summary.cover?.id ?? null) : null,
  );
  const { mutateAsync: saveCover, isPending: isSaving } = useMutation({
    async mutationFn() {
      await unwrapReply(
        api.PATCH('/projects/{id}', {
          params: { path: { id: projectId } },
          body: { coverMediaId },
        }),
      );
      await puller.handleProjectEvent(projectId, ['project']);
      navigation.goBack();
      showToast('Cover saved');
    },
  });
  return {
    photos: useMemo(
      () => selectClientRows(rows).filter(file => file.kind === 'photo' && !file.pending),
      [rows],
    ),
    isLoading,
    error,
    retry: usePullToRefresh().onRefresh,
    coverMediaId,
    setCoverMediaId,
    isSaving,
    save: withErrorToast(() => saveCover()),
  };
}
