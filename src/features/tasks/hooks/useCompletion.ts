import { useState } from 'react';
import { create } from 'zustand';
import type { Task } from '../../../shared/api/types';
import type { TaskListItem } from '../domain/groups';

/** Outlasts a double tap, whose second tap would otherwise hit the task that takes the row's position. */
export const ROW_HOLD_DURATION_MS = 800;

/** The status that the user just gave each task, by task id. */
const useToggledStatuses = create<Record<string, Task['status']>>(() => ({}));

/** Shows `status` in the task's checkbox until `write` has settled and the hold has ended. */
export async function showToggledStatus(
  taskId: string,
  status: Task['status'],
  write: Promise<unknown>,
): Promise<void> {
  useToggledStatuses.setState({ [taskId]: status });
  const hold = new Promise<void>(resolve => setTimeout(resolve, ROW_HOLD_DURATION_MS));
  await Promise.allSettled([write, hold]);
  useToggledStatuses.setState(({ [taskId]: _status, ...otherStatuses }) => otherStatuses, true);
}

export function useToggledStatus(taskId: string): Task['status'] | undefined {
  return useToggledStatuses(statuses => statuses[taskId]);
}

/** Returns the earlier `items` while a checkbox was just toggled, so that no row moves. */
export function useItemsBeforeCompletion(items: TaskListItem[]): TaskListItem[] {
  const isAnyToggled = useToggledStatuses(statuses => Object.keys(statuses).length > 0);
  const [shownItems, setShownItems] = useState(items);
  if (!isAnyToggled && shownItems !== items) setShownItems(items);
  return shownItems;
}
