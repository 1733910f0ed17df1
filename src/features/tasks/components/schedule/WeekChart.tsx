import { useMemo, useState } from 'react';
import { Pressable, View, type DimensionValue } from 'react-native';
import { addCalendarDays, DAYS_PER_WEEK } from '../../../../shared/calendar/calendarDates';
import {
  formatDateRange,
  formatWeekday,
  getDayOfMonth,
} from '../../../../shared/calendar/dateFormats';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { Button, Card, Text, useColors } from '../../../../shared/ui';
import { getAvatarColor } from '../../../../shared/ui/avatarColors';
import type { ProjectView } from '../../../projects';
import { getCurrentWeekStart } from '../../domain/currentWeek';
import { formatTaskLabel } from '../../domain/descriptions';
import type { ProjectTasks } from '../../domain/groups';
import { createWeekLayout, type WeekBar } from '../../domain/schedule';
import { WeekNavigator } from './WeekNavigator';

const COLLAPSED_LANE_COUNT = 4;
/** A bar has a fixed height, and the agenda below has the same text at any size. */
const MAX_FONT_SCALE = 1.15;

interface BarProps extends WeekBar {
  project: ProjectView;
  today: string;
  columnCount: number;
}

function Bar(props: BarProps) {
  const { project, task, today, firstIndex, lastIndex, columnCount, isContinued, isContinuing } =
    props;
  const navigation = useAppNavigation();
  const colors = useColors();
  const getWidth = (count: number): DimensionValue => `${(count / columnCount) * 100}%`;
  const isDone = task.status === 'done';
  const assigneeColor = task.assigneeId && getAvatarColor(project.getPerson(task.assigneeId));
  const isFilled = !isDone && Boolean(assigneeColor);
  return (
    <Pressable
      role="button"
      aria-label={`In the week: ${formatTaskLabel(task, project, today)}`}
      onPress={() => navigation.navigate('TaskDetail', { projectId: project.id, taskId: task.id })}
      className="absolute inset-y-0 px-px py-0.5 active:opacity-70"
      style={{ left: getWidth(firstIndex), width: getWidth(lastIndex - firstIndex + 1) }}
    >
      <View
        className={`flex-1 justify-center px-1.5 ${isContinued ? '' : 'rounded-l-lg'} ${isContinuing ? '' : 'rounded-r-lg'}`}
        style={{ backgroundColor: (isFilled && assigneeColor) || colors.muted }}
      >
        <Text
          variant="label"
          color={isFilled ? 'onPrimary' : isDone ? 'mutedText' : 'foreground'}
          numberOfLines={lastIndex > firstIndex ? 2 : 1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={isDone ? 'line-through' : 'no-underline'}
        >
          {task.title}
        </Text>
      </View>
    </Pressable>
  );
}

function DayLabel({
  date,
  isToday,
  isDayOff,
}: {
  date: string;
  isToday: boolean;
  isDayOff: boolean;
}) {
  const day = `${formatWeekday(date)} ${getDayOfMonth(date)}`;
  return (
    <Text
      variant="label"
      weight={isToday ? 'bold' : 'normal'}
      color={isToday ? 'link' : 'mutedText'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="flex-1 text-center"
    >
      {isDayOff ? `${day}\nOff` : day}
    </Text>
  );
}

/** One week of tasks as bars, each in its assignee's colour. */
export function WeekChart({ project, today, tasks }: ProjectTasks) {
  const [weekOffset, setWeekOffset] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const weekStart = addCalendarDays(
    getCurrentWeekStart(project, tasks, today),
    weekOffset * DAYS_PER_WEEK,
  );
  const { dates, lanes } = useMemo(
    () => createWeekLayout(project, tasks, weekStart),
    [project, tasks, weekStart],
  );
  const overflowCount = lanes.slice(COLLAPSED_LANE_COUNT).flat().length;
  return (
    <Card className="px-1 pb-2">
      <WeekNavigator
        label={formatDateRange(dates[0]!, dates.at(-1)!, today)}
        weekOffset={weekOffset}
        onChange={setWeekOffset}
      />
      <View className="px-1.5">
        <View className="mb-1 flex-row">
          {dates.map(date => (
            <DayLabel
              key={date}
              date={date}
              isToday={date === today}
              isDayOff={project.daysOff.includes(date)}
            />
          ))}
        </View>
        {lanes.slice(0, isExpanded ? undefined : COLLAPSED_LANE_COUNT).map((bars, index) => (
          <View key={index} className="h-11">
            {bars.map(bar => (
              <Bar
                key={bar.task.id}
                {...bar}
                project={project}
                today={today}
                columnCount={dates.length}
              />
            ))}
          </View>
        ))}
        {lanes.length === 0 && (
          <Text variant="secondary" color="mutedText" className="py-3 text-center">
            Nothing is planned for this week.
          </Text>
        )}
      </View>
      {overflowCount > 0 && (
        <Button
          label={isExpanded ? 'Show less' : `Show ${overflowCount} more`}
          variant="link"
          size="compact"
          className="-mb-2"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
