import { useMemo } from 'react';
import { useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { createTaskFilters, getListedType, selectSummaryTasks } from '../domain/filters';
import { createTaskListItems } from '../domain/groups';
import { useToday } from './useToday';

export function useTasksScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const { rows, isLoading, error } = useCollection(projectId, 'tasks');
  const fields = useMemo(() => createTaskFilters(project, rows), [project, rows]);
  const filter = useListFilter(`${projectId}/tasks`, rows, fields);
  const today = useToday(project.timeZone);
  const items = useMemo(
    () => createTaskListItems([{ project, today, tasks: filter.rows }]),
    [project, today, filter.rows],
  );
  const type = getListedType(filter.selection);
  return {
    hasTasks: rows.length > 0,
    filter,
    items,
    /** Only a list of selections or of punch items has a summary. */
    summary: type && { type, tasks: selectSummaryTasks(rows, fields, filter.selection) },
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    openEditor: () => navigation.navigate('TaskEditor', { projectId, type }),
    openReport: () => navigation.navigate('Report', { projectId, filter: filter.selection }),
    openPunchCamera:
      type === 'punch' && !project.archived
        ? () => navigation.navigate('TaskEditor', { projectId, type, isCameraFirst: true })
        : undefined,
  };
}
