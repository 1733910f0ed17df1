export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** What an edit does to an upright image, in this order. */
export interface ImageTransform {
  rotation: Rotation;
  /** In whole pixels of the rotated image. Defaults to all of it. */
  crop?: Rectangle;
  /** The longest side of the result. Null keeps every pixel. */
  maxSide: number | null;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Reduces a multiple of 90 to the range from 0 to 270. */
export function normalizeRotation(degrees: number): Rotation {
  return (((degrees % 360) + 360) % 360) as Rotation;
}

/** Returns the turn from `startDegrees` to `endDegrees`. It is negative when counterclockwise. */
export function getShortestTurn(startDegrees: number, endDegrees: number): number {
  const clockwiseTurn = normalizeRotation(endDegrees - startDegrees);
  return clockwiseTurn > 180 ? clockwiseTurn - 360 : clockwiseTurn;
}

export function getBounds({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height };
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns where `point` lies after an image of `size` is rotated. */
export function rotatePoint({ x, y }: Point, size: Size, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: size.height - y, y: x };
    case 180:
      return { x: size.width - x, y: size.height - y };
    case 270:
      return { x: y, y: size.width - x };
  }
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Returns the largest size with `aspectRatio` (width / height) that fits in `bounds`. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  return {
    width: Math.min(bounds.width, bounds.height * aspectRatio),
    height: Math.min(bounds.height, bounds.width / aspectRatio),
  };
}

/** Returns a rectangle of `size` as near to `center` as `bounds` allows. */
export function positionRectangle(center: Point, size: Size, bounds: Size): Rectangle {
  const width = Math.min(size.width, bounds.width);
  const height = Math.min(size.height, bounds.height);
  return {
    x: clampNumber(center.x - width / 2, 0, bounds.width - width),
    y: clampNumber(center.y - height / 2, 0, bounds.height - height),
    width,
    height,
  };
}

/** Scales `size` down to `maxSide`, in whole pixels. It never scales up. */
export function limitSize(size: Size, maxSide: number | null): Size {
  const scale = Math.min(1, (maxSide ?? Infinity) / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns the pixels that a renderer takes from the rotated image, and the size that it writes. */
export function resolveTransform(uprightSize: Size, { rotation, crop, maxSide }: ImageTransform) {
  const bounds = rotateSize(uprightSize, rotation);
  const region = crop ? positionRectangle(getCenter(crop), crop, bounds) : getBounds(bounds);
  return { crop: region, outputSize: limitSize(region, maxSide) };
}
