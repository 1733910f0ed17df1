import {
  canChangeTaskAudience,
  createStatusEdits,
  getCurrentDecision,
  getTaskPermissions,
} from '../domain/status';
import { createProject, createSelection, createTask } from './fixtures';

const approvedSelection = createSelection({
  status: 'done',
  decisions: [{ id: 'first' }, { id: 'second' }],
});

test('a done task returns to in progress through open', () => {
  expect(createStatusEdits({ status: 'done', completedBy: 'team' }, 'in_progress')).toEqual([
    { status: 'open', base: { status: 'done', completedBy: 'team' } },
    { status: 'in_progress', base: { status: 'open', completedBy: null } },
  ]);
});

test('an open task completes in one step', () => {
  expect(createStatusEdits({ status: 'open' }, 'done')).toMatchObject([{ status: 'done' }]);
});

test('the latest decision of an approved selection is current', () => {
  expect(getCurrentDecision(approvedSelection)).toEqual({ id: 'second' });
});

test('a reopened selection has no current decision', () => {
  expect(getCurrentDecision({ ...approvedSelection, status: 'open' })).toBeUndefined();
});

test.each([
  ['client', 'canChangeStatus', true, createTask({ assigneeId: 'client' })],
  ['client', 'canChangeStatus', false, createTask({ assigneeId: 'team' })],
  ['client', 'canEdit', false, createTask({ assigneeId: 'client' })],
  ['client', 'canApprove', true, createSelection()],
  ['team', 'canApprove', false, createSelection()],
  ['pro', 'canApprove', false, approvedSelection],
  ['team', 'canReopen', true, approvedSelection],
  ['client', 'canReopen', false, approvedSelection],
  ['pro', 'canDelete', false, approvedSelection],
])('case %#: for a %s, %s is %s', (role, permission, isExpected, task) => {
  expect(getTaskPermissions(createProject(role), task)[permission]).toBe(isExpected);
});

test('an archived project permits nothing', () => {
  const permissions = getTaskPermissions(
    createProject('pro', { archived: true }),
    createSelection(),
  );
  expect(Object.values(permissions)).not.toContain(true);
});

test.each([
  ['team', 'their own team-only task', true, { createdBy: 'team', visibility: 'team' }],
  ['team', 'their own locked task', false, { createdBy: 'team', isAudienceLocked: true }],
  ['pro', 'a locked task', true, { isAudienceLocked: true }],
  ['pro', 'a task with a decision', false, { decisions: [{ id: 'first' }] }],
])('whether a %s can change the audience of %s is %s', (role, _name, isExpected, fields) => {
  expect(canChangeTaskAudience(createProject(role), createTask(fields))).toBe(isExpected);
});
