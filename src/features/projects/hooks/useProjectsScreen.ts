import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { listMatchingProjects, MAX_CARD_COUNT } from '../domain/projectList';
import { useProjectList } from './useProject';

export function useProjectsScreen() {
  const navigation = useAppNavigation();
  const { puller } = useSync();
  const { value, error } = useProjectList();
  useFocusEffect(useCallback(() => void puller.pullProjectList(), [puller]));
  const [query, setQuery] = useState('');
  const projectCount = value?.length;
  const isCompact = (projectCount ?? 0) > MAX_CARD_COUNT;
  const projects = useMemo(
    () => value && listMatchingProjects(value, isCompact ? query : ''),
    [value, isCompact, query],
  );
  return {
    projectCount,
    isCompact,
    query,
    setQuery,
    projects,
    error,
    firstArchivedId: projects?.find(project => project.archived)?.id,
    refreshProps: usePullToRefresh(),
    openSearch: () => navigation.navigate('Search', {}),
    openNewProject: () => navigation.navigate('NewProject'),
    openInviteEntry: () => navigation.navigate('EnterInvite'),
  };
}
