import type { Rotation } from './geometry';

export type ImageFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'heic';

/** Covers a JPEG's EXIF segment, of at most 64 KB, after one other segment of that size. */
export const HEADER_BYTE_COUNT = 131_072;

const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
const EXIF_IDENTIFIER = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const TAG_ENTRY_BYTES = 12;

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

function readTiffOrientation(view: DataView, tiffOffset: number): number | undefined {
  const isLittleEndian = view.getUint8(tiffOffset) === 0x49;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * TAG_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG)
      return view.getUint16(entryOffset + 8, isLittleEndian);
  }
  return undefined;
}

// exifr would do this, but importing it reads `navigator.userAgent`, which React Native lacks.
function readJpegOrientation(header: Uint8Array): number | undefined {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    if (view.getUint16(offset) === APP1_MARKER && hasText(header, offset + 4, EXIF_IDENTIFIER))
      return readTiffOrientation(view, offset + 4 + EXIF_IDENTIFIER.length);
    offset += 2 + view.getUint16(offset + 2);
  }
  return undefined;
}

/** Returns what makes a JPEG's stored pixels upright. Absent or damaged EXIF data means nothing. */
export function readOrientationCorrection(header: Uint8Array): OrientationCorrection {
  if (detectImageFormat(header) !== 'jpeg') return NO_CORRECTION;
  try {
    return CORRECTIONS[readJpegOrientation(header) ?? 1] ?? NO_CORRECTION;
  } catch (error) {
    // An offset points beyond the header.
    if (error instanceof RangeError) return NO_CORRECTION;
    throw error;
  }
}
