import { create } from 'zustand';
import { useHeldValue } from '../../../shared/ui/useHeldValue';
import type { TaskListItem } from '../domain/groups';

export const COMPLETION_DURATION_MS = 250;

const useCompletingTasks = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the task as completing until `write` has settled and the animation has ended. */
export async function showCompletion(taskId: string, write: Promise<unknown>): Promise<void> {
  useCompletingTasks.setState(({ ids }) => ({ ids: [...ids, taskId] }));
  const animation = new Promise<void>(resolve => setTimeout(resolve, COMPLETION_DURATION_MS));
  await Promise.allSettled([write, animation]);
  useCompletingTasks.setState(({ ids }) => ({ ids: ids.filter(id => id !== taskId) }));
}

export function useIsCompleting(taskId: string): boolean {
  return useCompletingTasks(({ ids }) => ids.includes(taskId));
}

/** Returns the earlier `items` while a task is completing, so that its row moves only afterwards. */
export function useItemsBeforeCompletion(items: TaskListItem[]): TaskListItem[] {
  const isAnyCompleting = useCompletingTasks(({ ids }) => ids.length > 0);
  return useHeldValue(items, isAnyCompleting);
}
