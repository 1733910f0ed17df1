import { memo, useCallback } from 'react';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { List, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import type { FeedPost } from '../domain/feed';
import { useCommentCounter } from '../hooks/useCommentCounter';
import { PostCard } from './PostCard';

/** Within this many points of the top, the feed scrolls to show a post that arrives. */
const positionOptions = { autoscrollToTopThreshold: 100 };

interface PostListProps {
  project: ProjectView;
  posts: FeedPost[];
}

export const PostList = memo(function PostList({ project, posts }: PostListProps) {
  const getCommentCount = useCommentCounter(project.id);
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const renderItem = useCallback(
    ({ item }: { item: FeedPost }) => (
      <PostCard project={project} post={item} commentCount={getCommentCount(item)} />
    ),
    [project, getCommentCount],
  );
  return (
    <List
      {...refreshProps}
      shape="cards"
      data={posts}
      keyExtractor={post => post.id}
      getItemType={post => (post.mediaIds.length > 0 ? 'attachments' : 'text')}
      maintainVisibleContentPosition={positionOptions}
      contentContainerStyle={padding}
      renderItem={renderItem}
    />
  );
});
