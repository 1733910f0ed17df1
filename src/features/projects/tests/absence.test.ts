import { getAbsenceText } from '../domain/absence';

test('an item that a team member lacks was deleted', () => {
  expect(getAbsenceText('team').title).toBe('This item was deleted');
});

test('an item that a client lacks is not called deleted, since it may be hidden', () => {
  expect(getAbsenceText('client').title).toBe('This item is no longer available');
});
