import { memo } from 'react';
import type { PostRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { List, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { useCommentCounter } from '../hooks/useCommentCounter';
import { useOwnPostReveal } from '../hooks/useOwnPostReveal';
import { PostCard } from './PostCard';

/** Within this distance of the top, the feed scrolls to show a post that arrives. */
const AUTOSCROLL_DISTANCE = 100;

interface PostListProps {
  project: ProjectView;
  posts: PostRow[];
}

export const PostList = memo(function PostList({ project, posts }: PostListProps) {
  const getCommentCount = useCommentCounter(project.id);
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const { listRef, listKey } = useOwnPostReveal(project.id);
  return (
    <List
      key={listKey}
      ref={listRef}
      {...refreshProps}
      shape="cards"
      data={posts}
      keyExtractor={post => post.id}
      getItemType={post => (post.mediaIds.length > 0 ? 'attachments' : 'text')}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_DISTANCE }}
      contentContainerStyle={padding}
      renderItem={({ item }) => (
        <PostCard project={project} post={item} commentCount={getCommentCount(item)} />
      )}
    />
  );
});
