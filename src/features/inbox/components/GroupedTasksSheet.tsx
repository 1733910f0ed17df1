import type { Schemas } from '../../../shared/api/types';
import { formatClockTime } from '../../../shared/calendar/clockTimes';
import { formatDateRange, serializeCalendarDate } from '../../../shared/calendar/dateFormats';
import { getDateRange } from '../../../shared/calendar/workingDays';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { ActionSheet } from '../../../shared/ui';
import type { InboxItem } from '../domain/types';

function formatDates(dates: Schemas['TaskDates']): string {
  const range = getDateRange(dates);
  if (!range) return 'No date';
  const days = formatDateRange(range.firstDate, range.lastDate, serializeCalendarDate(new Date()));
  return dates.dueTime ? `${days}, ${formatClockTime(dates.dueTime)}` : days;
}

interface GroupedTasksSheetProps {
  item: InboxItem;
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the tasks of one notification, with the old and new dates of those that moved. */
export function GroupedTasksSheet({ item, ...sheetProps }: GroupedTasksSheetProps) {
  const navigation = useAppNavigation();
  const { projectId, projectName, tasks = [] } = item;
  return (
    <ActionSheet
      {...sheetProps}
      title={`${formatCount(tasks.length, 'task')} at ${projectName}`}
      actions={tasks.map(({ id: taskId, title, dates, oldDates }) => ({
        label: title,
        detail: oldDates
          ? `${formatDates(dates)} (was ${formatDates(oldDates)})`
          : formatDates(dates),
        onPress: () => navigation.navigate('TaskDetail', { projectId, taskId }),
      }))}
    />
  );
}
