import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { Chip, ChipGroup, FieldError, SectionLabel, showToast } from '../../../../shared/ui';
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
  const { field, fieldState, formState } = useController({ control: form.control, name: 'status' });
  const error = fieldState.error?.message;
  // The field is at the end of the form and takes no focus, so its error can be out of view.
  useEffect(() => {
    if (error) showToast("This selection can't be saved as Done.");
  }, [error, formState.submitCount]);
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
      <FieldError message={error} />
    </View>
  );
}
