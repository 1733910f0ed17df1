import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { PostRow } from '../../../shared/sync/collections';
import { Icon, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { ClientViews } from './ClientViews';
import { PostByline } from './PostByline';
import { PostContent } from './PostContent';
import { PostLabels } from './PostLabels';

interface PostCardProps {
  project: ProjectView;
  post: PostRow;
  commentCount: number;
}

export const PostCard = memo(function PostCard({ project, post, commentCount }: PostCardProps) {
  const navigation = useAppNavigation();
  const openPost = () =>
    navigation.navigate('PostDetail', { projectId: project.id, postId: post.id });
  return (
    // The card is not an accessibility element, so a screen reader reaches the controls inside it
    // and opens the post with the comment button.
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      onPress={openPost}
      className="mb-3 gap-3 rounded-card border border-border bg-card p-3.5 active:border-outline"
    >
      <PostByline project={project} post={post} />
      <PostContent project={project} post={post} isPreview />
      <ClientViews project={project} post={post} />
      <View className="flex-row items-center justify-between gap-2">
        <PostLabels project={project} post={post} />
        <Pressable
          role="button"
          aria-label={`Open post, ${formatCount(commentCount, 'comment')}`}
          onPress={openPost}
          className="-my-2.5 -mr-2 min-h-11 min-w-11 flex-row items-center justify-end gap-1 px-2 active:opacity-60"
        >
          <Icon icon={MessageCircle} color="mutedText" size={17} />
          {commentCount > 0 && (
            <Text variant="secondary" color="mutedText">
              {commentCount}
            </Text>
          )}
        </Pressable>
      </View>
    </Pressable>
  );
});
