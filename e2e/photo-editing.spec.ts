import { readFileSync } from 'node:fs';
import {
  chooseFiles,
  chooseOption,
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { requireServerPackage } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createOrientedPhoto,
  createPattern,
  dragAcross,
  getColors,
  getCornerColors,
  openComposeInNewProject,
  postPhotos,
  toJpegFile,
  UPRIGHT_CORNERS,
} from './support/photos';

const sharp = requireServerPackage('sharp');
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

async function attachPhotos(fixtures, files) {
  const compose = await openComposeInNewProject(fixtures);
  await chooseFiles(compose.page, () => pressButton(compose.page, 'Library'), files);
  return compose;
}

async function openEditor(fixtures, image) {
  const compose = await attachPhotos(fixtures, [await toJpegFile(image)]);
  await pressButton(compose.page, 'Crop photo 1');
  await findCropFrame(compose.page).waitFor();
  return compose;
}

async function openMarkup(fixtures) {
  const blackImage = sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'black' },
  });
  const compose = await openEditor(fixtures, blackImage);
  await pressButton(compose.page, 'Mark up');
  return { ...compose, canvas: compose.page.getByRole('img', { name: 'Photo to mark up' }) };
}

function findCropFrame(page) {
  return page.getByRole('img', { name: 'Crop frame' });
}

async function saveAndPost(compose) {
  await pressButton(compose.page, 'Use photo');
  return (await postPhotos(compose))[0];
}

test.describe('a library photo', () => {
  test('is upright in the editor and when stored, for every EXIF orientation', async ({
    createUser,
    openPhone,
  }) => {
    const files = await Promise.all(
      ORIENTATIONS.map(value => createOrientedPhoto(value, 600, 400)),
    );
    const compose = await attachPhotos({ createUser, openPhone }, files);
    const { page } = compose;

    for (const photoNumber of ORIENTATIONS) {
      await pressButton(page, `Crop photo ${photoNumber}`);
      await expect(findText(page, '600 × 400')).toBeVisible();
      await expect
        .poll(async () => getCornerColors(await findCropFrame(page).screenshot()))
        .toEqual(UPRIGHT_CORNERS);
      await pressButton(page, 'Cancel');
    }

    for (const photo of await postPhotos(compose, ORIENTATIONS.length)) {
      expect(photo.media).toMatchObject({ width: 600, height: 400 });
      expect(await getCornerColors(photo.bytes)).toEqual(UPRIGHT_CORNERS);
    }
  });

  test('is limited to 2,048 pixels by default', async ({ createUser, openPhone }) => {
    const file = await toJpegFile(createPattern(3200, 2400));

    const [photo] = await postPhotos(await attachPhotos({ createUser, openPhone }, [file]));

    expect(photo).toMatchObject({ width: 2048, height: 1536 });
  });

  test('can return to its original size after an edit and a restart', async ({
    createUser,
    openPhone,
  }) => {
    const compose = await openEditor({ createUser, openPhone }, createPattern(3200, 2400));
    const { page, project } = compose;
    await pressButton(page, 'Size');
    await chooseOption(page, '1,024');
    await pressButton(page, 'Use photo');
    await pressButton(page, 'Crop photo 1');
    await expect(findText(page, '1,024 × 768')).toBeVisible();
    await page.reload();
    await openProject(page, project.name);
    await pressButton(page, 'New post');

    await pressButton(page, 'Crop photo 1');
    await pressButton(page, 'Size');
    await chooseOption(page, 'Original');

    expect(await saveAndPost(compose)).toMatchObject({ width: 3200, height: 2400 });
  });

  test('with JPEG bytes and the name IMG_1.HEIC is a JPEG photo', async ({
    createUser,
    openPhone,
  }) => {
    const file = {
      ...(await toJpegFile(createPattern(600, 400), 'IMG_1.HEIC')),
      mimeType: 'image/heic',
    };

    const [{ media }] = await postPhotos(await attachPhotos({ createUser, openPhone }, [file]));

    expect(media).toMatchObject({ fileName: 'IMG_1.jpg', mime: 'image/jpeg', kind: 'photo' });
  });

  test('that the phone cannot decode is converted by the server', async ({
    createUser,
    openPhone,
  }) => {
    const buffer = readFileSync('server/src/modules/images/tests/quadrants.heic');
    const file = { name: 'IMG_2.heic', mimeType: 'image/heic', buffer };
    const compose = await attachPhotos({ createUser, openPhone }, [file]);
    await pressButton(compose.page, 'Crop photo 1');
    await expect(findText(compose.page, "This photo can't be edited here")).toBeVisible();

    expect(await saveAndPost(compose)).toMatchObject({ format: 'jpeg', width: 120, height: 80 });
  });
});

test.describe('cropping', () => {
  test('dragging a corner stores what the frame shows', async ({ createUser, openPhone }) => {
    const compose = await openEditor({ createUser, openPhone }, createPattern(1600, 1200));

    await dragAcross(findCropFrame(compose.page), [0, 0], [0.55, 0.25]);

    const dimensions = await findText(compose.page, /^\d+ × \d+$/).textContent();
    const photo = await saveAndPost(compose);
    expect(`${photo.width} × ${photo.height}`).toBe(dimensions);
    expect(await getCornerColors(photo.bytes)).toEqual(['lime', 'lime', 'yellow', 'yellow']);
  });

  test('dragging inside the frame moves it', async ({ createUser, openPhone }) => {
    const compose = await openEditor({ createUser, openPhone }, createPattern(1600, 1200));
    await chooseOption(compose.page, '16:9');
    await compose.page.getByRole('switch', { name: 'Portrait' }).click();

    await dragAcross(findCropFrame(compose.page), [0.5, 0.5], [-0.5, 0.5]);

    const photo = await saveAndPost(compose);
    expect(photo).toMatchObject({ width: 675, height: 1200 });
    expect(await getCornerColors(photo.bytes)).toEqual(['red', 'red', 'blue', 'blue']);
  });

  test('Reset restores the whole picture', async ({ createUser, openPhone }) => {
    const { page } = await openEditor({ createUser, openPhone }, createPattern(1600, 1200));
    await chooseOption(page, '1:1');
    await pressButton(page, 'Rotate');

    await pressButton(page, 'Reset');

    await expect(findText(page, '1,600 × 1,200')).toBeVisible();
    await expect(findButton(page, 'Reset')).toHaveCount(0);
  });

  test('Cancel asks first and keeps the photo as it was', async ({ createUser, openPhone }) => {
    const compose = await openEditor({ createUser, openPhone }, createPattern(1600, 1200));
    await chooseOption(compose.page, '1:1');

    await pressButton(compose.page, 'Cancel');
    await pressButton(compose.page, 'Discard');

    expect(await postPhotos(compose)).toMatchObject([{ width: 1600, height: 1200 }]);
  });
});

test.describe('markup', () => {
  test('an arrow, a circle and a pen stroke are flattened in their colours', async ({
    createUser,
    openPhone,
  }) => {
    const { canvas, ...compose } = await openMarkup({ createUser, openPhone });
    await dragAcross(canvas, [0.1, 0.1], [0.9, 0.1]);
    await chooseOption(compose.page, 'Circle');
    await chooseOption(compose.page, 'Yellow');
    await dragAcross(canvas, [0.3, 0.3], [0.7, 0.7]);
    await chooseOption(compose.page, 'Pen');
    await chooseOption(compose.page, 'White');
    await dragAcross(canvas, [0.1, 0.9], [0.9, 0.9]);

    const { bytes } = await saveAndPost(compose);

    const points = [0.1, 0.3, 0.5, 0.9].map(y => [0.5, y]);
    expect(await getColors(bytes, points)).toEqual(['red', 'yellow', 'black', 'white']);
  });

  test('text is flattened where it was placed', async ({ createUser, openPhone }) => {
    const { canvas, ...compose } = await openMarkup({ createUser, openPhone });
    await chooseOption(compose.page, 'Text');
    await dragAcross(canvas, [0.5, 0.25], [0.5, 0.25]);
    await fillField(compose.page, 'Text on the photo', 'Fix this gap');
    await pressButton(compose.page, 'Done');

    const { bytes } = await saveAndPost(compose);

    const getRowColors = y =>
      getColors(
        bytes,
        Array.from({ length: 100 }, (_, x) => [x / 100, y]),
      );
    expect(await getRowColors(0.25)).toContain('red');
    expect(await getRowColors(0.75)).not.toContain('red');
  });

  test("the toast after Reset leaves the editor's options uncovered", async ({
    createUser,
    openPhone,
  }) => {
    const { page, canvas } = await openMarkup({ createUser, openPhone });
    await dragAcross(canvas, [0.2, 0.2], [0.6, 0.6]);
    await pressButton(page, 'Crop');
    await pressButton(page, 'Reset');

    const toast = page.getByRole('status').filter({ hasText: 'Edits and markup removed' });
    const options = await page.getByRole('group', { name: 'Crop shape' }).boundingBox();
    const { y, height } = await toast.boundingBox();

    expect(y + height).toBeLessThan(options.y);
  });

  test('Undo removes only the last mark', async ({ createUser, openPhone }) => {
    const { canvas, ...compose } = await openMarkup({ createUser, openPhone });
    await dragAcross(canvas, [0.1, 0.2], [0.9, 0.2]);
    await dragAcross(canvas, [0.1, 0.8], [0.9, 0.8]);

    await pressButton(compose.page, 'Undo');

    const { bytes } = await saveAndPost(compose);
    expect(
      await getColors(bytes, [
        [0.5, 0.2],
        [0.5, 0.8],
      ]),
    ).toEqual(['red', 'black']);
  });

  test('a mark turns with the picture', async ({ createUser, openPhone }) => {
    const { canvas, ...compose } = await openMarkup({ createUser, openPhone });
    await dragAcross(canvas, [0.1, 0.2], [0.9, 0.2]);

    await pressButton(compose.page, 'Rotate');

    const { bytes } = await saveAndPost(compose);
    expect(
      await getColors(bytes, [
        [0.8, 0.5],
        [0.5, 0.2],
      ]),
    ).toEqual(['red', 'black']);
  });
});
