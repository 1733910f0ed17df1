import { useMemo } from 'react';
import { useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { PostRow } from '../../../shared/sync/collections';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { createCategoryFilter, createRoomFilter, type ProjectView } from '../../projects';

export function usePostsScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'posts');
  const fields = useMemo(
    () => [createRoomFilter(project), createCategoryFilter(project)],
    [project],
  );
  return {
    filter: useListFilter<PostRow>(`${project.id}/posts`, rows, fields),
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    openCompose: () => navigation.navigate('Compose', { projectId: project.id }),
  };
}
