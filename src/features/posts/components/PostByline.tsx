import Newspaper from 'lucide-react-native/icons/newspaper';
import { View } from 'react-native';
import { formatDateTime } from '../../../shared/format/dates';
import { useRelativeTime } from '../../../shared/format/useRelativeTime';
import type { PostRow } from '../../../shared/sync/collections';
import { Avatar, PendingBadge, Pill, Text } from '../../../shared/ui';
import { roleLabels, TeamOnlyBadge, type ProjectView } from '../../projects';

interface PostBylineProps {
  project: ProjectView;
  post: PostRow;
  /** Shows the date and time instead of "2 h ago". */
  isTimeExact?: boolean;
}

/** A post's author, time and badges. The badges wrap under a name that needs the width. */
export function PostByline({ project, post, isTimeExact = false }: PostBylineProps) {
  const author = project.getPerson(post.authorId);
  const relativeTime = useRelativeTime(post.performedAt);
  const details = [
    author.role && roleLabels[author.role],
    isTimeExact ? formatDateTime(post.performedAt) : relativeTime,
    post.editedAt && 'Edited',
  ];
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="shrink grow flex-row items-center gap-2.5">
        <Avatar person={author} />
        <View className="shrink">
          <Text weight="semibold" numberOfLines={1}>
            {author.name}
          </Text>
          <Text variant="secondary" color="mutedText">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {post.kind === 'weekly_update' && <Pill label="Weekly update" icon={Newspaper} tone="info" />}
      <TeamOnlyBadge visibility={post.visibility} />
      <PendingBadge pending={post.pending} />
    </View>
  );
}
