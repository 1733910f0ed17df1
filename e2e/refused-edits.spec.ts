import { chooseFiles, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { findBanner, openUnsentChanges, UNSUPPORTED_FILE } from './support/outbox';
import { choosePostAction, openFeed, openPost, sendComment } from './support/posts';
import { createStaffedProject } from './support/projects';
import { waitForStoredProject } from './support/storage';
import { chooseAudience } from './support/tasks';

test('a comment waits while the edit that hid its post is refused', async ({
  createUser,
  openPhone,
}) => {
  const { project, team, client } = await createStaffedProject(createUser);
  await team.createPost(project, { text: 'Framing is done.' });
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);
  await goOffline(page);
  await openPost(page, 'Framing is done.');
  await choosePostAction(page, 'Edit post');
  await chooseFiles(page, () => pressButton(page, 'File'), [UNSUPPORTED_FILE]);
  await expect(findText(page, UNSUPPORTED_FILE.name)).toBeVisible();
  await chooseAudience(page, 'Team only');
  await pressButton(page, 'Save');
  await sendComment(page, 'Our margin is thin.');
  await pressButton(page, 'Back');

  await goOnline(page);
  await expect(findBanner(page, /1 change wasn't sent/)).toBeVisible();
  await openUnsentChanges(page);

  await expect(findText(page, /This waits until you resolve/)).toBeVisible();
  expect(await client.listItems(project, 'comments')).toEqual([]);
});
