import type { Media } from '../../../shared/api/types';

const COLUMN_COUNT = 3;
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;
const DEFAULT_ASPECT_RATIO = 4 / 3;
const SWIPE_PROJECTION_SECONDS = 0.2;
const MIN_PAGE_FRACTION = 0.35;

/** Returns the photo indexes of each row. Rows hold three, and the first takes the remainder. */
export function arrangePhotoRows(photoCount: number): number[][] {
  const indexes = Array.from({ length: photoCount }, (_, index) => index);
  const rows: number[][] = [];
  for (let end = photoCount; end > 0; end -= COLUMN_COUNT) {
    rows.unshift(indexes.slice(Math.max(0, end - COLUMN_COUNT), end));
  }
  return rows;
}

/** Returns the aspect ratio of a single photo, clamped to the minimum and maximum above. */
export function getSinglePhotoAspectRatio({ width, height }: Pick<Media, 'width' | 'height'>) {
  if (!width || !height) return DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Returns the page on which a swipe ends. `distance` is in pages and `velocity` in pages a second. */
export function getPageAfterSwipe(
  index: number,
  pageCount: number,
  distance: number,
  velocity: number,
): number {
  'worklet';
  const projectedDistance = distance + velocity * SWIPE_PROJECTION_SECONDS;
  const step = Math.abs(projectedDistance) < MIN_PAGE_FRACTION ? 0 : -Math.sign(projectedDistance);
  return Math.min(Math.max(index + step, 0), pageCount - 1);
}
