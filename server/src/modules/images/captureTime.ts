import { readFile } from 'node:fs/promises';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';

const reader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/**
 * Returns an image's EXIF capture time in ISO notation, with its offset if it has one. The value is
 * not validated. It is undefined for a format without EXIF data, and for damaged data.
 */
export async function readCaptureTime(sourcePath: string): Promise<string | undefined> {
  const tags = await reader.load(await readFile(sourcePath)).catch(() => undefined);
  const [date, time] = tags?.exif?.DateTimeOriginal?.description.trim().split(' ') ?? [];
  const offset = tags?.exif?.OffsetTimeOriginal?.description.match(/^[+-]\d\d:\d\d/)?.[0] ?? '';
  return date && time ? `${date.replaceAll(':', '-')}T${time}${offset}` : undefined;
}
