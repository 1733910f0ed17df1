import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { Avatar, CardSegment, Pill, Text } from '../../../../shared/ui';
import type { RosterItem } from '../../domain/roster';

/** One person's work in one project on one day. It opens the task, or the project's tasks if there are several. */
export function RosterRow(props: Extract<RosterItem, { kind: 'assignment' }>) {
  const { person, project, tasks, jobCount, isFirst, isLast } = props;
  const navigation = useAppNavigation();
  const projectId = project.id;
  const openWork = () =>
    tasks.length === 1
      ? navigation.navigate('TaskDetail', { projectId, taskId: tasks[0]!.id })
      : navigation.navigate('Project', { projectId, tab: 'tasks' });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        onPress={openWork}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-muted"
      >
        <Avatar person={person} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold" className="shrink">
              {person.name}
            </Text>
            {jobCount > 1 && (
              <Pill label={`On ${jobCount} jobs`} icon={TriangleAlert} tone="warning" />
            )}
          </View>
          <Text variant="secondary" weight="medium" numberOfLines={1}>
            {project.name}
          </Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {tasks.map(task => task.title).join(' · ')}
          </Text>
        </View>
      </Pressable>
    </CardSegment>
  );
}
