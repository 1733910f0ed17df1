import Eye from 'lucide-react-native/icons/eye';
import Image from 'lucide-react-native/icons/image';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { CardGroup, ListRow, SectionLabel } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';

export function ClientSettings({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  const params = { projectId: project.id };
  return (
    <>
      <SectionLabel label="For your client" />
      <CardGroup>
        <ListRow
          icon={Eye}
          title="Preview as a client"
          onPress={() => navigation.navigate('ClientPreview', params)}
        />
        {!project.archived && (
          <ListRow
            icon={Newspaper}
            title="Write the weekly update"
            onPress={() => navigation.navigate('WeeklyUpdate', params)}
          />
        )}
        {!project.archived && (
          <ListRow
            icon={Image}
            title="Cover photo"
            onPress={() => navigation.navigate('Cover', params)}
          />
        )}
      </CardGroup>
    </>
  );
}
