import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import {
  Button,
  Card,
  CardGroup,
  IconTile,
  ListRow,
  SectionLabel,
  Text,
  useListPadding,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';

/** What a Pro sees in a project without posts. */
export function NextSteps({ project, onCompose }: { project: ProjectView; onCompose: () => void }) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const hasTasks = useCollection(projectId, 'tasks').rows.length > 0;
  const hasDocuments = useCollection(projectId, 'media').rows.some(
    file => file.kind === 'document',
  );
  const steps = [
    {
      title: 'Plan the work',
      hint: 'Start from a template or an earlier job',
      icon: CalendarRange,
      isDone: hasTasks,
      open: () =>
        hasTasks
          ? navigation.popTo('Project', { projectId, tab: 'tasks' })
          : navigation.navigate('AddTemplate', { projectId }),
    },
    {
      title: 'Bring in your client and crew',
      hint: 'They join from a link',
      icon: UserRoundPlus,
      isDone: project.members.length > 1 || project.contacts.some(contact => contact.invitedRole),
      open: () => navigation.navigate('InvitePeople', { projectId }),
    },
    {
      title: 'Add the drawings',
      hint: 'Everyone works from the current set',
      icon: FileUp,
      isDone: hasDocuments,
      open: () => navigation.popTo('Project', { projectId, tab: 'documents' }),
    },
  ];
  return (
    <ScrollView
      contentContainerStyle={useListPadding()}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
    >
      <SectionLabel label="Next steps" />
      <CardGroup>
        {steps.map(({ title, hint, icon, isDone, open }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={isDone ? Check : icon} tone={isDone ? 'success' : 'info'} />}
            title={title}
            subtitle={isDone ? 'Done' : hint}
            onPress={open}
          />
        ))}
      </CardGroup>
      <Card className="mt-3 gap-3 p-4">
        <View className="gap-0.5">
          <Text role="heading" variant="heading">
            No posts yet
          </Text>
          <Text color="mutedText">
            Photos of the site before work starts make a good first one.
          </Text>
        </View>
        <Button label="Write the first post" onPress={onCompose} />
      </Card>
    </ScrollView>
  );
}
