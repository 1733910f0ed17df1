import { describe, expect, test } from 'vitest';
import { setUpNotifications } from '../../notifications/tests/setUp.js';

describe('GET /tasks/:id/next-reminder', () => {
  test('follows the job from due soon to overdue to none', async () => {
    const { pro, team, createTask, runReminderJob } = await setUpNotifications();
    const task = await createTask(pro, { dueDate: '2027-03-05', assigneeId: team.id });
    const getReminder = async () =>
      (await pro.get(`/tasks/${task.id}/next-reminder`)).body.reminder;

    const dueSoon = await getReminder();
    await runReminderJob(dueSoon.sendAt);
    const overdue = await getReminder();
    await runReminderJob(overdue.sendAt);

    expect([dueSoon, overdue, await getReminder()]).toEqual([
      { kind: 'due_soon', userId: team.id, sendAt: '2027-03-05T01:00:00.000Z' },
      { kind: 'overdue', userId: team.id, sendAt: '2027-03-06T17:00:00.000Z' },
      null,
    ]);
  });

  test('answers 404 to those who cannot read the task', async () => {
    const { pro, client, nonMember, createTask } = await setUpNotifications();
    const task = await createTask(pro, { dueDate: '2027-02-20', visibility: 'team' });

    await client.get(`/tasks/${task.id}/next-reminder`).expect(404);
    await nonMember.get(`/tasks/${task.id}/next-reminder`).expect(404);
  });
});
