import { useMemo } from 'react';
import { createSelectionKey, toggleOption } from '../../../shared/filters/matching';
import { useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { createTaskFilters, getListedType, listQuickFilters } from '../domain/filters';

export function useTasksScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'tasks');
  const fields = useMemo(() => createTaskFilters(project, rows), [project, rows]);
  const filter = useListFilter(`${project.id}/tasks`, rows, fields);
  const quickSelections = listQuickFilters(useCurrentUser().id).map(({ fieldName, id }) =>
    toggleOption(filter.selection, fieldName, id),
  );
  return {
    tasks: rows,
    filter,
    /** The lists that Clear and each quick filter show. */
    prerenderedKeys: [{}, ...quickSelections].map(selection =>
      createSelectionKey(fields, selection),
    ),
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    openEditor: () =>
      navigation.navigate('TaskEditor', {
        projectId: project.id,
        type: getListedType(filter.selection),
      }),
  };
}
