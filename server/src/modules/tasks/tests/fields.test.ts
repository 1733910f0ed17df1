import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { reminderMarkers } from '../../../database/tables/reminders.js';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

describe('creating a task', () => {
  test('needs only a title', async () => {
    const { pro, createTask } = await setUpProject();
    expect(await createTask(pro, { title: '  Order the valve ' })).toMatchObject({
      title: 'Order the valve',
      type: 'task',
      status: 'open',
      visibility: 'everyone',
      assigneeId: null,
      createdBy: pro.id,
    });
  });

  test('never reuses the number of a deleted task', async () => {
    const { pro, createTask } = await setUpProject();
    const first = await createTask(pro);
    await pro.delete(`/tasks/${first.id}`).expect(204);
    expect([first.number, (await createTask(pro)).number]).toEqual([1, 2]);
  });

  test('numbers each project from 1', async () => {
    const { pro, createTask } = await setUpProject();
    await createTask(pro);
    const otherProject = await createTestProject(pro);
    expect((await otherProject.createTask(pro)).number).toBe(1);
  });

  test('takes no number when it is refused', async () => {
    const { pro, projectPath, createTask } = await setUpProject();
    await pro.post(`${projectPath}/tasks`, { title: 'Call', dueTime: '09:00' }).expect(400);
    expect((await createTask(pro)).number).toBe(1);
  });

  test('counts the title in code points', async () => {
    const { pro, createTask } = await setUpProject();
    const title = '🔨'.repeat(120);
    expect((await createTask(pro, { title })).title).toBe(title);
  });

  test('trims tags and drops those that differ only in case', async () => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro, { tags: [' Paint ', 'paint', 'Trim'] });
    expect(task.tags).toEqual(['Paint', 'Trim']);
  });
});

describe.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a title of 121 characters', { title: 'x'.repeat(121) }, 'title'],
  ['notes of 10,001 characters', { notes: 'x'.repeat(10_001) }, 'notes'],
  ['21 tags', { tags: Array.from({ length: 21 }, (_, index) => `tag ${index}`) }, 'tags'],
  ['a tag of 41 characters', { tags: ['x'.repeat(41)] }, 'tags.0'],
  ['a date that does not exist', { dueDate: '2027-02-30' }, 'dueDate'],
  ['a time that does not exist', { dueDate: '2027-03-12', dueTime: '24:10' }, 'dueTime'],
  ['a time without a date', { dueTime: '09:00' }, 'dueTime'],
  ['an unknown room', { roomId: randomUUID() }, 'roomId'],
  ['an unknown assignee', { assigneeId: randomUUID() }, 'assigneeId'],
  ['an unknown attachment', { mediaIds: [randomUUID()] }, 'mediaIds'],
])('%s', (_description, fields, field) => {
  test('is refused in a new task', async () => {
    const { pro, projectPath } = await setUpProject();
    const response = await pro.post(`${projectPath}/tasks`, { title: 'Call', ...fields });
    expect([response.status, response.body.error.field]).toEqual([400, field]);
  });

  test('is refused in an update, which changes nothing', async () => {
    const { pro, createTask, listItems } = await setUpProject();
    const task = await createTask(pro);
    await pro.patch(`/tasks/${task.id}`, { type: 'punch', ...fields }).expect(400);
    expect(await listItems(pro, 'tasks')).toEqual([task]);
  });
});

describe('updating a task', () => {
  test('keeps the changes that two people make to different fields', async () => {
    const { pro, team, createTask } = await setUpProject();
    const task = await createTask(pro);
    await pro.patch(`/tasks/${task.id}`, { dueDate: '2027-03-12' }).expect(200);
    const { body } = await team.patch(`/tasks/${task.id}`, { status: 'in_progress' }).expect(200);
    expect(body).toMatchObject({ dueDate: '2027-03-12', status: 'in_progress' });
  });

  test('clears the fields that are null', async () => {
    const { pro, team, labelIds, createTask } = await setUpProject();
    const task = await createTask(pro, {
      notes: 'Brass',
      assigneeId: team.id,
      roomId: labelIds.roomId,
    });
    const emptyFields = { notes: null, assigneeId: null, roomId: null };
    expect((await pro.patch(`/tasks/${task.id}`, emptyFields)).body).toMatchObject(emptyFields);
  });

  test('answers 410 after the task is deleted', async () => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro);
    await pro.delete(`/tasks/${task.id}`).expect(204);
    const { body } = await pro.patch(`/tasks/${task.id}`, { status: 'done' }).expect(410);
    expect(body.error.userMessage).toBe('This item was deleted');
  });

  test('is refused in an archived project', async () => {
    const { pro, projectPath, createTask } = await setUpProject();
    const task = await createTask(pro);
    await pro.patch(projectPath, { archived: true }).expect(200);
    expect((await pro.patch(`/tasks/${task.id}`, { status: 'done' })).status).toBe(409);
  });
});

describe('status', () => {
  test('completion records who and when', async () => {
    const { server, pro, team, createTask } = await setUpProject();
    const task = await createTask(pro);
    server.clock.set('2027-03-01T18:05:00Z');
    const { body } = await team.patch(`/tasks/${task.id}`, { status: 'done' });
    expect(body.completedBy).toBe(team.id);
    expect(body.completedAt).toMatch(/^2027-03-01T18:05:00/);
  });

  test('a second completion keeps the first record', async () => {
    const { pro, team, createTask } = await setUpProject();
    const task = await createTask(team, { status: 'done' });
    const { body } = await pro.patch(`/tasks/${task.id}`, { status: 'done' });
    expect(body).toMatchObject({ completedBy: team.id, completedAt: task.completedAt });
  });

  test('reopening clears the completion', async () => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro, { status: 'done' });
    const { body } = await pro.patch(`/tasks/${task.id}`, { status: 'open' });
    expect(body).toMatchObject({ status: 'open', completedAt: null, completedBy: null });
  });

  test('a done task cannot go to in progress', async () => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro, { status: 'done' });
    const { body } = await pro.patch(`/tasks/${task.id}`, { status: 'in_progress' }).expect(409);
    expect(body.error.code).toBe('invalid_status_change');
  });
});

describe('due dates', () => {
  test.each([
    ['2027-03-12', undefined, '2027-03-13T01:00:00.000Z'],
    ['2027-03-12', '23:30', '2027-03-13T07:30:00.000Z'],
    ['2027-03-14', undefined, '2027-03-15T00:00:00.000Z'],
  ])('%s at %s in Los Angeles is due at %s', async (dueDate, dueTime, dueAt) => {
    const { pro, createTask } = await setUpProject();
    expect(await createTask(pro, { dueDate, dueTime })).toMatchObject({ dueDate, dueAt });
  });

  test('clearing the date clears the time', async () => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro, { dueDate: '2027-03-12', dueTime: '09:00' });
    const { body } = await pro.patch(`/tasks/${task.id}`, { dueDate: null });
    expect(body).toMatchObject({ dueDate: null, dueTime: null, dueAt: null });
  });

  test("a new time zone sends each task's own instant in the next delta", async () => {
    const { pro, projectPath, createTask } = await setUpProject();
    await createTask(pro, { dueDate: '2027-03-12', dueTime: '09:00' });
    await createTask(pro, { dueDate: '2027-03-12' });
    await createTask(pro, { dueDate: '2027-03-13' });
    await createTask(pro);
    const { syncToken } = (await pro.get(`${projectPath}/tasks`)).body;
    await pro.patch(projectPath, { timeZone: 'Asia/Tokyo' }).expect(200);
    const { items } = (await pro.get(`${projectPath}/tasks`).query({ since: syncToken })).body;
    expect(items.map(task => task.dueAt)).toEqual([
      '2027-03-13T08:00:00.000Z',
      '2027-03-12T08:00:00.000Z',
      '2027-03-12T00:00:00.000Z',
    ]);
  });

  test('a new time zone keeps the date and moves the instant', async () => {
    const { pro, projectPath, createTask, listItems } = await setUpProject();
    await createTask(pro, { dueDate: '2027-03-12' });
    await pro.patch(projectPath, { timeZone: 'Pacific/Auckland' }).expect(200);
    expect(await listItems(pro, 'tasks')).toMatchObject([
      { dueDate: '2027-03-12', dueAt: '2027-03-12T04:00:00.000Z' },
    ]);
  });

  test.each([
    [{ dueDate: '2027-03-19' }, 0],
    [{ dueDate: '2027-03-12', title: 'Order two valves' }, 1],
  ])('the update %j leaves %i reminder markers', async (fields, markerCount) => {
    const { server, pro, createTask } = await setUpProject();
    const { database } = server.context;
    const task = await createTask(pro, { dueDate: '2027-03-12' });
    database
      .insert(reminderMarkers)
      .values({ taskId: task.id, userId: pro.id, kind: 'due_soon' })
      .run();
    await pro.patch(`/tasks/${task.id}`, fields).expect(200);
    expect(database.select().from(reminderMarkers).all()).toHaveLength(markerCount);
  });
});
