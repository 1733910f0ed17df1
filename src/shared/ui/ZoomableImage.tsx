import { useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Point, Rectangle, Size } from '../imaging/geometry';
import {
  createZoomLayout,
  getDecodeScale,
  getVisibleRectangle,
  MAX_DECODED_SIDE,
  toViewportPoint,
  type ZoomLayout,
  type ZoomTransform,
} from '../imaging/zoomGeometry';
import { useViewSize } from './useViewSize';
import { useZoomGestures, type ZoomOptions } from './useZoomGestures';

const MARKER_SIZE = 44;

/** A view that follows a position of the image, from 0 to 1, and keeps its size at any zoom. */
export interface ImageMarker extends Point {
  id: string;
  /** Centred on the position in a square of 44 points. It can be pressable. */
  content: ReactNode;
}

export interface ZoomableImageHandle {
  /** Returns the part of the image on screen, in fractions of the image's size. */
  getVisibleRectangle(): Rectangle;
}

interface ZoomableImageProps extends ZoomOptions {
  ref?: Ref<ZoomableImageHandle>;
  uri: string;
  /** A small version of an opaque image, which shows while `uri` is decoded. */
  placeholderUri?: string;
  /** The accessible name. */
  label: string;
  /** The upright size of the original. Without it, the image is decoded at the viewport's size. */
  pixelSize?: Size;
  /** Decodes only what the fitted image needs, for a page that cannot be zoomed yet. */
  isPreview?: boolean;
  /** Draws white behind an image that can be transparent. */
  hasBackdrop?: boolean;
  markers?: ImageMarker[];
}

interface MarkerFrameProps {
  marker: ImageMarker;
  transform: SharedValue<ZoomTransform>;
  layout: ZoomLayout;
}

function MarkerFrame({ marker: { x, y, content }, transform, layout }: MarkerFrameProps) {
  const positionStyle = useAnimatedStyle(() => {
    const point = toViewportPoint({ x, y }, transform.get(), layout);
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return <Animated.View style={[styles.marker, positionStyle]}>{content}</Animated.View>;
}

function ZoomViewport({
  ref,
  uri,
  placeholderUri,
  label,
  viewport,
  pixelSize: { width, height } = viewport,
  isPreview = false,
  hasBackdrop = false,
  markers = [],
  ...zoomOptions
}: ZoomableImageProps & { viewport: Size }) {
  const layout = useMemo(
    () => createZoomLayout({ width, height }, viewport),
    [width, height, viewport],
  );
  const { transform, gesture } = useZoomGestures(layout, zoomOptions);
  useImperativeHandle(ref, () => ({
    getVisibleRectangle: () => getVisibleRectangle(transform.get(), layout),
  }));

  // A phone decodes an image at its layout size, so the layout is larger and is scaled down to fit.
  const decodeScale = isPreview
    ? 1
    : getDecodeScale({ width, height }, layout.image, PixelRatio.get());
  // Android's resizing also limits a side to 2,048 pixels, whatever the layout size.
  const isDecodedWhole = !isPreview && width * height <= MAX_DECODED_SIDE ** 2;
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.zoomLayer, zoomStyle]}>
          {placeholderUri && (
            <Image
              aria-hidden
              source={{ uri: placeholderUri }}
              fadeDuration={0}
              style={[styles.placeholder, layout.image]}
            />
          )}
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod={isDecodedWhole ? 'none' : 'resize'}
            style={{
              width: layout.image.width * decodeScale,
              height: layout.image.height * decodeScale,
              backgroundColor: hasBackdrop ? 'white' : undefined,
              transform: [{ scale: 1 / decodeScale }],
            }}
          />
        </Animated.View>
        {markers.map(marker => (
          <MarkerFrame key={marker.id} marker={marker} transform={transform} layout={layout} />
        ))}
      </View>
    </GestureDetector>
  );
}

/** An image that fits its parent, zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableImage(props: ZoomableImageProps) {
  const { size, onLayout } = useViewSize();
  return (
    <View className="flex-1" onLayout={onLayout}>
      {size && <ZoomViewport {...props} viewport={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  zoomLayer: { alignItems: 'center', justifyContent: 'center' },
  placeholder: { position: 'absolute' },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
