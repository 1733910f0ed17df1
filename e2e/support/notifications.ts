import { expect } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openTab, signIn } from './actions';
import { runStatement } from './database';

const HOUR_MS = 3_600_000;

/** Lists the payloads that the fake PushGateway has recorded for a user, across restarts. */
export function listPushes(stack, user) {
  const logPath = path.join(stack.server.dataDirectory, 'pushes.jsonl');
  const lines = existsSync(logPath) ? readFileSync(logPath, 'utf8').trim().split('\n') : [];
  return lines
    .map(line => JSON.parse(line))
    .filter(send => send.userId === user.id)
    .map(send => send.payload);
}

export async function fetchInbox(user) {
  return user.request('GET', '/notifications');
}

/** The reminder job runs at start-up, so a restart runs it without waiting for the next minute. */
export function runReminderJob(stack) {
  return stack.server.restart();
}

/** Makes the user's unread notifications due for their e-mail, runs its job and returns the message. */
export async function sendDigest(stack, user) {
  const statement =
    'UPDATE notifications SET email_check_at = ? WHERE user_id = ? AND email_check_at IS NOT NULL';
  runStatement(stack, statement, new Date(0).toISOString(), user.id);
  await stack.server.restart();
  const findDigest = async () =>
    (await stack.server.listMail(user.email)).find(({ text }) => text.startsWith('You have'));
  await expect.poll(findDigest).toBeDefined();
  return findDigest();
}

/** Returns the `dueDate` and `dueTime` of a task in a UTC project. */
export function createDueFields(hoursFromNow) {
  const timestamp = new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString();
  return { dueDate: timestamp.slice(0, 10), dueTime: timestamp.slice(11, 16) };
}

export function findInboxTab(page) {
  return page.getByRole('tab', { name: 'Inbox' });
}

export function findInboxItem(page, text) {
  return page.getByRole('button', { name: text });
}

export function findUnreadItems(page) {
  return page.getByRole('button', { name: /^Unread\. / });
}

export function openInbox(page) {
  return openTab(page, 'Inbox');
}

/** Runs in the page. Headless Chromium has no notification list that a test could read or press. */
function installNotificationRecorder(initialPermission) {
  window.systemNotifications = [];
  window.Notification = class extends EventTarget {
    static permission = initialPermission;

    static async requestPermission() {
      this.permission = 'granted';
      return this.permission;
    }

    constructor(title, { body }) {
      super();
      Object.assign(this, { title, body, isOpen: true });
      window.systemNotifications.push(this);
    }

    close() {
      this.isOpen = false;
    }
  };
}

/** Signs in and waits until the phone is registered for pushes. */
export async function signInWithPush(page, user) {
  await Promise.all([page.waitForResponse('**/me/device'), signIn(page, user)]);
}

/** Reloads the app with a recorded Notification API. `permission` is a value of that API. */
export async function recordSystemNotifications(page, permission = 'granted') {
  await page.addInitScript(installNotificationRecorder, permission);
  await page.reload();
}

export function listSystemNotifications(page) {
  return page.evaluate(() =>
    window.systemNotifications.map(({ title, body, isOpen }) => ({ title, body, isOpen })),
  );
}

export function pressSystemNotification(page) {
  return page.evaluate(() => window.systemNotifications.at(-1).dispatchEvent(new Event('click')));
}

/** Creates a project with a Pro and a team member, and the function that mentions the latter. */
export async function setUpMentions(createUser) {
  const [pro, crew] = [await createUser('Dana Reyes'), await createUser('Marco Ortiz')];
  const project = await pro.createProject();
  await pro.addMember(project, crew, 'team');
  const mentionCrew = text => pro.createPost(project, { text, mentionedUserIds: [crew.id] });
  return { pro, crew, project, mentionCrew };
}
