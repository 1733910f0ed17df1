import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Button, IconButton, Text } from '../../../../shared/ui';

interface WeekNavigatorProps {
  label: string;
  /** The number of weeks after the current one. */
  weekOffset: number;
  minWeekOffset?: number;
  onChange: (weekOffset: number) => void;
}

export function WeekNavigator({ label, weekOffset, minWeekOffset, onChange }: WeekNavigatorProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        size={20}
        isDisabled={weekOffset === minWeekOffset}
        onPress={() => onChange(weekOffset - 1)}
      />
      <View className="flex-1 flex-row items-center justify-center gap-1">
        <Text
          aria-live="polite"
          weight="semibold"
          maxFontSizeMultiplier={1.4}
          className="shrink py-1.5 text-center"
        >
          {label}
        </Text>
        {weekOffset !== 0 && (
          <Button label="Today" variant="link" size="compact" onPress={() => onChange(0)} />
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        size={20}
        onPress={() => onChange(weekOffset + 1)}
      />
    </View>
  );
}
