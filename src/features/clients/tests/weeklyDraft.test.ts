import { limits } from '../../../shared/api/generated/rules';
import { createWeeklyText, getPeriodStart, listWeekPhotos } from '../domain/weeklyDraft';
import {
  createApprovedOrder,
  createMove,
  createTask,
  IN_PERIOD,
  PERIOD_START,
  teamOnlyTasks,
  TODAY,
} from './fixtures';

const BEFORE_PERIOD = '2027-02-20T18:00:00.000Z';
const createText = (tasks, activities = []) =>
  createWeeklyText({
    tasks,
    activities,
    clientIds: ['priya'],
    periodStart: PERIOD_START,
    today: TODAY,
  });
const paint = createTask('Paint', { dueDate: '2027-03-26' });

test('the draft says what is done, what is next, what moved and what the client owes', () => {
  const tasks = [
    createTask('Demolish', { status: 'done', completedAt: BEFORE_PERIOD }),
    createTask('Drywall', { status: 'done', completedAt: IN_PERIOD }),
    createApprovedOrder('Skylight', 145_000),
    createTask('Set cabinets', { startDate: '2027-03-09', dueDate: '2027-03-11' }),
    createTask('Countertop', { type: 'selection', assigneeId: 'priya', dueDate: '2027-03-10' }),
    paint,
  ];
  expect(
    createText(tasks, [createMove('Paint', '2027-03-19', { reason: 'Materials' })]).split('\n\n'),
  ).toEqual([
    'Done:\n• Drywall',
    'Next week:\n• Set cabinets, Mar 9 – 11',
    'Dates that moved:\n• Expected finish: now Fri, Mar 26, was Mar 19\n• Paint: now Mar 26, was Mar 19 (Materials)',
    'What we need from you:\n• Countertop, by Wed, Mar 10',
  ]);
});

test.each([
  ['moved back', [createMove('Paint', '2027-04-02'), createMove('Paint', '2027-03-26')]],
  ['got its first date', [createMove('Paint', null)]],
  ['moved before the period', [createMove('Paint', '2027-03-19', { createdAt: BEFORE_PERIOD })]],
  ['moved while it was team-only', [createMove('Paint', '2027-03-19', { visibility: 'team' })]],
])('a task that %s is not listed as moved', (_name, activities) => {
  expect(createText([paint], activities)).toBe('');
});

test('team-only tasks and their moves change nothing', () => {
  const moves = teamOnlyTasks.map(task => createMove(task.id, '2027-03-01', { reason: 'SECRET' }));
  expect(createText([paint, ...teamOnlyTasks], moves)).toBe('');
});

test('a busy week of the longest titles fits in a post', () => {
  const variants = [
    { status: 'done', completedAt: IN_PERIOD },
    { dueDate: TODAY },
    { dueDate: '2027-03-09' },
    { assigneeId: 'priya' },
  ];
  const tasks = Array.from({ length: 200 }, (_, index) =>
    createTask(
      String(index).padEnd(limits.taskTitleLength, 'x'),
      variants[index % variants.length],
    ),
  );
  const moves = tasks.map(task => createMove(task.id, '2027-03-01', { reason: 'Materials' }));
  expect(createText(tasks, moves).length).toBeLessThan(limits.postTextLength);
});

test('the photos are those of the period that a client can see', () => {
  const photo = { id: 'shared', kind: 'photo', visibility: 'everyone', createdAt: IN_PERIOD };
  const otherFiles = [
    { visibility: 'team' },
    { pending: {} },
    { kind: 'document' },
    { createdAt: BEFORE_PERIOD },
  ];
  const files = [photo, ...otherFiles.map(fields => ({ ...photo, ...fields }))];
  expect(listWeekPhotos(files, PERIOD_START)).toEqual([photo]);
});

test.each([
  ['2027-02-25T09:00:00.000Z', '2027-02-25T09:00:00.000Z'],
  ['2027-03-04T09:00:00.000Z', PERIOD_START],
  ['2027-01-29T09:00:00.000Z', PERIOD_START],
])('after an update at %s the period starts at %s', (performedAt, expectedStart) => {
  const now = new Date('2027-03-05T18:00:00Z');
  expect(getPeriodStart([{ kind: 'weekly_update', performedAt }], now)).toBe(expectedStart);
});
