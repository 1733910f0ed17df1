import Newspaper from 'lucide-react-native/icons/newspaper';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { Chip } from '../../../shared/ui';
import { PostsScreen } from '../../posts';
import type { ProjectView } from '../../projects';
import { OverviewCard } from './OverviewCard';

function WeeklyUpdateChip({ projectId }: { projectId: string }) {
  const navigation = useAppNavigation();
  return (
    <View className="pr-2">
      <Chip
        label="Weekly update"
        icon={Newspaper}
        onPress={() => navigation.navigate('WeeklyUpdate', { projectId })}
      />
    </View>
  );
}

/** The Posts tab: with the overview for a client, and the weekly update for a Pro who has one. */
export function ProjectFeed({ project }: { project: ProjectView }) {
  const { id: userId } = useCurrentUser();
  const canWriteUpdate = project.can('manageProject') && project.clients.length > 0;
  return (
    <PostsScreen
      project={project}
      header={
        project.role === 'client' ? <OverviewCard project={project} clientId={userId} /> : undefined
      }
      accessory={canWriteUpdate ? <WeeklyUpdateChip projectId={project.id} /> : undefined}
    />
  );
}
