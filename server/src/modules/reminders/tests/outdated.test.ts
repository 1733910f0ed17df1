import { expect, test } from 'vitest';
import { listInbox, setUpNotifications } from '../../notifications/tests/setUp.js';

/** Returns a task that is due tomorrow at 06:00, whose creator has been reminded. */
async function setUpRemindedTask() {
  const fixture = await setUpNotifications();
  const { team, pro, createTask, runReminderJob } = fixture;
  const task = await createTask(team, { dueDate: '2027-03-02', dueTime: '06:00' });
  await runReminderJob();
  return {
    ...fixture,
    editTask: body => pro.patch(`/tasks/${task.id}`, body).expect(200),
    listReminders: async () =>
      (await listInbox(team)).items.filter(item => item.kind === 'due_soon'),
  };
}

test('a changed due time replaces the reminder with one that gives the new time', async () => {
  const { editTask, runReminderJob, listReminders, pushGateway } = await setUpRemindedTask();
  await editTask({ dueTime: '08:30' });
  await runReminderJob();
  expect(await listReminders()).toMatchObject([
    { text: 'Order the valve is due tomorrow at 8:30 AM', shouldAlert: true },
  ]);
  // Both reminders, and the notice of the move.
  expect(pushGateway.sends).toHaveLength(3);
});

test.each([
  ['moved', () => ({ dueDate: '2027-03-20' })],
  ['reassigned', ({ pro }) => ({ assigneeId: pro.id })],
  ['done', () => ({ status: 'done' })],
])('an unread reminder is withdrawn when its task is %s', async (_name, createEdit) => {
  const fixture = await setUpRemindedTask();
  await fixture.editTask(createEdit(fixture));
  expect(await fixture.listReminders()).toEqual([]);
});

test('an edit of the title keeps the reminder', async () => {
  const { editTask, listReminders } = await setUpRemindedTask();
  await editTask({ title: 'Order two valves' });
  expect(await listReminders()).toHaveLength(1);
});

test.each([
  ['2027-03-02T08:00:00Z', 'Order the valve is due today at 6:00 AM'],
  ['2027-03-03T08:00:00Z', 'Order the valve was due on Mar 2 at 6:00 AM'],
])('at %s the reminder reads "%s"', async (timestamp, text) => {
  const { setClock, listReminders } = await setUpRemindedTask();
  setClock(timestamp);
  expect(await listReminders()).toMatchObject([{ text }]);
});

test("a reminder has a wording with the date, for use after the project's midnight", async () => {
  const { listReminders } = await setUpRemindedTask();
  expect((await listReminders())[0].datedWording).toMatchObject({
    startsAt: '2027-03-02T08:00:00.000Z',
    text: 'Order the valve is due on Mar 2 at 6:00 AM',
  });
});
