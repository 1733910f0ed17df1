import { fillField, findText, openProject, openTab, pressButton } from './support/actions';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { findBanner, writePost } from './support/outbox';
import { findArticle, openFeed } from './support/posts';
import { createStaffedProject } from './support/projects';
import { waitForStoredProject } from './support/storage';

async function expectWaitingWork(page) {
  await expect(findBanner(page, "You're offline. 2 changes will send later.")).toBeVisible();
  await openTab(page, 'Posts');
  await expect(findArticle(page, 'Shower tile is up.')).toContainText('Waiting to send');
  await openTab(page, 'Tasks');
  await expect(findText(page, 'Order the brass valve')).toBeVisible();
  await expect(findText(page, 'Waiting to send')).toHaveCount(1);
}

test('check 10: a post and a task edit wait offline, survive a restart, and reach another member', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: 'Order the valve' });
  const proPage = await openFeed(openPhone, pro, project);
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);

  await goOffline(page);
  await writePost(page, 'Shower tile is up.', { photos: [createPhoto('bath-tile')] });
  await openTab(page, 'Tasks');
  await findText(page, 'Order the valve').click();
  await pressButton(page, 'Edit');
  await fillField(page, 'Title', 'Order the brass valve');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expectWaitingWork(page);

  await page.reload();
  await openProject(page, project.name);
  await expectWaitingWork(page);
  expect(await pro.listItems(project, 'posts')).toEqual([]);

  await goOnline(page);
  await expect(findText(page, 'Waiting to send')).toHaveCount(0);
  await expect(findBanner(page)).toHaveCount(0);
  await expect(findArticle(proPage, 'Shower tile is up.').locator('img')).toHaveCount(1);
  await openTab(proPage, 'Tasks');
  await expect(findText(proPage, 'Order the brass valve')).toBeVisible();
  expect(await pro.listItems(project, 'posts')).toHaveLength(1);
  expect(await pro.listItems(project, 'media')).toHaveLength(1);
});
