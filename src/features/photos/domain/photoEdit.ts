import {
  clampNumber,
  fitAspectRatio,
  getBounds,
  getCenter,
  limitSize,
  normalizeRotation,
  positionRectangle,
  rotatePoint,
  rotateSize,
  scaleSize,
  type ImageTransform,
  type Point,
  type Rectangle,
  type Rotation,
  type Size,
} from '../../../shared/imaging/geometry';

export const CROP_RATIOS = ['free', '1:1', '4:3', '16:9'] as const;
export const MAX_SIDES = [1024, 2048, null] as const;
export const DEFAULT_MAX_SIDE = 2048;

export type CropRatio = (typeof CROP_RATIOS)[number];
export type MaxSide = (typeof MAX_SIDES)[number];

const LANDSCAPE_ASPECT_RATIOS = { free: undefined, '1:1': 1, '4:3': 4 / 3, '16:9': 16 / 9 };

/** Points are in pixels of the upright source, so a mark stays on its subject under any transform. */
export type Mark =
  | { tool: 'arrow' | 'circle' | 'pen'; color: string; points: Point[] }
  | { tool: 'text'; color: string; point: Point; text: string };

export interface PhotoEdit {
  sourceSize: Size;
  rotation: Rotation;
  ratio: CropRatio;
  isPortrait: boolean;
  /**
   * The crop as it was last set, with the rotation at that time. `getCrop` derives the current one,
   * so rotating loses nothing even when the frame has to move to stay in bounds.
   */
  frame: { rectangle: Rectangle; rotation: Rotation };
  maxSide: MaxSide;
  marks: Mark[];
}

export function createEdit(sourceSize: Size, ratio: CropRatio = 'free'): PhotoEdit {
  const edit: PhotoEdit = {
    sourceSize,
    rotation: 0,
    ratio: 'free',
    isPortrait: false,
    frame: { rectangle: getBounds(sourceSize), rotation: 0 },
    maxSide: DEFAULT_MAX_SIDE,
    marks: [],
  };
  return setRatio(edit, ratio);
}

export function isSameEdit(first: PhotoEdit, second: PhotoEdit): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the output's width divided by its height, or undefined for a free crop. */
export function getAspectRatio({ ratio, isPortrait }: PhotoEdit): number | undefined {
  const aspectRatio = LANDSCAPE_ASPECT_RATIOS[ratio];
  return aspectRatio && isPortrait ? 1 / aspectRatio : aspectRatio;
}

export function getRotatedSize({ sourceSize, rotation }: PhotoEdit): Size {
  return rotateSize(sourceSize, rotation);
}

/**
 * Returns the crop in pixels of the rotated image. A free frame turns with the picture. A frame
 * with a ratio keeps its shape, its subject and its share of the largest possible frame.
 */
export function getCrop(edit: PhotoEdit): Rectangle {
  const { rectangle, rotation: frameRotation } = edit.frame;
  const rotationSinceSet = normalizeRotation(edit.rotation - frameRotation);
  if (rotationSinceSet === 0) return rectangle;
  const frameBounds = rotateSize(edit.sourceSize, frameRotation);
  const bounds = getRotatedSize(edit);
  const aspectRatio = getAspectRatio(edit);
  const size = aspectRatio
    ? scaleSize(
        fitAspectRatio(aspectRatio, bounds),
        rectangle.width / fitAspectRatio(aspectRatio, frameBounds).width,
      )
    : rotateSize(rectangle, rotationSinceSet);
  const center = rotatePoint(getCenter(rectangle), frameBounds, rotationSinceSet);
  return positionRectangle(center, size, bounds);
}

export function setCrop(edit: PhotoEdit, rectangle: Rectangle): PhotoEdit {
  return { ...edit, frame: { rectangle, rotation: edit.rotation } };
}

export function rotateEdit(edit: PhotoEdit): PhotoEdit {
  return { ...edit, rotation: normalizeRotation(edit.rotation + 90) };
}

/** A new shape takes the largest frame around the current subject. A free crop keeps the frame. */
export function setRatio(
  edit: PhotoEdit,
  ratio: CropRatio,
  isPortrait = edit.isPortrait,
): PhotoEdit {
  const crop = getCrop(edit);
  const bounds = getRotatedSize(edit);
  const nextEdit = { ...edit, ratio, isPortrait };
  const aspectRatio = getAspectRatio(nextEdit);
  if (!aspectRatio || aspectRatio === getAspectRatio(edit)) return setCrop(nextEdit, crop);
  const size = fitAspectRatio(aspectRatio, bounds);
  return setCrop(nextEdit, positionRectangle(getCenter(crop), size, bounds));
}

/** Rounds the crop to whole pixels. The shorter side follows from the longer, to keep the ratio. */
export function getPixelCrop(edit: PhotoEdit): Rectangle {
  const crop = getCrop(edit);
  const bounds = getRotatedSize(edit);
  const scale =
    Math.round(Math.max(crop.width, crop.height)) / Math.max(crop.width, crop.height) || 1;
  const width = clampNumber(Math.round(crop.width * scale), 1, bounds.width);
  const height = clampNumber(Math.round(crop.height * scale), 1, bounds.height);
  return {
    x: clampNumber(Math.round(crop.x), 0, bounds.width - width),
    y: clampNumber(Math.round(crop.y), 0, bounds.height - height),
    width,
    height,
  };
}

export function getTransform(edit: PhotoEdit): ImageTransform {
  return { rotation: edit.rotation, crop: getPixelCrop(edit), maxSide: edit.maxSide };
}

export function getOutputSize(edit: PhotoEdit): Size {
  return limitSize(getPixelCrop(edit), edit.maxSide);
}
