import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Pressable, View } from 'react-native';
import { formatDateRange } from '../../../../shared/calendar/dateFormats';
import { getDateRange, type TaskDates } from '../../../../shared/calendar/workingDays';
import { Avatar, CardSegment, Icon, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import type { TaskMove } from '../../domain/moves';
import { CheckMark } from './CheckMark';

function formatDates(dates: TaskDates, today: string): string {
  const { firstDate, lastDate } = getDateRange(dates)!;
  return formatDateRange(firstDate, lastDate, today);
}

interface MoveRowProps extends TaskMove {
  project: ProjectView;
  today: string;
  isIncluded: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
}

/** The preview of one task's old and new dates. */
export function MoveRow(props: MoveRowProps) {
  const { project, task, newDates, today, isIncluded, isFirst, isLast, onToggle } = props;
  const [oldText, newText] = [formatDates(task, today), formatDates(newDates, today)];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`${task.title}, ${oldText}, ${isIncluded ? `moves to ${newText}` : 'stays'}`}
        onPress={onToggle}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-muted"
      >
        <CheckMark isChecked={isIncluded} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {task.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="secondary" color="mutedText">
              {isIncluded ? oldText : `${oldText} · stays`}
            </Text>
            {isIncluded && <Icon icon={ArrowRight} color="mutedText" size={13} />}
            {isIncluded && (
              <Text variant="secondary" weight="semibold">
                {newText}
              </Text>
            )}
          </View>
        </View>
        {task.assigneeId ? <Avatar person={project.getPerson(task.assigneeId)} size={28} /> : null}
      </Pressable>
    </CardSegment>
  );
}
