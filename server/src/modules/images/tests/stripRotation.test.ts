import sharp from 'sharp';
import { expect, test } from 'vitest';
import { rotateInStrips } from '../stripRotation.js';
import {
  createOrientedJpeg,
  getCornerColors,
  setUpProcessing,
  UPRIGHT_CORNERS,
} from './fixtures.js';

test.each([2, 3, 4, 5, 6, 7, 8])(
  'unequal strips of orientation %i join to the upright image',
  async orientation => {
    const { context, writeSource } = await setUpProcessing();
    const sourcePath = writeSource(await createOrientedJpeg(orientation));
    const header = await sharp(sourcePath).metadata();
    const outputPath = context.blobStore.createTemporaryPath();

    await rotateInStrips({ sourcePath, header }, 3, image => image.jpeg().toFile(outputPath));

    expect(await sharp(outputPath).metadata()).toMatchObject({ width: 120, height: 80 });
    expect(await getCornerColors(outputPath)).toEqual(UPRIGHT_CORNERS);
  },
);
