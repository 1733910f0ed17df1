import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

describe('permissions', () => {
  test.each([
    // actor, creator, assignee, update, status
    ['team', 'pro', null, { title: 'Edited' }, 200],
    ['client', 'client', null, { title: 'Edited' }, 200],
    ['client', 'pro', 'client', { title: 'Edited' }, 403],
    ['team', 'pro', null, { status: 'done' }, 200],
    ['client', 'pro', 'client', { status: 'done' }, 200],
    ['client', 'pro', 'team', { status: 'done' }, 403],
    ['client', 'client', null, { status: 'done' }, 403],
    ['client', 'pro', 'client', { status: 'done', title: 'Edited' }, 403],
    ['team', 'pro', 'pro', { assigneeId: null }, 200],
    ['client', 'pro', 'client', { assigneeId: null }, 403],
    ['pro', 'team', null, { visibility: 'team' }, 200],
    ['team', 'team', null, { visibility: 'team' }, 200],
    ['team', 'pro', null, { visibility: 'team' }, 403],
    ['client', 'client', null, { visibility: 'team' }, 403],
    ['nonMember', 'pro', null, { title: 'Edited' }, 404],
  ])(
    '%s updates a task by %s for %s with %j: %i',
    async (actor, creator, assignee, fields, status) => {
      const setup = await setUpProject();
      const task = await setup.createTask(setup[creator], { assigneeId: setup[assignee]?.id });
      expect((await setup[actor].patch(`/tasks/${task.id}`, fields)).status).toBe(status);
    },
  );

  test.each([
    ['pro', 'client', 204],
    ['team', 'team', 204],
    ['team', 'pro', 403],
    ['client', 'client', 204],
    ['client', 'team', 403],
  ])('%s deletes a task by %s: %i', async (actor, creator, status) => {
    const setup = await setUpProject();
    const task = await setup.createTask(setup[creator]);
    expect((await setup[actor].delete(`/tasks/${task.id}`)).status).toBe(status);
  });

  test('a client cannot assign a new task', async () => {
    const { pro, client, projectPath } = await setUpProject();
    const response = await client.post(`${projectPath}/tasks`, {
      title: 'Call',
      assigneeId: pro.id,
    });
    expect(response.status).toBe(403);
  });

  test('a client cannot create a team-only task', async () => {
    const { client, projectPath } = await setUpProject();
    const response = await client.post(`${projectPath}/tasks`, {
      title: 'Call',
      visibility: 'team',
    });
    expect(response.status).toBe(403);
  });
});

describe('a team-only task', () => {
  test("is absent from a client's list", async () => {
    const { pro, client, createTask, listItems } = await setUpProject();
    await createTask(pro, { visibility: 'team' });
    expect(await listItems(client, 'tasks')).toEqual([]);
  });

  test('answers a client like an unknown id', async () => {
    const { pro, client, createTask } = await setUpProject();
    const task = await createTask(pro, { visibility: 'team' });
    expect((await client.patch(`/tasks/${task.id}`, { status: 'done' })).status).toBe(404);
  });

  test('cannot be created for a client', async () => {
    const { pro, client, projectPath } = await setUpProject();
    const { body } = await pro
      .post(`${projectPath}/tasks`, { title: 'Call', visibility: 'team', assigneeId: client.id })
      .expect(400);
    expect(body.error.userMessage).toBe("A client can't be assigned to a team-only item.");
  });

  test('cannot be reassigned to a client', async () => {
    const { pro, client, createTask } = await setUpProject();
    const task = await createTask(pro, { visibility: 'team' });
    expect((await pro.patch(`/tasks/${task.id}`, { assigneeId: client.id })).status).toBe(400);
  });

  test('can be shown and assigned to a client in one update', async () => {
    const { pro, client, createTask } = await setUpProject();
    const task = await createTask(pro, { visibility: 'team' });
    const fields = { visibility: 'everyone', assigneeId: client.id };
    expect((await pro.patch(`/tasks/${task.id}`, fields)).body).toMatchObject(fields);
  });
});

describe('an assignee', () => {
  test('must be a member', async () => {
    const { pro, nonMember, createTask } = await setUpProject();
    const task = await createTask(pro);
    expect((await pro.patch(`/tasks/${task.id}`, { assigneeId: nonMember.id })).status).toBe(400);
  });

  test('who is a client is unassigned when the task becomes team-only', async () => {
    const { pro, client, createTask } = await setUpProject();
    const task = await createTask(pro, { assigneeId: client.id });
    const { body } = await pro.patch(`/tasks/${task.id}`, { visibility: 'team' });
    expect(body.assigneeId).toBeNull();
  });

  test('who becomes a client is unassigned from team-only tasks', async () => {
    const { pro, team, projectPath, createTask, listItems } = await setUpProject();
    await createTask(pro, { assigneeId: team.id, visibility: 'team' });
    await pro.patch(`${projectPath}/members/${team.id}`, { role: 'client' }).expect(200);
    expect(await listItems(pro, 'tasks')).toMatchObject([{ assigneeId: null }]);
  });

  test('who leaves is unassigned from open tasks and stays on done ones', async () => {
    const { pro, team, projectPath, createTask, listItems } = await setUpProject();
    await createTask(pro, { assigneeId: team.id });
    await createTask(pro, { assigneeId: team.id, status: 'done' });
    await team.delete(`${projectPath}/members/${team.id}`).expect(204);
    expect(await listItems(pro, 'tasks')).toMatchObject([
      { status: 'done', assigneeId: team.id },
      { status: 'open', assigneeId: null },
    ]);
  });

  test('who has left is unassigned when the task reopens', async () => {
    const { pro, team, projectPath, createTask } = await setUpProject();
    const task = await createTask(pro, { assigneeId: team.id, status: 'done' });
    await team.delete(`${projectPath}/members/${team.id}`).expect(204);
    expect((await pro.patch(`/tasks/${task.id}`, { status: 'open' })).body.assigneeId).toBeNull();
  });
});
