import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createTestUser } from '../../../testing/testUser.js';
import { sendDueReminders } from '../../reminders/service.js';

async function setUpSharedSelection(fields = {}) {
  const setup = await setUpProject();
  const spouse = createTestUser(setup.server, 'Arjun Shah');
  setup.addMember(spouse, 'client');
  const task = await setup.createTask(setup.pro, {
    options: [{ name: 'Quartz' }, { name: 'Soapstone' }],
    isAssignedToClients: true,
    ...fields,
  });
  const taskPath = `/tasks/${task.id}`;
  return {
    ...setup,
    spouse,
    taskPath,
    approve: (user, index) =>
      user.post(`${taskPath}/decisions`, { optionId: task.options[index].id }),
    listKinds: async user => (await user.get('/notifications')).body.items.map(item => item.kind),
  };
}

describe('a selection for all clients', () => {
  test('notifies each of them', async () => {
    const { client, spouse, listKinds } = await setUpSharedSelection();
    expect([await listKinds(client), await listKinds(spouse)]).toEqual([
      ['assigned'],
      ['assigned'],
    ]);
  });

  test('is decided by the first answer', async () => {
    const { client, spouse, approve } = await setUpSharedSelection();
    await approve(spouse, 1).expect(201);
    expect((await approve(client, 0).expect(409)).body.error.code).toBe('already_approved');
  });

  test('tells the other client of the answer', async () => {
    const { client, spouse, approve, listKinds } = await setUpSharedSelection();
    await approve(spouse, 1).expect(201);
    expect(await listKinds(client)).toContain('decision');
  });

  test('cannot be answered by the team', async () => {
    const { team, approve } = await setUpSharedSelection();
    await approve(team, 0).expect(403);
  });

  test('reminds each client once, and not its creator', async () => {
    const { server, pro, client, spouse, listKinds } = await setUpSharedSelection({
      dueDate: '2020-01-01',
    });
    await sendDueReminders(server.context);
    await sendDueReminders(server.context);
    expect(await Promise.all([client, spouse, pro].map(listKinds))).toEqual([
      ['overdue', 'assigned'],
      ['overdue', 'assigned'],
      [],
    ]);
  });

  test('goes to one person when an edit names an assignee', async () => {
    const { pro, client, spouse, taskPath, approve } = await setUpSharedSelection();
    const { body } = await pro.patch(taskPath, { assigneeId: client.id }).expect(200);
    expect(body.isAssignedToClients).toBe(false);
    await approve(spouse, 0).expect(403);
  });
});

test('a plain task cannot be assigned to all clients', async () => {
  const { pro, projectPath } = await setUpProject();
  await pro.post(`${projectPath}/tasks`, { title: 'Valve', isAssignedToClients: true }).expect(400);
});

describe('a client', () => {
  test('can take and complete their own task', async () => {
    const { client, createTask } = await setUpProject();
    const task = await createTask(client);
    await client.patch(`/tasks/${task.id}`, { assigneeId: client.id }).expect(200);
    await client.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  });

  test('can create a task for themselves', async () => {
    const { client, createTask } = await setUpProject();
    expect((await createTask(client, { assigneeId: client.id })).assigneeId).toBe(client.id);
  });

  test("cannot take someone else's task", async () => {
    const { pro, client, createTask } = await setUpProject();
    const task = await createTask(pro);
    await client.patch(`/tasks/${task.id}`, { assigneeId: client.id }).expect(403);
  });

  test('cannot take their own task from its assignee', async () => {
    const { pro, team, client, createTask } = await setUpProject();
    const task = await createTask(client);
    await pro.patch(`/tasks/${task.id}`, { assigneeId: team.id }).expect(200);
    await client.patch(`/tasks/${task.id}`, { assigneeId: client.id }).expect(403);
  });
});
