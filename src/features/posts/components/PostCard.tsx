import DoorOpen from 'lucide-react-native/icons/door-open';
import Tag from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { View } from 'react-native';
import { formatRelativeTime } from '../../../shared/format/dates';
import type { PostRow } from '../../../shared/sync/collections';
import { Avatar, Card, PendingBadge, Pill, Text } from '../../../shared/ui';
import { AttachmentList } from '../../attachments';
import { roleLabels, TeamOnlyBadge, type ProjectView } from '../../projects';

export const PostCard = memo(function PostCard({
  project,
  post,
}: {
  project: ProjectView;
  post: PostRow;
}) {
  const author = project.getPerson(post.authorId);
  return (
    <Card role="article" className="mb-3 gap-3 p-3.5">
      <View className="flex-row items-center gap-2.5">
        <Avatar person={author} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {author.name}
          </Text>
          <Text variant="secondary" color="mutedText">
            {[author.role && roleLabels[author.role], formatRelativeTime(post.createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <TeamOnlyBadge visibility={post.visibility} />
        <PendingBadge pending={post.pending} />
      </View>
      {post.text ? <Text>{post.text}</Text> : null}
      <AttachmentList projectId={project.id} mediaIds={post.mediaIds} />
      <View className="flex-row flex-wrap gap-2">
        <Pill label={project.getLabelName(post.roomId) ?? ''} icon={DoorOpen} tone="info" />
        <Pill label={project.getLabelName(post.categoryId) ?? ''} icon={Tag} />
      </View>
    </Card>
  );
});
