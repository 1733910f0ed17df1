import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import type { Region } from '../../../database/tables/sheetColumns.js';

export interface ImageSize {
  width: number;
  height: number;
}

/** A smaller difference between two grey values is compression noise or antialiasing. */
const MIN_GREY_DIFFERENCE = 64;
/** Fewer pixels than the smallest changed digit of a dimension has. */
const MIN_CHANGED_PIXEL_COUNT = 6;
const PIXELS_PER_TICK = 500_000;

/** Gives a hairline, whose pixels are grey, the full colour. */
const DIFFERENCE_GAIN = 2;
const MIN_INK_DIFFERENCE = 40;

/** Converts an RGB colour to the part of each channel that it takes from white. */
function toInk(color: number[]): number[] {
  return color.map(value => 1 - value / 255);
}

const REMOVED_INK = toInk([220, 38, 38]);
const ADDED_INK = toInk([37, 99, 235]);
const UNCHANGED_INK = toInk([148, 155, 166]);

/** Decodes a sheet to one grey byte per pixel. A sheet of another shape is centred on white. */
function decodeGrey(image: Buffer, { width, height }: ImageSize): Promise<Buffer> {
  return sharp(image)
    .resize(width, height, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
}

/** Visits `pixelCount` pixels in ranges, between which the event loop runs. */
async function visitPixelRanges(pixelCount: number, visit: (start: number, end: number) => void) {
  for (let start = 0; start < pixelCount; start += PIXELS_PER_TICK) {
    visit(start, Math.min(pixelCount, start + PIXELS_PER_TICK));
    await setImmediate();
  }
}

function eraseRegion(pixels: Buffer, { width, height }: ImageSize, region: Region): void {
  const toIndex = (fraction: number, length: number) =>
    Math.round(Math.min(1, Math.max(0, fraction)) * length);
  const [left, right] = [toIndex(region.left, width), toIndex(region.right, width)];
  for (let row = toIndex(region.top, height); row < toIndex(region.bottom, height); row++) {
    pixels.fill(255, row * width + left, row * width + right);
  }
}

/** Whether two images of a sheet differ visibly outside `ignoredRegions`. */
export async function detectChange(
  paths: [before: string, after: string],
  size: ImageSize,
  ignoredRegions: Region[],
): Promise<boolean> {
  const [beforeImage, afterImage] = await Promise.all([readFile(paths[0]), readFile(paths[1])]);
  if (beforeImage.equals(afterImage)) return false;
  const [before, after] = await Promise.all([
    decodeGrey(beforeImage, size),
    decodeGrey(afterImage, size),
  ]);
  for (const region of ignoredRegions)
    for (const pixels of [before, after]) eraseRegion(pixels, size, region);
  let changedPixelCount = 0;
  await visitPixelRanges(after.length, (start, end) => {
    for (let index = start; index < end; index++) {
      if (Math.abs(before[index]! - after[index]!) >= MIN_GREY_DIFFERENCE) changedPixelCount++;
    }
  });
  return changedPixelCount >= MIN_CHANGED_PIXEL_COUNT;
}

/**
 * How much darker `image` is at `index` than `other` is there and at the adjacent pixels, from 0 to
 * 255. Two printings of one line can differ by a pixel.
 */
function measureOwnInk(image: Buffer, other: Buffer, index: number, width: number): number {
  const darkestOther = Math.min(
    other[index]!,
    other[index - 1] ?? 255,
    other[index + 1] ?? 255,
    other[index - width] ?? 255,
    other[index + width] ?? 255,
  );
  const difference = darkestOther - image[index]!;
  return difference < MIN_INK_DIFFERENCE ? 0 : Math.min(255, difference * DIFFERENCE_GAIN);
}

/** Overlays two images of a sheet: removed lines in red, added lines in blue, and the rest in grey. */
export async function drawComparison(paths: [before: string, after: string], size: ImageSize) {
  const before = await decodeGrey(await readFile(paths[0]), size);
  const after = await decodeGrey(await readFile(paths[1]), size);
  const pixels = new Uint8ClampedArray(after.length * 3).fill(255);
  await visitPixelRanges(after.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const darker = Math.min(before[index]!, after[index]!);
      if (darker === 255) continue;
      const removed = measureOwnInk(before, after, index, size.width);
      const added = measureOwnInk(after, before, index, size.width);
      const unchanged = Math.max(0, 255 - darker - removed - added);
      for (let channel = 0; channel < 3; channel++) {
        pixels[index * 3 + channel] =
          255 -
          removed * REMOVED_INK[channel]! -
          added * ADDED_INK[channel]! -
          unchanged * UNCHANGED_INK[channel]!;
      }
    }
  });
  return sharp(pixels, { raw: { width: size.width, height: size.height, channels: 3 } });
}
