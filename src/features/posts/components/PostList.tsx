import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import type { PostRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { List, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { useCommentCounter } from '../hooks/useCommentCounter';
import { useLastCreatedPostId } from '../hooks/useLastCreatedPostId';
import { PostCard } from './PostCard';

/** Within this many points of the top, the feed scrolls to show a post that arrives. */
const positionOptions = { autoscrollToTopThreshold: 100 };

interface PostListProps {
  project: ProjectView;
  posts: PostRow[];
}

export const PostList = memo(function PostList({ project, posts }: PostListProps) {
  const getCommentCount = useCommentCounter(project.id);
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const listRef = useRef<FlashListRef<PostRow>>(null);
  const lastCreatedPostId = useLastCreatedPostId();
  const createdTopPostId = posts[0]?.id === lastCreatedPostId ? lastCreatedPostId : undefined;
  useEffect(() => {
    if (createdTopPostId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [createdTopPostId]);

  const renderItem = useCallback(
    ({ item }: { item: PostRow }) => (
      <PostCard project={project} post={item} commentCount={getCommentCount(item)} />
    ),
    [project, getCommentCount],
  );
  return (
    <List
      {...refreshProps}
      ref={listRef}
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
