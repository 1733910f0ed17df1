import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { PickerSheet } from '../ui/PickerSheet';
import { useColors } from '../ui/theme';
import { showToast } from '../ui/toast';

function AndroidPicker({ mode, isVisible, initialValue, onPick, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange(_event, value) {
        onPick(value);
        onClose();
      },
      onDismiss: onClose,
      onError() {
        showToast(`Couldn't open the ${mode} picker. Please try again.`);
        onClose();
      },
    }),
  );
  useEffect(() => {
    if (isVisible) openDialog();
  }, [isVisible]);
  return null;
}

function IosPicker({ mode, ...sheetProps }: DateTimePickerProps) {
  const colors = useColors();
  return (
    <PickerSheet {...sheetProps}>
      {(value, onChange) => (
        <InlinePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          accentColor={colors.link}
          style={{ alignSelf: 'center' }}
          onValueChange={(_event, pickedValue) => onChange(pickedValue)}
        />
      )}
    </PickerSheet>
  );
}

/** Android presents a system dialog. iOS supplies only an inline control, shown in a sheet. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
