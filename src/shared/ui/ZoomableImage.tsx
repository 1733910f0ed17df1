import { useState } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface Transform {
  scale: number;
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

/** Limits the translation so that the scaled content still covers the viewport. */
function constrainTransform({ scale, x, y }: Transform, viewport: Size): Transform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales to `scale` while the content under the viewport point (`focalX`, `focalY`) stays there. */
function scaleAroundPoint(
  transform: Transform,
  scale: number,
  focalX: number,
  focalY: number,
  viewport: Size,
): Transform {
  'worklet';
  const ratio = scale / transform.scale;
  const offsetX = focalX - viewport.width / 2;
  const offsetY = focalY - viewport.height / 2;
  const x = offsetX - (offsetX - transform.x) * ratio;
  const y = offsetY - (offsetY - transform.y) * ratio;
  return constrainTransform({ scale, x, y }, viewport);
}

interface ZoomableImageProps {
  uri: string;
  /** The accessible name. */
  label: string;
  /** The image's size, if it can be transparent. White is then drawn behind it. */
  backdropSize?: Size;
  /** Lets a surrounding pager stop paging while a drag pans the image. */
  onZoomChange?: (isZoomed: boolean) => void;
}

/** An image that fills its parent, zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableImage({ uri, label, backdropSize, onZoomChange }: ZoomableImageProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const transform = useSharedValue({ ...IDENTITY });

  function reportZoom(isNowZoomed: boolean) {
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const size = { width: layout.width, height: layout.height };
    viewport.set(size);
    transform.set(constrainTransform(transform.get(), size));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(scaleAroundPoint(transform.get(), scale, focalX, focalY, viewport.get()));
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
      transform.set(constrainTransform({ scale, x: x + changeX, y: y + changeY }, viewport.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = scaleAroundPoint(transform.get(), scale, x, y, viewport.get());
      transform.set(withTiming({ ...target }));
      scheduleOnRN(reportZoom, scale > 1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }} onLayout={handleLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          {backdropSize && (
            <Svg
              aria-hidden
              width="100%"
              height="100%"
              viewBox={`0 0 ${backdropSize.width} ${backdropSize.height}`}
            >
              <Rect {...backdropSize} fill="white" />
            </Svg>
          )}
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
