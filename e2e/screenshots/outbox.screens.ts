import { openTab, pressButton } from '../support/actions';
import { createPhoto } from '../support/files';
import { goOffline, goOnline } from '../support/network';
import { findBanner, openUnsentChanges, UNSUPPORTED_FILE, writePost } from '../support/outbox';
import { openFeed, openPost, sendComment } from '../support/posts';
import { createStaffedProject } from '../support/projects';
import { waitForStoredProject } from '../support/storage';
import { captureScreen, expect, test } from './capture';
import { captureWhenVisible } from './captureWhenVisible';

test('offline and unsent changes', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const post = await pro.createPost(project, { text: 'Cabinets are set.' });
  await pro.createTask(project, { title: 'Seal the shower niche' });
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);

  await goOffline(page);
  await openUnsentChanges(page);
  await captureScreen(page, 'unsent-empty');
  await pressButton(page, 'Back');
  await writePost(page, 'Shower tile is up and the niche is set. Grout goes in tomorrow morning.', {
    photos: [createPhoto('bath-tile'), createPhoto('plumbing-rough-in')],
  });
  await openTab(page, 'Tasks');
  await page.getByRole('checkbox', { name: 'Seal the shower niche' }).click();
  await openTab(page, 'Posts');
  await captureScreen(page, 'offline-banner');
  await openUnsentChanges(page);
  await captureScreen(page, 'unsent-waiting');
  await pressButton(page, 'Discard new post');
  await captureScreen(page, 'unsent-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.getByText('Cabinets are set.').scrollIntoViewIfNeeded();
  await openPost(page, 'Cabinets are set.');
  await sendComment(page, 'The corner unit is 3 mm out of level. I can shim it on Friday.');
  await pressButton(page, 'Back');
  await writePost(page, 'The survey for the back fence.', { files: [UNSUPPORTED_FILE] });
  await pro.request('DELETE', `/posts/${post.id}`);
  await goOnline(page);
  await expect(findBanner(page, "2 changes weren't sent.")).toBeVisible();
  await captureScreen(page, 'failed-banner');
  await openUnsentChanges(page);
  await captureScreen(page, 'unsent-failed');

  await pro.request('PATCH', `/projects/${project.id}`, { archived: true });
  await expect(page.getByRole('article').getByText('Save as draft')).toHaveCount(0);
  await captureScreen(page, 'unsent-archived');
});

test('a review and a removal', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const post = await pro.createPost(project, { text: 'The tile quote is in.', visibility: 'team' });
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);
  await goOffline(page);
  await openPost(page, 'The tile quote is in.');
  await sendComment(page, 'We can get 10% off if we order by Friday.');
  await pressButton(page, 'Back');
  await writePost(page, 'The survey for the back fence.', { files: [UNSUPPORTED_FILE] });
  await pro.request('PATCH', `/posts/${post.id}`, { visibility: 'everyone' });
  await goOnline(page);
  await expect(findBanner(page, "2 changes weren't sent.")).toBeVisible();
  await openUnsentChanges(page);
  await captureScreen(page, 'unsent-review');

  await pro.request('DELETE', `/projects/${project.id}/members/${team.id}`);
  await expect(page.getByText(/no longer a member of/).first()).toBeVisible();
  await captureScreen(page, 'unsent-removed');
});

test('everything sent', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Sam Lee'));
  await goOffline(page);
  await openUnsentChanges(page);
  await goOnline(page);
  await captureWhenVisible(page, 'Everything is sent', 'unsent-sent');
});

test('a running upload', async ({ createUser, openPhone }) => {
  const { project, team } = await createStaffedProject(createUser);
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);
  await goOffline(page);
  await writePost(page, 'Shower tile is up.', { photos: [createPhoto('bath-tile')] });
  await openUnsentChanges(page);
  await page.route('**/media', () => {});
  await goOnline(page);
  await page.getByRole('progressbar', { name: /^Uploading/ }).waitFor();
  await captureScreen(page, 'unsent-uploading');
});
