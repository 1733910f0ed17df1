import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface PickerSheetProps extends Omit<DateTimePickerProps, 'mode'> {
  children: (value: Date, onChange: (value: Date) => void) => ReactNode;
}

/** Hosts an inline date or time control, and reports its value when the user presses Done. */
export function PickerSheet({
  title,
  isVisible,
  initialValue,
  onPick,
  onClose,
  children,
}: PickerSheetProps) {
  const [editedValue, setEditedValue] = useState<Date>();
  const value = editedValue ?? initialValue;

  function confirmValue() {
    onPick(value);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setEditedValue(undefined)}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      {children(value, setEditedValue)}
    </BottomSheet>
  );
}
