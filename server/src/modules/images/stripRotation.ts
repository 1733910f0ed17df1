import sharp, { type Metadata, type OutputInfo, type Sharp } from 'sharp';
import { limits } from '../../limits.js';
import { removeTemporaryFile } from './temporaryFiles.js';

/** libvips rotates in memory, so a larger JPEG is rotated in strips of this many pixels. */
export const STRIP_PIXEL_COUNT = 70_000_000;

/** The loss of this intermediate encoding is far below that of the final one. */
const STRIP_OPTIONS = { quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false };
const INPUT_OPTIONS = { failOn: 'error', limitInputPixels: 2 * limits.imagePixels } as const;

/** By EXIF orientation. sharp mirrors before it rotates. */
const TRANSFORMS: Record<number, (image: Sharp) => Sharp> = {
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flip().rotate(90),
  6: image => image.rotate(90),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(270),
};
/** These store the upright image's top row as their last row or column. */
const REVERSED_ORIENTATIONS = [3, 4, 7, 8];

/** Opens `rowCount` rows of the upright image, from row `top`. */
function openStrip(sourcePath: string, header: Metadata, top: number, rowCount: number): Sharp {
  const { width, height, orientation = 1, autoOrient } = header;
  const offset = REVERSED_ORIENTATIONS.includes(orientation)
    ? autoOrient.height - top - rowCount
    : top;
  const region =
    orientation < 5
      ? { left: 0, top: offset, width, height: rowCount }
      : { left: offset, top: 0, width: rowCount, height };
  return TRANSFORMS[orientation]!(sharp(sourcePath, INPUT_OPTIONS).extract(region));
}

/** Passes the upright image to `write`, with only one of `stripCount` strips in memory at a time. */
export async function rotateInStrips(
  { sourcePath, header }: { sourcePath: string; header: Metadata },
  stripCount: number,
  write: (image: Sharp) => Promise<OutputInfo>,
): Promise<void> {
  const { width, height } = header.autoOrient;
  const stripHeight = Math.ceil(height / stripCount);
  const stripPaths: string[] = [];
  try {
    for (let top = 0; top < height; top += stripHeight) {
      const stripPath = `${sourcePath}-strip-${top}`;
      stripPaths.push(stripPath);
      const strip = openStrip(sourcePath, header, top, Math.min(stripHeight, height - top));
      await strip.jpeg(STRIP_OPTIONS).toFile(stripPath);
    }
    // Joining pads the last strip to the height of the others.
    const joinedImage = sharp(stripPaths, { ...INPUT_OPTIONS, join: { across: 1 } });
    await write(joinedImage.extract({ left: 0, top: 0, width, height }));
  } finally {
    for (const stripPath of stripPaths) await removeTemporaryFile(stripPath);
  }
}
