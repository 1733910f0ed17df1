import { useMemo } from 'react';
import { create } from 'zustand';
import { useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { isAssignedTo, type ProjectView } from '../../projects';
import { createTaskFilters, getListedType, selectSummaryTasks } from '../domain/filters';
import { createTaskListItems } from '../domain/groups';
import { useMultiSelect } from './useMultiSelect';
import { useToday } from './useToday';

export type TaskView = 'list' | 'schedule';

/** The chosen view by project id, until the app closes. */
const useViews = create<Record<string, TaskView>>(() => ({}));

export function useTasksScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const { rows, isLoading, error } = useCollection(projectId, 'tasks');
  const fields = useMemo(() => createTaskFilters(project, rows), [project, rows]);
  const { id: userId } = useCurrentUser();
  const { role } = project;
  const isOwnListDefault =
    role === 'client' && rows.some(task => isAssignedTo({ userId, role }, task));
  const defaultSelection = useMemo(
    () => (isOwnListDefault ? { assignee: [userId] } : undefined),
    [isOwnListDefault, userId],
  );
  const filter = useListFilter(`${projectId}/tasks`, rows, fields, defaultSelection);
  const today = useToday(project.timeZone);
  const items = useMemo(
    () => createTaskListItems([{ project, today, tasks: filter.rows }]),
    [project, today, filter.rows],
  );
  const view = useViews(views => views[projectId] ?? 'list');
  const multiSelect = useMultiSelect(projectId, filter.rows);
  const type = getListedType(filter.selection);
  return {
    hasTasks: rows.length > 0,
    view,
    setView: (chosenView: TaskView) => useViews.setState({ [projectId]: chosenView }),
    /** Undefined for a user who cannot change other people's tasks. */
    multiSelect: project.can('editTask') ? multiSelect : undefined,
    today,
    filter,
    items,
    /** Only a list of selections or of punch items has a summary. */
    summary: type && { type, tasks: selectSummaryTasks(rows, fields, filter.selection) },
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    openEditor: () => navigation.navigate('TaskEditor', { projectId, type }),
    openChangeOrders: () => navigation.navigate('ChangeOrders', { projectId }),
    openReport: () => navigation.navigate('Report', { projectId, filter: filter.selection }),
    openPunchCamera:
      type === 'punch' && !project.archived
        ? () => navigation.navigate('TaskEditor', { projectId, type, isCameraFirst: true })
        : undefined,
  };
}
