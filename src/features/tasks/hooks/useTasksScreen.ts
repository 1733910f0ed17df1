import { useCallback, useMemo } from 'react';
import { useDeferredSelection, useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { createTaskFilters, selectSummaryTasks } from '../domain/filters';
import { createTaskListItems } from '../domain/groups';
import { useToday } from './useToday';

const reportableTypes = ['selection', 'punch'] as const;

export function useTasksScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'tasks');
  const today = useToday(project.timeZone);
  const fields = useMemo(() => createTaskFilters(project, rows), [project, rows]);
  const filter = useListFilter(`${project.id}/tasks`, rows, fields);
  const { rows: listedTasks, selection, selectionKey } = useDeferredSelection(filter);
  const items = useMemo(
    () => createTaskListItems([{ project, today, tasks: listedTasks }]),
    [project, today, listedTasks],
  );
  const projectId = project.id;
  /** Defined while the list shows only selections or only punch items. */
  const listedType = reportableTypes.find(type => selection.type?.join() === type);
  return {
    items,
    filter,
    selectionKey,
    listedType,
    summaryTasks: listedType ? selectSummaryTasks(rows, fields, selection) : [],
    hasTasks: rows.length > 0,
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    openEditor: () => navigation.navigate('TaskEditor', { projectId, type: listedType }),
    openPunchCamera: () =>
      navigation.navigate('TaskEditor', { projectId, type: 'punch', isCameraFirst: true }),
    openReport: useCallback(
      () => navigation.navigate('Report', { projectId, filter: selection }),
      [navigation, projectId, selection],
    ),
  };
}
