import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, IconButton, Text, type IconComponent } from '../../../../shared/ui';

interface FieldRowProps {
  icon: IconComponent;
  label: string;
  /** Undefined shows `placeholder`. */
  value: string | undefined;
  placeholder: string;
  /** Shown before the value. */
  valueAccessory?: ReactNode;
  onPress: () => void;
  /** Shows a button that removes the value. */
  onClear?: () => void;
}

/** A row of a card that shows a field's value and opens its picker. */
export function FieldRow(props: FieldRowProps) {
  const { icon, label, value, placeholder, valueAccessory, onPress, onClear } = props;
  const isClearable = value !== undefined && onClear !== undefined;
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-4 active:bg-muted"
      >
        <Icon icon={icon} color="mutedText" />
        {/* The value moves under the label when the two do not fit on one line. */}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium">{label}</Text>
          <View className="max-w-full flex-row items-center gap-2">
            {valueAccessory}
            <Text color={value ? 'foreground' : 'mutedText'} className="shrink">
              {value ?? placeholder}
            </Text>
          </View>
        </View>
        {!isClearable && (
          <View className="-ml-3 w-11 items-center">
            <Icon icon={ChevronRight} color="mutedText" size={18} />
          </View>
        )}
      </Pressable>
      {isClearable && (
        <IconButton
          icon={X}
          label={`Remove ${label.toLowerCase()}`}
          color="mutedText"
          size={18}
          onPress={onClear}
        />
      )}
    </View>
  );
}
