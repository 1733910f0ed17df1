import { DEFAULT_CALENDAR } from '../../../shared/calendar/workingDays';
import { createBatchChanges } from '../../../shared/sync/batches';
import { applyOperations } from '../../../shared/sync/operations';
import { createAssignAction, createCompleteAction, createDeleteAction } from '../domain/batches';
import {
  createMoveAction,
  formatMoveDistance,
  getFinishDates,
  listTasksFrom,
  planMoves,
} from '../domain/moves';
import { createProject, createSelection, createTask } from './fixtures';

const tasks = [
  createTask({
    id: 'running',
    startDate: '2027-03-08',
    dueDate: '2027-03-19',
    status: 'in_progress',
  }),
  createTask({
    id: 'cabinets',
    startDate: '2027-03-10',
    dueDate: '2027-03-12',
    assigneeId: 'team',
  }),
  createTask({ id: 'saturday', dueDate: '2027-03-13' }),
  createTask({ id: 'finished', dueDate: '2027-03-16', status: 'done' }),
  createTask({ id: 'undated' }),
];

/** Returns what the screens show after `batches`, by task id. */
function applyBatches(...batches) {
  const operations = batches
    .flatMap(batch => createBatchChanges('oak', batch))
    .map(change => ({ state: 'acknowledged', userId: 'pro', change }));
  return Object.fromEntries(
    applyOperations('tasks', tasks, operations).map(
      ({ id, startDate, dueDate, status, assigneeId }) => [
        id,
        { startDate, dueDate, status, assigneeId },
      ],
    ),
  );
}

test.each([
  ['Move', createMoveAction(planMoves(DEFAULT_CALENDAR, tasks, 3), '3 days later', '')],
  ['Assign', createAssignAction(createProject(), tasks, 'pro')],
  ['Done', createCompleteAction(tasks, 'pro')],
  ['Delete', createDeleteAction(createProject(), tasks)],
])('Undo reverses %s', (_name, { batch, undoBatch }) => {
  expect(applyBatches(batch)).not.toEqual(applyBatches());
  expect(applyBatches(batch, undoBatch)).toEqual(applyBatches());
});

test('"This and all later" leaves earlier, done and undated tasks', () => {
  expect(listTasksFrom(tasks, '2027-03-10').map(({ id }) => id)).toEqual(['cabinets', 'saturday']);
});

test('the finish moves only when a task passes it', () => {
  const getNewFinish = dayCount =>
    getFinishDates(tasks, planMoves(DEFAULT_CALENDAR, [tasks[1]], dayCount)).newDate;
  expect([getNewFinish(5), getNewFinish(6)]).toEqual(['2027-03-19', '2027-03-22']);
});

test.each([
  [1, '1 day later'],
  [-10, '2 weeks earlier'],
  [7, '7 days later'],
])('%d working days read "%s"', (dayCount, expectedText) => {
  expect(formatMoveDistance(DEFAULT_CALENDAR, dayCount)).toBe(expectedText);
});

test('Undo of Assign gives a selection back to all clients', () => {
  const selection = createSelection({ assigneeId: null, isAssignedToClients: true });
  expect(createAssignAction(createProject(), [selection], 'team').undoBatch.updates).toEqual([
    { id: selection.id, assigneeId: null, isAssignedToClients: true },
  ]);
});

test('Assign skips a change order', () => {
  expect(
    createAssignAction(createProject(), [createTask({ type: 'change_order' })], 'team').taskCount,
  ).toBe(0);
});

test('Done skips a selection, and says so', () => {
  expect(createCompleteAction([tasks[1], createSelection()], 'pro').message).toBe(
    'Marked 1 task as done. 1 task can only be completed by an approval.',
  );
});

test("Delete skips another member's task for a team member", () => {
  const ownTask = createTask({ id: 'own', createdBy: 'team' });
  expect(createDeleteAction(createProject('team'), [tasks[1], ownTask]).batch).toEqual({
    deletions: ['own'],
  });
});
