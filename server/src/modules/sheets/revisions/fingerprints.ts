import sharp from 'sharp';

const COLUMN_COUNT = 32;
const ROW_COUNT = 24;
/** Leaves out the border and the title block, which all the sheets of a set share. */
const DRAWING_AREA = { left: 2, top: 2, width: 24, height: 18 };

/** Reduces a sheet's drawing to a few hundred grey values, by which an unnumbered page is recognized. */
export function createFingerprint(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(COLUMN_COUNT, ROW_COUNT, { fit: 'fill' })
    .extract(DRAWING_AREA)
    .greyscale()
    .raw()
    .toBuffer();
}

/** Centres and scales a fingerprint, so that a darker scan of a sheet equals a lighter one. */
export function normalizeFingerprint(fingerprint: Uint8Array): Float32Array {
  const mean = fingerprint.reduce((sum, value) => sum + value, 0) / fingerprint.length;
  const deviations = Float32Array.from(fingerprint, value => value - mean);
  const norm = Math.hypot(...deviations) || 1;
  return deviations.map(deviation => deviation / norm);
}

/** The correlation of two normalized fingerprints: 1 for the same drawing, about 0 for unrelated ones. */
export function measureSimilarity(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index]! * second[index]!;
  return sum;
}
