import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { chooseOption, findButton, openProject, pressButton } from './actions';
import { readContent } from './documents';
import { requireServerPackage } from './files';

const sharp = requireServerPackage('sharp');

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_CORNERS = ['red', 'lime', 'blue', 'yellow'];
export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
export const CAMERA_GRANTED = { permissions: ['camera'] };

const COLOR_NAMES = {
  '0,0,0': 'black',
  '1,0,0': 'red',
  '0,1,0': 'lime',
  '0,0,1': 'blue',
  '1,1,0': 'yellow',
  '1,1,1': 'white',
};

/** Returns a sharp image with one colour in each quadrant. */
export function createPattern(width, height) {
  const quadrants = UPRIGHT_CORNERS.map(
    (color, index) =>
      `<rect x="${(index % 2) * 50}%" y="${Math.floor(index / 2) * 50}%" width="50%" height="50%" fill="${color}"/>`,
  );
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${quadrants.join('')}</svg>`));
}

export async function toJpegFile(image, name = 'pattern.jpg') {
  return { name, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Returns a JPEG file that shows the upright pattern once `orientation` is applied. */
export async function createOrientedPhoto(orientation, width, height) {
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = createPattern(width, height).withMetadata({ orientation: inverseOrientation });
  const storedPixels = await sharp(await tagged.toBuffer())
    .autoOrient()
    .toBuffer();
  return toJpegFile(sharp(storedPixels).withMetadata({ orientation }), `${orientation}.jpg`);
}

/** Names the colours at `points`, which are `[x, y]` fractions of the image. */
export async function getColors(imageBytes, points) {
  const { data, info } = await sharp(imageBytes).raw().toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const offset =
      (Math.floor(info.height * y) * info.width + Math.floor(info.width * x)) * info.channels;
    return COLOR_NAMES[
      [...data.subarray(offset, offset + 3)].map(value => Number(value > 150)).join()
    ];
  });
}

export function getCornerColors(imageBytes) {
  const [near, far] = [0.06, 0.94];
  return getColors(imageBytes, [
    [near, near],
    [far, near],
    [near, far],
    [far, far],
  ]);
}

/** Makes Chromium's fake camera show the image of `createImage`, in every test of the calling file. */
export function configureFakeCamera(test, name, createImage) {
  const videoPath = path.resolve('build/fake-camera', `${name}.mjpeg`);
  const { launchOptions } = baseConfig.use;
  test.use({
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`],
    },
  });
  test.beforeAll(async () => {
    mkdirSync(path.dirname(videoPath), { recursive: true });
    writeFileSync(videoPath, await createImage().jpeg({ quality: 95 }).toBuffer());
  });
}

/** Opens Compose in a new project of a new user. */
export async function openComposeInNewProject({ createUser, openPhone }, contextOptions) {
  const user = await createUser('Marco Ortiz');
  const project = await user.createProject();
  const page = await openPhone(user, contextOptions);
  await openProject(page, project.name);
  await pressButton(page, 'New post');
  return { user, project, page };
}

/** Takes one photo in the open camera and accepts it unedited. */
export async function takePhoto(page) {
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
}

/** Drags between two `[x, y]` fractions of the element that `locator` finds. */
export async function dragAcross(locator, start, end) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  const toPagePoint = ([x, y]) => [box.x + box.width * x, box.y + box.height * y];
  const { mouse } = locator.page();
  await mouse.move(...toPagePoint(start));
  await mouse.down();
  await mouse.move(...toPagePoint(end), { steps: 5 });
  await mouse.up();
}

/** Posts the open draft once it has `photoCount` photos, and returns them as the server stores them. */
export async function postPhotos({ page, user, project }, photoCount = 1) {
  await expect(findButton(page, `Remove photo ${photoCount}`)).toBeVisible();
  await chooseOption(page, 'Kitchen');
  await chooseOption(page, 'Daily log');
  await pressButton(page, 'Post');
  await expect.poll(() => user.listItems(project, 'posts')).toHaveLength(1);
  const [{ mediaIds }] = await user.listItems(project, 'posts');
  const mediaItems = await user.listItems(project, 'media');
  return Promise.all(
    mediaIds.map(async id => {
      const bytes = await readContent(user, { id });
      const { width, height, format } = await sharp(bytes).metadata();
      return { width, height, format, bytes, media: mediaItems.find(item => item.id === id) };
    }),
  );
}
