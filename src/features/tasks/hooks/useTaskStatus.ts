import type { Task } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createStatusBase, type StatusBase } from '../../../shared/sync/changes/base';
import { showToast, withErrorToast } from '../../../shared/ui';
import { createStatusEdits } from '../domain/status';
import { showToggledStatus } from './useCompletion';

/** The actions that change a task's status through the outbox. */
export function useTaskStatus(task: Task) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const base = createStatusBase(task);

  function enqueueStatus(seen: StatusBase, targetStatus: Task['status']) {
    const changes = createStatusEdits(seen, targetStatus).map(body => ({
      type: 'task.update' as const,
      projectId: task.projectId,
      rowId: task.id,
      body,
    }));
    return sync.enqueue(...changes);
  }

  function toggleStatus(status: Task['status']) {
    const write = enqueueStatus(base, status);
    void showToggledStatus(task.id, status, write);
    return write;
  }

  return {
    setStatus: withErrorToast(async (status: Task['status']) => {
      if (status !== task.status) await enqueueStatus(base, status);
    }),
    reopenTask: withErrorToast(() => toggleStatus('open')),
    completeTask: withErrorToast(async () => {
      if (task.type === 'punch')
        return navigation.navigate('CompleteFix', { projectId: task.projectId, taskId: task.id });
      await toggleStatus('done');
      showToast(`Marked “${task.title}” as done`, {
        label: 'Undo',
        onPress: withErrorToast(() =>
          enqueueStatus({ ...base, status: 'done', completedBy: sync.userId }, task.status),
        ),
      });
    }),
  };
}
