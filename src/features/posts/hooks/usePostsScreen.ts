import { useMemo } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { PostRow } from '../../../shared/sync/collections';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { countCommentsByParent } from '../domain/feed';
import { usePostFilter } from './usePostFilter';

export function usePostsScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'posts');
  const comments = useCollection(project.id, 'comments');
  // Counting on the phone includes the comments that are waiting to send.
  const commentCounts = useMemo(() => countCommentsByParent(comments.rows), [comments.rows]);
  return {
    filter: usePostFilter(project, rows),
    isLoading,
    error,
    getCommentCount: (post: PostRow) =>
      comments.isComplete ? (commentCounts.get(post.id) ?? 0) : post.commentCount,
    refreshProps: usePullToRefresh(),
    openCompose: () => navigation.navigate('Compose', { projectId: project.id }),
  };
}
