import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedRowProps<Value> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  /** Gives a segment with a longer label more room. */
  isProportional?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedRow<Value extends string>({
  segments,
  value,
  isProportional = false,
  onChange,
}: SegmentedRowProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-input bg-muted">
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className={`min-h-11 p-[3px] active:opacity-70 ${isProportional ? 'flex-auto' : 'flex-1'}`}
          >
            <View
              className={`flex-1 items-center justify-center rounded-[10px] border ${isSelected ? 'border-border bg-card' : 'border-transparent'}`}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'foreground' : 'mutedText'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
