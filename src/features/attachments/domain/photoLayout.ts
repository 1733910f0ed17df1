import type { Media } from '../../../shared/api/types';

const COLUMN_COUNT = 3;
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;
const DEFAULT_ASPECT_RATIO = 4 / 3;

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
