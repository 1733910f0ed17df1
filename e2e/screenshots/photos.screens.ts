import { readFileSync } from 'node:fs';
import {
  chooseFiles,
  chooseOption,
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
} from '../support/actions';
import { createPhoto, requireServerPackage } from '../support/files';
import {
  CAMERA_GRANTED,
  configureFakeCamera,
  dragAcross,
  openComposeInNewProject,
} from '../support/photos';
import { captureScreen, expect, test } from './capture';

const sharp = requireServerPackage('sharp');
const IN_LANDSCAPE = { isLandscape: true };

configureFakeCamera(test, 'kitchen', () => sharp(createPhoto().buffer).resize(1600, 1200));

test('camera', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_GRANTED);
  await pressButton(page, 'Camera');
  await page.getByRole('switch', { name: 'Grid' }).click();
  await expect(findButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'camera-landscape', IN_LANDSCAPE);
  await captureScreen(page, 'camera');

  await chooseOption(page, 'Several');
  await pressButton(page, 'Flash: off');
  for (let shotCount = 0; shotCount < 3; shotCount++) await pressButton(page, 'Take photo');
  await expect(findText(page, '3 of 10')).toBeVisible();
  await captureScreen(page, 'camera-series');
  await pressButton(page, 'Next: review 3 photos');
  await expect(findButton(page, 'Use 3 photos')).toBeEnabled();
  await captureScreen(page, 'photo-edit-series');
  await captureScreen(page, 'photo-edit-series-landscape', IN_LANDSCAPE);
});

test('camera batch', async ({ createUser, openPhone }) => {
  const user = await createUser('Marco Ortiz');
  const project = await user.createProject();
  const page = await openPhone(user, CAMERA_GRANTED);
  await openProject(page, project.name);
  await pressButton(page, 'Shoot photos');
  for (let shotCount = 0; shotCount < 12; shotCount++) await pressButton(page, 'Take photo');
  await expect(findText(page, '12 photos')).toBeVisible();
  await captureScreen(page, 'batch-camera');
  await pressButton(page, 'Close camera');
  await captureScreen(page, 'batch-waiting');

  await pressButton(page, /^Shoot photos/);
  await pressButton(page, 'Next: review 12 photos');
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Add a caption');
  await fillField(page, 'What does the photo show?', 'Sink base, before the top');
  await captureScreen(page, 'photo-caption');
  await pressButton(page, 'Save');
  await chooseOption(page, 'Kitchen');
  await pressButton(page, 'Post 12 photos');
  await expect(findText(page, 'Choose a category.')).toBeVisible();
  await captureScreen(page, 'batch-review');
});

test('camera without permission', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, { permissions: [] });
  await pressButton(page, 'Camera');
  await expect(findButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'camera-denied');
  await captureScreen(page, 'camera-denied-landscape', IN_LANDSCAPE);
});

test('camera that is absent or fails', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_GRANTED);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Camera in use'));
  });
  await pressButton(page, 'Camera');
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'camera-failed');

  await page.evaluate(() => void (navigator.mediaDevices.enumerateDevices = async () => []));
  await pressButton(page, 'Try again');
  await expect(findText(page, 'No camera found')).toBeVisible();
  await captureScreen(page, 'camera-absent');
});

test('camera that is starting', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_GRANTED);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Camera');
  await expect(findText(page, 'Starting the camera…')).toBeVisible();
  await captureScreen(page, 'camera-starting');
});

test('photo import', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone });
  // The first photo decodes, and the second never does.
  await page.evaluate(() => {
    const decodeImage = window.createImageBitmap.bind(window);
    window.createImageBitmap = source => {
      window.createImageBitmap = () => new Promise(() => undefined);
      return decodeImage(source);
    };
  });
  const photos = ['bath-tile', 'oak-flooring', 'wall-framing'].map(name => createPhoto(name));
  await chooseFiles(page, () => pressButton(page, 'Library'), photos);
  await expect(findText(page, 'Preparing photo 2 of 3…')).toBeVisible();
  await captureScreen(page, 'photo-import');
});

test('photo editor', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone });
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto()]);
  await pressButton(page, 'Crop photo 1');
  await chooseOption(page, '4:3');
  const frame = page.getByRole('img', { name: 'Crop frame' });
  await dragAcross(frame, [0, 0], [0.1, 0.12]);
  await dragAcross(frame, [1, 1], [0.9, 0.88]);
  await captureScreen(page, 'photo-edit-landscape', IN_LANDSCAPE);
  await captureScreen(page, 'photo-edit');
  await pressButton(page, 'Size');
  await captureScreen(page, 'photo-edit-size');

  await pressButton(page, 'Mark up');
  const canvas = page.getByRole('img', { name: 'Photo to mark up' });
  await dragAcross(canvas, [0.2, 0.25], [0.42, 0.5]);
  await chooseOption(page, 'Circle');
  await dragAcross(canvas, [0.4, 0.42], [0.75, 0.8]);
  await chooseOption(page, 'Text');
  await chooseOption(page, 'Yellow');
  await dragAcross(canvas, [0.2, 0.15], [0.2, 0.15]);
  await fillField(page, 'Text on the photo', 'Re-caulk the sink');
  await captureScreen(page, 'photo-edit-text');
  await pressButton(page, 'Done');
  await captureScreen(page, 'photo-edit-markup-landscape', IN_LANDSCAPE);
  await captureScreen(page, 'photo-edit-markup');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'photo-edit-discard');
});

test('photo that the phone cannot decode', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone });
  const buffer = readFileSync('server/src/modules/images/tests/quadrants.heic');
  await chooseFiles(page, () => pressButton(page, 'Library'), [
    { name: 'IMG_2.heic', mimeType: 'image/heic', buffer },
  ]);
  await pressButton(page, 'Crop photo 1');
  await expect(findText(page, "This photo can't be edited here")).toBeVisible();
  await captureScreen(page, 'photo-edit-undecodable');
});
