import { expect } from '@playwright/test';
import { chooseFiles, fillField, findButton, findText, pressButton } from './actions';
import { chooseLabels } from './posts';

export function findBanner(page, text = /You're offline|n't sent/) {
  return findButton(page, text);
}

export async function openUnsentChanges(page) {
  await findBanner(page).click();
  await expect(page.getByRole('heading', { name: 'Unsent changes' })).toBeVisible();
}

/** Writes a post from the feed. `files` are `{ name, mimeType, buffer }`. */
export async function writePost(
  page,
  text,
  { photos = [], files = [], labels = ['Bath', 'Daily log'] } = {},
) {
  await pressButton(page, 'New post');
  await fillField(page, 'Post text', text);
  if (photos.length > 0) {
    await chooseFiles(page, () => pressButton(page, 'Library'), photos);
    await expect(findButton(page, /^Remove/)).toHaveCount(photos.length);
  }
  if (files.length > 0) {
    await chooseFiles(page, () => pressButton(page, 'File'), files);
    await expect(findText(page, files[0].name)).toBeVisible();
  }
  await chooseLabels(page, ...labels);
  await pressButton(page, 'Post');
  await expect(findButton(page, 'New post')).toBeVisible();
}

/** Waits until the project's lists are stored, so that the phone can lose its network. */
export async function waitForStoredProject(page, project) {
  const countManifests = projectId =>
    new Promise(resolve => {
      indexedDB.open('kingpost-storage').onsuccess = ({ target: { result: database } }) => {
        const request = database.transaction('entries').objectStore('entries').getAllKeys();
        const pattern = new RegExp(`${projectId}/\\w+/manifest$`);
        request.onsuccess = () => resolve(request.result.filter(key => pattern.test(key)).length);
      };
    });
  await expect.poll(() => page.evaluate(countManifests, project.id)).toBe(4);
}

export const UNSUPPORTED_FILE = {
  name: 'survey.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from([0, 1, 2, 3]),
};
