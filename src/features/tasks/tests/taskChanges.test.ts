import { taskChangeHandlers } from '../../../shared/sync/changes/taskChanges';
import { createSelection, createTask } from './fixtures';

const context = {
  projectId: 'oak',
  rowId: 'task',
  userId: 'client',
  createdAt: '2027-03-02T10:00:00.000Z',
};
const applyChange = (type, row, body) => taskChangeHandlers[type].apply(row, body, context);

test('a queued completion shows who completed the task and when', () => {
  expect(applyChange('task.update', createTask(), { status: 'done' })).toMatchObject({
    completedBy: 'client',
    completedAt: context.createdAt,
  });
});

test('a queued removal of the date also removes the time', () => {
  const task = createTask({ dueDate: '2027-03-12', dueTime: '09:00' });
  expect(applyChange('task.update', task, { dueDate: null }).dueTime).toBeNull();
});

test('a queued approval completes the selection with its decision', () => {
  expect(
    applyChange('task.decide', createSelection(), { id: 'first', optionId: 'quartz' }),
  ).toMatchObject({
    status: 'done',
    decisions: [{ id: 'first', name: 'Quartz', decidedBy: 'client' }],
  });
});

test('a queued approval of an option that no longer exists shows nothing', () => {
  const selection = createSelection();
  expect(applyChange('task.decide', selection, { id: 'first', optionId: 'granite' })).toBe(
    selection,
  );
});

test('an approval that a pull already delivered is not applied to the reopened selection', () => {
  const selection = createSelection({ decisions: [{ id: 'first' }] });
  expect(applyChange('task.decide', selection, { id: 'first', optionId: 'quartz' })).toBe(
    selection,
  );
});

test('a queued edit shows the photo and the tag that someone else added', () => {
  const task = createTask({ tags: ['tile', 'urgent'], mediaIds: ['theirs'] });
  const edit = { tags: ['grout'], mediaIds: ['mine'], base: { tags: ['tile'], mediaIds: [] } };
  expect(applyChange('task.update', task, edit)).toEqual({
    ...task,
    tags: ['grout', 'urgent'],
    mediaIds: ['mine', 'theirs'],
  });
});

test('a queued edit of options that have changed since shows the current ones', () => {
  const selection = createSelection();
  const edit = { options: [], base: { options: [{ id: 'granite' }] } };
  expect(applyChange('task.update', selection, edit).options).toEqual(selection.options);
});

test("a queued undo does not reopen someone else's completion", () => {
  const task = createTask({ status: 'done', completedBy: 'pro' });
  const undo = { status: 'open', base: { status: 'done', completedBy: 'client' } };
  expect(applyChange('task.update', task, undo)).toEqual(task);
});
