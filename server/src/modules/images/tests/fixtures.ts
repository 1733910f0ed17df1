import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { startTestServer } from '../../../testing/testServer.js';
import { detectFileType } from '../../media/fileTypes.js';
import { processFile } from '../processing.js';

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_CORNERS = ['red', 'lime', 'blue', 'yellow'];
export const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 36/1 0/1' } };

/**
 * The 120 × 80 test pattern with GPS data, stored sideways with both a container rotation and EXIF
 * orientation 6, as an iPhone stores it. pillow-heif encoded it, because sharp has no HEVC encoder.
 */
export const HEIC_BYTES = readFileSync(new URL('quadrants.heic', import.meta.url));

export const REQUESTER = { userId: 'dana' };

const COLOR_NAMES = { 100: 'red', '010': 'lime', '001': 'blue', 110: 'yellow', 111: 'white' };

export function createPattern(width = 120, height = 80) {
  const quadrants = UPRIGHT_CORNERS.map(
    (color, index) =>
      `<rect x="${(index % 2) * 50}%" y="${Math.floor(index / 2) * 50}%" width="50%" height="50%" fill="${color}"/>`,
  );
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${quadrants.join('')}</svg>`));
}

/** Returns a JPEG that shows the upright pattern once `orientation` is applied. */
export async function createOrientedJpeg(orientation) {
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await createPattern().withMetadata({ orientation: inverseOrientation }).toBuffer();
  const storedPixels = await sharp(tagged).autoOrient().toBuffer();
  return sharp(storedPixels).withMetadata({ orientation }).jpeg().toBuffer();
}

export function createAnimation() {
  const createFrame = background =>
    sharp({ create: { width: 40, height: 30, channels: 3, background } })
      .png()
      .toBuffer();
  return Promise.all(UPRIGHT_CORNERS.map(createFrame)).then(frames =>
    sharp(frames, { join: { animated: true } }),
  );
}

/** Returns a PNG whose header declares the size, without the pixels. */
export async function createOversizedPng(width, height, options = {}) {
  const png = await createPattern().png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** The first page is red, and the second is blank. */
export function createPdf(options = {}) {
  const document = new PdfDocument({ size: [400, 200], ...options });
  document.rect(0, 0, 400, 200).fill('red').addPage().end();
  return readStream(document);
}

/** Names the colours near the corners of the stored pixels, ignoring any orientation tag. */
export async function getCornerColors(image) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  return UPRIGHT_CORNERS.map((_, index) => {
    const x = Math.floor(info.width * (index % 2 ? 0.9 : 0.1));
    const y = Math.floor(info.height * (index < 2 ? 0.1 : 0.9));
    const offset = (y * info.width + x) * info.channels;
    const channelBits = [...data.subarray(offset, offset + 3)].map(value => Number(value > 140));
    return COLOR_NAMES[channelBits.join('')];
  });
}

export async function setUpProcessing() {
  const { context } = await startTestServer();
  const temporaryDirectory = path.dirname(context.blobStore.createTemporaryPath());
  const sourcePath = path.join(context.config.dataDirectory, 'source');

  function writeSource(bytes) {
    writeFileSync(sourcePath, bytes);
    return sourcePath;
  }

  return {
    context,
    writeSource,
    listTemporaryFiles: () => readdirSync(temporaryDirectory),
    processBytes: async bytes =>
      processFile(context, writeSource(bytes), await detectFileType(sourcePath, 'file'), REQUESTER),
  };
}
