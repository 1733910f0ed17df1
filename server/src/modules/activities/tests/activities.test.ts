import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { listInbox, setUpNotifications } from '../../notifications/tests/setUp.js';
import { purgeExpiredItems } from '../../trash/purge.js';

async function setUpTask(fields = {}) {
  const setup = await setUpNotifications();
  const task = await setup.createTask(setup.pro, { dueDate: '2027-03-12', ...fields });
  return {
    ...setup,
    task,
    editTask: (user, body) => user.patch(`/tasks/${task.id}`, body).expect(200),
    listFields: async user => (await setup.listItems(user, 'activities')).map(item => item.field),
  };
}

describe('recording', () => {
  test('an edit records each changed field with its actor and both values', async () => {
    const { pro, team, task, editTask, listItems } = await setUpTask();
    await editTask(pro, { title: task.title, assigneeId: team.id, dueDate: '2027-03-19' });
    const common = { taskId: task.id, actorId: pro.id, reason: null };
    expect(await listItems(team, 'activities')).toMatchObject([
      { ...common, field: 'dueDate', oldValue: '2027-03-12', newValue: '2027-03-19' },
      { ...common, field: 'assigneeId', oldValue: null, newValue: team.id },
    ]);
  });

  test('the same move from two phones is recorded once, with its reason', async () => {
    const { pro, team, task, projectPath, listItems } = await setUpTask();
    const batch = { updates: [{ id: task.id, dueDate: '2027-03-19' }], reason: 'Materials' };
    for (const user of [pro, team]) await user.post(`${projectPath}/tasks/batch`, batch);
    expect(await listItems(pro, 'activities')).toMatchObject([
      { actorId: pro.id, reason: 'Materials' },
    ]);
  });

  test('a late edit keeps the time of the action', async () => {
    const { pro, editTask, listItems } = await setUpTask();
    const performedAt = '2027-02-27T09:00:00.000Z';
    await editTask(pro, { status: 'done', performedAt });
    expect(await listItems(pro, 'activities')).toMatchObject([{ field: 'status', performedAt }]);
  });

  test('the history is deleted and restored with its task', async () => {
    const { pro, task, editTask, listFields } = await setUpTask();
    await editTask(pro, { status: 'done' });
    await pro.delete(`/tasks/${task.id}`).expect(204);
    expect(await listFields(pro)).toEqual([]);
    await pro.post(`/tasks/${task.id}/restore`).expect(200);
    expect(await listFields(pro)).toEqual(['status']);
  });

  test('purging a task erases its earlier wording', async () => {
    const { server, pro, task, editTask, setClock } = await setUpTask();
    await editTask(pro, { title: 'Order the trim' });
    await pro.delete(`/tasks/${task.id}`).expect(204);
    setClock(new Date(server.clock.now() + 31 * DAY_MS).toISOString());
    await purgeExpiredItems(server.context);
    expect(server.context.database.$client.prepare('select * from activities').all()).toEqual([]);
  });
});

describe('overwritten text', () => {
  test('is kept, and its author is told', async () => {
    const { pro, team, editTask, listItems } = await setUpTask({ notes: 'Chrome' });
    await editTask(team, { notes: 'Brass', base: { notes: 'Chrome' } });
    await editTask(pro, { notes: 'Nickel', base: { notes: 'Chrome' } });
    expect(await listItems(team, 'activities')).toMatchObject([
      { oldValue: 'Brass', newValue: 'Nickel', isOverwrite: true },
      { oldValue: 'Chrome', newValue: 'Brass', isOverwrite: false },
    ]);
    expect((await listInbox(team)).items).toMatchObject([
      {
        kind: 'overwritten',
        text: 'Dana Reyes replaced your wording of Order the valve without seeing it',
      },
    ]);
  });

  test('an edit of text that its author saw tells no one', async () => {
    const { pro, team, task, editTask } = await setUpTask();
    await editTask(team, { title: 'Order the trim', base: { title: task.title } });
    expect((await listInbox(pro)).items).toEqual([]);
  });
});

describe('a client', () => {
  test('sees dates, assignee and status, but no wording', async () => {
    const { pro, client, editTask, listFields } = await setUpTask();
    await editTask(pro, { title: 'Order the trim', notes: 'Brass', dueDate: '2027-03-19' });
    expect(await listFields(client)).toEqual(['dueDate']);
  });

  test('never sees what happened while the task was team-only', async () => {
    const { pro, client, editTask, listFields } = await setUpTask();
    await editTask(pro, { dueDate: '2027-03-19' });
    await editTask(pro, { visibility: 'team', dueTime: '09:00' });
    expect(await listFields(client)).toEqual([]);
    await editTask(pro, { startDate: '2027-03-15' });
    await editTask(pro, { visibility: 'everyone', status: 'in_progress' });
    expect(await listFields(client)).toEqual(['dueDate']);
  });
});
