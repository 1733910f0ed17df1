import { View, type ViewProps } from 'react-native';
import { Text } from '../../../shared/ui';

interface PositionBadgeProps extends ViewProps {
  position: number;
  count: number;
}

/** Shows "1 of 2" over a page or a photo. */
export function PositionBadge({ position, count, ...viewProps }: PositionBadgeProps) {
  return (
    <View
      accessible
      {...viewProps}
      className="absolute right-3 top-3 rounded-full bg-night-raised px-3 py-1.5"
      style={{ pointerEvents: 'none' }}
    >
      <Text
        variant="label"
        color="onPrimary"
        maxFontSizeMultiplier={1.4}
      >{`${position} of ${count}`}</Text>
    </View>
  );
}
