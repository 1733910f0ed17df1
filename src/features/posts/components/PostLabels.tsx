import DoorOpen from 'lucide-react-native/icons/door-open';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import type { Post } from '../../../shared/api/types';
import { Pill } from '../../../shared/ui';
import type { ProjectView } from '../../projects';

export function PostLabels({ project, post }: { project: ProjectView; post: Post }) {
  const roomName = project.getLabelName(post.roomId);
  const categoryName = project.getLabelName(post.categoryId);
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      {roomName ? <Pill label={roomName} icon={DoorOpen} tone="info" /> : null}
      {categoryName ? <Pill label={categoryName} icon={Tag} /> : null}
    </View>
  );
}
