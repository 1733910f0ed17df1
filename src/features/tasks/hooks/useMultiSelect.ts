import { useCallback, useEffect, useMemo } from 'react';
import { create } from 'zustand';
import type { TaskRow } from '../../../shared/sync/collections';
import { findEarliestDate, listTasksFrom } from '../domain/moves';

/** The selected task ids, by project id. A project without an entry is not in multi-select mode. */
const useSelectedIds = create<Record<string, ReadonlySet<string> | undefined>>(() => ({}));

export function endMultiSelect(projectId: string): void {
  useSelectedIds.setState({ [projectId]: undefined });
}

export function toggleMember(ids: ReadonlySet<string> | undefined, id: string): Set<string> {
  const result = new Set(ids);
  if (!result.delete(id)) result.add(id);
  return result;
}

export type MultiSelect = ReturnType<typeof useMultiSelect>;

/** The multi-select mode of a project's Tasks tab. Only `listedTasks` count as selected. */
export function useMultiSelect(projectId: string, listedTasks: TaskRow[]) {
  const selectedIds = useSelectedIds(state => state[projectId]);
  const selectedTasks = useMemo(
    () => (selectedIds ? listedTasks.filter(task => selectedIds.has(task.id)) : []),
    [listedTasks, selectedIds],
  );
  const firstDate = findEarliestDate(selectedTasks);
  const laterTasks = firstDate ? listTasksFrom(listedTasks, firstDate) : [];

  const toggleTask = useCallback(
    (taskId: string) =>
      useSelectedIds.setState(state => ({ [projectId]: toggleMember(state[projectId], taskId) })),
    [projectId],
  );
  useEffect(() => () => endMultiSelect(projectId), [projectId]);

  const selectTasks = (tasks: TaskRow[]) =>
    useSelectedIds.setState({ [projectId]: new Set(tasks.map(({ id }) => id)) });
  return {
    /** Undefined outside multi-select mode. */
    selectedIds,
    selectedTasks,
    toggleTask,
    begin: () => selectTasks([]),
    end: () => endMultiSelect(projectId),
    /** Undefined when it would add nothing. */
    selectLaterTasks: laterTasks.some(task => !selectedIds?.has(task.id))
      ? () => selectTasks([...selectedTasks, ...laterTasks])
      : undefined,
  };
}
