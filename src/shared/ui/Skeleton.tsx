import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
/** Stored rows usually load sooner, and cards that show for less than this are a flicker. */
const APPEARANCE_DELAY_MS = 200;

interface SkeletonProps {
  shape: 'cards' | 'rows';
}

function PulsingCards({ shape }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View style={pulseStyle}>
      <View className="gap-3 px-4 pt-2">
        {Array.from({ length: shape === 'cards' ? 3 : 6 }, (_, index) => (
          <Card key={index} className="gap-3 p-3.5">
            <View className="flex-row items-center gap-3">
              <View className="h-9 w-9 rounded-full bg-muted" />
              <View className="flex-1 gap-2">
                <View className="h-3 w-3/5 rounded-full bg-muted" />
                <View className="h-3 w-2/5 rounded-full bg-muted" />
              </View>
            </View>
            {shape === 'cards' && <View className="h-36 rounded-input bg-muted" />}
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}

/** Pulsing cards in the shape of the list that is loading. */
export function Skeleton({ shape }: SkeletonProps) {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 overflow-hidden">
      {isShown && <PulsingCards shape={shape} />}
    </View>
  );
}
