import { useMemo, useState } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { useProjectList } from '../../projects';
import { createTaskListItems } from '../domain/groups';
import {
  countUnfinishedTasks,
  selectAssignedTasks,
  selectTasksWaitingOnClient,
} from '../domain/myTasks';
import { useTasksOfProjects } from './useTasksOfProjects';

export type MyTasksView = 'assigned' | 'waitingOnClient' | 'everyone';

export function useMyTasksScreen() {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const [chosenView, setView] = useState<MyTasksView>('assigned');
  const { value: projectList, error: listError } = useProjectList();
  const projects = useMemo(
    () => projectList?.filter(({ archived }) => !archived) ?? [],
    [projectList],
  );
  const projectIds = useMemo(() => projects.map(project => project.id), [projects]);
  const { sources, error: projectError } = useTasksOfProjects(projectIds);

  const isStaff = projects.some(project => project.role !== 'client');
  const view = isStaff ? chosenView : 'assigned';
  const sourcesByView = useMemo(
    () => ({
      assigned: selectAssignedTasks(sources, userId),
      waitingOnClient: selectTasksWaitingOnClient(sources),
    }),
    [sources, userId],
  );
  const items = useMemo(
    () => (view === 'everyone' ? [] : createTaskListItems(sourcesByView[view])),
    [sourcesByView, view],
  );

  const missingProjectNames = projects
    .filter(({ id }) => !sources.some(source => source.project.id === id))
    .map(project => project.name);
  const error = projectError ?? listError;
  // An empty list is shown only when no further project can arrive.
  const isAwaitingProjects =
    missingProjectNames.length > 0 && (sources.length === 0 || (items.length === 0 && !error));
  return {
    view,
    setView,
    isStaff,
    sources,
    items,
    assignedCount: countUnfinishedTasks(sourcesByView.assigned),
    waitingCount: countUnfinishedTasks(sourcesByView.waitingOnClient),
    isLoading: !projectList || isAwaitingProjects,
    error,
    unavailableProjectNames: error ? missingProjectNames : [],
    refreshProps: usePullToRefresh(),
    openProjects: () => navigation.navigate('Tabs', { screen: 'Projects' }),
  };
}
