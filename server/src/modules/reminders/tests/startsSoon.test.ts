import { expect, test } from 'vitest';
import { listInbox, listInboxKinds, setUpNotifications } from '../../notifications/tests/setUp.js';

/** 09:00 in Los Angeles on March 14, the day of a clock change. */
const SEND_TIME = '2027-03-14T16:00:00Z';

async function setUpStartingTask(fields = {}) {
  const fixture = await setUpNotifications();
  const { pro, team, createTask } = fixture;
  const task = await createTask(pro, { startDate: '2027-03-15', assigneeId: team.id, ...fields });
  return { ...fixture, updateTask: body => pro.patch(`/tasks/${task.id}`, body).expect(200) };
}

async function countStartReminders(user) {
  return (await listInboxKinds(user)).filter(kind => kind === 'starts_soon').length;
}

test('the assignee is reminded at 09:00 on the day before the start', async () => {
  const { team, runReminderJob } = await setUpStartingTask();
  await runReminderJob('2027-03-14T15:59:59Z');
  expect(await countStartReminders(team)).toBe(0);
  await runReminderJob(SEND_TIME);
  expect((await listInbox(team)).items[0]).toMatchObject({
    kind: 'starts_soon',
    text: 'Order the valve starts tomorrow',
  });
});

test('the due reminder follows the start reminder', async () => {
  const { team, runReminderJob } = await setUpStartingTask({ dueDate: '2027-03-17' });
  await runReminderJob(SEND_TIME);
  await runReminderJob('2027-03-17T00:00:00Z');
  expect(await listInboxKinds(team)).toEqual(['due_soon', 'starts_soon', 'assigned']);
});

test.each([
  ['unassigned', { assigneeId: null }],
  ['in progress', { status: 'in_progress' }],
  ['done', { status: 'done' }],
])('a task that is %s gives no start reminder', async (_name, fields) => {
  const { pro, team, runReminderJob } = await setUpStartingTask(fields);
  await runReminderJob(SEND_TIME);
  expect([await countStartReminders(pro), await countStartReminders(team)]).toEqual([0, 0]);
});

test('no start reminder is sent after the start date', async () => {
  const { team, runReminderJob } = await setUpStartingTask();
  await runReminderJob('2027-03-16T07:00:00Z');
  expect(await countStartReminders(team)).toBe(0);
});

test('a moved start withdraws the unread reminder and sends a new one', async () => {
  const { team, updateTask, runReminderJob } = await setUpStartingTask();
  await runReminderJob(SEND_TIME);
  await updateTask({ startDate: '2027-03-22' });
  expect(await countStartReminders(team)).toBe(0);
  await runReminderJob('2027-03-21T16:00:00Z');
  expect(await countStartReminders(team)).toBe(1);
});

test('a moved due date does not repeat the start reminder', async () => {
  const { pushGateway, updateTask, runReminderJob } = await setUpStartingTask();
  await runReminderJob(SEND_TIME);
  await updateTask({ dueDate: '2027-03-19' });
  const sendCount = pushGateway.sends.length;
  await runReminderJob();
  expect(pushGateway.sends).toHaveLength(sendCount);
});
