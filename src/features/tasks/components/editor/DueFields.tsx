import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useServices } from '../../../../shared/ports/services';
import { Chip, ChipGroup, Text } from '../../../../shared/ui';
import {
  addCalendarDays,
  DEFAULT_DUE_TIME,
  formatForeignZone,
  formatClockTime,
  formatFullDate,
  parseCalendarDate,
  parseClockTime,
  serializeCalendarDate,
  serializeClockTime,
} from '../../domain/dueDates';
import type { TaskForm } from '../../hooks/useTaskForm';
import { useToday } from '../../hooks/useToday';
import { FieldRow } from './FieldRow';

const quickDates = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

/** The due date with its shortcuts, and the time once a date is chosen. */
export function DueFields({ timeZone, form }: { timeZone: string; form: TaskForm }) {
  const { DateTimePicker } = useServices();
  const today = useToday(timeZone);
  const [openMode, setOpenMode] = useState<'date' | 'time'>();
  const [dueDate, dueTime] = useWatch({ control: form.control, name: ['dueDate', 'dueTime'] });
  const zoneLabel = formatForeignZone(timeZone);

  function clearDueDate() {
    form.setValue('dueTime', null);
    form.setValue('dueDate', null);
  }

  return (
    <>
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
            {quickDates.map(({ label, dayCount }) => (
              <Chip
                key={label}
                label={label}
                onPress={() => form.setValue('dueDate', addCalendarDays(today, dayCount))}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <DateTimePicker
        mode="date"
        title="Due date"
        isVisible={openMode === 'date'}
        initialValue={parseCalendarDate(dueDate ?? today)}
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
