import { createSelectionKey } from '../../../shared/filters/matching';
import { useRootNavigation } from '../../../shared/navigation/useRootNavigation';
import { useCollection, useIsCollectionRead, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { useIsComposing } from './useComposedPost';
import { usePostFilter } from './usePostFilter';

export function usePostsScreen(project: ProjectView) {
  const navigation = useRootNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'posts');
  // A post's height depends on its photos, so the feed waits for their stored rows.
  const isMediaRead = useIsCollectionRead(project.id, 'media');
  const filter = usePostFilter(project, rows);
  const isComposing = useIsComposing({ isEnabled: filter.isActive });
  return {
    posts: rows,
    filter,
    // The unfiltered feed stays mounted behind a filter, unless it would have to render a new post.
    prerenderedKeys: isComposing ? [] : [createSelectionKey(filter.fields, {})],
    isLoading: isLoading || !isMediaRead,
    error: isLoading ? error : null,
    refreshProps: usePullToRefresh(),
    openCompose: () => navigation.navigate('Compose', { projectId: project.id }),
  };
}
