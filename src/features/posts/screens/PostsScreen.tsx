import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { formatCount } from '../../../shared/format/text';
import type { PostRow } from '../../../shared/sync/collections';
import {
  Button,
  EmptyState,
  FilterBar,
  FloatingButton,
  LoadingState,
  useListPadding,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { PostCard } from '../components/PostCard';
import { usePostsScreen } from '../hooks/usePostsScreen';

/** Within this distance of the top, the feed scrolls to show a post that arrives. */
const AUTOSCROLL_DISTANCE = 100;

export function PostsScreen({ project }: { project: ProjectView }) {
  const { filter, isLoading, error, getCommentCount, refreshProps, openCompose } =
    usePostsScreen(project);
  const padding = useListPadding();
  const list = useRef<FlashListRef<PostRow>>(null);

  // The user's own new post is shown wherever the feed was scrolled to.
  const newestPost = filter.rows[0];
  const unsentPostId = newestPost?.pending && newestPost.id;
  useEffect(() => {
    if (unsentPostId) list.current?.scrollToOffset({ offset: 0 });
  }, [unsentPostId]);

  function renderPosts() {
    if (filter.rows.length > 0) {
      return (
        <FlashList
          {...refreshProps}
          // Another filter is another list, which starts at its top.
          key={filter.activeOptions.map(option => option.id).join()}
          ref={list}
          data={filter.rows}
          keyExtractor={post => post.id}
          getItemType={post => (post.mediaIds.length > 0 ? 'attachments' : 'text')}
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_DISTANCE }}
          contentContainerStyle={padding}
          renderItem={({ item }) => (
            <PostCard project={project} post={item} commentCount={getCommentCount(item)} />
          )}
        />
      );
    }
    if (isLoading)
      return <LoadingState shape="cards" error={error} onRetry={refreshProps.onRefresh} />;
    if (filter.isActive) {
      return (
        <EmptyState
          illustration="search"
          title="No posts match"
          message="Try other rooms or categories."
        >
          <Button label="Show all posts" variant="secondary" onPress={filter.clear} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        illustration="posts"
        title="No posts yet"
        message={
          project.archived
            ? 'Nothing was posted before this project was archived.'
            : 'Share progress, photos and questions with everyone on the job.'
        }
      >
        {project.archived ? undefined : (
          <Button label="Write the first post" onPress={openCompose} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <FilterBar
        filter={filter}
        title="Filter posts"
        submitLabel={`Show ${formatCount(filter.rows.length, 'post')}`}
      />
      {renderPosts()}
      {!project.archived && <FloatingButton label="New post" onPress={openCompose} />}
    </>
  );
}
