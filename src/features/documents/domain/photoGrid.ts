import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDay } from '../../../shared/format/dates';
import type { MediaRow } from '../../../shared/sync/collections';

export const GRID_COLUMN_COUNT = 3;

export type PhotoGridItem =
  | { type: 'heading'; key: string; label: string; photos: MediaRow[] }
  | { type: 'row'; key: string; photos: MediaRow[] };

export interface PhotoMonth {
  label: string;
  photoCount: number;
  /** The index of its first heading in the grid. */
  itemIndex: number;
}

/** Returns `photos` with the latest capture first. UTC timestamps compare as strings. */
export function sortByCaptureTime(photos: MediaRow[]): MediaRow[] {
  return [...photos].sort(
    (first, second) =>
      Number(first.takenAt < second.takenAt) - Number(first.takenAt > second.takenAt),
  );
}

function formatDayHeading(date: Date, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays === 0) return 'Today';
  return elapsedDays === 1 ? 'Yesterday' : formatDay(date, now);
}

/** Arranges `photos`, which are sorted by capture time, in rows under one heading per day. */
export function buildPhotoGrid(photos: MediaRow[], now = new Date()): PhotoGridItem[] {
  const photosByDay = new Map<string, MediaRow[]>();
  for (const photo of photos) {
    const day = new Date(photo.takenAt).toDateString();
    const dayPhotos = photosByDay.get(day) ?? [];
    dayPhotos.push(photo);
    photosByDay.set(day, dayPhotos);
  }
  const items: PhotoGridItem[] = [];
  for (const [day, dayPhotos] of photosByDay) {
    const label = formatDayHeading(new Date(dayPhotos[0]!.takenAt), now);
    items.push({ type: 'heading', key: day, label, photos: dayPhotos });
    for (let index = 0; index < dayPhotos.length; index += GRID_COLUMN_COUNT) {
      const rowPhotos = dayPhotos.slice(index, index + GRID_COLUMN_COUNT);
      items.push({ type: 'row', key: `${day}/${index}`, photos: rowPhotos });
    }
  }
  return items;
}

/** Lists the months of a grid, the latest first. */
export function listPhotoMonths(items: PhotoGridItem[]): PhotoMonth[] {
  const months: PhotoMonth[] = [];
  items.forEach(({ type, photos }, itemIndex) => {
    if (type !== 'heading') return;
    const label = format(photos[0]!.takenAt, 'MMMM yyyy');
    const month = months.at(-1);
    if (month?.label === label) month.photoCount += photos.length;
    else months.push({ label, photoCount: photos.length, itemIndex });
  });
  return months;
}
