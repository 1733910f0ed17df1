import { memo } from 'react';
import { View } from 'react-native';
import { formatWeekday, getDayOfMonth } from '../../../../shared/calendar/dateFormats';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { Avatar, CardSegment, PendingBadge, Text } from '../../../../shared/ui';
import { TeamOnlyBadge } from '../../../projects';
import { formatTaskLabel } from '../../domain/descriptions';
import type { TaskRowItem } from '../../domain/groups';
import { formatAgendaDetail } from '../../domain/schedule';
import { CheckMark } from '../batches/CheckMark';
import { TaskRowPressable, type RowSelectionProps } from '../TaskRowPressable';
import { TaskStatusPills } from '../TaskStatusPills';

function DateTile({ date, today }: { date: string; today: string }) {
  const isToday = date === today;
  return (
    <View className="min-w-9 items-center">
      <Text
        variant="label"
        color={isToday ? 'link' : 'mutedText'}
        maxFontSizeMultiplier={1.4}
        className="uppercase"
      >
        {formatWeekday(date)}
      </Text>
      <Text
        variant="heading"
        weight="bold"
        color={isToday ? 'link' : 'foreground'}
        maxFontSizeMultiplier={1.4}
      >
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

export const AgendaRow = memo(function AgendaRow(props: TaskRowItem & RowSelectionProps) {
  const { project, task, today, isFirst, isLast, isSelected, onToggle } = props;
  const navigation = useAppNavigation();
  const firstDate = task.startDate ?? task.dueDate;
  const detail = formatAgendaDetail(project, task, today);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <TaskRowPressable
        taskId={task.id}
        label={formatTaskLabel(task, project, today)}
        isSelected={isSelected}
        onToggle={onToggle}
        onOpen={() => navigation.navigate('TaskDetail', { projectId: project.id, taskId: task.id })}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5"
      >
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        {firstDate ? <DateTile date={firstDate} today={today} /> : null}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={3}>
            {task.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            {detail ? (
              <Text variant="secondary" color="mutedText" className="mr-0.5">
                {detail}
              </Text>
            ) : null}
            <TaskStatusPills project={project} task={task} />
            <TeamOnlyBadge visibility={task.visibility} />
            <PendingBadge pending={task.pending} />
          </View>
        </View>
        {task.assigneeId ? <Avatar person={project.getPerson(task.assigneeId)} size={28} /> : null}
      </TaskRowPressable>
    </CardSegment>
  );
});
