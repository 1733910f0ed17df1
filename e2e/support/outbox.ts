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

export const UNSUPPORTED_FILE = {
  name: 'survey.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from([0, 1, 2, 3]),
};
