import { useMemo } from 'react';
import { useCollection } from '../../../shared/sync/hooks';
import { groupPinnedItems } from '../domain/pinnedItems';

/** Returns the tasks and photos that are pinned on a plan, by sheet id. */
export function usePinnedItems(projectId: string, planId: string) {
  const { rows: tasks } = useCollection(projectId, 'tasks');
  const { rows: files } = useCollection(projectId, 'media');
  return useMemo(() => groupPinnedItems(planId, tasks, files), [planId, tasks, files]);
}
