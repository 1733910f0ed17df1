import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDay } from '../../../shared/format/dates';
import type { MediaRow } from '../../../shared/sync/collections';

export const GRID_COLUMN_COUNT = 3;

export type PhotoGridItem =
  | { type: 'heading'; key: string; label: string; photoCount: number }
  | { type: 'row'; key: string; photos: MediaRow[] };

function formatDayHeading(date: Date, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays === 0) return 'Today';
  return elapsedDays === 1 ? 'Yesterday' : formatDay(date, now);
}

/** Arranges `photos`, which are newest first, in rows under one heading per day. */
export function buildPhotoGrid(photos: MediaRow[], now = new Date()): PhotoGridItem[] {
  const photosByDay = new Map<string, MediaRow[]>();
  for (const photo of photos) {
    const day = new Date(photo.createdAt).toDateString();
    const dayPhotos = photosByDay.get(day) ?? [];
    dayPhotos.push(photo);
    photosByDay.set(day, dayPhotos);
  }
  const items: PhotoGridItem[] = [];
  for (const [day, dayPhotos] of photosByDay) {
    const label = formatDayHeading(new Date(dayPhotos[0]!.createdAt), now);
    items.push({ type: 'heading', key: day, label, photoCount: dayPhotos.length });
    for (let index = 0; index < dayPhotos.length; index += GRID_COLUMN_COUNT) {
      const rowPhotos = dayPhotos.slice(index, index + GRID_COLUMN_COUNT);
      items.push({ type: 'row', key: `${day}/${index}`, photos: rowPhotos });
    }
  }
  return items;
}
