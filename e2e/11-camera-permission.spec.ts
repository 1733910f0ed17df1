import { chooseFiles, findButton, findText, pressButton } from './support/actions';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { CAMERA_GRANTED, openComposeInNewProject } from './support/photos';

const CAMERA_DENIED = { permissions: [] };

test('check 11: with the permission denied, the camera shows an explanation and a Settings button', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_DENIED);

  await pressButton(page, 'Camera');

  await expect(findText(page, 'Camera access is off')).toBeVisible();
  await expect(findText(page, /Allow it in Settings/)).toBeVisible();
  const dialogMessage = page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.message();
  });
  await pressButton(page, 'Settings');
  expect(await dialogMessage).toContain('site settings');
});

test('with the permission denied, the library stays usable', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_DENIED);
  await pressButton(page, 'Camera');
  await expect(findText(page, 'Camera access is off')).toBeVisible();

  await chooseFiles(page, () => pressButton(page, 'Choose from library'), [createPhoto()]);

  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
});

test('the camera starts on returning from Settings with the permission', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_DENIED);
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await pressButton(page, 'Camera');
  await expect(findText(page, 'Camera access is off')).toBeVisible();

  await setVisibility('hidden');
  await page.context().grantPermissions(['camera']);
  await setVisibility('visible');

  await expect(findButton(page, 'Take photo')).toBeEnabled();
});

test('a device without a camera says so', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_GRANTED);
  await page.evaluate(() => void (navigator.mediaDevices.enumerateDevices = async () => []));

  await pressButton(page, 'Camera');

  await expect(findText(page, 'No camera found')).toBeVisible();
});

test('a camera that did not start can be tried again', async ({ createUser, openPhone }) => {
  const { page } = await openComposeInNewProject({ createUser, openPhone }, CAMERA_GRANTED);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Camera in use'));
  });
  await pressButton(page, 'Camera');
  await expect(findText(page, "The camera didn't start")).toBeVisible();

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await pressButton(page, 'Try again');

  await expect(findButton(page, 'Take photo')).toBeEnabled();
});
