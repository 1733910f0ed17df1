import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

/** Lists the kinds in a user's Inbox, newest first. */
async function listKinds(user) {
  return (await user.get('/notifications').expect(200)).body.items.map(item => item.kind);
}

test('a new task notifies its assignee', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro, { assigneeId: team.id });
  expect((await team.get('/notifications')).body.items).toMatchObject([
    { kind: 'assigned', refType: 'task', refId: task.id },
  ]);
});

test('assigning a task to oneself notifies no one', async () => {
  const { pro, createTask } = await setUpProject();
  await createTask(pro, { assigneeId: pro.id });
  expect(await listKinds(pro)).toEqual([]);
});

test('reassigning notifies the new assignee', async () => {
  const { pro, team, client, createTask } = await setUpProject();
  const task = await createTask(pro, { assigneeId: team.id });
  await pro.patch(`/tasks/${task.id}`, { assigneeId: client.id }).expect(200);
  expect(await listKinds(client)).toEqual(['assigned']);
});

test('an update that repeats the assignee does not notify again', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro, { assigneeId: team.id });
  await pro.patch(`/tasks/${task.id}`, { assigneeId: team.id, title: 'Edited' }).expect(200);
  expect(await listKinds(team)).toEqual(['assigned']);
});

test('completion notifies the creator once', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro);
  await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  expect(await listKinds(pro)).toEqual(['completed']);
});

test('reopening a task withdraws its unread completion notification', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro);
  await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  await team.patch(`/tasks/${task.id}`, { status: 'open' }).expect(200);
  expect(await listKinds(pro)).toEqual([]);
});

test('reopening a task keeps a completion notification that was read', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro);
  await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  await pro.post('/notifications/read', { createdUntil: '2099-01-01T00:00:00Z' }).expect(204);
  await team.patch(`/tasks/${task.id}`, { status: 'open' }).expect(200);
  expect(await listKinds(pro)).toEqual(['completed']);
});

test('an update that completes a task and assigns it to its creator notifies once', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro);
  await team.patch(`/tasks/${task.id}`, { status: 'done', assigneeId: pro.id }).expect(200);
  expect(await listKinds(pro)).toEqual(['completed']);
});

test('completion of a team-only task does not notify a creator who is a client', async () => {
  const { pro, client, createTask } = await setUpProject();
  const task = await createTask(client);
  await pro.patch(`/tasks/${task.id}`, { visibility: 'team', status: 'done' }).expect(200);
  expect(await listKinds(client)).toEqual([]);
});

test('an approval notifies the Pros and the creator, and not the approver', async () => {
  const { pro, team, client, createTask } = await setUpProject();
  const task = await createTask(team, { assigneeId: client.id, options: [{ name: 'Quartz' }] });
  await client.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id }).expect(201);
  expect(await Promise.all([pro, team, client].map(listKinds))).toEqual([
    ['decision'],
    ['decision'],
    ['assigned'],
  ]);
});

test('a Pro who created the selection gets one notification of its approval', async () => {
  const { pro, client, createTask } = await setUpProject();
  const task = await createTask(pro, { assigneeId: client.id, options: [{ name: 'Quartz' }] });
  await client.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id }).expect(201);
  expect(await listKinds(pro)).toEqual(['decision']);
});

test("making a task team-only removes it from a client's Inbox", async () => {
  const { pro, client, createTask } = await setUpProject();
  const task = await createTask(pro, { assigneeId: client.id });
  await pro.patch(`/tasks/${task.id}`, { visibility: 'team' }).expect(200);
  expect(await listKinds(client)).toEqual([]);
});

test("deleting a task removes it from the assignee's Inbox", async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro, { assigneeId: team.id });
  await pro.delete(`/tasks/${task.id}`).expect(204);
  expect(await listKinds(team)).toEqual([]);
});
