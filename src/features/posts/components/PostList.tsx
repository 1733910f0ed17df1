import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PostRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { List, Text, useListPadding } from '../../../shared/ui';
import { ReadMarkRecorder, type ProjectView } from '../../projects';
import { useCommentCounter } from '../hooks/useCommentCounter';
import { useFeedPosition } from '../hooks/useFeedPosition';
import { useLastCreatedPostId } from '../hooks/useLastCreatedPostId';
import { NewPostsCue } from './NewPostsCue';
import { PostCard } from './PostCard';

interface PostListProps {
  project: ProjectView;
  posts: PostRow[];
  header?: ReactElement;
  hasUnreadPosts: boolean;
  /** Clears the filter. Defined while that hides an unread post. */
  onRevealUnread?: () => void;
}

export const PostList = memo(function PostList({
  project,
  posts,
  header,
  hasUnreadPosts,
  onRevealUnread,
}: PostListProps) {
  const { isAtTop, listProps } = useFeedPosition(project, posts);
  const isNewestShown = isAtTop && !onRevealUnread;
  const getCommentCount = useCommentCounter(project.id);
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const listRef = useRef<FlashListRef<PostRow>>(null);
  const lastCreatedPostId = useLastCreatedPostId();
  const createdTopPostId = posts[0]?.id === lastCreatedPostId ? lastCreatedPostId : undefined;
  useEffect(() => {
    if (createdTopPostId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [createdTopPostId]);

  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: true });
  const renderItem = useCallback(
    ({ item }: { item: PostRow }) => (
      <PostCard project={project} post={item} commentCount={getCommentCount(item)} />
    ),
    [project, getCommentCount],
  );
  return (
    <View className="flex-1">
      <List
        {...refreshProps}
        {...listProps}
        ref={listRef}
        shape="cards"
        data={posts}
        keyExtractor={post => post.id}
        getItemType={post => (post.mediaIds.length > 0 ? 'attachments' : 'text')}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && posts.length === 0 ? { paddingTop: 12 } : undefined}
        ListEmptyComponent={
          <View className="gap-1 px-6 py-8">
            <Text role="heading" variant="heading" className="text-center">
              No posts yet
            </Text>
            <Text color="mutedText" className="text-center">
              Progress and photos from the job appear here.
            </Text>
          </View>
        }
        contentContainerStyle={padding}
        renderItem={renderItem}
      />
      {isNewestShown && <ReadMarkRecorder projectId={project.id} />}
      {!isNewestShown && hasUnreadPosts && <NewPostsCue onPress={onRevealUnread ?? scrollToTop} />}
    </View>
  );
});
