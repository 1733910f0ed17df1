import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  formatFullDate,
  parseCalendarDate,
  serializeCalendarDate,
} from '../../../shared/calendar/dateFormats';
import type { TemplateSource } from '../../../shared/navigation/templateRoutes';
import { useServices } from '../../../shared/ports/services';
import { ActionSheet, Card, Chip, ChipGroup, ListRow, SectionLabel } from '../../../shared/ui';
import { useProjectList } from '../../projects';
import { jobNames } from '../domain/jobs';

interface SourceFieldsProps {
  /** Undefined is a blank project. */
  source: TemplateSource | undefined;
  startDate: string;
  today: string;
  /** The project that receives the tasks, which is not offered as a source. */
  targetId?: string;
  onChangeSource: (source: TemplateSource) => void;
  onChangeStartDate: (startDate: string) => void;
  /** Offers "Blank". */
  onClearSource?: () => void;
}

/** "Start from" and the start date. */
export function SourceFields(props: SourceFieldsProps) {
  const { source, startDate, today, targetId, onChangeSource, onClearSource } = props;
  const { DateTimePicker } = useServices();
  const [openPicker, setOpenPicker] = useState<'project' | 'date'>();
  const projects = (useProjectList().value ?? []).filter(
    ({ id, role }) => role === 'pro' && id !== targetId,
  );
  const original = projects.find(
    ({ id }) => source && 'projectId' in source && source.projectId === id,
  );
  const closePicker = () => setOpenPicker(undefined);

  function showPicker(name: typeof openPicker) {
    Keyboard.dismiss();
    setOpenPicker(name);
  }

  return (
    <View>
      <SectionLabel label="Start from" />
      <ChipGroup label="Start from">
        {onClearSource && (
          <Chip role="radio" label="Blank" isSelected={!source} onPress={onClearSource} />
        )}
        {jobNames.map(jobName => (
          <Chip
            key={jobName}
            role="radio"
            label={jobName}
            isSelected={source && 'jobName' in source && source.jobName === jobName}
            onPress={() => onChangeSource({ jobName })}
          />
        ))}
        {projects.length > 0 && (
          <Chip
            role="radio"
            icon={Copy}
            label={original?.name ?? 'One of my projects'}
            isSelected={original !== undefined}
            onPress={() => showPicker('project')}
          />
        )}
      </ChipGroup>
      {source && (
        <Card className="mt-2">
          <ListRow
            icon={CalendarClock}
            title={`Starts ${formatFullDate(startDate, today)}`}
            subtitle={
              original ? 'Its tasks keep their spacing' : 'Selections and orders come first'
            }
            onPress={() => showPicker('date')}
          />
        </Card>
      )}
      <ActionSheet
        title="Copy a project"
        isVisible={openPicker === 'project'}
        onClose={closePicker}
        actions={projects.map(({ id: projectId, name, siteLabel }) => ({
          label: name,
          detail: siteLabel ?? undefined,
          onPress: () => onChangeSource({ projectId }),
        }))}
      />
      <DateTimePicker
        mode="date"
        title="Start date"
        isVisible={openPicker === 'date'}
        initialValue={parseCalendarDate(startDate)}
        onPick={date => props.onChangeStartDate(serializeCalendarDate(date))}
        onClose={closePicker}
      />
    </View>
  );
}
