import type { Task } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import type { TaskValues } from '../domain/taskForm';
import { createTaskValues } from '../domain/taskValues';
import { createTaskBase, getChangedFields } from '../domain/taskWrites';

/** Returns the function that saves `changes` without the editor and shows `message` with Undo. */
export function useQuickEdit(task: Task) {
  const sync = useSync();

  async function enqueueEdit(values: TaskValues, seenValues: TaskValues): Promise<boolean> {
    const fields = getChangedFields(values, seenValues);
    if (Object.keys(fields).length === 0) return false;
    const body = { ...fields, base: createTaskBase(task, seenValues, fields) };
    await sync.enqueue({ type: 'task.update', projectId: task.projectId, rowId: task.id, body });
    return true;
  }

  return withErrorToast(async (changes: Partial<TaskValues>, message: string) => {
    const savedValues = createTaskValues(task);
    const values = { ...savedValues, ...changes };
    if (!(await enqueueEdit(values, savedValues))) return;
    const undo = withErrorToast(() => enqueueEdit(savedValues, values));
    showToast(message, { label: 'Undo', onPress: undo });
  });
}
