import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, useIsCollectionRead, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { usePostFilter } from './usePostFilter';

export function usePostsScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'posts');
  // A post's height depends on its photos, so the feed waits for their stored rows.
  const isMediaRead = useIsCollectionRead(project.id, 'media');
  const filter = usePostFilter(project, rows);
  return {
    hasPosts: rows.length > 0,
    filter,
    isLoading: isLoading || !isMediaRead,
    error: isLoading ? error : null,
    refreshProps: usePullToRefresh(),
    openCompose: () => navigation.navigate('Compose', { projectId: project.id }),
  };
}
