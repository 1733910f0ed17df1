import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodeAvatar, renderProfileImage } from '../avatar.js';
import {
  createOrientedJpeg,
  createPdf,
  getCornerColors,
  HEIC_BYTES,
  REQUESTER,
  setUpProcessing,
  UPRIGHT_CORNERS,
} from './fixtures.js';

test.each([
  ['a rotated JPEG', () => createOrientedJpeg(6)],
  ['HEIC', () => HEIC_BYTES],
])('%s becomes an upright JPEG of 512 × 512 pixels', async (_, createBytes) => {
  const { context, writeSource } = await setUpProcessing();

  const avatarPath = await renderProfileImage(
    context,
    writeSource(await createBytes()),
    REQUESTER,
    encodeAvatar,
  );

  const metadata = await sharp(avatarPath).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
  expect(await getCornerColors(avatarPath)).toEqual(UPRIGHT_CORNERS);
});

test('a file that is not an image is refused', async () => {
  const { context, writeSource } = await setUpProcessing();

  await expect(
    renderProfileImage(context, writeSource(await createPdf()), REQUESTER, encodeAvatar),
  ).rejects.toMatchObject({
    status: 400,
    details: { userMessage: 'Choose a photo (JPEG, PNG, WebP, GIF or HEIC).' },
  });
});
