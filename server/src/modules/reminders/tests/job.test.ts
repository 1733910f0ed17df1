import { describe, expect, test } from 'vitest';
import { listInbox, listInboxKinds, setUpNotifications } from '../../notifications/tests/setUp.js';
import { createTask as createTaskDirectly } from '../../tasks/service.js';
import { selectDueTasks } from '../service.js';

const DUE_IN_20_HOURS = { dueDate: '2027-03-02', dueTime: '06:00' };
const PAST_DUE = { dueDate: '2027-02-20' };

describe('acceptance checks', () => {
  test('check 5: a task due in 20 hours gives one push and one Inbox item', async () => {
    const { team, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    const task = await createTask(team, { ...DUE_IN_20_HOURS, assigneeId: team.id });

    await runReminderJob();

    const { items } = await listInbox(team);
    expect(items).toMatchObject([
      { kind: 'due_soon', refId: task.id, text: 'Order the valve is due tomorrow at 6:00 AM' },
    ]);
    expect(pushGateway.sends).toEqual([
      { userId: team.id, payload: { notificationId: items[0].id } },
    ]);
  });

  test('check 5: a second run repeats no reminder', async () => {
    const { team, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    await createTask(team, { ...DUE_IN_20_HOURS, assigneeId: team.id });
    await runReminderJob();

    await runReminderJob();

    expect(await listInboxKinds(team)).toEqual(['due_soon']);
    expect(pushGateway.sends).toHaveLength(1);
  });

  test('check 6: the next 09:00 run sends an overdue notice', async () => {
    const { pro, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    await createTask(pro, { dueDate: '2027-03-01' });

    await runReminderJob('2027-03-02T17:00:00Z');

    expect(await listInboxKinds(pro)).toEqual(['overdue']);
    expect(pushGateway.sends).toMatchObject([{ userId: pro.id }]);
  });

  test('check 6: a done task gets no reminder', async () => {
    const { pro, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    const task = await createTask(pro, { dueDate: '2027-03-03' });
    await pro.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);

    await runReminderJob('2027-03-03T17:00:00Z');
    await runReminderJob('2027-03-04T17:00:00Z');

    expect(await listInboxKinds(pro)).toEqual([]);
    expect(pushGateway.sends).toEqual([]);
  });
});

describe('timing', () => {
  test.each([
    ['2027-03-13', '2027-03-14T15:59:59Z', '2027-03-14T16:00:00Z'],
    ['2027-11-06', '2027-11-07T16:59:59Z', '2027-11-07T17:00:00Z'],
  ])('due %s in Los Angeles is not overdue at %s, but at %s', async (dueDate, early, onTime) => {
    const { pro, createTask, runReminderJob } = await setUpNotifications();
    await createTask(pro, { dueDate });

    await runReminderJob(early);
    expect(await listInboxKinds(pro)).toEqual([]);
    await runReminderJob(onTime);
    expect(await listInboxKinds(pro)).toEqual(['overdue']);
  });

  test('without a due time, due soon starts at 17:00 on the day before', async () => {
    const { pro, createTask, runReminderJob } = await setUpNotifications();
    await createTask(pro, { dueDate: '2027-03-05' });

    await runReminderJob('2027-03-05T00:59:59Z');
    expect(await listInboxKinds(pro)).toEqual([]);
    await runReminderJob('2027-03-05T01:00:00Z');
    expect((await listInbox(pro)).items[0].text).toBe('Order the valve is due tomorrow');
  });

  test('a changed due date clears reminderSentAt', async () => {
    const { pro, createTask, listItems, runReminderJob } = await setUpNotifications();
    const task = await createTask(pro, DUE_IN_20_HOURS);
    await runReminderJob();
    expect((await listItems(pro, 'tasks'))[0].reminderSentAt).not.toBeNull();

    const { body } = await pro.patch(`/tasks/${task.id}`, { dueDate: '2027-03-01' });

    expect(body.reminderSentAt).toBeNull();
  });

  test('a changed due date is reminded again', async () => {
    const { pro, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    const task = await createTask(pro, DUE_IN_20_HOURS);
    await runReminderJob();

    await pro.patch(`/tasks/${task.id}`, { dueDate: '2027-03-01' }).expect(200);
    await runReminderJob();

    expect(pushGateway.sends).toHaveLength(2);
  });
});

describe('recipients', () => {
  test('overlapping runs remind a creator who is the assignee once', async () => {
    const { pro, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    await createTask(pro, { ...DUE_IN_20_HOURS, assigneeId: pro.id });

    await Promise.all([runReminderJob(), runReminderJob()]);

    expect(await listInboxKinds(pro)).toEqual(['due_soon']);
    expect(pushGateway.sends).toHaveLength(1);
  });

  test('a reassigned task reminds only the new assignee', async () => {
    const { pro, team, client, createTask, pushGateway, runReminderJob } =
      await setUpNotifications();
    const task = await createTask(pro, { ...PAST_DUE, assigneeId: team.id });
    await pro.patch(`/tasks/${task.id}`, { assigneeId: client.id }).expect(200);
    const previousSendCount = pushGateway.sends.length;

    await runReminderJob();

    expect(pushGateway.sends.slice(previousSendCount)).toMatchObject([{ userId: client.id }]);
    expect(await listInboxKinds(client)).toEqual(['overdue', 'assigned']);
  });

  test('the task of a removed assignee reminds only its creator', async () => {
    const { pro, team, projectPath, createTask, pushGateway, runReminderJob } =
      await setUpNotifications();
    await createTask(pro, { ...PAST_DUE, assigneeId: team.id });
    await pro.delete(`${projectPath}/members/${team.id}`).expect(204);
    const previousSendCount = pushGateway.sends.length;

    await runReminderJob();

    expect(pushGateway.sends.slice(previousSendCount)).toMatchObject([{ userId: pro.id }]);
  });

  test('an archived project sends no reminder', async () => {
    const { pro, projectPath, createTask, pushGateway, runReminderJob } =
      await setUpNotifications();
    await createTask(pro, PAST_DUE);
    await pro.patch(projectPath, { archived: true }).expect(200);

    await runReminderJob();

    expect(await listInboxKinds(pro)).toEqual([]);
    expect(pushGateway.sends).toEqual([]);
  });

  test('an unarchived project reminds again', async () => {
    const { pro, projectPath, createTask, runReminderJob } = await setUpNotifications();
    await createTask(pro, PAST_DUE);
    await pro.patch(projectPath, { archived: true }).expect(200);
    await runReminderJob();

    await pro.patch(projectPath, { archived: false }).expect(200);
    await runReminderJob();

    expect(await listInboxKinds(pro)).toEqual(['overdue']);
  });

  test('a creator who left is reminded only after rejoining', async () => {
    const { pro, team, projectPath, addMember, createTask, pushGateway, runReminderJob } =
      await setUpNotifications();
    await createTask(team, PAST_DUE);
    await pro.delete(`${projectPath}/members/${team.id}`).expect(204);
    await runReminderJob();
    expect(pushGateway.sends).toEqual([]);

    addMember(team, 'team');
    await runReminderJob('2027-03-01T19:01:00Z');

    expect(await listInboxKinds(team)).toEqual(['overdue']);
  });
});

describe('failures', () => {
  test('a failed push neither loses nor repeats the Inbox item', async () => {
    const { server, pro, createTask, runReminderJob } = await setUpNotifications();
    server.context.pushGateway = { send: () => Promise.reject(new Error('Gateway failure')) };
    await createTask(pro, DUE_IN_20_HOURS);

    await runReminderJob();
    await runReminderJob();

    expect(await listInboxKinds(pro)).toEqual(['due_soon']);
  });

  test('a failed Inbox insert rolls back the marker, so the next run sends the notice', async () => {
    const { server, pro, createTask, pushGateway, runReminderJob } = await setUpNotifications();
    const sqlite = server.context.database.$client;
    await createTask(pro, DUE_IN_20_HOURS);
    sqlite.exec(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON notifications BEGIN SELECT RAISE(ABORT, 'Disk full'); END",
    );
    await expect(runReminderJob()).rejects.toThrow();

    sqlite.exec('DROP TRIGGER fail_insert');
    await runReminderJob();

    expect(await listInboxKinds(pro)).toEqual(['due_soon']);
    expect(pushGateway.sends).toHaveLength(1);
  });
});

describe('cost', () => {
  test('the job finds its tasks through the index', async () => {
    const { context } = (await setUpNotifications()).server;
    const { sql, params } = selectDueTasks(context, '2027-03-01T18:00:00.000Z').toSQL();

    const plan = context.database.$client.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...params);

    expect(plan.map(step => step.detail)).toEqual([
      expect.stringMatching(/^SEARCH tasks USING INDEX tasks_by_reminder_check/),
    ]);
  });

  test('scheduling a later reminder creates no project revision', async () => {
    const { pro, projectPath, createTask, runReminderJob } = await setUpNotifications();
    await createTask(pro, { dueDate: '2027-04-01' });
    const { syncToken } = (await pro.get(`${projectPath}/tasks`)).body;

    await runReminderJob();

    expect((await pro.get(`${projectPath}/tasks`)).body.syncToken).toBe(syncToken);
  });

  test('one run sends each of 250 due reminders to the same person', async () => {
    const { server, pro, project, runReminderJob } = await setUpNotifications();
    for (let index = 0; index < 250; index++) {
      const input = { title: `Task ${index}`, ...PAST_DUE };
      createTaskDirectly(server.context, { userId: pro.id }, project.id, input);
    }

    await runReminderJob();

    expect((await listInbox(pro)).unreadCount).toBe(250);
  });
});
