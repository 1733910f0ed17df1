import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hammer from 'lucide-react-native/icons/hammer';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { memo } from 'react';
import { View } from 'react-native';
import { addCalendarDays } from '../../../shared/calendar/calendarDates';
import { formatDay } from '../../../shared/format/dates';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { Avatar, CardSegment, PendingBadge, Pill, Text, type ColorName } from '../../../shared/ui';
import { TeamOnlyBadge, type ProjectView } from '../../projects';
import { formatTaskLabel } from '../domain/descriptions';
import { formatDueLabel } from '../domain/dueDates';
import { isAwaitingCheck } from '../domain/fixes';
import { appendTaskNumber } from '../domain/labels';
import { getCurrentDecision } from '../domain/status';
import { CheckMark } from './batches/CheckMark';
import { PunchThumbnail } from './fixes/PunchThumbnail';
import { ChangeOrderPill } from './changeOrders/ChangeOrderPill';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskRowPressable, type RowSelectionProps } from './TaskRowPressable';
import { TaskStatusPills } from './TaskStatusPills';

const VISIBLE_TAG_COUNT = 2;

function getDateColor({ status, dueDate }: TaskRow, today: string): ColorName {
  if (status === 'done' || !dueDate) return 'mutedText';
  if (dueDate < today) return 'danger';
  return dueDate <= addCalendarDays(today, 1) ? 'warning' : 'mutedText';
}

function TypePill({ task, currency }: { task: TaskRow; currency: string }) {
  if (task.type === 'change_order') return <ChangeOrderPill task={task} currency={currency} />;
  const decision = getCurrentDecision(task);
  if (decision) return <Pill label={decision.name} icon={BadgeCheck} tone="success" />;
  if (task.type === 'selection')
    return <Pill label="Selection" icon={SwatchBook} tone="selection" />;
  if (task.type === 'punch')
    return <Pill label={appendTaskNumber('Punch', task)} icon={Hammer} tone="warning" />;
  return null;
}

function TaskBadges({
  project,
  task,
  today,
}: Pick<TaskListRowProps, 'project' | 'task' | 'today'>) {
  const dateLabel = task.completedAt
    ? `Done ${formatDay(new Date(task.completedAt))}`
    : formatDueLabel(task, today, project.timeZone);
  const hiddenTagCount = task.tags.length - VISIBLE_TAG_COUNT;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      {dateLabel ? (
        <Text
          variant="secondary"
          weight="semibold"
          color={getDateColor(task, today)}
          className="mr-0.5"
        >
          {dateLabel}
        </Text>
      ) : null}
      <TaskStatusPills project={project} task={task} />
      <TypePill task={task} currency={project.currency} />
      <TeamOnlyBadge visibility={task.visibility} />
      {task.tags.slice(0, VISIBLE_TAG_COUNT).map(tag => (
        <Pill key={tag} label={tag} />
      ))}
      {hiddenTagCount > 0 && <Pill label={`+${hiddenTagCount}`} />}
      <PendingBadge pending={task.pending} />
    </View>
  );
}

interface TaskListRowProps extends RowSelectionProps {
  project: ProjectView;
  task: TaskRow;
  today: string;
  isFirst: boolean;
  isLast: boolean;
  /** True in a list across projects, which names the project and omits the user's own avatar. */
  isProjectNamed: boolean;
}

export const TaskListRow = memo(function TaskListRow(props: TaskListRowProps) {
  const { project, task, today, isFirst, isLast, isProjectNamed, isSelected, onToggle } = props;
  const navigation = useAppNavigation();
  const isAvatarHidden = useCurrentUser().id === task.assigneeId && isProjectNamed;
  const isFinished = task.status === 'done' && !isAwaitingCheck(project, task);
  const isPunchItem = task.type === 'punch';
  const location = [
    isProjectNamed && project.name,
    isPunchItem && task.roomId && project.getLabelName(task.roomId),
  ]
    .filter(Boolean)
    .join(' · ');
  const description = formatTaskLabel(task, project, today);
  const openTask = () =>
    navigation.navigate('TaskDetail', { projectId: project.id, taskId: task.id });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <TaskRowPressable
        taskId={task.id}
        isSelected={isSelected}
        onToggle={onToggle}
        label={isProjectNamed ? `${description}, in ${project.name}` : description}
        onOpen={openTask}
        className="min-h-12 flex-row gap-2.5 pb-2.5 pl-12 pr-3.5 pt-3"
      >
        {isSelected !== undefined && (
          <View className="absolute left-3 top-3">
            <CheckMark isChecked={isSelected} />
          </View>
        )}
        {isPunchItem && <PunchThumbnail task={task} />}
        <View className="flex-1 gap-1 pt-px">
          <Text
            weight={isFinished ? 'medium' : 'semibold'}
            color={isFinished ? 'mutedText' : 'foreground'}
            numberOfLines={3}
            className={isFinished ? 'line-through' : 'no-underline'}
          >
            {task.title}
          </Text>
          {location !== '' && (
            <Text variant="secondary" color="mutedText" numberOfLines={1} className="-mt-1">
              {location}
            </Text>
          )}
          <TaskBadges project={project} task={task} today={today} />
        </View>
        {task.assigneeId && !isAvatarHidden ? (
          <Avatar person={project.getPerson(task.assigneeId)} size={28} />
        ) : null}
      </TaskRowPressable>
      {isSelected === undefined && (
        <TaskCheckbox project={project} task={task} onOpenTask={openTask} />
      )}
    </CardSegment>
  );
});
