import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { Avatar, PendingBadge, Pill, Text, type Tone } from '../../../shared/ui';
import { MessageText } from '../../comments';
import { TeamOnlyBadge, type ProjectView } from '../../projects';
import { formatDueSentence } from '../domain/dueDates';
import { createGroupResolver, groupLabels, type TaskGroup } from '../domain/groups';
import { statusLabels } from '../domain/labels';
import { getTaskPermissions } from '../domain/status';
import { useToday } from '../hooks/useToday';

const dueTones: Record<TaskGroup, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  later: 'neutral',
  done: 'neutral',
};

interface TaskSummaryProps {
  project: ProjectView;
  task: TaskRow;
}

function Assignee({ project, task }: TaskSummaryProps) {
  const userId = useCurrentUser().id;
  const assignee = task.assigneeId ? project.getPerson(task.assigneeId) : undefined;
  const name = assignee?.userId === userId ? 'you' : assignee?.name;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {assignee && <Avatar person={assignee} size={24} />}
      <Text variant="secondary" color="mutedText" numberOfLines={1} className="shrink">
        {name ? `For ${name}` : 'Unassigned'}
      </Text>
    </View>
  );
}

/** The title, badges, assignee and notes at the top of a task. */
export function TaskSummary({ project, task }: TaskSummaryProps) {
  const today = useToday(project.timeZone);
  const group = createGroupResolver(today)(task);
  const dueSentence = formatDueSentence(task, today, project.timeZone);
  const roomName = project.getLabelName(task.roomId);
  // Otherwise `StatusSection` shows the status.
  const isOpenAndReadOnly =
    task.status === 'open' && !getTaskPermissions(project, task).canChangeStatus;
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} selectable>
        {task.title}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {group === 'overdue' && <Pill label={groupLabels.overdue} tone="danger" />}
          {dueSentence ? <Pill label={dueSentence} icon={Calendar} tone={dueTones[group]} /> : null}
          {isOpenAndReadOnly && <Pill label={statusLabels.open} />}
          {task.status === 'in_progress' && <Pill label={statusLabels.in_progress} tone="info" />}
          {roomName ? <Pill label={roomName} icon={DoorOpen} tone="info" /> : null}
          {task.tags.map(tag => (
            <Pill key={tag} label={tag} icon={Tag} />
          ))}
          <TeamOnlyBadge visibility={task.visibility} />
          <PendingBadge pending={task.pending} />
        </View>
        <Assignee project={project} task={task} />
      </View>
      {task.notes ? (
        <MessageText project={project} text={task.notes} color="mutedText" isSelectable />
      ) : null}
    </View>
  );
}
