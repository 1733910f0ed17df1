import { findButton, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openAppLink } from './support/invites';
import { goOffline, goOnline, stallRequests } from './support/network';
import {
  fetchInbox,
  findInboxItem,
  findInboxTab,
  findUnreadItems,
  openInbox,
  setUpMentions,
} from './support/notifications';

async function fetchUnreadCount(user) {
  return (await fetchInbox(user)).unreadCount;
}

test('a mention arrives live and opens its post', async ({ createUser, openPhone }) => {
  const { crew, mentionCrew } = await setUpMentions(createUser);
  const page = await openPhone(crew);
  await openInbox(page);
  await expect(findText(page, "You're all caught up")).toBeVisible();

  await mentionCrew('Drywall arrives at 8.');
  await findInboxItem(page, 'Dana Reyes mentioned you: “Drywall arrives at 8.”').click();

  await expect(findText(page, 'Drywall arrives at 8.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findInboxItem(page, /^Dana Reyes mentioned you/)).toBeVisible();
  await expect(findInboxTab(page)).not.toContainText('1');
});

test('deleting a post before its mention is read clears the badge', async ({
  createUser,
  openPhone,
}) => {
  const { pro, crew, mentionCrew } = await setUpMentions(createUser);
  const post = await mentionCrew('Wrong project, sorry.');
  const page = await openPhone(crew);
  await expect(findInboxTab(page)).toContainText('1');
  await expect(findText(page, '1 new')).toBeVisible();

  await pro.request('DELETE', `/posts/${post.id}`);

  await expect(findInboxTab(page)).not.toContainText('1');
  await expect(findText(page, '1 new')).toBeHidden();
});

test('marking all read does not wait for the network', async ({ createUser, openPhone }) => {
  const { crew, mentionCrew } = await setUpMentions(createUser);
  await mentionCrew('Drywall arrives at 8.');
  const page = await openPhone(crew);
  await openInbox(page);
  await expect(findUnreadItems(page)).toHaveCount(1);
  const endStall = await stallRequests(page);

  await pressButton(page, 'Mark all read');

  await expect(findUnreadItems(page)).toHaveCount(0);
  await endStall();
  await expect.poll(() => fetchUnreadCount(crew)).toBe(0);
});

test('read marks made offline survive a restart and spare later items', async ({
  createUser,
  openPhone,
}) => {
  const { crew, mentionCrew } = await setUpMentions(createUser);
  await mentionCrew('First');
  await mentionCrew('Second');
  const page = await openPhone(crew);
  await openInbox(page);
  await expect(findUnreadItems(page)).toHaveCount(2);
  await goOffline(page);
  await pressButton(page, 'Mark all read');
  await expect(findUnreadItems(page)).toHaveCount(0);

  await page.reload();
  await openInbox(page);
  await expect(findInboxItem(page, /^Dana Reyes mentioned you/)).toHaveCount(2);
  await mentionCrew('Third');
  await goOnline(page);

  await expect.poll(() => fetchUnreadCount(crew)).toBe(1);
  await expect(findUnreadItems(page)).toHaveText([/Third/]);
});

test('scrolling loads older pages', async ({ createUser, openPhone }) => {
  const { crew, mentionCrew } = await setUpMentions(createUser);
  for (let number = 1; number <= 110; number++) await mentionCrew(`Update ${number}`);
  const page = await openPhone(crew);
  await expect(findInboxTab(page)).toContainText('99+');
  await openInbox(page);
  await findInboxItem(page, '“Update 110”').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(findInboxItem(page, '“Update 1”')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('a toggle is saved for the account', async ({ createUser, openPhone }) => {
  const user = await createUser('Marco Ortiz');
  const page = await openPhone(user);
  await openTab(page, 'Account');

  await page.getByRole('switch', { name: 'Comments' }).click();

  await expect(page.getByRole('switch', { name: 'Comments' })).not.toBeChecked();
  await expect
    .poll(() => user.request('GET', '/me/notification-preferences'))
    .toMatchObject({ comment: false, mention: true });
});

test('a toggle that cannot be saved reverts and says why', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Marco Ortiz'));
  await openTab(page, 'Account');
  const toggle = page.getByRole('switch', { name: 'Comments' });
  await expect(toggle).toBeChecked();
  await goOffline(page);

  await toggle.click();

  await expect(findText(page, /This needs a connection/)).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('task detail follows the next reminder through a reassignment', async ({
  createUser,
  openPhone,
}) => {
  const { pro, crew, project } = await setUpMentions(createUser);
  const task = await pro.createTask(project, {
    title: 'Order the valve',
    assigneeId: crew.id,
    dueDate: '2099-03-12',
  });
  const page = await openPhone(crew);
  await openInbox(page);
  await findButton(page, /assigned you Order the valve/).click();
  await expect(findText(page, 'Reminder goes to you on Mar 11, 2099 at 5:00 PM')).toBeVisible();

  await pro.request('PATCH', `/tasks/${task.id}`, { assigneeId: null });

  await expect(findText(page, /^Reminder goes to Dana Reyes on Mar 11/)).toBeVisible();
});

test("an e-mail's link opens its post", async ({ stack, createUser, openPhone }) => {
  const { crew, project, mentionCrew } = await setUpMentions(createUser);
  const post = await mentionCrew('Drywall arrives at 8.');
  const page = await openPhone(crew);

  await page.goto(new URL(`/open/projects/${project.id}/posts/${post.id}`, stack.appUrl).href);
  await page.getByRole('link', { name: 'Open Kingpost' }).click();

  await expect(findText(page, 'Drywall arrives at 8.')).toBeVisible();
});

test("an e-mail's link marks only its item's notification as read", async ({
  createUser,
  openPhone,
}) => {
  const { crew, project, mentionCrew } = await setUpMentions(createUser);
  const post = await mentionCrew('Drywall arrives at 8.');
  await mentionCrew('Tile arrives at 10.');
  const page = await openPhone(crew);

  await openAppLink(page, `projects/${project.id}/posts/${post.id}`);

  await expect
    .poll(async () => (await fetchInbox(crew)).items.filter(item => item.read))
    .toMatchObject([{ refId: post.id }]);
});
