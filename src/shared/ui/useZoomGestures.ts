import { useEffect, useState } from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../imaging/geometry';
import {
  centerImagePoint,
  constrainTransform,
  scaleAroundPoint,
  toImagePoint,
  type ZoomLayout,
} from '../imaging/zoomGeometry';

const DEFAULT_MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

export interface ZoomOptions {
  /** Relative to the fitted image. */
  maxScale?: number;
  /** Starts zoomed in on this position of the image, from 0 to 1. */
  initialFocus?: Point;
  /** Lets a surrounding pager stop paging while a drag pans the image. */
  onZoomChange?: (isZoomed: boolean) => void;
  /** Receives the position on the image, from 0 to 1. */
  onLongPress?: (imagePoint: Point) => void;
  /** Like `onLongPress`. Each tap of a double tap is reported too. */
  onTap?: (imagePoint: Point) => void;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function useZoomGestures(
  layout: ZoomLayout,
  { maxScale = DEFAULT_MAX_SCALE, initialFocus, onZoomChange, onLongPress, onTap }: ZoomOptions,
) {
  const [isZoomed, setIsZoomed] = useState(initialFocus !== undefined);
  const transform = useSharedValue(
    initialFocus
      ? { ...centerImagePoint(initialFocus, DOUBLE_TAP_SCALE, layout) }
      : { scale: 1, x: 0, y: 0 },
  );
  useEffect(
    () => transform.set({ ...constrainTransform(transform.get(), layout) }),
    [transform, layout],
  );

  function reportZoom(isNowZoomed: boolean) {
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

  function reportLongPress(viewportPoint: Point) {
    onLongPress?.(toImagePoint(viewportPoint, transform.get(), layout));
  }

  function reportTap(viewportPoint: Point) {
    onTap?.(toImagePoint(viewportPoint, transform.get(), layout));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = clamp(transform.get().scale * scaleChange, 1, maxScale);
      transform.set(scaleAroundPoint(transform.get(), scale, { x: focalX, y: focalY }, layout));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(reportZoom, transform.get().scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming({ ...scaleAroundPoint(transform.get(), scale, { x, y }, layout) }));
      scheduleOnRN(reportZoom, scale > 1);
    },
  });
  const tap = useTapGesture({
    enabled: onTap !== undefined,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(reportTap, { x, y });
    },
  });
  const longPress = useLongPressGesture({
    enabled: onLongPress !== undefined,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(reportLongPress, { x, y });
    },
  });

  return { transform, gesture: useSimultaneousGestures(pinch, pan, doubleTap, tap, longPress) };
}
