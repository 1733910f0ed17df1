import { useEffect, useRef } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { getShortestTurn } from '../../../shared/imaging/geometry';

const TURN_TIMING = { duration: 200 };

/** Returns an animated style that turns a view to `degrees` by the shorter way. */
export function useRotationStyle(degrees: number) {
  const angle = useSharedValue(degrees);
  // Not reduced to one turn, so that 270 to 0 continues to 360.
  const targetAngle = useRef(degrees);
  useEffect(() => {
    targetAngle.current += getShortestTurn(targetAngle.current, degrees);
    angle.set(withTiming(targetAngle.current, TURN_TIMING));
  }, [angle, degrees]);
  return useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
}
