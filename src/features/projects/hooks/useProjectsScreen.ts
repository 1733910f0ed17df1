import { useMemo } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { useProjectList } from './useProject';

export function useProjectsScreen() {
  const navigation = useAppNavigation();
  const { value, error } = useProjectList();
  const projects = useMemo(
    () =>
      value && [...value].sort((first, second) => Number(first.archived) - Number(second.archived)),
    [value],
  );
  return {
    projects,
    error,
    firstArchivedId: projects?.find(project => project.archived)?.id,
    refreshProps: usePullToRefresh(),
    openNewProject: () => navigation.navigate('NewProject'),
  };
}
