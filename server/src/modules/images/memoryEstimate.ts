import type { Metadata } from 'sharp';
import { MEGABYTE } from './decodingQueue.js';
import { STRIP_PIXEL_COUNT } from './stripRotation.js';

/** The decoder's code, its worker thread and the thumbnails. */
const FIXED_BYTES = 30 * MEGABYTE;
/** An upper bound of the rows that libvips buffers while it streams an image. */
const BUFFERED_ROW_COUNT = 640;

/** Measured peaks of the decoders that hold a whole frame, in bytes per pixel. */
const HEIC_PIXEL_BYTES = 10;
/** With transparency or over 8 bits per channel. */
const DEEP_HEIC_PIXEL_BYTES = 20;
const AVIF_PIXEL_BYTES = 28;
const GIF_PIXEL_BYTES = 16;
const WEBP_DECODING_PIXEL_BYTES = 6;
const WEBP_ENCODING_PIXEL_BYTES = 24;

function getDecodedPixelBytes({ channels, depth }: Metadata): number {
  return channels * (depth === 'ushort' ? 2 : 1);
}

/** Returns the bytes per pixel that are held for a whole frame at once. */
function getFramePixelBytes(header: Metadata): number {
  const { format, orientation = 1, isProgressive, channels, depth, exif, xmp } = header;
  // Rotation needs random access, so libvips holds the frame, in sRGB.
  const rotationBytes = orientation === 1 ? 0 : Math.max(3, getDecodedPixelBytes(header));
  switch (format) {
    case 'heif':
      if (header.compression === 'av1') return AVIF_PIXEL_BYTES;
      return depth === 'ushort' || header.hasAlpha ? DEEP_HEIC_PIXEL_BYTES : HEIC_PIXEL_BYTES;
    case 'tiff':
      // One compressed strip can hold the whole frame.
      return rotationBytes + 2 * getDecodedPixelBytes(header);
    case 'gif':
      return GIF_PIXEL_BYTES;
    case 'webp':
      return exif || xmp ? WEBP_ENCODING_PIXEL_BYTES + rotationBytes : WEBP_DECODING_PIXEL_BYTES;
    case 'jpeg': {
      // A progressive JPEG is held as one 2-byte coefficient per sample.
      const sampleCount = header.chromaSubsampling === '4:2:0' ? 1.5 : channels;
      const stripFraction = Math.min(1, STRIP_PIXEL_COUNT / (header.width * header.height));
      return rotationBytes * stripFraction + (isProgressive ? 2 * sampleCount : 0);
    }
    default:
      return rotationBytes + (isProgressive ? getDecodedPixelBytes(header) : 0);
  }
}

/** Returns an upper bound of the memory that normalizing the image and its thumbnails takes. */
export function estimateMemoryBytes(header: Metadata, fileBytes: number): number {
  const { width, height, format, orientation = 1 } = header;
  const rowBytes = format === 'heif' ? 0 : width * getDecodedPixelBytes(header);
  // A rotated JPEG is streamed from its file. Other files are read and copied.
  const fileCopyCount = format === 'jpeg' && orientation !== 1 ? 0 : 2;
  return (
    FIXED_BYTES +
    fileCopyCount * fileBytes +
    rowBytes * Math.min(height, BUFFERED_ROW_COUNT) +
    width * height * getFramePixelBytes(header)
  );
}
