import { expect, test } from './support/fixtures';
import {
  createDueFields,
  fetchInbox,
  findInboxItem,
  findInboxTab,
  listPushes,
  openInbox,
  runReminderJob,
} from './support/notifications';

test('check 5: a task due in 20 hours gives its assignee one push and one Inbox item', async ({
  stack,
  createUser,
  openPhone,
}) => {
  const [crew, otherUser] = [await createUser('Marco Ortiz'), await createUser('Lena Tran')];
  const project = await crew.createProject('Oak St Remodel', { timeZone: 'UTC' });
  const taskFields = { title: 'Framing inspection', ...createDueFields(20) };
  await crew.createTask(project, { ...taskFields, assigneeId: crew.id });
  await runReminderJob(stack);
  await expect.poll(() => listPushes(stack, crew)).toHaveLength(1);

  // The other user's push shows that the second run has happened.
  await otherUser.createTask(
    await otherUser.createProject('Deck', { timeZone: 'UTC' }),
    taskFields,
  );
  await runReminderJob(stack);
  await expect.poll(() => listPushes(stack, otherUser)).toHaveLength(1);

  const { items } = await fetchInbox(crew);
  expect(items).toMatchObject([{ kind: 'due_soon' }]);
  expect(listPushes(stack, crew)).toEqual([{ notificationId: items[0].id }]);

  const page = await openPhone(crew);
  await expect(findInboxTab(page)).toContainText('1');
  await openInbox(page);
  await findInboxItem(page, 'Framing inspection is due').click();
  await expect(page.getByRole('heading', { name: 'Framing inspection' })).toBeVisible();
  await expect.poll(async () => (await fetchInbox(crew)).unreadCount).toBe(0);
});
