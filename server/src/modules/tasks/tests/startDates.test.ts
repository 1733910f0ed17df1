import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

test.each([
  [{ startDate: '2027-03-08', dueDate: '2027-03-08' }],
  [{ startDate: '2027-03-08', dueDate: null }],
])('a task can have the dates %j', async dates => {
  const { pro, createTask } = await setUpProject();
  expect(await createTask(pro, dates)).toMatchObject(dates);
});

test.each([[{ startDate: '2027-03-11' }], [{ dueDate: '2027-03-07' }]])(
  'the edit %j, which puts the start after the due date, is refused',
  async edit => {
    const { pro, createTask } = await setUpProject();
    const task = await createTask(pro, { startDate: '2027-03-08', dueDate: '2027-03-10' });
    const { text } = await pro.patch(`/tasks/${task.id}`, edit).expect(400);
    expect(text).toContain('Choose a start date on or before the due date.');
  },
);
