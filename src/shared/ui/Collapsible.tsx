import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DURATION_MS = 200;
/** Applies until the content has been measured. */
const ESTIMATED_HEIGHT = 56;

/**
 * Slides `children` in when they appear and out when they become null, so that the views below
 * move instead of jumping. Children that are present at the first render appear at once.
 */
export function Collapsible({ children }: { children: ReactElement | null }) {
  const isExpanded = children !== null;
  // The last children stay mounted until they have slid out.
  const [content, setContent] = useState(children);
  if (isExpanded && children !== content) setContent(children);

  const progress = useSharedValue(isExpanded ? 1 : 0);
  const contentHeight = useSharedValue(ESTIMATED_HEIGHT);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    marginTop: (progress.get() - 1) * contentHeight.get(),
  }));

  useEffect(() => {
    progress.set(
      withTiming(isExpanded ? 1 : 0, { duration: DURATION_MS }, isFinished => {
        if (isFinished && !isExpanded) scheduleOnRN(setContent, null);
      }),
    );
  }, [isExpanded, progress]);

  if (!content) return null;
  return (
    <View className="overflow-hidden">
      <Animated.View
        style={style}
        onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
      >
        {content}
      </Animated.View>
    </View>
  );
}
