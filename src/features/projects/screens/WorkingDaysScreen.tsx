import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  formatFullDate,
  parseCalendarDate,
  serializeCalendarDate,
} from '../../../shared/calendar/dateFormats';
import { getDateInZone } from '../../../shared/format/dates';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/ports/services';
import {
  CardGroup,
  Chip,
  ChipGroup,
  EditorHeader,
  FieldError,
  IconButton,
  ListRow,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { ManagerGate } from '../components/ManagerGate';
import type { ProjectView } from '../domain/projectView';
import { weekdayNames } from '../domain/workCalendar';
import { useWorkingDaysScreen } from '../hooks/useWorkingDaysScreen';

function WorkingDaysEditor({ project }: { project: ProjectView }) {
  const { DateTimePicker } = useServices();
  const screen = useWorkingDaysScreen(project);
  const { workingDays, daysOff, errors } = screen;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = getDateInZone(new Date(), project.timeZone);
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="Working days"
          submitLabel="Save"
          isBusy={screen.isSubmitting}
          onSubmit={screen.submit}
        />
      }
    >
      <Text color="mutedText">
        When you move tasks, only these days count. Changing them leaves today’s schedule as it is.
      </Text>
      <FieldError message={errors.root?.message} />
      <SectionLabel label="Every week" />
      <ChipGroup label="Every week">
        {weekdayNames.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            accessibilityLabel={name}
            icon={workingDays.includes(index + 1) ? Check : undefined}
            isSelected={workingDays.includes(index + 1)}
            onPress={() => screen.toggleWeekday(index + 1)}
          />
        ))}
      </ChipGroup>
      <FieldError message={errors.workingDays?.message} />
      <SectionLabel label="Days off" count={daysOff.length || undefined} />
      <CardGroup>
        <ListRow
          icon={Plus}
          title="Add a day off"
          subtitle="A holiday, or a day the site is closed"
          trailing={null}
          onPress={() => setIsPickerVisible(true)}
        />
        {daysOff.map(date => (
          <ListRow
            key={date}
            icon={CalendarOff}
            title={formatFullDate(date, today)}
            trailing={
              <IconButton
                icon={X}
                label={`Remove ${formatFullDate(date, today)}`}
                color="mutedText"
                size={18}
                className="-my-1.5 -mr-3"
                onPress={() => screen.removeDayOff(date)}
              />
            }
          />
        ))}
      </CardGroup>
      <FieldError message={errors.daysOff?.message} />
      <DateTimePicker
        mode="date"
        title="Day off"
        isVisible={isPickerVisible}
        initialValue={parseCalendarDate([today, ...daysOff].sort().at(-1)!)}
        onPick={date => screen.addDayOff(serializeCalendarDate(date))}
        onClose={() => setIsPickerVisible(false)}
      />
    </ScrollScreen>
  );
}

export function WorkingDaysScreen({ route }: ScreenProps<'WorkingDays'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <WorkingDaysEditor project={project} />}
    </ManagerGate>
  );
}
