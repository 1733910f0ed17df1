import { memo, useState } from 'react';
import type { PostRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { List, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { useCommentCounter } from '../hooks/useCommentCounter';
import { PostCard } from './PostCard';

/** Within this distance of the top, the feed scrolls to show a post that arrives. */
const AUTOSCROLL_DISTANCE = 100;

/** Returns the id of the last post that headed `posts` while unsent, also once it is sent. */
function useLatestUnsentPostId([newestPost]: PostRow[]): string | undefined {
  const unsentPostId = newestPost?.pending && newestPost.id;
  const [postId, setPostId] = useState(unsentPostId);
  if (unsentPostId && unsentPostId !== postId) setPostId(unsentPostId);
  return postId;
}

interface PostListProps {
  project: ProjectView;
  posts: PostRow[];
}

export const PostList = memo(function PostList({ project, posts }: PostListProps) {
  const getCommentCount = useCommentCounter(project.id);
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const ownPostId = useLatestUnsentPostId(posts);
  return (
    <List
      // The user's own new post starts another list at its top. Scrolling there would compete with
      // FlashList, which keeps the previous rows in place.
      key={ownPostId}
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
