import { getCurrentDecision, getTaskPermissions, listStatusSteps } from '../domain/status';
import { createProject, createSelection, createTask } from './fixtures';

const approvedSelection = createSelection({
  status: 'done',
  decisions: [{ id: 'first' }, { id: 'second' }],
});

test('a done task returns to in progress through open', () => {
  expect(listStatusSteps('done', 'in_progress')).toEqual(['open', 'in_progress']);
});

test('an open task completes in one step', () => {
  expect(listStatusSteps('open', 'done')).toEqual(['done']);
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
