import { useMemo } from 'react';
import { useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { createTaskFilters } from '../domain/filters';
import { createTaskListItems } from '../domain/groups';
import { useToday } from './useToday';

const reportableTypes = ['selection', 'punch'] as const;

export function useTasksScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'tasks');
  const today = useToday(project.timeZone);
  const fields = useMemo(() => createTaskFilters(project, rows), [project, rows]);
  const filter = useListFilter(`${project.id}/tasks`, rows, fields);
  const items = useMemo(
    () => createTaskListItems([{ project, today, tasks: filter.rows }]),
    [project, today, filter.rows],
  );
  const projectId = project.id;
  /** Defined while the list shows only selections or only punch items. */
  const listedType = reportableTypes.find(type => filter.selection.type?.join() === type);
  return {
    items,
    filter,
    listedType,
    hasTasks: rows.length > 0,
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    openEditor: () => navigation.navigate('TaskEditor', { projectId, type: listedType }),
    openPunchCamera: () =>
      navigation.navigate('TaskEditor', { projectId, type: 'punch', isCameraFirst: true }),
    openReport: () => navigation.navigate('Report', { projectId, filter: filter.selection }),
  };
}
