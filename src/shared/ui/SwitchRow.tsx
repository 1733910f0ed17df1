import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ListRow } from './Card';
import type { IconComponent } from './Icon';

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

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:bg-muted"
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Pressable>
  );
}
