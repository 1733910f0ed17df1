import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes } from '../../media/tests/support.js';

/** Creates a selection for the client with two options. The first has a photo. */
async function setUpSelection() {
  const setup = await setUpProject();
  const { pro, client, createTask, uploadFile, listItems } = setup;
  const photo = await uploadFile(
    pro,
    { isAttachment: 'true' },
    await createPhotoBytes(),
    'quartz.jpg',
  );
  const task = await createTask(pro, {
    assigneeId: client.id,
    options: [{ name: 'Quartz', detail: '+$400', mediaId: photo.id }, { name: 'Soapstone' }],
  });
  const taskPath = `/tasks/${task.id}`;
  return {
    ...setup,
    photo,
    task,
    taskPath,
    approveOption: (user, optionId = task.options[0].id) =>
      user.post(`${taskPath}/decisions`, { optionId }),
    loadTask: async () => (await listItems(pro, 'tasks')).find(({ id }) => id === task.id),
  };
}

describe('options', () => {
  test.each([
    [12, 201],
    [13, 400],
  ])('%i options answer %i', async (optionCount, status) => {
    const { pro, projectPath } = await setUpProject();
    const options = Array.from({ length: optionCount }, (_, index) => ({ name: `Tile ${index}` }));
    expect((await pro.post(`${projectPath}/tasks`, { title: 'Tile', options })).status).toBe(
      status,
    );
  });

  test('are refused on a punch item', async () => {
    const { pro, taskPath } = await setUpSelection();
    expect((await pro.patch(taskPath, { type: 'punch' }).expect(400)).body.error.field).toBe(
      'options',
    );
  });

  test('cannot have a document as their photo', async () => {
    const { pro, taskPath, uploadFile } = await setUpSelection();
    const document = await uploadFile(pro);
    const { body } = await pro.patch(taskPath, {
      options: [{ name: 'Quartz', mediaId: document.id }],
    });
    expect(body.error.userMessage).toBe('An option can only have a photo.');
  });

  test('get a new id only when edited', async () => {
    const { pro, task, taskPath } = await setUpSelection();
    const [quartz, soapstone] = task.options;
    const { body } = await pro.patch(taskPath, {
      options: [{ ...quartz, detail: '+$900' }, soapstone],
    });
    expect(body.options[0].id).not.toBe(quartz.id);
    expect(body.options[1]).toEqual(soapstone);
  });

  test('keep a photo that is hidden from the client who edits them', async () => {
    const { pro, client, createTask, uploadFile, listItems } = await setUpProject();
    const photo = await uploadFile(pro, {}, await createPhotoBytes(), 'quartz.jpg');
    await createTask(client, { options: [{ name: 'Quartz', mediaId: photo.id }] });
    await pro.patch(`/media/${photo.id}`, { visibility: 'team' }).expect(200);
    const [task] = await listItems(client, 'tasks');

    await client
      .patch(`/tasks/${task.id}`, { options: [...task.options, { name: 'Granite' }] })
      .expect(200);

    const [{ options }] = await listItems(pro, 'tasks');
    expect(options[0]).toMatchObject({ id: task.options[0].id, mediaId: photo.id });
  });

  test('are locked while approved', async () => {
    const { pro, client, taskPath, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    const { body } = await pro.patch(taskPath, { options: [{ name: 'Granite' }] }).expect(409);
    expect(body.error.code).toBe('options_locked');
  });

  test('do not lock the tags', async () => {
    const { pro, client, taskPath, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    expect((await pro.patch(taskPath, { tags: ['ordered'] })).body).toMatchObject({
      tags: ['ordered'],
      status: 'done',
    });
  });
});

describe('completion', () => {
  test('of a selection with options needs an approval', async () => {
    const { pro, taskPath } = await setUpSelection();
    const { body } = await pro.patch(taskPath, { status: 'done' }).expect(409);
    expect(body.error.code).toBe('approval_required');
  });

  test('of a selection without options is like that of any task', async () => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro, { type: 'selection' });
    expect((await pro.patch(`/tasks/${task.id}`, { status: 'done' })).body.status).toBe('done');
  });
});

describe('an approval', () => {
  test('completes the task and records the option and the approver', async () => {
    const { client, task, photo, approveOption } = await setUpSelection();
    const { body } = await approveOption(client).expect(201);
    expect(body).toMatchObject({ status: 'done', completedBy: client.id });
    expect(body.decisions).toMatchObject([
      {
        optionId: task.options[0].id,
        name: 'Quartz',
        detail: '+$400',
        mediaId: photo.id,
        decidedBy: client.id,
        decidedByName: 'Priya Shah',
        decidedAt: body.completedAt,
      },
    ]);
  });

  test("by a Pro is recorded under the Pro's name", async () => {
    const { pro, approveOption } = await setUpSelection();
    expect((await approveOption(pro)).body.decisions[0].decidedByName).toBe('Dana Reyes');
  });

  test.each([
    ['team', 'team', 201],
    ['team', 'client', 403],
    ['client', 'team', 403],
  ])('by %s of a selection for %s answers %i', async (actor, assignee, status) => {
    const setup = await setUpSelection();
    await setup.pro.patch(setup.taskPath, { assigneeId: setup[assignee].id }).expect(200);
    expect((await setup.approveOption(setup[actor])).status).toBe(status);
  });

  test('of an option that was edited since is refused', async () => {
    const { pro, client, task, taskPath, approveOption } = await setUpSelection();
    await pro.patch(taskPath, { options: [{ ...task.options[0], detail: '+$900' }] }).expect(200);
    const { body } = await approveOption(client).expect(409);
    expect(body.error.userMessage).toBe('The options changed. Please choose again.');
  });

  test('of an approved selection is refused', async () => {
    const { pro, client, task, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    const { body } = await approveOption(pro, task.options[1].id).expect(409);
    expect(body.error.code).toBe('already_approved');
  });

  test('keeps the decision id that the phone chose', async () => {
    const { client, task, taskPath } = await setUpSelection();
    const id = randomUUID();
    const { body } = await client.post(`${taskPath}/decisions`, {
      id,
      optionId: task.options[0].id,
    });
    expect(body.decisions[0].id).toBe(id);
  });

  test('cannot reuse the id of an earlier decision', async () => {
    const { pro, task, taskPath, approveOption } = await setUpSelection();
    const { id } = (await approveOption(pro)).body.decisions[0];
    await pro.patch(taskPath, { status: 'open' }).expect(200);
    const { body } = await pro.post(`${taskPath}/decisions`, { id, optionId: task.options[1].id });
    expect(body.error.code).toBe('duplicate_id');
  });
});

describe('a decision', () => {
  test.each([
    ['pro', 200],
    ['team', 200],
    ['client', 403],
  ])('reopened by %s answers %i', async (actor, status) => {
    const setup = await setUpSelection();
    await setup.approveOption(setup.client).expect(201);
    expect((await setup[actor].patch(setup.taskPath, { status: 'open' })).status).toBe(status);
  });

  test('is unchanged by reopening and a later approval', async () => {
    const { pro, client, task, taskPath, approveOption } = await setUpSelection();
    const [firstDecision] = (await approveOption(client)).body.decisions;
    await pro.patch(taskPath, { status: 'open' }).expect(200);
    const { body } = await approveOption(client, task.options[1].id);
    expect(body.decisions).toEqual([firstDecision, expect.objectContaining({ name: 'Soapstone' })]);
  });

  test('keeps its photo after the option is removed', async () => {
    const { pro, client, photo, taskPath, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    await pro.patch(taskPath, { status: 'open', options: [{ name: 'Granite' }] }).expect(200);
    expect((await client.get(`/media/${photo.id}/content`)).status).toBe(200);
  });

  test('omits a photo that was deleted before the approval', async () => {
    const { pro, client, photo, approveOption } = await setUpSelection();
    await pro.delete(`/media/${photo.id}`).expect(204);
    const { body } = await approveOption(client).expect(201);
    expect(body.decisions).toMatchObject([{ name: 'Quartz', mediaId: null }]);
  });

  test('prevents the deletion of its photo', async () => {
    const { pro, client, photo, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    expect((await pro.delete(`/media/${photo.id}`)).status).toBe(409);
  });

  test("keeps the approver's name after a rename", async () => {
    const { client, approveOption, loadTask } = await setUpSelection();
    await approveOption(client).expect(201);
    await client.patch('/me', { name: 'P. S.' }).expect(200);
    expect((await loadTask()).decisions[0].decidedByName).toBe('Priya Shah');
  });

  test('prevents the deletion of its task, even after reopening', async () => {
    const { pro, client, taskPath, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    await pro.patch(taskPath, { status: 'open' }).expect(200);
    expect((await pro.delete(taskPath).expect(409)).body.error.code).toBe('has_decisions');
  });

  test('keeps its task a selection', async () => {
    const { pro, client, taskPath, approveOption } = await setUpSelection();
    await approveOption(client).expect(201);
    const { body } = await pro.patch(taskPath, { status: 'open', type: 'task', options: [] });
    expect(body.error.code).toBe('has_decisions');
  });
});
