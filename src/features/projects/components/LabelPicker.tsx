import { useState } from 'react';
import { View } from 'react-native';
import type { Label } from '../../../shared/api/types';
import { Chip, ChipGroup, FieldError, SectionLabel } from '../../../shared/ui';

const COLLAPSED_LABEL_COUNT = 6;

interface LabelPickerProps {
  title: 'Room' | 'Category';
  labels: Label[];
  value: string | null | undefined;
  onChange: (labelId: string | null) => void;
  /** Lets a second tap clear the choice. */
  isOptional?: boolean;
  error?: string;
}

export function LabelPicker({
  title,
  labels,
  value,
  onChange,
  isOptional = false,
  error,
}: LabelPickerProps) {
  const [isExpanded, setIsExpanded] = useState(labels.length <= COLLAPSED_LABEL_COUNT + 1);
  const visibleLabels = labels.filter(
    (label, index) => isExpanded || index < COLLAPSED_LABEL_COUNT || label.id === value,
  );
  return (
    <View>
      <SectionLabel label={title} />
      <ChipGroup label={title}>
        {visibleLabels.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === value}
            onPress={() => onChange(isOptional && id === value ? null : id)}
          />
        ))}
        {!isExpanded && <Chip label="More…" onPress={() => setIsExpanded(true)} />}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}
