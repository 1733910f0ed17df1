import {
  chooseFiles,
  fillField,
  findField,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { createPhoto } from './support/files';
import { expect, findArticle, openCompose, openFeed, openPost, test } from './support/posts';
import { listUploadPaths, waitForStoredDraft } from './support/storage';

async function restartApp(page, project) {
  await page.reload();
  await openProject(page, project.name);
}

async function writeDraftWithPhoto({ workspace, openPhone }) {
  const page = await openCompose(openPhone, workspace.team, workspace.project);
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto()]);
  await expect(findText(page, '1 of 10')).toBeVisible();
  await fillField(page, 'Post text', 'Cabinets are set.');
  await waitForStoredDraft(page, 'Cabinets are set.');
  return page;
}

test('a comment draft belongs to its thread, survives a restart and is cleared by sending', async ({
  workspace,
  openPhone,
}) => {
  await workspace.pro.createPost(workspace.project, { text: 'Post A' });
  await workspace.pro.createPost(workspace.project, { text: 'Post B' });
  const page = await openFeed(openPhone, workspace.team, workspace.project);
  await openPost(page, 'Post A');
  await fillField(page, 'Comment', 'Half a thought');
  await pressButton(page, 'Back');
  await openPost(page, 'Post B');
  await expect(findField(page, 'Comment')).toHaveValue('');

  await restartApp(page, workspace.project);
  await openPost(page, 'Post A');
  await expect(findField(page, 'Comment')).toHaveValue('Half a thought');

  await pressButton(page, 'Send comment');
  await expect(findArticle(page, 'Half a thought')).toBeVisible();
  await pressButton(page, 'Back');
  await openPost(page, 'Post A');
  await expect(findField(page, 'Comment')).toHaveValue('');
});

test('a post draft keeps its text, photo and labels across a restart', async ({
  workspace,
  openPhone,
}) => {
  const page = await writeDraftWithPhoto({ workspace, openPhone });
  await restartApp(page, workspace.project);
  await pressButton(page, 'New post');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Kitchen', 'Plumbing']);
  await pressButton(page, 'Post');
  await expect
    .poll(() => workspace.pro.listItems(workspace.project, 'posts'))
    .toMatchObject([{ text: 'Cabinets are set.', mediaIds: [expect.any(String)] }]);
});

test('posting clears the draft', async ({ workspace, openPhone }) => {
  const page = await writeDraftWithPhoto({ workspace, openPhone });
  await pressButton(page, 'Post');
  await pressButton(page, 'New post');
  await expect(findField(page, 'Post text')).toHaveValue('');
});

test('discarding a draft deletes its photo from the phone', async ({ workspace, openPhone }) => {
  const page = await writeDraftWithPhoto({ workspace, openPhone });
  await pressButton(page, 'Cancel');
  await pressButton(page, 'New post');
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await expect(findField(page, 'Post text')).toHaveValue('');
  await expect.poll(() => listUploadPaths(page)).toEqual([]);
});
