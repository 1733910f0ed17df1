import { describe, expect, test } from 'vitest';
import { sendDueDigests } from '../digest.js';
import { listInbox, listInboxKinds, setUpNotifications } from './setUp.js';

const DATES = { startDate: '2027-03-09', dueDate: '2027-03-11' };
const LATER_DATES = { startDate: '2027-03-16', dueDate: '2027-03-18' };

/** Assigns `taskCount` dated tasks to the team member in one batch. */
async function setUpTasks(taskCount) {
  const setup = await setUpNotifications();
  const { server, pro, team, projectPath, setClock } = setup;
  const sendBatch = async (batch, user = pro) =>
    (await user.post(`${projectPath}/tasks/batch`, batch).expect(200)).body.items;
  await pro.patch(projectPath, { siteLabel: '418 Oak Street' }).expect(200);
  const tasks = await sendBatch({
    creations: Array.from({ length: taskCount }, (_, index) => ({
      title: `Step ${index + 1}`,
      assigneeId: team.id,
      ...DATES,
    })),
  });
  return {
    ...setup,
    tasks,
    sendBatch,
    updateAll: (fields, user, reason) =>
      sendBatch({ updates: tasks.map(({ id }) => ({ id, ...fields })), reason }, user),
    getNewestItem: async user => (await listInbox(user)).items[0],
    async sendMail() {
      setClock('2027-03-01T19:00:00.000Z');
      await sendDueDigests(server.context);
      return server.sentMail.find(({ to }) => to === team.email);
    },
  };
}

describe('a move', () => {
  test.each([
    [LATER_DATES, 'Dana Reyes moved Step 1 from Mar 9 – 11 to Mar 16 – 18'],
    [{ dueTime: '10:00' }, 'Dana Reyes moved Step 1 from Mar 9 – 11 to Mar 9 – 11 at 10:00 AM'],
    [
      { startDate: null, dueDate: null },
      'Dana Reyes took Step 1 off the schedule (was Mar 9 – 11)',
    ],
  ])('by a single edit of %o tells the assignee', async (fields, text) => {
    const { pro, team, tasks, getNewestItem } = await setUpTasks(1);
    await pro.patch(`/tasks/${tasks[0].id}`, fields).expect(200);
    expect(await getNewestItem(team)).toMatchObject({ kind: 'rescheduled', text });
  });

  test('of many tasks is one notice with every old and new date', async () => {
    const { pro, team, updateAll, getNewestItem } = await setUpTasks(3);
    await updateAll(LATER_DATES, pro, 'Materials');
    expect(await listInboxKinds(team)).toEqual(['rescheduled', 'assigned']);
    expect(await getNewestItem(team)).toMatchObject({
      text: 'Dana Reyes moved Step 1 from Mar 9 – 11 to Mar 16 – 18, and 2 more tasks: “Materials”',
      tasks: Array(3).fill({ oldDates: DATES, dates: LATER_DATES }),
    });
  });

  test('that arrives twice is one notice', async () => {
    const { team, updateAll } = await setUpTasks(2);
    await updateAll(LATER_DATES);
    await updateAll(LATER_DATES);
    expect(await listInboxKinds(team)).toEqual(['rescheduled', 'assigned']);
  });

  test('by the assignee tells the person who assigned it', async () => {
    const { pro, team, updateAll } = await setUpTasks(2);
    await updateAll(LATER_DATES, team);
    expect(await listInboxKinds(pro)).toEqual(['rescheduled']);
  });

  test('stops alerting once the dates change again', async () => {
    const { team, updateAll } = await setUpTasks(2);
    await updateAll(LATER_DATES);
    await updateAll(DATES);
    const { items } = await listInbox(team);
    expect(items.map(item => item.shouldAlert)).toEqual([true, false, true]);
  });
});

describe('a notice about many tasks', () => {
  test('thirty assignments are one Inbox item and one push', async () => {
    const { team, pushGateway } = await setUpTasks(30);
    expect((await listInbox(team)).items).toMatchObject([
      { kind: 'assigned', text: 'Dana Reyes assigned you Step 1 and 29 more tasks' },
    ]);
    expect(pushGateway.sends).toHaveLength(1);
  });

  test('counts each kind of change in a mixed action', async () => {
    const { team, tasks, sendBatch, getNewestItem } = await setUpTasks(1);
    await sendBatch({
      creations: [{ title: 'Grout', assigneeId: team.id }],
      updates: [{ id: tasks[0].id, ...LATER_DATES }],
    });
    expect((await getNewestItem(team)).text).toBe(
      'Dana Reyes assigned you Grout, and moved 1 more task',
    );
  });

  test('opens the next task after the first is deleted', async () => {
    const { team, tasks, sendBatch, getNewestItem } = await setUpTasks(2);
    await sendBatch({ deletions: [tasks[0].id] });
    expect(await getNewestItem(team)).toMatchObject({
      refId: tasks[1].id,
      text: 'Dana Reyes assigned you Step 2',
    });
  });

  test('is deleted with its last task', async () => {
    const { team, tasks, sendBatch } = await setUpTasks(2);
    await sendBatch({ deletions: tasks.map(task => task.id) });
    expect(await listInbox(team)).toMatchObject({ items: [], unreadCount: 0 });
  });

  test('omits a task that became team-only from a client', async () => {
    const { client, tasks, sendBatch, updateAll } = await setUpTasks(3);
    await updateAll({ assigneeId: client.id });
    await sendBatch({
      updates: [0, 2].map(index => ({ id: tasks[index].id, visibility: 'team' })),
    });
    const { items } = await listInbox(client);
    expect(items).toMatchObject([{ refId: tasks[1].id, tasks: [{ title: 'Step 2' }] }]);
  });

  test('omits a completion that was undone', async () => {
    const { pro, team, tasks, sendBatch, updateAll, getNewestItem } = await setUpTasks(2);
    await updateAll({ status: 'done' }, team);
    await sendBatch({ updates: [{ id: tasks[0].id, status: 'open' }] }, team);
    expect((await getNewestItem(pro)).text).toBe('Marco Ortiz completed Step 2');
  });
});

describe('an e-mail', () => {
  test('about one task gives its dates and the site address', async () => {
    const { sendMail } = await setUpTasks(1);
    expect((await sendMail()).text).toContain(
      'Tue, Mar 9 – Thu, Mar 11 · Oak St Remodel · 418 Oak Street',
    );
  });

  test('about a move lists each task with old and new dates', async () => {
    const { updateAll, sendMail } = await setUpTasks(2);
    await updateAll(LATER_DATES);
    const { text } = await sendMail();
    expect(text).toContain('Oak St Remodel · 418 Oak Street');
    expect(text).toContain('Step 2\nTue, Mar 16 – Thu, Mar 18 · was Mar 9 – 11');
  });
});

test('a task for all clients alerts each of them when it is assigned and moved', async () => {
  const { pro, client, createTask } = await setUpNotifications();
  const task = await createTask(pro, { type: 'selection', isAssignedToClients: true });
  await pro.patch(`/tasks/${task.id}`, DATES).expect(200);
  expect((await listInbox(client)).items).toMatchObject([
    { kind: 'rescheduled', shouldAlert: true },
    { kind: 'assigned', shouldAlert: true },
  ]);
});
