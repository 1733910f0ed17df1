import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import {
  createAnimation,
  createOrientedJpeg,
  createOversizedPng,
  createPattern,
  getCornerColors,
  GPS_EXIF,
  HEIC_BYTES,
  setUpProcessing,
  UPRIGHT_CORNERS,
} from './fixtures.js';

/** A conversion without a colour profile is off by 25 or more. */
const CMYK_ROUND_TRIP_TOLERANCE = 15;
const GPS_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>47,36N</GPSLatitude></x:xmpmeta>';

describe('an uploaded photo', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'with EXIF orientation %i is served upright, with its displayed size',
    async orientation => {
      const { pro, uploadFile } = await setUpProject();

      const media = await uploadFile(pro, {}, await createOrientedJpeg(orientation), 'wall.jpg');

      expect(media).toMatchObject({ width: 120, height: 80 });
      for (const route of ['content', 'thumbnail?size=feed', 'thumbnail?size=grid']) {
        const { body } = await pro.get(`/media/${media.id}/${route}`).expect(200);
        expect(await getCornerColors(body)).toEqual(UPRIGHT_CORNERS);
        expect((await sharp(body).metadata()).orientation).toBeUndefined();
      }
    },
  );

  test('with JPEG bytes and the name IMG_1.HEIC is a JPEG photo', async () => {
    const { pro, uploadFile } = await setUpProject();

    const media = await uploadFile(pro, {}, await createPattern().jpeg().toBuffer(), 'IMG_1.HEIC');

    expect(media).toMatchObject({ kind: 'photo', mime: 'image/jpeg', width: 120, height: 80 });
  });
});

describe('location metadata', () => {
  test.each(['jpeg', 'png', 'webp'])('is removed from a %s image', async format => {
    const { processBytes } = await setUpProcessing();
    const source = createPattern().withExif(GPS_EXIF).withXmp(GPS_XMP).toFormat(format);

    const { contentPath } = await processBytes(await source.toBuffer());

    const metadata = await sharp(contentPath).metadata();
    expect([metadata.format, metadata.exif, metadata.xmp]).toEqual([format, undefined, undefined]);
  });

  test('is removed from an upright JPEG without re-encoding it', async () => {
    const { processBytes } = await setUpProcessing();
    const source = await createPattern().withExif(GPS_EXIF).jpeg({ quality: 40 }).toBuffer();

    const { contentPath } = await processBytes(source);

    const scanOffset = source.indexOf(Buffer.from([0xff, 0xda]));
    expect(readFileSync(contentPath).includes(source.subarray(scanOffset))).toBe(true);
  });

  test("is removed with the data that follows a JPEG, such as a motion photo's video", async () => {
    const { processBytes } = await setUpProcessing();
    const jpeg = await createPattern().jpeg({ progressive: true }).toBuffer();

    const { contentPath } = await processBytes(Buffer.concat([jpeg, Buffer.from('+47.6-122.3/')]));

    expect(readFileSync(contentPath)).toEqual(jpeg);
  });
});

describe('formats', () => {
  test('a clean JPEG keeps its bytes, including its colour profile', async () => {
    const { processBytes } = await setUpProcessing();
    const tagged = await createPattern().withIccProfile('p3').png().toBuffer();
    const source = await sharp(tagged).keepIccProfile().jpeg().toBuffer();

    const { contentPath } = await processBytes(source);

    expect(readFileSync(contentPath)).toEqual(source);
    expect((await sharp(contentPath).metadata()).hasProfile).toBe(true);
  });

  test('HEIC becomes a JPEG that is rotated once and has no EXIF data', async () => {
    const { processBytes } = await setUpProcessing();

    const file = await processBytes(HEIC_BYTES);

    expect(file).toMatchObject({ mime: 'image/jpeg', extension: 'jpg', width: 120, height: 80 });
    expect(await getCornerColors(file.contentPath)).toEqual(UPRIGHT_CORNERS);
    expect((await sharp(file.contentPath).metadata()).exif).toBeUndefined();
  });

  test('CMYK becomes sRGB with the same colour', async () => {
    const { processBytes } = await setUpProcessing();
    const background = { r: 180, g: 90, b: 60 };
    const source = sharp({ create: { width: 20, height: 20, channels: 3, background } });

    const { contentPath } = await processBytes(
      await source.toColourspace('cmyk').jpeg().toBuffer(),
    );

    expect((await sharp(contentPath).metadata()).space).toBe('srgb');
    const { channels } = await sharp(contentPath).stats();
    for (const [index, expectedValue] of Object.values(background).entries())
      expect(Math.abs(channels[index].mean - expectedValue)).toBeLessThan(
        CMYK_ROUND_TRIP_TOLERANCE,
      );
  });

  test.each(['gif', 'webp'])('an animated %s keeps its frames', async format => {
    const { processBytes } = await setUpProcessing();
    const source = (await createAnimation()).withExif(GPS_EXIF).toFormat(format);

    const file = await processBytes(await source.toBuffer());

    expect(file).toMatchObject({ width: 40, height: 30 });
    expect((await sharp(file.contentPath).metadata()).pages).toBe(4);
  });

  test('transparency is kept, and is white in the thumbnails', async () => {
    const { processBytes } = await setUpProcessing();
    const source = sharp({ create: { width: 20, height: 20, channels: 4, background: '#0000' } });

    const { contentPath, thumbnailPaths } = await processBytes(await source.png().toBuffer());

    expect((await sharp(contentPath).stats()).isOpaque).toBe(false);
    expect(await getCornerColors(thumbnailPaths.grid)).toEqual(Array(4).fill('white'));
  });
});

describe('thumbnails', () => {
  test('are sized for the feed and the grid', async () => {
    const { processBytes } = await setUpProcessing();

    const { thumbnailPaths } = await processBytes(await createPattern(2048, 1536).toBuffer());

    expect(await sharp(thumbnailPaths.feed).metadata()).toMatchObject({ width: 1080, height: 810 });
    expect(await sharp(thumbnailPaths.grid).metadata()).toMatchObject({ width: 533, height: 400 });
  });

  test('that cannot be written leave only the photo', async () => {
    const { context, processBytes, listTemporaryFiles } = await setUpProcessing();
    const contentPath = context.blobStore.createTemporaryPath();
    const feedPath = context.blobStore.createTemporaryPath();
    vi.spyOn(context.blobStore, 'createTemporaryPath')
      .mockReturnValueOnce(contentPath)
      .mockReturnValueOnce(feedPath)
      .mockReturnValueOnce(path.join(`${feedPath}-missing-directory`, 'grid'));

    const { thumbnailPaths } = await processBytes(await createPattern().toBuffer());

    expect(thumbnailPaths).toBeNull();
    expect(listTemporaryFiles()).toEqual([path.basename(contentPath)]);
  });
});

describe('refusals', () => {
  test('an image over 250 megapixels is refused from its header, naming the limit', async () => {
    const { processBytes } = await setUpProcessing();

    await expect(processBytes(await createOversizedPng(20_000, 12_501))).rejects.toMatchObject({
      status: 413,
      details: { userMessage: 'Photos must be 250 megapixels or smaller' },
    });
  });

  test.each([
    ['JPEG', () => createPattern(2000, 2000).jpeg().toBuffer()],
    ['PNG', () => createPattern(2000, 2000).png().toBuffer()],
    ['HEIC', () => HEIC_BYTES],
  ])('a truncated %s is refused and leaves no temporary file', async (_, createBytes) => {
    const { processBytes, listTemporaryFiles } = await setUpProcessing();
    const bytes = await createBytes();

    await expect(processBytes(bytes.subarray(0, bytes.length * 0.6))).rejects.toMatchObject({
      status: 400,
      details: { userMessage: "This photo is damaged and can't be opened." },
    });
    expect(listTemporaryFiles()).toEqual([]);
  });
});
