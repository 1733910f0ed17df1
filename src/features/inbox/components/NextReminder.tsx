import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import type { TaskRow } from '../../../shared/sync/collections';
import { Button, Icon, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { useNextReminder } from '../hooks/useNextReminder';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

interface NextReminderProps {
  project: ProjectView;
  task: TaskRow;
}

function ReminderLine({ project, task }: NextReminderProps) {
  const { text, isRecipient } = useNextReminder(project, task);
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <View className="mt-2.5 flex-row items-center gap-1.5 px-0.5">
      <Icon icon={Bell} color="mutedText" size={14} />
      <Text variant="secondary" color="mutedText" className="flex-1">
        {text}
      </Text>
      {isRecipient && permission === 'undetermined' && (
        <Button
          label="Alert me"
          accessibilityLabel="Alert me on this phone"
          variant="link"
          size="compact"
          className="-my-2.5 -mr-2"
          onPress={requestPermission}
        />
      )}
    </View>
  );
}

/** Says when a task's next reminder goes out, and to whom. */
export function NextReminder({ project, task }: NextReminderProps) {
  if (!(task.dueDate ?? task.startDate) || task.status === 'done' || project.archived) return null;
  return <ReminderLine project={project} task={task} />;
}
