import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';
import { listInboxKinds } from '../../notifications/tests/setUp.js';

const PLANNED_DATES = { startDate: '2027-03-08', dueDate: '2027-03-10' };
const MOVED_DATES = { startDate: '2027-03-15', dueDate: '2027-03-17' };

async function setUpBatches() {
  const fixture = await setUpProject();
  const { pro, projectPath, listItems } = fixture;
  return {
    ...fixture,
    postBatch: (user, batch) => user.post(`${projectPath}/tasks/batch`, batch),
    listTasks: () => listItems(pro, 'tasks'),
  };
}

function createMove({ id }) {
  return { updates: [{ id, ...MOVED_DATES, base: { status: 'open' } }], reason: 'Weather' };
}

function createTitles(taskCount) {
  return Array.from({ length: taskCount }, (_, index) => ({ title: `Step ${index + 1}` }));
}

describe('one batch', () => {
  test('numbers its creations in order', async () => {
    const { pro, postBatch } = await setUpBatches();
    const { body } = await postBatch(pro, { creations: createTitles(200) }).expect(200);
    expect(body.items.map(task => task.number)).toEqual(
      createTitles(200).map((_, index) => index + 1),
    );
  });

  test('can update a task that it creates', async () => {
    const { pro, postBatch } = await setUpBatches();
    const id = randomUUID();
    const { body } = await postBatch(pro, {
      creations: [{ id, title: 'Tile' }],
      ...createMove({ id }),
    });
    expect(body.items).toMatchObject([{ id, ...MOVED_DATES }]);
  });

  test('counts all of its lists towards the limit of 200', async () => {
    const { pro, postBatch, createTask } = await setUpBatches();
    const batch = { creations: createTitles(200), ...createMove(await createTask(pro)) };
    const { body } = await postBatch(pro, batch).expect(400);
    expect(JSON.stringify(body)).toContain('You can change up to 200 tasks at once.');
  });

  test('stores nothing when one entry is invalid', async () => {
    const { pro, postBatch, createTask, listTasks } = await setUpBatches();
    const [first, second] = [
      await createTask(pro, PLANNED_DATES),
      await createTask(pro, PLANNED_DATES),
    ];
    const updates = [
      { id: first.id, ...MOVED_DATES },
      { id: second.id, startDate: '2027-04-01' },
    ];
    await postBatch(pro, { creations: createTitles(1), updates }).expect(400);
    expect(await listTasks()).toMatchObject([PLANNED_DATES, PLANNED_DATES]);
  });

  test('deletes tasks, which another batch restores', async () => {
    const { pro, postBatch, createTask, listTasks } = await setUpBatches();
    const { id } = await createTask(pro);
    await postBatch(pro, { deletions: [id] }).expect(200);
    expect(await listTasks()).toEqual([]);
    await postBatch(pro, { restorations: [id] }).expect(200);
    expect(await listTasks()).toMatchObject([{ id }]);
  });

  test('notifies an assignee of thirty tasks once', async () => {
    const { pro, team, postBatch } = await setUpBatches();
    const creations = createTitles(30).map(task => ({ ...task, assigneeId: team.id }));
    await postBatch(pro, { creations }).expect(200);
    expect(await listInboxKinds(team)).toEqual(['assigned']);
  });
});

describe('permissions', () => {
  test.each([
    ['update', createMove],
    ['deletion', ({ id }) => ({ deletions: [id] })],
  ])("refuse a client's %s of another member's task", async (_name, createBatch) => {
    const { pro, client, postBatch, createTask } = await setUpBatches();
    await postBatch(client, createBatch(await createTask(pro))).expect(403);
  });

  test('answer 404 to a client for a team-only task, deleted or not', async () => {
    const { pro, client, postBatch, createTask } = await setUpBatches();
    const task = await createTask(pro, { visibility: 'team' });
    await postBatch(client, createMove(task)).expect(404);
    await pro.delete(`/tasks/${task.id}`).expect(204);
    await postBatch(client, createMove(task)).expect(404);
  });

  test('answer 404 for a task of another project', async () => {
    const { pro, postBatch } = await setUpBatches();
    const otherProject = await createTestProject(pro);
    await postBatch(pro, createMove(await otherProject.createTask(pro))).expect(404);
  });

  test('refuse a batch in an archived project', async () => {
    const { pro, projectPath, postBatch } = await setUpBatches();
    await pro.patch(projectPath, { archived: true }).expect(200);
    await postBatch(pro, { creations: createTitles(1) }).expect(409);
  });
});

describe('a late batch', () => {
  test('skips a deleted task and moves the others', async () => {
    const { pro, postBatch, createTask } = await setUpBatches();
    const tasks = [await createTask(pro), await createTask(pro)];
    await pro.delete(`/tasks/${tasks[0].id}`).expect(204);
    const { body } = await postBatch(pro, {
      updates: tasks.flatMap(task => createMove(task).updates),
    });
    expect(body.items).toMatchObject([{ id: tasks[1].id, ...MOVED_DATES }]);
  });

  test('skips a task that its author can no longer read', async () => {
    const { pro, client, postBatch, createTask } = await setUpBatches();
    const task = await createTask(client);
    await pro.patch(`/tasks/${task.id}`, { visibility: 'team' }).expect(200);
    await postBatch(client, createMove(task)).expect(200, { items: [] });
  });

  test('does not move a task that was completed since', async () => {
    const { pro, team, postBatch, createTask, listTasks } = await setUpBatches();
    const task = await createTask(pro, PLANNED_DATES);
    await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
    await postBatch(pro, createMove(task)).expect(200);
    expect(await listTasks()).toMatchObject([PLANNED_DATES]);
  });

  test("keeps another member's edit of a different field", async () => {
    const { pro, team, postBatch, createTask, listTasks } = await setUpBatches();
    const task = await createTask(team, PLANNED_DATES);
    await team.patch(`/tasks/${task.id}`, { title: 'Set the vanity' }).expect(200);
    await postBatch(pro, createMove(task)).expect(200);
    expect(await listTasks()).toMatchObject([{ title: 'Set the vanity', ...MOVED_DATES }]);
  });
});

describe('a repeated batch', () => {
  test('is applied once for one Idempotency-Key', async () => {
    const { pro, postBatch, listTasks } = await setUpBatches();
    const sendBatch = () =>
      postBatch(pro, { creations: createTitles(2) }).set('Idempotency-Key', 'batch-1');
    await sendBatch().expect(200);
    await sendBatch().expect(204);
    expect(await listTasks()).toHaveLength(2);
  });

  test('gives the assignee one notice when two phones make the same move', async () => {
    const { pro, team, client, postBatch, createTask } = await setUpBatches();
    const move = createMove(await createTask(pro, { ...PLANNED_DATES, assigneeId: client.id }));
    await Promise.all([postBatch(pro, move).expect(200), postBatch(team, move).expect(200)]);
    expect((await listInboxKinds(client)).filter(kind => kind === 'rescheduled')).toHaveLength(1);
  });

  test('gives one move when two phones make the same one', async () => {
    const { pro, team, postBatch, createTask, listTasks } = await setUpBatches();
    const move = createMove(await createTask(team, PLANNED_DATES));
    await Promise.all([postBatch(pro, move).expect(200), postBatch(team, move).expect(200)]);
    expect(await listTasks()).toMatchObject([MOVED_DATES]);
  });
});
