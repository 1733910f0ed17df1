import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { addCalendarDays } from '../../../../shared/calendar/calendarDates';
import {
  formatClockTime,
  parseClockTime,
  serializeClockTime,
} from '../../../../shared/calendar/clockTimes';
import {
  formatFullDate,
  parseCalendarDate,
  serializeCalendarDate,
} from '../../../../shared/calendar/dateFormats';
import { addWorkingDays } from '../../../../shared/calendar/workingDays';
import { useServices } from '../../../../shared/ports/services';
import { Chip, ChipGroup, FieldError, Text } from '../../../../shared/ui';
import { formatForeignZone, type ProjectView } from '../../../projects';
import { DEFAULT_DUE_TIME } from '../../domain/dueDates';
import { findStartDateError } from '../../domain/taskForm';
import type { TaskForm } from '../../hooks/useTaskForm';
import { useToday } from '../../hooks/useToday';
import { FieldRow } from './FieldRow';

/** Offers days from today, or lengths in working days once there is a start date. */
function listDueShortcuts(project: ProjectView, startDate: string | null, today: string) {
  if (!startDate) {
    return [
      { label: 'Today', date: today },
      { label: 'Tomorrow', date: addCalendarDays(today, 1) },
      { label: 'In a week', date: addCalendarDays(today, 7) },
    ];
  }
  const getLastDate = (dayCount: number) => addWorkingDays(project, startDate, dayCount - 1);
  return [
    { label: 'Same day', date: startDate },
    { label: '2 days', date: getLastDate(2) },
    { label: '3 days', date: getLastDate(3) },
    { label: '1 week', date: getLastDate(project.workingDays.length) },
  ];
}

/** The start date, the due date with its shortcuts, and the time once a due date is chosen. */
export function DueFields({ project, form }: { project: ProjectView; form: TaskForm }) {
  const { timeZone } = project;
  const { DateTimePicker } = useServices();
  const today = useToday(timeZone);
  const [openMode, setOpenMode] = useState<'start' | 'date' | 'time'>();
  const [startDate, dueDate, dueTime, type] = useWatch({
    control: form.control,
    name: ['startDate', 'dueDate', 'dueTime', 'type'],
  });
  const startDateError = findStartDateError({ startDate, dueDate });
  const zoneLabel = formatForeignZone(timeZone);

  function clearDueDate() {
    form.setValue('dueTime', null);
    form.setValue('dueDate', null);
  }

  return (
    <>
      {(type !== 'change_order' || startDate !== null) && (
        <View className="border-b border-border">
          <FieldRow
            icon={CalendarClock}
            label="Start date"
            value={startDate ? formatFullDate(startDate, today) : undefined}
            placeholder="None"
            onPress={() => setOpenMode('start')}
            onClear={() => form.setValue('startDate', null)}
          />
          {startDateError ? (
            <View className="-mt-3 px-4 pb-3">
              <FieldError message={startDateError} />
            </View>
          ) : null}
        </View>
      )}
      <FieldRow
        icon={Calendar}
        label="Due date"
        value={dueDate ? formatFullDate(dueDate, today) : undefined}
        placeholder="None"
        onPress={() => setOpenMode('date')}
        onClear={clearDueDate}
      />
      {dueDate ? (
        <View className="border-t border-border">
          <FieldRow
            icon={Clock}
            label="Time"
            value={dueTime ? formatClockTime(dueTime) : undefined}
            placeholder="End of day"
            onPress={() => setOpenMode('time')}
            onClear={() => form.setValue('dueTime', null)}
          />
          {zoneLabel ? (
            <Text variant="secondary" color="mutedText" className="-mt-2 pb-3 pl-12 pr-4">
              {`This project uses ${zoneLabel}.`}
            </Text>
          ) : null}
        </View>
      ) : (
        <View className="-mt-1 px-3 pb-2">
          <ChipGroup label="Due date shortcuts">
            {listDueShortcuts(project, startDate, today).map(({ label, date }) => (
              <Chip key={label} label={label} onPress={() => form.setValue('dueDate', date)} />
            ))}
          </ChipGroup>
        </View>
      )}
      <DateTimePicker
        mode="date"
        title="Start date"
        isVisible={openMode === 'start'}
        initialValue={parseCalendarDate(startDate ?? dueDate ?? today)}
        onPick={date => form.setValue('startDate', serializeCalendarDate(date))}
        onClose={() => setOpenMode(undefined)}
      />
      <DateTimePicker
        mode="date"
        title="Due date"
        isVisible={openMode === 'date'}
        initialValue={parseCalendarDate(dueDate ?? startDate ?? today)}
        onPick={date => form.setValue('dueDate', serializeCalendarDate(date))}
        onClose={() => setOpenMode(undefined)}
      />
      <DateTimePicker
        mode="time"
        title="Due time"
        isVisible={openMode === 'time'}
        initialValue={parseClockTime(dueTime ?? DEFAULT_DUE_TIME)}
        onPick={date => form.setValue('dueTime', serializeClockTime(date))}
        onClose={() => setOpenMode(undefined)}
      />
    </>
  );
}
