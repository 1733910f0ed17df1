import { describe, expect, test } from 'vitest';
import { limits } from '../../../limits.js';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpTask(fields) {
  const setup = await setUpProject();
  const task = await setup.createTask(setup.pro, fields);
  return { ...setup, task, taskPath: `/tasks/${task.id}` };
}

describe('tags', () => {
  test('of two authors are both kept', async () => {
    const { pro, team, taskPath } = await setUpTask({ tags: ['tile'] });
    await pro.patch(taskPath, { tags: ['tile', 'urgent'] }).expect(200);
    const { body } = await team.patch(taskPath, { tags: ['grout'], base: { tags: ['tile'] } });
    expect(body.tags).toEqual(['grout', 'urgent']);
  });

  test('that differ only in case are kept once', async () => {
    const { team, taskPath } = await setUpTask({ tags: ['Tile'] });
    const { body } = await team.patch(taskPath, { tags: ['tile'], base: { tags: [] } });
    expect(body.tags).toEqual(['tile']);
  });

  test('are refused when together they exceed the limit', async () => {
    const tags = Array.from({ length: limits.tagCount }, (_, index) => `tag ${index}`);
    const { team, taskPath } = await setUpTask({ tags });
    const { body } = await team.patch(taskPath, { tags: ['grout'], base: { tags: [] } });
    expect(body.error.field).toBe('tags');
  });
});

describe('options', () => {
  const options = [{ name: 'Quartz' }, { name: 'Soapstone' }];

  test('are replaced when the author saw the current ones', async () => {
    const { team, task, taskPath } = await setUpTask({ options });
    const edit = { options: [{ name: 'Granite' }], base: { options: task.options } };
    expect((await team.patch(taskPath, edit)).body.options).toMatchObject([{ name: 'Granite' }]);
  });

  test('are refused when someone else changed them', async () => {
    const { pro, team, task, taskPath } = await setUpTask({ options });
    const [quartz, soapstone] = task.options;
    await pro.patch(taskPath, { options: [quartz, { ...soapstone, detail: '+$900' }] }).expect(200);
    const { body } = await team.patch(taskPath, {
      options: [{ ...quartz, name: 'White quartz' }, soapstone],
      base: { options: task.options },
    });
    expect(body.error.code).toBe('options_changed');
  });
});

describe('a status', () => {
  test('that is no longer a valid move is left out of the edit', async () => {
    const { pro, team, taskPath } = await setUpTask();
    await pro.patch(taskPath, { status: 'done' }).expect(200);
    const edit = { status: 'in_progress', notes: 'Started', base: { status: 'open' } };
    expect((await team.patch(taskPath, edit)).body).toMatchObject({
      status: 'done',
      notes: 'Started',
    });
  });

  test.each([
    ['team', 'open'],
    ['pro', 'done'],
  ])('undone after a completion by %s becomes %s', async (completer, status) => {
    const setup = await setUpTask();
    const { team, taskPath } = setup;
    await setup[completer].patch(taskPath, { status: 'done' }).expect(200);
    await team.patch(taskPath, { status: 'done', base: { status: 'open' } }).expect(200);
    const undo = { status: 'open', base: { status: 'done', completedBy: team.id } };
    expect((await team.patch(taskPath, undo)).body.status).toBe(status);
  });

  test('does not complete a task that gained options', async () => {
    const { team, taskPath } = await setUpTask({ options: [{ name: 'Quartz' }] });
    const { body } = await team.patch(taskPath, { status: 'done', base: { status: 'open' } });
    expect(body.status).toBe('open');
  });

  test('does not reopen an approval that its author never saw', async () => {
    const { pro, team, task, taskPath } = await setUpTask({ options: [{ name: 'Quartz' }] });
    await pro.post(`${taskPath}/decisions`, { optionId: task.options[0].id }).expect(201);
    const { body } = await team.patch(taskPath, {
      status: 'open',
      base: { status: 'in_progress' },
    });
    expect(body).toMatchObject({ status: 'done', reopenings: [] });
  });

  test('does not reopen a later approval by the same person', async () => {
    const { pro, team, task, taskPath } = await setUpTask({ options: [{ name: 'Quartz' }] });
    const approve = () => pro.post(`${taskPath}/decisions`, { optionId: task.options[0].id });
    const decisionId = (await approve()).body.decisions[0].id;
    await pro.patch(taskPath, { status: 'open' }).expect(200);
    await approve().expect(201);
    const reopening = { status: 'open', base: { status: 'done', completedBy: pro.id, decisionId } };
    expect((await team.patch(taskPath, reopening)).body.status).toBe('done');
  });
});

test('the last write of any other field wins', async () => {
  const { pro, team, taskPath } = await setUpTask({ notes: 'First' });
  await pro.patch(taskPath, { notes: 'Second' }).expect(200);
  const { body } = await team.patch(taskPath, { notes: 'Third', base: { notes: 'First' } });
  expect(body.notes).toBe('Third');
});

test('a removed attachment stays in Docs when the caller may not delete it', async () => {
  const { pro, team, taskPath, uploadFile, listItems } = await setUpTask();
  const { id } = await uploadFile(pro, { isAttachment: 'true' });
  await pro.patch(taskPath, { mediaIds: [id] }).expect(200);
  await team.patch(taskPath, { mediaIds: [] }).expect(200);
  expect(await listItems(pro, 'media')).toMatchObject([{ id, isAttachment: false }]);
});
