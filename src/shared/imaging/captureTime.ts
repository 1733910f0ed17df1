import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import { z } from 'zod';

const reader = createReader({
  formats: [jpeg, heic, png, webp],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

const captureTimeSchema = z.iso.datetime({ offset: true, local: true });

/**
 * Returns the EXIF capture time in ISO notation, with its offset if it has one. It is undefined for
 * a format without EXIF data, and for damaged data.
 */
export async function readCaptureTime(header: Uint8Array): Promise<string | undefined> {
  const tags = await reader.load(new Uint8Array(header).buffer).catch(() => undefined);
  const [date = '', time] = tags?.exif?.DateTimeOriginal?.description.trim().split(' ') ?? [];
  const offset = tags?.exif?.OffsetTimeOriginal?.description.match(/^[+-]\d\d:\d\d/)?.[0] ?? '';
  return captureTimeSchema.safeParse(`${date.replaceAll(':', '-')}T${time}${offset}`).data;
}
