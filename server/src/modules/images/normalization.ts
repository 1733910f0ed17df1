import { copyFile, readFile, stat, writeFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp, type SharpOptions } from 'sharp';
import { limits } from '../../limits.js';
import { DECODING_MEMORY_BYTES } from './decodingQueue.js';
import { createMemoryLimitError, createPixelLimitError, throwDecodingError } from './errors.js';
import { insertJpegProfile, stripJpegMetadata } from './jpegSegments.js';
import { estimateMemoryBytes } from './memoryEstimate.js';
import { rotateInStrips, STRIP_PIXEL_COUNT } from './stripRotation.js';
import type { Bitmap } from './worker.js';
import { openBitmap, resolveWorkerModule, runInWorker } from './workerThread.js';

const LOSSY_QUALITY = 90;
/** Optimized Huffman tables would hold the coefficients of the whole image in memory. */
const JPEG_OPTIONS = { quality: LOSSY_QUALITY, optimiseCoding: false };
const GIF_XMP_IDENTIFIER = 'XMP DataXMP';
const HEIC_TIMEOUT_MS = 120_000;

sharp.concurrency(1);
// Each file is read for one request only, and the cache would keep removed files open.
sharp.cache(false);

export interface ImageSource {
  sourcePath: string;
  header: Metadata;
  /** The peak memory of normalizing the image. */
  memoryBytes: number;
}

/** Opens an image upright. Warnings are tolerated, because many phones write irregular JPEGs. */
export function openImage(input: Buffer | string, options?: SharpOptions): Sharp {
  return sharp(input, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: limits.imagePixels,
    ...options,
  });
}

export async function countPages(sourcePath: string): Promise<number> {
  const header = await sharp(sourcePath, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);
  return header.pages ?? 1;
}

/** Reads only the header, and refuses an image over the pixel limit or the memory limit. */
export async function inspectImage(sourcePath: string, mime: string): Promise<ImageSource> {
  // A large HEIC photo consists of hundreds of tiles, which can exceed libheif's default item limit.
  const unlimited = mime.startsWith('image/hei');
  const header = await sharp(sourcePath, { limitInputPixels: false, failOn: 'error', unlimited })
    .metadata()
    .catch(throwDecodingError);
  const frameCount = header.format === 'heif' ? 1 : (header.pages ?? 1);
  const pixelCount = header.width * header.height * frameCount;
  if (pixelCount > limits.imagePixels) throw createPixelLimitError(pixelCount);
  const memoryBytes = estimateMemoryBytes(header, (await stat(sourcePath)).size);
  if (memoryBytes > DECODING_MEMORY_BYTES) throw createMemoryLimitError(memoryBytes);
  return { sourcePath, header, memoryBytes };
}

async function convertHeic(source: ImageSource, outputPath: string, signal: AbortSignal) {
  const { sourcePath, header, memoryBytes } = source;
  const task = {
    moduleUrl: resolveWorkerModule('worker', import.meta.url),
    name: 'decodeHeic',
    input: { sourcePath, hasAlpha: header.hasAlpha },
    heapBytes: memoryBytes,
  };
  const bitmap = await runInWorker<Bitmap>(task, { signal, timeoutMs: HEIC_TIMEOUT_MS });
  const jpeg = await openBitmap(bitmap)
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  // Detaching frees the pixels now. The next job could start before a garbage collection.
  structuredClone(undefined, { transfer: [bitmap.pixels.buffer as ArrayBuffer] });
  await writeFile(outputPath, header.icc ? insertJpegProfile(jpeg, header.icc) : jpeg);
}

/** sharp writes sRGB and no metadata. */
async function convertImage({ sourcePath, header }: ImageSource, outputPath: string) {
  const { format, orientation = 1, space, pages = 1, exif, xmp } = header;
  const openFrames = () => openImage(sourcePath, { animated: pages > 1, autoOrient: pages === 1 });
  switch (format) {
    case 'jpeg': {
      const stripCount = Math.ceil((header.width * header.height) / STRIP_PIXEL_COUNT);
      const writeJpeg = (image: Sharp) => image.jpeg(JPEG_OPTIONS).toFile(outputPath);
      if (orientation !== 1 && stripCount > 1) {
        return rotateInStrips({ sourcePath, header }, stripCount, writeJpeg);
      }
      const isDisplayable = orientation === 1 && space !== 'cmyk';
      const strippedJpeg = isDisplayable && stripJpegMetadata(await readFile(sourcePath));
      return strippedJpeg ? writeFile(outputPath, strippedJpeg) : writeJpeg(openImage(sourcePath));
    }
    case 'heif':
    case 'tiff':
      return openImage(sourcePath)
        .flatten({ background: 'white' })
        .jpeg(JPEG_OPTIONS)
        .toFile(outputPath);
    case 'gif':
      return (await readFile(sourcePath)).includes(GIF_XMP_IDENTIFIER)
        ? openFrames().gif().toFile(outputPath)
        : copyFile(sourcePath, outputPath);
    case 'webp':
      return exif || xmp
        ? openFrames().webp({ quality: LOSSY_QUALITY }).toFile(outputPath)
        : copyFile(sourcePath, outputPath);
    default:
      return openImage(sourcePath).png({ adaptiveFiltering: true }).toFile(outputPath);
  }
}

/** Writes the image upright and without metadata, in its own format, or as JPEG for HEIC, AVIF and TIFF. */
export async function normalizeImage(
  source: ImageSource,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const isHeic = source.header.compression === 'hevc';
  await (isHeic ? convertHeic : convertImage)(source, outputPath, signal).catch(throwDecodingError);
}
