import DoorOpen from 'lucide-react-native/icons/door-open';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import type { TaskRow } from '../../../shared/sync/collections';
import { PendingBadge, Pill, Text } from '../../../shared/ui';
import { MessageText } from '../../comments';
import { NextReminder } from '../../inbox';
import { TeamOnlyBadge, type ProjectView } from '../../projects';
import { statusLabels } from '../domain/labels';
import { getTaskPermissions, isApprovalRequired } from '../domain/status';
import { useTaskPlan } from '../hooks/useTaskPlan';
import { PlanCard } from './detail/PlanCard';
import { PlanLine } from './detail/PlanLine';
import { PlanPickers } from './detail/PlanPickers';

interface TaskOverviewProps {
  project: ProjectView;
  task: TaskRow;
}

function Pills({ project, task }: TaskOverviewProps) {
  const roomName = project.getLabelName(task.roomId);
  // Otherwise `StatusSection` shows the status.
  const isOpenAndReadOnly =
    task.status === 'open' &&
    task.type !== 'change_order' &&
    !getTaskPermissions(project, task).canChangeStatus;
  return (
    <>
      {isOpenAndReadOnly && <Pill label={statusLabels.open} />}
      {task.status === 'in_progress' && <Pill label={statusLabels.in_progress} tone="info" />}
      {roomName ? <Pill label={roomName} icon={DoorOpen} tone="info" /> : null}
      {task.tags.map(tag => (
        <Pill key={tag} label={tag} icon={Tag} />
      ))}
      <TeamOnlyBadge visibility={task.visibility} />
      <PendingBadge pending={task.pending} />
    </>
  );
}

/** The top of a task. One that awaits an approval keeps it short, so that the offer leads. */
export function TaskOverview({ project, task }: TaskOverviewProps) {
  const planProps = { project, task, plan: useTaskPlan(project, task) };
  const isCompact = isApprovalRequired(task);
  const pills = <Pills project={project} task={task} />;
  return (
    <>
      <View className="gap-2.5">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} selectable>
          {task.title}
        </Text>
        {isCompact ? (
          <PlanLine {...planProps}>{pills}</PlanLine>
        ) : (
          <View className="flex-row flex-wrap gap-1.5">{pills}</View>
        )}
        {task.notes ? (
          <MessageText project={project} text={task.notes} color="mutedText" isSelectable />
        ) : null}
      </View>
      {!isCompact && (
        <>
          <PlanCard {...planProps} />
          <NextReminder project={project} task={task} />
        </>
      )}
      <PlanPickers {...planProps} />
    </>
  );
}
