import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import type { PostRow } from '../../../shared/sync/collections';
import { Icon, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatClientViews } from '../domain/feed';

/** Tells the team whether the clients have seen a post that notified them. */
export function ClientViews({ project, post }: { project: ProjectView; post: PostRow }) {
  const isDelivered = post.notifiesClients && post.visibility === 'everyone' && !post.pending;
  if (!isDelivered || project.role === 'client' || project.clients.length === 0) return null;
  const isSeen = post.clientViews.length > 0;
  const color = isSeen ? 'success' : 'mutedText';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isSeen ? CheckCheck : Check} color={color} size={15} />
      <Text variant="secondary" color={color} className="shrink">
        {formatClientViews(post, project.clients)}
      </Text>
    </View>
  );
}
