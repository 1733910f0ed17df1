import { useState } from 'react';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { cancelUnsentBatches, createBatchChanges } from '../../../shared/sync/batches';
import type { TaskCreation } from '../../../shared/sync/changes/taskBatches';
import { showToast, withErrorToast } from '../../../shared/ui';

/** Adds tasks as one action with Undo, and then shows the project's task list. */
export function useAddTasks(projectId: string, onQueued?: () => void) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const [isAdding, setIsAdding] = useState(false);

  async function addTasks(creations: TaskCreation[]) {
    if (isAdding) return;
    setIsAdding(true);
    const batches = createBatchChanges(projectId, { creations });
    try {
      await sync.enqueue(...batches);
    } catch (error) {
      setIsAdding(false);
      throw error;
    }
    onQueued?.();
    navigation.popTo('Project', { projectId, tab: 'tasks' });
    showToast(`Added ${formatCount(creations.length, 'task')}`, {
      label: 'Undo',
      onPress: withErrorToast(async () => {
        if (await cancelUnsentBatches(sync.outbox, batches)) return;
        const deletions = creations.map(task => task.id);
        await sync.enqueue(...createBatchChanges(projectId, { deletions }));
      }),
    });
  }

  return { isAdding, addTasks: withErrorToast(addTasks) };
}
