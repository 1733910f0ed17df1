import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import type { Visibility } from '../../../shared/api/types';
import { Icon, Text } from '../../../shared/ui';
import { formatAudience, type ProjectView } from '../../projects';

interface AudienceLineProps {
  project: ProjectView;
  visibility: Visibility;
}

/** States who will see a comment, naming the clients. */
export function AudienceLine({ project, visibility }: AudienceLineProps) {
  const isTeamOnly = visibility === 'team';
  const color = isTeamOnly ? 'warning' : 'mutedText';
  const description = `${isTeamOnly ? 'Team only' : 'Everyone'} · ${formatAudience(visibility, project.clients)}`;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isTeamOnly ? Lock : Users} color={color} size={13} />
      <Text
        variant="secondary"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {project.role === 'client' ? 'Everyone in this project can see this' : description}
      </Text>
    </View>
  );
}
