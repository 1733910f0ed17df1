import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { Chip, ChipGroup, FieldError, SectionLabel } from '../../../../shared/ui';
import { statusLabels } from '../../domain/labels';
import { listReachableStatuses } from '../../domain/status';
import type { TaskForm } from '../../hooks/useTaskForm';

export function StatusField({
  form,
  savedStatus,
}: {
  form: TaskForm;
  savedStatus: Task['status'];
}) {
  const { field, fieldState } = useController({ control: form.control, name: 'status' });
  return (
    <View>
      <SectionLabel label="Status" />
      <ChipGroup label="Status">
        {listReachableStatuses(savedStatus).map(status => (
          <Chip
            key={status}
            role="radio"
            label={statusLabels[status]}
            isSelected={status === field.value}
            onPress={() => field.onChange(status)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
