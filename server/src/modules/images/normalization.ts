import { readFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp, type SharpOptions } from 'sharp';
import { limits } from '../../limits.js';
import { createPixelLimitError, throwDecodingError } from './errors.js';
import { insertJpegProfile, stripJpegMetadata } from './jpegSegments.js';
import { decodeHeic } from './workerPool.js';

const LOSSY_QUALITY = 90;
const GIF_XMP_IDENTIFIER = 'XMP DataXMP';

/** Opens an image upright. Warnings are tolerated, because many phones write irregular JPEGs. */
export function openImage(input: Buffer, options?: SharpOptions): Sharp {
  return sharp(input, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: limits.imagePixels,
    ...options,
  });
}

/** Reads only the header, and refuses an image whose frames together exceed the pixel limit. */
export async function readImageHeader(sourcePath: string, mime: string): Promise<Metadata> {
  // A large HEIC photo consists of hundreds of tiles, which can exceed libheif's default item limit.
  const unlimited = mime.startsWith('image/hei');
  const header = await sharp(sourcePath, { limitInputPixels: false, failOn: 'error', unlimited })
    .metadata()
    .catch(throwDecodingError);
  const frameCount = header.format === 'heif' ? 1 : (header.pages ?? 1);
  const pixelCount = header.width * header.height * frameCount;
  if (pixelCount > limits.imagePixels) throw createPixelLimitError(pixelCount);
  return header;
}

async function convertHeic(sourcePath: string, { icc }: Metadata): Promise<Buffer> {
  const image = await decodeHeic({ sourcePath });
  const jpeg = await image
    .flatten({ background: 'white' })
    .jpeg({ quality: LOSSY_QUALITY })
    .toBuffer();
  return icc ? insertJpegProfile(jpeg, icc) : jpeg;
}

/** sharp writes sRGB and no metadata. */
async function normalizeBytes(source: Buffer, header: Metadata): Promise<Buffer> {
  const { format, orientation = 1, space, pages = 1, exif, xmp } = header;
  const openFrames = () => openImage(source, { animated: pages > 1, autoOrient: pages === 1 });
  switch (format) {
    case 'jpeg': {
      const isDisplayable = orientation === 1 && space !== 'cmyk';
      const strippedJpeg = isDisplayable ? stripJpegMetadata(source) : undefined;
      return strippedJpeg ?? openImage(source).jpeg({ quality: LOSSY_QUALITY }).toBuffer();
    }
    case 'gif':
      return source.includes(GIF_XMP_IDENTIFIER) ? openFrames().gif().toBuffer() : source;
    case 'webp':
      return exif || xmp ? openFrames().webp({ quality: LOSSY_QUALITY }).toBuffer() : source;
    default:
      return openImage(source).png({ adaptiveFiltering: true }).toBuffer();
  }
}

/** Returns the image upright and without metadata, in its own format, and HEIC as JPEG. */
export async function normalizeImage(sourcePath: string, header: Metadata): Promise<Buffer> {
  if (header.format === 'heif') return convertHeic(sourcePath, header).catch(throwDecodingError);
  return normalizeBytes(await readFile(sourcePath), header).catch(throwDecodingError);
}
