import { memo, useEffect, useMemo, useState } from 'react';
import type { PostRow } from '../../../shared/sync/collections';
import { ViewSwitcher } from '../../../shared/ui';
import { runWhenIdle } from '../../../shared/ui/runWhenIdle';
import { useHeldValue } from '../../../shared/ui/useHeldValue';
import type { ProjectView } from '../../projects';
import { useComposedPost } from '../hooks/useComposedPost';
import { PostList } from './PostList';

interface FeedProps {
  project: ProjectView;
  posts: PostRow[];
}

function FeedList({ project, posts, isHeld }: FeedProps & { isHeld: boolean }) {
  return <PostList project={project} posts={useHeldValue(posts, isHeld)} />;
}

/**
 * Each post of the user starts a new list, which is at its top and so shows the post. That list is
 * prerendered while the user writes, under the post's id.
 */
export const Feed = memo(function Feed({ project, posts }: FeedProps) {
  const [activeKey, setActiveKey] = useState('initial');
  const composedPost = useComposedPost(project.id, activeKey);
  if (composedPost && posts[0]?.id === composedPost.id) setActiveKey(composedPost.id);
  const nextPost = composedPost?.row;
  const nextPosts = useMemo(() => (nextPost ? [nextPost, ...posts] : posts), [nextPost, posts]);

  // A switch renders no row: both lists hold theirs, and the new one is updated in idle time.
  const [updatedKey, setUpdatedKey] = useState(activeKey);
  useEffect(() => runWhenIdle(() => setUpdatedKey(activeKey)), [activeKey]);

  function renderList(key: string) {
    if (key === nextPost?.id)
      return <FeedList project={project} posts={nextPosts} isHeld={false} />;
    const isHeld = key !== activeKey || key !== updatedKey;
    return <FeedList project={project} posts={posts} isHeld={isHeld} />;
  }

  return (
    <ViewSwitcher
      activeKey={activeKey}
      prerenderedKeys={nextPost ? [nextPost.id] : []}
      renderView={renderList}
    />
  );
});
