import { computeOverview } from '../domain/overview';
import { createApprovedOrder, createTask, teamOnlyTasks, TODAY } from './fixtures';

const tasks = [
  createTask('Demolish', { status: 'done', dueDate: '2027-03-01' }),
  createTask('Set cabinets', { startDate: '2027-03-04', dueDate: '2027-03-09' }),
  createTask('Paint', { dueDate: '2027-03-26' }),
  createTask('Countertop', { type: 'selection', assigneeId: 'priya', dueDate: '2027-03-10' }),
  createTask('Pot filler', {
    type: 'change_order',
    isAssignedToClients: true,
    dueDate: '2027-03-08',
  }),
  createTask('Tile', { type: 'selection', assigneeId: 'arjun' }),
  createApprovedOrder('Skylight', 145_000),
];
const overview = computeOverview(tasks, ['priya'], TODAY);
const listTitles = rows => rows.map(row => row.title);

test('the finish is the last date of an unfinished task', () => {
  expect(overview.finishDate).toBe('2027-03-26');
});

test('progress counts work, and not decisions', () => {
  expect(overview).toMatchObject({ doneStepCount: 1, stepCount: 3 });
});

test("this week's work is what overlaps the week and is open", () => {
  expect(listTitles(overview.currentSteps)).toEqual(['Set cabinets']);
});

test("a client needs to act on their own tasks and on all clients', earliest first", () => {
  expect(listTitles(overview.clientTasks)).toEqual(['Pot filler', 'Countertop']);
});

test('the extras are the approved prices', () => {
  expect(overview.extras.priceCents).toBe(145_000);
});

test('team-only tasks change nothing', () => {
  expect(computeOverview([...tasks, ...teamOnlyTasks], ['priya'], TODAY)).toEqual(overview);
});
