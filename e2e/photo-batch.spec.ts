import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { CAMERA_GRANTED, configureFakeCamera, createPattern } from './support/photos';
import { waitForStoredDraft } from './support/storage';

configureFakeCamera(test, 'batch', () => createPattern(320, 240));

async function openNewProject({ createUser, openPhone }) {
  const user = await createUser('Marco Ortiz');
  const project = await user.createProject();
  const page = await openPhone(user, CAMERA_GRANTED);
  await openProject(page, project.name);
  return { user, project, page };
}

test('25 photos take at most 30 taps, and arrive as three labelled posts', async ({
  createUser,
  openPhone,
}) => {
  const { user, project, page } = await openNewProject({ createUser, openPhone });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });

  await pressButton(page, 'Shoot photos');
  for (let shotCount = 0; shotCount < 25; shotCount++) await pressButton(page, 'Take photo');
  await pressButton(page, 'Next: review 25 photos');
  await chooseOption(page, 'Kitchen');
  await chooseOption(page, 'Plumbing');
  await pressButton(page, 'Post 25 photos');

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(30);
  const labels = {
    roomId: project.rooms.find(room => room.name === 'Kitchen').id,
    categoryId: project.categories.find(category => category.name === 'Plumbing').id,
  };
  await expect
    .poll(() => user.listItems(project, 'media'), { timeout: 30_000 })
    .toMatchObject(Array(25).fill(labels));
  const posts = await user.listItems(project, 'posts');
  expect(posts.map(post => post.mediaIds.length)).toEqual([5, 10, 10]);
  await expect(findButton(page, 'Shoot photos')).toBeVisible();
});

test('a batch survives a restart with its caption and its capture time', async ({
  createUser,
  openPhone,
}) => {
  const { user, project, page } = await openNewProject({ createUser, openPhone });
  await pressButton(page, 'Shoot photos');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Next: review 1 photo');
  await chooseOption(page, 'Bath');
  await chooseOption(page, 'Plumbing');
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Add a caption');
  await fillField(page, 'What does the photo show?', 'Mixing valve');
  await pressButton(page, 'Save');
  await waitForStoredDraft(page, 'Mixing valve');
  const restartedAt = new Date().toISOString();

  await page.reload();
  await openProject(page, project.name);
  await pressButton(page, 'Shoot photos, 1 photo to post');
  await pressButton(page, 'Next: review 1 photo');
  await expect(findText(page, 'Mixing valve')).toBeVisible();
  await pressButton(page, 'Post 1 photo');

  await expect
    .poll(() => user.listItems(project, 'media'))
    .toMatchObject([{ caption: 'Mixing valve' }]);
  const [{ takenAt }] = await user.listItems(project, 'media');
  expect(Date.parse(takenAt)).toBeLessThan(Date.parse(restartedAt));
});
