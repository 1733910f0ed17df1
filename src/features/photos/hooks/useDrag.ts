import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from '../../../shared/imaging/geometry';

/** `point` is relative to the view, and `offset` to the start of the drag. */
export interface DragListener {
  onMove?: (point: Point, offset: Point) => void;
  onEnd?: () => void;
}

/** Returns the props of a childless View. `startDrag` runs on each touch and returns its listener. */
export function useDrag(startDrag: (point: Point) => DragListener): ViewProps {
  const drag = useRef<{ listener: DragListener; start: Point; pageStart: Point }>(undefined);

  function endDrag(): void {
    drag.current?.listener.onEnd?.();
    drag.current = undefined;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      const start = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      const pageStart = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      drag.current = { listener: startDrag(start), start, pageStart };
    },
    // On Android, `locationX` changes its origin when the finger leaves the view.
    onResponderMove({ nativeEvent }: GestureResponderEvent) {
      if (!drag.current || nativeEvent.touches.length > 1) return;
      const { listener, start, pageStart } = drag.current;
      const offset = { x: nativeEvent.pageX - pageStart.x, y: nativeEvent.pageY - pageStart.y };
      listener.onMove?.({ x: start.x + offset.x, y: start.y + offset.y }, offset);
    },
    onResponderRelease: endDrag,
    onResponderTerminate: endDrag,
  };
}
