import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getDayOfMonth, parseCalendarDate } from '../../../../shared/calendar/dateFormats';
import {
  Avatar,
  CardGroup,
  FieldError,
  Icon,
  IconTile,
  ListRow,
  Text,
  type Tone,
} from '../../../../shared/ui';
import { tones } from '../../../../shared/ui/theme';
import { formatStartSentence } from '../../domain/dueDates';
import { formatDueDistance, formatWorkLength } from '../../domain/planText';
import type { PlanProps } from './PlanPickers';

const TILE_CLASS_NAME = 'h-9 w-9 rounded-full';

function DateTile({ date, tone }: { date: string | null; tone: Tone }) {
  const { background, color } = tones[date && tone === 'neutral' ? 'info' : tone];
  return (
    <View
      aria-hidden
      className={`h-14 w-14 items-center justify-center rounded-input ${background}`}
    >
      {date ? (
        <>
          <Text variant="label" color={color} allowFontScaling={false} className="uppercase">
            {format(parseCalendarDate(date), 'MMM')}
          </Text>
          <Text variant="title" color={color} allowFontScaling={false}>
            {getDayOfMonth(date)}
          </Text>
        </>
      ) : (
        <Icon icon={Calendar} color={color} size={24} />
      )}
    </View>
  );
}

function DueRow({ task, plan }: PlanProps) {
  const { today, dueTone, openDuePicker } = plan;
  const detail = formatDueDistance(task, today);
  return (
    <Pressable
      role={openDuePicker && 'button'}
      onPress={openDuePicker}
      className={`flex-row items-center gap-3 px-4 py-3.5 ${openDuePicker ? 'active:bg-muted' : ''}`}
    >
      <DateTile date={task.dueDate} tone={dueTone} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">
          {plan.dueText ?? (openDuePicker ? 'Add a due date' : 'No due date')}
        </Text>
        {detail ? (
          <Text variant="secondary" color={dueTone === 'danger' ? 'danger' : 'mutedText'}>
            {detail}
          </Text>
        ) : null}
      </View>
      {openDuePicker && <Icon icon={ChevronRight} color="mutedText" size={18} />}
    </Pressable>
  );
}

/** Centres a row's picture under the date tile, so that the rows' texts align. */
function Leading({ children }: { children: ReactNode }) {
  return <View className="w-14 items-center">{children}</View>;
}

/** When a task happens and who does it. */
export function PlanCard({ project, task, plan }: PlanProps) {
  const { assignee, openStartPicker } = plan;
  const startSentence = formatStartSentence(task, plan.today);
  const hasStartRow = Boolean(startSentence) || (task.type === 'task' && Boolean(openStartPicker));
  return (
    <View className="mt-4">
      <CardGroup>
        <View>
          <DueRow project={project} task={task} plan={plan} />
          {plan.dateError ? (
            <View className="-mt-2 px-4 pb-3">
              <FieldError message={plan.dateError} />
            </View>
          ) : null}
        </View>
        {hasStartRow && (
          <ListRow
            leading={
              <Leading>
                <IconTile icon={CalendarClock} tone="neutral" className={TILE_CLASS_NAME} />
              </Leading>
            }
            title={startSentence ?? 'Add a start date'}
            subtitle={formatWorkLength(project, task)}
            onPress={openStartPicker}
          />
        )}
        <ListRow
          leading={
            <Leading>
              {assignee ? (
                <Avatar person={assignee} />
              ) : (
                <IconTile icon={UserRound} tone="neutral" className={TILE_CLASS_NAME} />
              )}
            </Leading>
          }
          title={plan.assigneeText}
          subtitle={project.assignees.find(({ userId }) => userId === task.assigneeId)?.detail}
          onPress={plan.openAssigneePicker}
        />
      </CardGroup>
    </View>
  );
}
