import { useEffect, useRef, type Ref } from 'react';
import {
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Between two scroll events, in points. A fling moves less than 150. */
const MIN_JUMP_DISTANCE = 1000;
/** FlashList discards its measured speed after 100 ms without a scroll event. */
const JUMP_INTERVAL_MS = 120;

/**
 * FlashList mounts every row that it would pass within a frame at the measured speed, which is
 * dozens while the user drags the scroll indicator. After such a jump, this view reports only the
 * latest offset, `JUMP_INTERVAL_MS` later.
 */
export function ListScrollView({
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const reportedOffset = useRef(0);
  const heldEvent = useRef<ScrollEvent>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function reportHeldEvent() {
    const event = heldEvent.current;
    timer.current = heldEvent.current = undefined;
    if (!event) return;
    const offset = event.nativeEvent.contentOffset.y;
    const isJump = Math.abs(offset - reportedOffset.current) >= MIN_JUMP_DISTANCE;
    reportedOffset.current = offset;
    onScroll?.(event);
    if (isJump) timer.current = setTimeout(reportHeldEvent, JUMP_INTERVAL_MS);
  }

  function handleScroll(event: ScrollEvent) {
    // React Native reuses the event object once its handlers have returned.
    heldEvent.current = { ...event };
    if (timer.current === undefined) reportHeldEvent();
  }

  return <ScrollView {...props} onScroll={handleScroll} />;
}
