import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

const slideIn = FadeInDown.duration(220);

/** Slides in the record of a completion or an approval. */
export function Outcome({ children }: { children: ReactNode }) {
  return <Animated.View entering={slideIn}>{children}</Animated.View>;
}
