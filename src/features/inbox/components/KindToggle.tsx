import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ListRow } from '../../../shared/ui';
import type { NotificationKind } from '../domain/types';
import { kindStyles } from './kindStyles';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

/** A non-interactive switch indicator. The enclosing row handles the press. */
function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(
    () => offset.set(withTiming(targetOffset, { duration: THUMB_DURATION_MS })),
    [offset, targetOffset],
  );
  return (
    <View className={`h-7 w-12 flex-row rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-on-primary" />
      </Animated.View>
    </View>
  );
}

interface KindToggleProps {
  kind: NotificationKind;
  isEnabled: boolean;
  onChange: (kind: NotificationKind, isEnabled: boolean) => void;
}

export function KindToggle({ kind, isEnabled, onChange }: KindToggleProps) {
  const { icon, label } = kindStyles[kind];
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isEnabled}
      onPress={() => onChange(kind, !isEnabled)}
      className="active:bg-muted"
    >
      <ListRow title={label} icon={icon} trailing={<SwitchIndicator isOn={isEnabled} />} />
    </Pressable>
  );
}
