import {
  chooseFiles,
  fillField,
  findButton,
  findField,
  findText,
  openProject,
  openTab,
  pressButton,
} from './support/actions';
import { createPdf, createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, stallRequests } from './support/network';
import { findBanner, openUnsentChanges, UNSUPPORTED_FILE, writePost } from './support/outbox';
import {
  chooseLabels,
  choosePostAction,
  createComment,
  findArticle,
  openFeed,
  openPost,
  sendComment,
  uploadPhotos,
} from './support/posts';
import { createStaffedProject } from './support/projects';
import { waitForStoredProject } from './support/storage';

/** Opens the feed on the team member's phone, with one post by the Pro in it. */
async function setUpPhone(createUser, openPhone) {
  const members = await createStaffedProject(createUser);
  const { project, pro, team } = members;
  const post = await pro.createPost(project, { text: 'Cabinets are set.' });
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);
  const listTexts = async collection =>
    (await pro.listItems(project, collection)).map(item => item.text);
  return { ...members, post, page, listTexts };
}

test('a cold start offline shows what the phone has seen', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const mediaIds = await uploadPhotos(pro, project, 1);
  const post = await pro.createPost(project, { text: 'Cabinets are set.', mediaIds });
  await createComment(pro, post, 'Doors go on tomorrow.');
  await pro.createTask(project, { title: 'Order the valve' });
  await pro.uploadFile(project, await createPdf('plan.pdf'));
  const page = await openFeed(openPhone, team, project);
  const photo = findArticle(page, 'Cabinets are set.').locator('img');
  await expect(photo).toHaveCount(1);
  await waitForStoredProject(page, project);

  await goOffline(page);
  await page.reload();

  await openProject(page, project.name);
  await expect(findBanner(page, "You're offline. You can keep working.")).toBeVisible();
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
  for (const [tabName, text] of [
    ['Tasks', 'Order the valve'],
    ['Docs', 'plan.pdf'],
    ['People', 'Priya Shah'],
    ['Posts', 'Cabinets are set.'],
  ]) {
    await openTab(page, tabName);
    await expect(findText(page, text)).toBeVisible();
  }
  await openPost(page, 'Cabinets are set.');
  await expect(findText(page, 'Doors go on tomorrow.')).toBeVisible();
});

test('a project that was never opened says so, and loads once online', async ({
  createUser,
  openPhone,
}) => {
  const { project, team } = await createStaffedProject(createUser);
  const page = await openPhone(team);
  await expect(findText(page, project.name)).toBeVisible();
  await goOffline(page);

  await findText(page, project.name).click();

  await expect(findText(page, 'Not on this phone yet')).toBeVisible();
  await goOnline(page);
  await expect(findText(page, 'No posts yet')).toBeVisible();
});

test('a stalled connection behaves like offline, and the post arrives once', async ({
  createUser,
  openPhone,
}) => {
  const { page, listTexts } = await setUpPhone(createUser, openPhone);
  const endStall = await stallRequests(page);

  await writePost(page, 'From the basement');

  await expect(findBanner(page, "You're offline. 1 change will send later.")).toBeVisible();
  await endStall();
  await expect(findText(page, 'Waiting to send')).toHaveCount(0);
  await expect(findBanner(page)).toHaveCount(0);
  expect(await listTexts('posts')).toEqual(['From the basement', 'Cabinets are set.']);
});

test('a refused post is edited in its editor and sent', async ({ createUser, openPhone }) => {
  const { page, pro, project, listTexts } = await setUpPhone(createUser, openPhone);
  await goOffline(page);
  await writePost(page, 'Shower tile is up.');
  await pro.request('PATCH', `/projects/${project.id}`, { archived: true });
  await goOnline(page);
  await expect(findBanner(page, "1 change wasn't sent.")).toBeVisible();
  await pro.request('PATCH', `/projects/${project.id}`, { archived: false });

  await openUnsentChanges(page);
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await pressButton(page, 'Save');

  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect(await listTexts('posts')).toEqual(['Shower tile is up.', 'Cabinets are set.']);
});

test('a refused comment keeps its text, which can be edited and resent', async ({
  createUser,
  openPhone,
}) => {
  const { page, pro, project, listTexts } = await setUpPhone(createUser, openPhone);
  const setArchived = archived => pro.request('PATCH', `/projects/${project.id}`, { archived });
  await goOffline(page);
  await openPost(page, 'Cabinets are set.');
  await sendComment(page, 'Looks good');
  await pressButton(page, 'Back');
  await setArchived(true);
  await goOnline(page);
  await expect(findBanner(page, "1 change wasn't sent.")).toBeVisible();
  await openUnsentChanges(page);
  await expect(findArticle(page, 'Looks good')).toContainText('archived');
  await setArchived(false);

  await pressButton(page, 'Edit');
  await fillField(page, 'Comment', 'Looks great');
  await pressButton(page, 'Save comment');
  await pressButton(page, 'Back');

  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect(await listTexts('comments')).toEqual(['Looks great']);
});

test('a post goes once its refused file is removed', async ({ createUser, openPhone }) => {
  const { page, listTexts } = await setUpPhone(createUser, openPhone);
  await writePost(page, 'Survey attached', { files: [UNSUPPORTED_FILE] });
  await openUnsentChanges(page);
  await expect(findText(page, 'Upload failed – retry')).toBeVisible();

  await pressButton(page, 'Remove survey.pdf');
  await pressButton(page, 'Discard');

  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect(await listTexts('posts')).toContain('Survey attached');
});

test('a waiting post is discarded only after a confirmation', async ({ createUser, openPhone }) => {
  const { page } = await setUpPhone(createUser, openPhone);
  await goOffline(page);
  await writePost(page, 'Wrong project');
  await openUnsentChanges(page);

  await pressButton(page, 'Discard new post');
  await pressButton(page, 'Cancel');
  await expect(findText(page, 'Discard this change?')).toHaveCount(0);
  await expect(findArticle(page, 'Wrong project')).toBeVisible();
  await pressButton(page, 'Discard new post');
  await pressButton(page, 'Discard');

  await expect(findText(page, 'Nothing is waiting')).toBeVisible();
});

test('an edit of a deleted post becomes a draft with its photo', async ({
  createUser,
  openPhone,
}) => {
  const { page, pro, team, project, listTexts } = await setUpPhone(createUser, openPhone);
  const post = await team.createPost(project, { text: 'Grout tomorrow.' });
  await openPost(page, 'Grout tomorrow.');
  await goOffline(page);
  await choosePostAction(page, 'Edit post');
  await fillField(page, 'Post text', 'Grout is done.');
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto('bath-tile')]);
  await expect(findButton(page, /^Remove/)).toHaveCount(1);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pro.request('DELETE', `/posts/${post.id}`);
  await goOnline(page);
  await expect(findBanner(page, "1 change wasn't sent.")).toBeVisible();
  await openUnsentChanges(page);
  const card = findArticle(page, 'Grout is done.');
  await expect(card).toContainText('This item was deleted');

  await pressButton(card, 'Save as draft');
  await pressButton(page, 'Back to work');
  await pressButton(page, 'New post');

  await expect(findField(page, 'Post text')).toHaveValue('Grout is done.');
  await chooseLabels(page, 'Bath', 'Daily log');
  await pressButton(page, 'Post');
  await expect.poll(() => listTexts('posts')).toEqual(['Grout is done.', 'Cabinets are set.']);
  expect(await pro.listItems(project, 'media')).toHaveLength(1);
});
