import { chooseOption, findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  CAMERA_GRANTED,
  configureFakeCamera,
  createPattern,
  getCornerColors,
  LANDSCAPE_VIEWPORT,
  openComposeInNewProject,
  postPhotos,
  UPRIGHT_CORNERS,
} from './support/photos';

configureFakeCamera(test, 'pattern', () => createPattern(1600, 1200));

const ROTATED_CORNERS = ['blue', 'red', 'yellow', 'lime'];

async function openCamera(fixtures, contextOptions = {}) {
  const compose = await openComposeInNewProject(fixtures, { ...CAMERA_GRANTED, ...contextOptions });
  await pressButton(compose.page, 'Camera');
  return compose;
}

test('check 9: a landscape shot with grid and flash, cropped to 4:3 and rotated, is attached as landscape 4:3', async ({
  createUser,
  openPhone,
}) => {
  const compose = await openCamera({ createUser, openPhone });
  const { page } = compose;
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await page.getByRole('switch', { name: 'Grid' }).click();
  await pressButton(page, 'Flash: off');
  await expect(page.getByTestId('thirds-grid')).toBeVisible();
  await expect(findButton(page, 'Flash: on')).toBeVisible();

  await pressButton(page, 'Take photo');
  await chooseOption(page, '4:3');
  await pressButton(page, 'Rotate');
  await expect(findText(page, '1,200 × 900')).toBeVisible();
  await pressButton(page, 'Use photo');

  const [photo] = await postPhotos(compose);
  expect(photo).toMatchObject({ width: 1200, height: 900, media: { width: 1200, height: 900 } });
  expect(await getCornerColors(photo.bytes)).toEqual(ROTATED_CORNERS);
});

test('the flash cycles through off, on and auto', async ({ createUser, openPhone }) => {
  const { page } = await openCamera({ createUser, openPhone });

  for (const mode of ['off', 'on', 'auto']) await pressButton(page, `Flash: ${mode}`);

  await expect(findButton(page, 'Flash: off')).toBeVisible();
});

test('the front camera takes a mirrored portrait photo', async ({ createUser, openPhone }) => {
  const compose = await openCamera({ createUser, openPhone });

  await pressButton(compose.page, 'Switch to front camera');
  await pressButton(compose.page, 'Take photo');
  await pressButton(compose.page, 'Use photo');

  const [photo] = await postPhotos(compose);
  expect(photo).toMatchObject({ width: 900, height: 1200 });
  expect(await getCornerColors(photo.bytes)).toEqual(['lime', 'red', 'yellow', 'blue']);
});

test('each shot of a series keeps its own edit across further shots', async ({
  createUser,
  openPhone,
}) => {
  const compose = await openCamera({ createUser, openPhone });
  const { page } = compose;
  await chooseOption(page, 'Several');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Next: review 2 photos');
  await chooseOption(page, 'Photo 2');
  await expect(findText(page, '900 × 1,200')).toBeVisible();
  await pressButton(page, 'Rotate');

  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Next: review 3 photos');
  await pressButton(page, 'Use 3 photos');

  const photos = await postPhotos(compose, 3);
  expect(await Promise.all(photos.map(photo => getCornerColors(photo.bytes)))).toEqual([
    UPRIGHT_CORNERS,
    ROTATED_CORNERS,
    UPRIGHT_CORNERS,
  ]);
});

test('Retake replaces the shot', async ({ createUser, openPhone }) => {
  const compose = await openCamera({ createUser, openPhone });

  for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo'])
    await pressButton(compose.page, name);

  expect(await postPhotos(compose)).toHaveLength(1);
});

test('closing the camera asks before it discards shots', async ({ createUser, openPhone }) => {
  const { page } = await openCamera({ createUser, openPhone });
  await chooseOption(page, 'Several');
  await pressButton(page, 'Take photo');
  await expect(findText(page, '1 of 10')).toBeVisible();

  await pressButton(page, 'Close camera');
  await pressButton(page, 'Discard');

  await expect(findButton(page, 'Post')).toBeVisible();
  await expect(findButton(page, 'Remove photo 1')).toHaveCount(0);
});

test('a failed capture is reported and the next one works', async ({ createUser, openPhone }) => {
  const { page } = await openCamera({ createUser, openPhone });
  await page.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    OffscreenCanvas.prototype.convertToBlob = () => {
      OffscreenCanvas.prototype.convertToBlob = convertToBlob;
      return Promise.reject(new Error('Encoding failed'));
    };
  });

  await pressButton(page, 'Take photo');
  await expect(findText(page, "The photo wasn't taken. Please try again.")).toBeVisible();
  await pressButton(page, 'Take photo');

  await expect(findButton(page, 'Use photo')).toBeEnabled();
});

test('a photo is taken and edited offline', async ({ createUser, openPhone }) => {
  const { page } = await openCamera({ createUser, openPhone });
  await page.context().setOffline(true);

  await pressButton(page, 'Take photo');
  await chooseOption(page, '1:1');
  await pressButton(page, 'Use photo');

  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
});
