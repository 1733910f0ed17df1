import {
  chooseFiles,
  fillField,
  findButton,
  findField,
  findText,
  openProject,
  pressButton,
} from '../support/actions';
import { SERVER_HEADERS } from '../../dev/testing/serverReplies';
import { createPdf, createPhoto } from '../support/files';
import { goOffline, goOnline } from '../support/network';
import {
  chooseLabels,
  choosePostAction,
  createComment,
  openFeed,
  openPost,
  sendComment,
  uploadPhotos,
} from '../support/posts';
import { createStaffedProject } from '../support/projects';
import { captureScreen, demoUsers, expect, test } from './capture';
import { captureSheet } from './sheets';

async function openDemoFeed(openPhone, user) {
  const page = await openPhone(user);
  await openProject(page, 'Oak St Remodel');
  await expect(findButton(page, 'Open photo 1 of 3').locator('img')).toBeAttached();
  return page;
}

test('feed and filter', async ({ openPhone }) => {
  const page = await openDemoFeed(openPhone, demoUsers.dana);
  await captureScreen(page, 'posts-feed');
  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Exterior' }).click();
  await page.getByRole('checkbox', { name: 'Paint' }).click();
  await captureScreen(page, 'posts-filter');
  await pressButton(page, /^Show \d+ posts?$/);
  await captureScreen(page, 'posts-no-match');
});

test('thread', async ({ openPhone }) => {
  const page = await openDemoFeed(openPhone, demoUsers.dana);
  await openPost(page, 'Cabinets are set');
  await captureScreen(page, 'post-detail');
  await fillField(page, 'Comment', 'Thanks @');
  await captureScreen(page, 'post-mention');
  await pressButton(page, 'Post actions');
  await captureSheet(page, 'post-actions');
  await choosePostAction(page, 'Delete post');
  await expect(findText(page, 'Delete this post?')).toBeVisible();
  await captureSheet(page, 'post-delete-confirmation');
  await fillField(page, 'Comment', 'The grout needs a day to cure. '.repeat(70));
  await captureScreen(page, 'comment-too-long');
  await choosePostAction(page, 'Edit post');
  await captureScreen(page, 'compose-edit');
});

test('team-only thread with an attachment in the composer', async ({ openPhone }) => {
  const page = await openDemoFeed(openPhone, demoUsers.marco);
  await openPost(page, 'Rough-in passed');
  await fillField(page, 'Comment', 'Here is the wall before we close it up on Thursday morning.');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'comment-attach');
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto('wall-framing')]);
  await expect(findText(page, '1 of 10')).toBeVisible();
  await captureScreen(page, 'post-team-only');
});

test('gallery', async ({ openPhone }) => {
  const page = await openDemoFeed(openPhone, demoUsers.priya);
  await pressButton(page, 'Open photo 1 of 3');
  await captureScreen(page, 'gallery');
  await captureScreen(page, 'gallery-landscape', { isLandscape: true });
});

test('compose', async ({ openPhone }) => {
  const page = await openDemoFeed(openPhone, demoUsers.marco);
  await pressButton(page, 'New post');
  await captureScreen(page, 'compose-empty');
  await pressButton(page, 'Change audience');
  await captureSheet(page, 'compose-audience');
  await fillField(page, 'Post text', '@');
  await captureScreen(page, 'compose-mention');
  await fillField(
    page,
    'Post text',
    'Shower tile is up and the niche is set. Grout goes in tomorrow morning.',
  );
  await chooseFiles(page, () => pressButton(page, 'Library'), [
    createPhoto('bath-tile'),
    createPhoto('plumbing-rough-in'),
  ]);
  await expect(findText(page, '2 of 10')).toBeVisible();
  await chooseLabels(page, 'Bath');
  await findField(page, 'Post text').blur();
  await captureScreen(page, 'compose');
  await pressButton(page, 'From Docs');
  await captureScreen(page, 'compose-from-docs');
  await page.getByRole('checkbox', { name: /Plumber quote/ }).click();
  await pressButton(page, 'Attach 1');
  await page.reload();
  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'New post');
  await captureScreen(page, 'compose-draft');
});

test('empty feed, refused post and unsent post', async ({ createUser, openPhone }) => {
  const { project, team } = await createStaffedProject(createUser);
  const page = await openFeed(openPhone, team, project);
  await expect(findText(page, 'No posts yet')).toBeVisible();
  await captureScreen(page, 'posts-empty');
  await pressButton(page, 'New post');
  await pressButton(page, 'Post');
  await captureScreen(page, 'compose-errors');

  await page.context().setOffline(true);
  await fillField(page, 'Post text', 'Shower tile is up and the niche is set.');
  await chooseFiles(page, () => pressButton(page, 'Library'), [
    createPhoto('bath-tile'),
    createPhoto('plumbing-rough-in'),
  ]);
  await expect(findText(page, '2 of 10')).toBeVisible();
  await chooseLabels(page, 'Bath', 'Plumbing');
  await pressButton(page, 'Post');
  await captureScreen(page, 'posts-waiting');
  await openPost(page, 'Shower tile');
  await sendComment(page, 'Grout goes in tomorrow.');
  await captureScreen(page, 'post-waiting');
});

test('long content, editing and deletion', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const author = await createUser('Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz');
  await pro.addMember(project, author, 'team');
  const plan = await pro.uploadFile(project, await createPdf('Deck framing plan, revision C.pdf'));
  const quote = await pro.uploadFile(project, await createPdf('Quote.pdf'));
  const post = await author.createPost(project, {
    text: `Week 6 is at https://example.com/log. ${'Framing passed and the deck joists are hung. '.repeat(12)}`,
    mediaIds: [...(await uploadPhotos(author, project, 10)), plan.id, quote.id],
    visibility: 'team',
  });
  await pro.request('DELETE', `/media/${quote.id}`);
  await createComment(author, post, 'The inspector comes back on Friday.');
  const page = await openFeed(openPhone, author, project);
  await expect(findText(page, 'File no longer available')).toBeVisible();
  await captureScreen(page, 'posts-long');

  await openPost(page, 'Week 6');
  await fillField(page, 'Comment', 'I will be there at 9.');
  await pressButton(page, /^Actions for the comment/);
  await pressButton(page, 'Edit comment');
  await captureScreen(page, 'comment-edit');
  await choosePostAction(page, 'Edit post');
  await expect(findField(page, 'Post text')).toBeVisible();
  await pro.request('DELETE', `/posts/${post.id}`);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'compose-deleted');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'post-deleted');
});

test('refused post and archived thread', async ({ createUser, openPhone }) => {
  const { project, pro, team, client } = await createStaffedProject(createUser);
  const post = await pro.createPost(project, { text: 'Final walk-through is done.' });
  await createComment(client, post, 'Thank you all. It looks wonderful.');
  const page = await openFeed(openPhone, team, project);
  await expect(findText(page, post.text)).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'New post');
  await fillField(page, 'Post text', '@Priya Shah the keys are on the island.');
  await chooseLabels(page, 'Kitchen', 'Daily log');
  await pressButton(page, 'Post');
  await pro.request('DELETE', `/projects/${project.id}/members/${client.id}`);
  await goOnline(page);
  await expect(findText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'posts-refused');
  await openPost(page, 'the keys');
  await captureScreen(page, 'post-refused');
  await pressButton(page, 'Back');
  await openPost(page, post.text);
  await pro.request('PATCH', `/projects/${project.id}`, { archived: true });
  await expect(findText(page, /comments are closed/)).toBeVisible();
  await captureScreen(page, 'post-archived');
});

test('running and failed upload', async ({ createUser, openPhone }) => {
  const { project, team } = await createStaffedProject(createUser);
  const page = await openFeed(openPhone, team, project);
  const stalledRoutes = [];
  await page.route('**/media', route => stalledRoutes.push(route));
  await pressButton(page, 'New post');
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto('bath-tile')]);
  await expect(findText(page, '1 of 10')).toBeVisible();
  await chooseLabels(page, 'Bath', 'Plumbing');
  await pressButton(page, 'Post');
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await captureScreen(page, 'posts-uploading');
  await stalledRoutes[0].fulfill({ headers: SERVER_HEADERS, status: 400 });
  await expect(findButton(page, 'Upload failed – retry')).toBeVisible();
  await captureScreen(page, 'posts-upload-failed');
});
