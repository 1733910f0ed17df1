import { expectSignInScreen, openAccountRow } from './support/accounts';
import { fillField, findButton, findText, openProject, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import {
  findInboxItem,
  listSystemNotifications,
  openInbox,
  recordSystemNotifications,
  signInWithPush,
} from './support/notifications';
import { writePost } from './support/outbox';
import { chooseLabels, createPhotos, openFeed } from './support/posts';
import { createStaffedProject } from './support/projects';
import { waitForStoredProject } from './support/storage';

/** A team member writes a post offline and asks to sign out. */
async function requestSignOutWithUnsentPost({ createUser, openPhone }) {
  const staffedProject = await createStaffedProject(createUser);
  const page = await openPhone();
  await recordSystemNotifications(page);
  await signInWithPush(page, staffedProject.team);
  await openProject(page, staffedProject.project.name);
  await pressButton(page, 'New post');
  await goOffline(page);
  await fillField(page, 'Post text', 'Tile is up');
  await chooseLabels(page, 'Bath', 'Daily log');
  await pressButton(page, 'Post');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  await pressButton(page, 'Back');
  await openAccountRow(page, 'Sign out');
  await expect(findText(page, '1 change not sent yet')).toBeVisible();
  return { page, ...staffedProject };
}

async function confirmSignOutAndReconnect(page) {
  await pressButton(page, 'Sign out anyway');
  await expectSignInScreen(page);
  const revocation = page.waitForResponse('**/auth/logout');
  await goOnline(page);
  await revocation;
}

test('cancelling the question about unsent work stays signed in', async ({
  createUser,
  openPhone,
}) => {
  const { page, team } = await requestSignOutWithUnsentPost({ createUser, openPhone });

  await pressButton(page, 'Cancel');

  await expect(findButton(page, 'Sign out anyway')).toBeHidden();
  await expect(findText(page, team.email)).toBeVisible();
});

test("unsent work is sent at its author's next sign-in", async ({ createUser, openPhone }) => {
  const { page, project, pro, team } = await requestSignOutWithUnsentPost({
    createUser,
    openPhone,
  });
  await confirmSignOutAndReconnect(page);

  await signInWithPush(page, team);

  await expect
    .poll(() => pro.listItems(project, 'posts'))
    .toMatchObject([{ text: 'Tile is up', authorId: team.id }]);
});

test("after A signs out offline, B gets none of A's data or notifications", async ({
  createUser,
  openPhone,
}) => {
  const { page, project, pro, team } = await requestSignOutWithUnsentPost({
    createUser,
    openPhone,
  });
  await confirmSignOutAndReconnect(page);
  const nextUser = await createUser('Sam Lee');
  const nextProject = await pro.createProject('Birch Court Deck');
  await pro.addMember(nextProject, nextUser, 'team');
  await signInWithPush(page, nextUser);

  await pro.createTask(project, { title: 'Grout the shower', assigneeId: team.id });
  await pro.createTask(nextProject, { title: 'Stain the deck', assigneeId: nextUser.id });

  await expect(findButton(page, /Birch Court Deck/).first()).toBeVisible();
  await expect(findText(page, /Oak St Remodel/)).toHaveCount(0);
  await openInbox(page);
  await expect(findInboxItem(page, 'Stain the deck').first()).toBeVisible();
  await expect(findText(page, /Grout the shower/)).toHaveCount(0);
  expect(JSON.stringify(await listSystemNotifications(page))).not.toContain('Grout the shower');
  expect(await pro.listItems(project, 'posts')).toEqual([]);
});

test('the warning counts a post and its photos as one change', async ({
  createUser,
  openPhone,
}) => {
  const { project, team } = await createStaffedProject(createUser);
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);
  await goOffline(page);
  await writePost(page, 'Tile is up', { photos: createPhotos(2) });
  await pressButton(page, 'Back');

  await openAccountRow(page, 'Sign out');

  await expect(findText(page, '1 change not sent yet')).toBeVisible();
});
