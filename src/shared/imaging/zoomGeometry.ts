import { clamp } from 'react-native-reanimated';
import { fitAspectRatio, type Point, type Rectangle, type Size } from './geometry';

/** The longest side at which an image is decoded, in pixels. A square of it takes 64 MB. */
export const MAX_DECODED_SIDE = 4096;

/** A scale around the viewport's centre, followed by a translation in points. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** Both in points. `image` is the size at scale 1, centred in `viewport`. */
export interface ZoomLayout {
  viewport: Size;
  image: Size;
}

export function createZoomLayout(pixelSize: Size, viewport: Size): ZoomLayout {
  return { viewport, image: fitAspectRatio(pixelSize.width / pixelSize.height, viewport) };
}

/** Returns the factor by which the layout of an image must exceed `fittedSize` to decode in full. */
export function getDecodeScale(pixelSize: Size, fittedSize: Size, pixelRatio: number): number {
  const decodedSide = Math.min(Math.max(pixelSize.width, pixelSize.height), MAX_DECODED_SIDE);
  return Math.max(1, decodedSide / pixelRatio / Math.max(fittedSize.width, fittedSize.height));
}

/** Limits the translation so that the image stays centred or covers the viewport, on each axis. */
export function constrainTransform(
  { scale, x, y }: ZoomTransform,
  { viewport, image }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, image.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, image.height * scale - viewport.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales to `scale` while the content under the viewport point `focus` stays there. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  scale: number,
  focus: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const ratio = scale / transform.scale;
  const offsetX = focus.x - layout.viewport.width / 2;
  const offsetY = focus.y - layout.viewport.height / 2;
  const x = offsetX - (offsetX - transform.x) * ratio;
  const y = offsetY - (offsetY - transform.y) * ratio;
  return constrainTransform({ scale, x, y }, layout);
}

/** Returns the transform at `scale` that brings `imagePoint` (0 to 1) nearest to the centre. */
export function centerImagePoint(imagePoint: Point, scale: number, layout: ZoomLayout) {
  const x = (0.5 - imagePoint.x) * layout.image.width * scale;
  const y = (0.5 - imagePoint.y) * layout.image.height * scale;
  return constrainTransform({ scale, x, y }, layout);
}

/** Converts a position on the image, from 0 to 1, to points of the viewport. */
export function toViewportPoint(
  imagePoint: Point,
  { scale, x, y }: ZoomTransform,
  { viewport, image }: ZoomLayout,
): Point {
  'worklet';
  return {
    x: viewport.width / 2 + x + (imagePoint.x - 0.5) * image.width * scale,
    y: viewport.height / 2 + y + (imagePoint.y - 0.5) * image.height * scale,
  };
}

/** The inverse of `toViewportPoint`. A point beside the image gives the nearest one on it. */
export function toImagePoint(
  viewportPoint: Point,
  { scale, x, y }: ZoomTransform,
  { viewport, image }: ZoomLayout,
): Point {
  return {
    x: clamp(0.5 + (viewportPoint.x - viewport.width / 2 - x) / (image.width * scale), 0, 1),
    y: clamp(0.5 + (viewportPoint.y - viewport.height / 2 - y) / (image.height * scale), 0, 1),
  };
}

/** Returns the part of the image inside the viewport, in fractions of the image's size. */
export function getVisibleRectangle(transform: ZoomTransform, layout: ZoomLayout): Rectangle {
  const { width, height } = layout.viewport;
  const start = toImagePoint({ x: 0, y: 0 }, transform, layout);
  const end = toImagePoint({ x: width, y: height }, transform, layout);
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}
