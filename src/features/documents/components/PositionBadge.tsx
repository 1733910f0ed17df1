import { View } from 'react-native';
import { Text } from '../../../shared/ui';

/** Shows "1 of 2" over a page or a photo. */
export function PositionBadge({ position, count }: { position: number; count: number }) {
  return (
    <View
      className="absolute right-3 top-3 rounded-full bg-night-raised px-3 py-1.5"
      style={{ pointerEvents: 'none' }}
    >
      <Text variant="label" color="onPrimary">{`${position} of ${count}`}</Text>
    </View>
  );
}
