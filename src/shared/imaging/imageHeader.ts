import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import type { Rotation } from './geometry';

export type ImageFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'heic';

/** Covers a JPEG's EXIF segment, of at most 64 KB, after one other segment of that size. */
export const HEADER_BYTE_COUNT = 131_072;

const orientationReader = createReader({ formats: [jpeg], tags: [Orientation] });

const SIGNATURES: { format: ImageFormat; offset: number; text: string }[] = [
  { format: 'jpeg', offset: 0, text: '\xff\xd8\xff' },
  { format: 'png', offset: 0, text: '\x89PNG' },
  { format: 'gif', offset: 0, text: 'GIF8' },
  { format: 'webp', offset: 8, text: 'WEBP' },
  { format: 'heic', offset: 4, text: 'ftyp' },
];

/** A clockwise rotation, followed by an optional horizontal mirroring. */
export interface OrientationCorrection {
  rotation: Rotation;
  isMirrored: boolean;
}

const NO_CORRECTION: OrientationCorrection = { rotation: 0, isMirrored: false };

const CORRECTIONS: Record<number, OrientationCorrection> = {
  2: { rotation: 0, isMirrored: true },
  3: { rotation: 180, isMirrored: false },
  4: { rotation: 180, isMirrored: true },
  5: { rotation: 90, isMirrored: true },
  6: { rotation: 90, isMirrored: false },
  7: { rotation: 270, isMirrored: true },
  8: { rotation: 270, isMirrored: false },
};

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

/** Decides the format from the bytes, because pickers report wrong names and types. */
export function detectImageFormat(header: Uint8Array): ImageFormat | undefined {
  return SIGNATURES.find(({ offset, text }) => hasText(header, offset, text))?.format;
}

/** Returns what makes a JPEG's stored pixels upright. Absent or damaged EXIF data means nothing. */
export async function readOrientationCorrection(
  header: Uint8Array,
): Promise<OrientationCorrection> {
  const tags = await orientationReader.load(new Uint8Array(header).buffer).catch(() => undefined);
  return CORRECTIONS[tags?.exif?.Orientation?.value ?? 1] ?? NO_CORRECTION;
}
