import { getDateInZone } from '../../../shared/format/dates';
import { createGroupResolver, createTaskListItems } from '../domain/groups';
import { selectAssignedTasks, selectTasksWaitingOnClient } from '../domain/myTasks';
import { createProject, createTask } from './fixtures';

const TODAY = '2027-03-12';

function createSource(taskFields, overrides = {}) {
  return {
    project: createProject(),
    today: TODAY,
    tasks: taskFields.map(createTask),
    ...overrides,
  };
}

function listKeys(sources) {
  return createTaskListItems(sources).map(item => {
    if (item.kind === 'week') return `week ${item.weekStart}`;
    return item.kind === 'header' ? `${item.group} ${item.count}` : item.task.id;
  });
}

test.each([
  ['2027-03-11', 'overdue'],
  ['2027-03-12', 'dueSoon'],
  ['2027-03-19', 'dueSoon'],
  ['2027-03-20', 'later'],
  [null, 'later'],
])('on March 12 a task due %s is in the group %s', (dueDate, group) => {
  expect(createGroupResolver(TODAY)(createTask({ dueDate }))).toBe(group);
});

test('a done task is never overdue', () => {
  expect(createGroupResolver(TODAY)(createTask({ dueDate: '2027-01-01', status: 'done' }))).toBe(
    'done',
  );
});

test('a task due March 12 in Los Angeles is not overdue at 02:00 UTC on March 13', () => {
  const today = getDateInZone(new Date('2027-03-13T02:00Z'), 'America/Los_Angeles');
  expect(createGroupResolver(today)(createTask({ dueDate: '2027-03-12' }))).toBe('dueSoon');
});

test('tasks are ordered by date and time under their week, with undated ones last', () => {
  const source = createSource([
    { id: 'undated' },
    { id: 'evening', dueDate: '2027-04-01', dueTime: '19:00' },
    { id: 'untimed', dueDate: '2027-04-01' },
    { id: 'morning', dueDate: '2027-04-01', dueTime: '08:00' },
    { id: 'march', dueDate: '2027-03-30' },
  ]);
  expect(listKeys([source])).toEqual([
    'later 5',
    'week 2027-03-29',
    'march',
    'morning',
    'untimed',
    'evening',
    'week null',
    'undated',
  ]);
});

test('done tasks are ordered by completion, newest first', () => {
  const source = createSource([
    { id: 'older', status: 'done', completedAt: '2027-03-02T10:00:00.000Z' },
    { id: 'newer', status: 'done', completedAt: '2027-03-05T10:00:00.000Z' },
  ]);
  expect(listKeys([source])).toEqual(['done 2', 'newer', 'older']);
});

test("each task is grouped by its own project's date", () => {
  const sources = [
    createSource([{ id: 'losAngeles', dueDate: TODAY }]),
    createSource([{ id: 'auckland', dueDate: TODAY }], { today: '2027-03-13' }),
  ];
  expect(listKeys(sources)).toEqual(['overdue 1', 'auckland', 'dueSoon 1', 'losAngeles']);
});

describe('My tasks', () => {
  const taskFields = [
    { id: 'own', assigneeId: 'pro' },
    { id: 'unassigned' },
    { id: 'waiting', assigneeId: 'client' },
    { id: 'answered', assigneeId: 'client', status: 'done' },
  ];

  test('lists the tasks assigned to the user', () => {
    expect(listKeys(selectAssignedTasks([createSource(taskFields)], 'pro'))).toEqual([
      'later 1',
      'own',
    ]);
  });

  test("waits on a client's unfinished tasks", () => {
    expect(listKeys(selectTasksWaitingOnClient([createSource(taskFields)]))).toEqual([
      'later 1',
      'waiting',
    ]);
  });

  test('waits on nothing in a project where the user is a client', () => {
    const source = createSource(taskFields, { project: createProject('client') });
    expect(selectTasksWaitingOnClient([source])).toEqual([]);
  });
});
