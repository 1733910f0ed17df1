import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { useProjectList } from './useProject';

export function useProjectsScreen() {
  const navigation = useAppNavigation();
  const { puller } = useSync();
  const { value, error } = useProjectList();
  useFocusEffect(useCallback(() => void puller.pullProjectList(), [puller]));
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
    openInviteEntry: () => navigation.navigate('EnterInvite'),
  };
}
