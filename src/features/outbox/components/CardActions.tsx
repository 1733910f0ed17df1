import { View } from 'react-native';
import { Button } from '../../../shared/ui';
import type { CardAction } from '../hooks/useUnsentChange';

/** The first action is the primary one. */
export function CardActions({ actions }: { actions: CardAction[] }) {
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {actions.map(({ label, onPress }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          size="compact"
          className="grow"
          onPress={onPress}
        />
      ))}
    </View>
  );
}
