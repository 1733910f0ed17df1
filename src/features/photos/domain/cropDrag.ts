import {
  clampNumber,
  getCenter,
  positionRectangle,
  type Point,
  type Rectangle,
  type Size,
} from '../../../shared/imaging/geometry';
import { getAspectRatio, getCrop, getRotatedSize, setCrop, type PhotoEdit } from './photoEdit';

/** The smallest frame, as a fraction of the image's shorter side. */
const MIN_SIDE_FRACTION = 0.15;

/** -1 is the left or top edge, 1 is the right or bottom edge, and 0 is neither. */
export type Edge = -1 | 0 | 1;

/** A corner, an edge, or with two zeros the whole frame. */
export interface CropHandle {
  x: Edge;
  y: Edge;
}

function findEdge(position: number, start: number, length: number, tolerance: number): Edge {
  // A small frame keeps its middle for moving.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return -1;
  return position >= start + length - innerTolerance ? 1 : 0;
}

/** Returns the handle within `tolerance` of `point`. Any other point moves the whole frame. */
export function findCropHandle(crop: Rectangle, point: Point, tolerance: number): CropHandle {
  const center = getCenter(crop);
  const isNearFrame =
    Math.abs(point.x - center.x) <= crop.width / 2 + tolerance &&
    Math.abs(point.y - center.y) <= crop.height / 2 + tolerance;
  if (!isNearFrame) return { x: 0, y: 0 };
  return {
    x: findEdge(point.x, crop.x, crop.width, tolerance),
    y: findEdge(point.y, crop.y, crop.height, tolerance),
  };
}

/** Returns how long a side can grow while the edge opposite to `edge` stays fixed. */
function getAvailableLength(edge: Edge, start: number, length: number, limit: number): number {
  if (edge === 0) return limit;
  return edge === 1 ? limit - start : start + length;
}

function resizeFrame(edit: PhotoEdit, handle: CropHandle, offset: Point): Size {
  const crop = getCrop(edit);
  const bounds = getRotatedSize(edit);
  const aspectRatio = getAspectRatio(edit);
  const minSide = Math.min(bounds.width, bounds.height) * MIN_SIDE_FRACTION;
  const maxWidth = getAvailableLength(handle.x, crop.x, crop.width, bounds.width);
  const maxHeight = getAvailableLength(handle.y, crop.y, crop.height, bounds.height);
  if (!aspectRatio) {
    return {
      width: clampNumber(crop.width + handle.x * offset.x, minSide, maxWidth),
      height: clampNumber(crop.height + handle.y * offset.y, minSide, maxHeight),
    };
  }
  // A corner follows the mean of what its two edges ask for.
  const widthChange =
    (handle.x * offset.x + handle.y * offset.y * aspectRatio) /
    (Math.abs(handle.x) + Math.abs(handle.y));
  const width = clampNumber(
    crop.width + widthChange,
    minSide * Math.max(1, aspectRatio),
    Math.min(maxWidth, maxHeight * aspectRatio),
  );
  return { width, height: width / aspectRatio };
}

/** Applies a drag of `handle` by `offset`, in image pixels, to the edit at the start of the drag. */
export function dragCrop(edit: PhotoEdit, handle: CropHandle, offset: Point): PhotoEdit {
  const crop = getCrop(edit);
  const { x, y } = getCenter(crop);
  const bounds = getRotatedSize(edit);
  if (handle.x === 0 && handle.y === 0)
    return setCrop(edit, positionRectangle({ x: x + offset.x, y: y + offset.y }, crop, bounds));
  const size = resizeFrame(edit, handle, offset);
  const center = {
    x: x + (handle.x * (size.width - crop.width)) / 2,
    y: y + (handle.y * (size.height - crop.height)) / 2,
  };
  return setCrop(edit, positionRectangle(center, size, bounds));
}
