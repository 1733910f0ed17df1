import type { Task } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import { listStatusSteps } from '../domain/status';
import { showToggledStatus } from './useCompletion';

/** The actions that change a task's status through the outbox. */
export function useTaskStatus(task: Task) {
  const sync = useSync();

  function enqueueStatus(currentStatus: Task['status'], targetStatus: Task['status']) {
    const changes = listStatusSteps(currentStatus, targetStatus).map(status => ({
      type: 'task.update' as const,
      projectId: task.projectId,
      rowId: task.id,
      body: { status },
    }));
    return sync.enqueue(...changes);
  }

  function toggleStatus(status: Task['status']) {
    const write = enqueueStatus(task.status, status);
    void showToggledStatus(task.id, status, write);
    return write;
  }

  return {
    setStatus: withErrorToast(async (status: Task['status']) => {
      if (status !== task.status) await enqueueStatus(task.status, status);
    }),
    reopenTask: withErrorToast(() => toggleStatus('open')),
    completeTask: withErrorToast(async () => {
      await toggleStatus('done');
      showToast(`Marked “${task.title}” as done`, {
        label: 'Undo',
        onPress: withErrorToast(() => enqueueStatus('done', task.status)),
      });
    }),
  };
}
