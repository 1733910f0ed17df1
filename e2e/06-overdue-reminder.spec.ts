import { expect, test } from './support/fixtures';
import {
  createDueFields,
  findInboxItem,
  findUnreadItems,
  listPushes,
  openInbox,
  runReminderJob,
} from './support/notifications';

test('check 6: an open task past its due date gets an overdue notice, and none once done', async ({
  stack,
  createUser,
  openPhone,
}) => {
  const [pro, otherUser] = [await createUser('Dana Reyes'), await createUser('Lena Tran')];
  const project = await pro.createProject('Oak St Remodel', { timeZone: 'UTC' });
  const taskFields = { title: 'Order the valve', ...createDueFields(-72) };
  const task = await pro.createTask(project, taskFields);
  const page = await openPhone(pro);
  await openInbox(page);

  await runReminderJob(stack);
  await expect(findInboxItem(page, 'Order the valve is overdue')).toBeVisible();

  // With a new past due date, an open task would be reminded again.
  await pro.request('PATCH', `/tasks/${task.id}`, { status: 'done', ...createDueFields(-48) });
  // The other user's push shows that the second run has happened.
  await otherUser.createTask(await otherUser.createProject(), taskFields);
  await runReminderJob(stack);
  await expect.poll(() => listPushes(stack, otherUser)).toHaveLength(1);

  expect(listPushes(stack, pro)).toHaveLength(1);
  // Completing the task also withdrew its unread notice.
  await expect(findUnreadItems(page)).toHaveCount(0);
});
