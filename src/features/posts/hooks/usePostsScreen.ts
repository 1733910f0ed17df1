import { useMemo } from 'react';
import { filterRows } from '../../../shared/filters/matching';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { useCollection, useIsCollectionRead, usePullToRefresh } from '../../../shared/sync/hooks';
import { useLastReadAt, useThreadMarks, type ProjectView } from '../../projects';
import { listUnreadPosts } from '../domain/feed';
import { usePostFilter } from './usePostFilter';

export function usePostsScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'posts');
  // A post's height depends on its photos, so the feed waits for their stored rows.
  const isMediaRead = useIsCollectionRead(project.id, 'media');
  const filter = usePostFilter(project, rows);
  const { id: userId } = useCurrentUser();
  const lastReadAt = useLastReadAt(project.id);
  const marks = useThreadMarks();
  const unreadPosts = useMemo(
    () => (lastReadAt ? listUnreadPosts(rows, { userId, lastReadAt, marks }) : []),
    [rows, userId, lastReadAt, marks],
  );
  const isUnreadHidden =
    filterRows(unreadPosts, filter.fields, filter.selection).length < unreadPosts.length;
  return {
    hasUnreadPosts: unreadPosts.length > 0,
    revealUnread: isUnreadHidden ? filter.clear : undefined,
    hasPosts: rows.length > 0,
    filter,
    isLoading: isLoading || !isMediaRead,
    error: isLoading ? error : null,
    refreshProps: usePullToRefresh(),
    openCompose: () => navigation.navigate('Compose', { projectId: project.id }),
  };
}
