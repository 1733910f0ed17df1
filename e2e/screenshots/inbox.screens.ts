import { SERVER_HEADERS } from '../../dev/testing/serverReplies';
import { findText, openTab, pressButton, signIn } from '../support/actions';
import { openMail } from '../support/invites';
import { goOffline } from '../support/network';
import {
  findInboxItem,
  openInbox,
  recordSystemNotifications,
  sendDigest,
  setUpMentions,
} from '../support/notifications';
import { captureScreen, demoUsers, expect, test } from './capture';

async function openPhoneWithPermission(openPhone, user, permission) {
  const page = await openPhone();
  await recordSystemNotifications(page, permission);
  await signIn(page, user);
  return page;
}

test('inbox', async ({ openPhone }) => {
  const page = await openPhoneWithPermission(openPhone, demoUsers.dana, 'granted');
  await openInbox(page);
  await expect(findInboxItem(page, 'mentioned you').first()).toBeVisible();
  await captureScreen(page, 'inbox');
  await goOffline(page);
  await captureScreen(page, 'inbox-offline');
});

test('permission prompt and next reminder', async ({ openPhone }) => {
  const page = await openPhoneWithPermission(openPhone, demoUsers.marco, 'default');
  await openInbox(page);
  await expect(findText(page, "Don't miss a due date")).toBeVisible();
  await captureScreen(page, 'inbox-permission');
  await pressButton(page, 'Not now');
  await findInboxItem(page, 'assigned you Caulk the shower niche').click();
  await findText(page, /^Reminder goes to you/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'next-reminder');
});

test('notification settings', async ({ createUser, openPhone }) => {
  const page = await openPhoneWithPermission(openPhone, await createUser('Sam Lee'), 'denied');
  await openTab(page, 'Account');
  await page.getByRole('switch', { name: 'Comments' }).click();
  await findText(page, /^These control phone alerts/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notification-settings');
});

test('empty inbox and the longest names', async ({ createUser, openPhone }) => {
  const { pro, crew, project } = await setUpMentions(createUser);
  const page = await openPhoneWithPermission(openPhone, crew, 'granted');
  await openInbox(page);
  await expect(findText(page, "You're all caught up")).toBeVisible();
  await captureScreen(page, 'inbox-empty');
  await pro.request('PATCH', `/projects/${project.id}`, { name: 'Whole-house remodel '.repeat(4) });
  await pro.createTask(project, {
    title: 'Replace the flashing above the door. '.repeat(3),
    assigneeId: crew.id,
  });
  await expect(findInboxItem(page, 'assigned you')).toBeVisible();
  await captureScreen(page, 'inbox-long-names');
});

test('inbox that fails to load', async ({ createUser, openPhone }) => {
  const page = await openPhone();
  await page.route('**/notifications?*', route =>
    route.fulfill({ headers: SERVER_HEADERS, status: 500 }),
  );
  await signIn(page, await createUser('Sam Lee'));
  await openInbox(page);
  await expect(findText(page, "Couldn't load this")).toBeVisible();
  await captureScreen(page, 'inbox-error');
});

test('older items without a connection', async ({ createUser, openPhone }) => {
  const { crew, mentionCrew } = await setUpMentions(createUser);
  for (let number = 1; number <= 51; number++) await mentionCrew(`Update ${number}`);
  const page = await openPhoneWithPermission(openPhone, crew, 'granted');
  // The end of the list on the smallest phone is also its end on the larger one.
  await page.setViewportSize({ width: 320, height: 568 });
  await openInbox(page);
  await findInboxItem(page, '“Update 51”').hover();
  await goOffline(page);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(findText(page, 'Older updates need a connection.')).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 60_000 });
  await captureScreen(page, 'inbox-older-offline');
});

test('inbox while it loads', async ({ createUser, openPhone }) => {
  const page = await openPhone();
  await page.route('**/notifications?*', () => {});
  await signIn(page, await createUser('Sam Lee'));
  await openInbox(page);
  await captureScreen(page, 'inbox-loading');
});

test('e-mail about unread items', async ({ stack, createUser, openPhone }) => {
  const { pro, crew, project, mentionCrew } = await setUpMentions(createUser);
  await mentionCrew('@Marco Ortiz drywall arrives at 8. Can you open the gate?');
  await pro.createTask(project, { title: 'Seal the shower niche', assigneeId: crew.id });
  const digest = await sendDigest(stack, crew);
  const page = await openPhone();
  await openMail(page, digest);
  await captureScreen(page, 'notification-mail');
  await page.goto(await page.getByRole('link').first().getAttribute('href'));
  await captureScreen(page, 'notification-page');
});
