import { listHistoryEntries } from '../domain/history';

const names = { dana: 'Dana Reyes', marco: 'Marco Ortiz' };
const project = { getPerson: userId => ({ name: names[userId] }) };

function listEntries(changes, decisions = []) {
  const activities = changes.map(([field, oldValue, newValue, fields], index) => ({
    id: String(index),
    taskId: 'task',
    actorId: 'dana',
    createdAt: '2027-03-01T18:00:00.000Z',
    field,
    oldValue,
    newValue,
    ...fields,
  }));
  return listHistoryEntries({ id: 'task', decisions }, activities, project, '2027-03-01');
}

test('a move of both dates is one entry', () => {
  expect(
    listEntries([
      ['dueDate', '2027-03-11', '2027-03-18'],
      ['startDate', '2027-03-09', '2027-03-16'],
    ]),
  ).toMatchObject([{ action: 'moved the dates', oldText: 'Mar 9 – 11', newText: 'Mar 16 – 18' }]);
});

test('the dates of two edits stay two entries', () => {
  expect(
    listEntries([
      ['dueDate', '2027-03-11', '2027-03-18', { createdAt: '2027-03-02T18:00:00.000Z' }],
      ['startDate', '2027-03-09', '2027-03-16'],
    ]),
  ).toMatchObject([{ action: 'moved the due date' }, { action: 'moved the start date' }]);
});

test.each([
  [['dueDate', null, '2027-03-12'], { action: 'set the due date', newText: 'Fri, Mar 12' }],
  [['dueTime', '14:30', null], { action: 'removed the time', oldText: '2:30 PM' }],
  [['assigneeId', null, 'marco'], { action: 'assigned Marco Ortiz' }],
  [['assigneeId', 'marco', null], { action: 'unassigned Marco Ortiz' }],
  [['status', 'done', 'open'], { action: 'reopened it' }],
  [['notes', null, 'Brass'], { action: 'added notes' }],
])('%j is worded %j', (change, expectedEntry) => {
  expect(listEntries([change])).toMatchObject([expectedEntry]);
});

test('an approval is left to the decision record', () => {
  expect(listEntries([['status', 'open', 'done']], [{ id: 'decision' }])).toEqual([]);
});
