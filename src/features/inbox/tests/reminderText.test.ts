import { formatLastReminder, formatNextReminder } from '../domain/reminderText';

const now = new Date(2027, 2, 12, 10);

test.each([
  ['due_soon', new Date(2027, 2, 12, 17), 'Reminder goes to Marco today at 5:00 PM'],
  ['due_soon', new Date(2027, 2, 20, 17), 'Reminder goes to Marco on Mar 20 at 5:00 PM'],
  ['due_soon', new Date(2027, 2, 12, 9), 'Reminder goes to Marco within a minute'],
  ['overdue', new Date(2027, 2, 13, 9), 'Overdue reminder goes to Marco tomorrow at 9:00 AM'],
])('describes a %s reminder at %s', (kind, sendAt, expectedText) => {
  const reminder = { kind, userId: 'marco', sendAt: sendAt.toISOString() };
  expect(formatNextReminder(reminder, 'Marco', now)).toBe(expectedText);
});

test('describes the last reminder', () => {
  const sentAt = new Date(2027, 2, 11, 9).toISOString();
  expect(formatLastReminder(sentAt, now)).toBe('Last reminder sent yesterday at 9:00 AM');
});
