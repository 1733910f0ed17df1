import { createInboxRows } from '../domain/inboxRows';
import { createItem } from './items';

const now = new Date(2027, 2, 12, 0, 5);

function createItems(...dates) {
  return dates.map((date, index) => createItem(`item-${index}`, date.toISOString()));
}

test("labels each of the phone's calendar days", () => {
  const items = createItems(
    new Date(2027, 2, 12, 0, 1),
    new Date(2027, 2, 11, 23, 59),
    new Date(2027, 2, 8),
    new Date(2027, 2, 5),
    new Date(2026, 2, 5),
  );
  const labels = createInboxRows(items, now).flatMap(row => row.label ?? []);
  expect(labels).toEqual(['Today', 'Yesterday', 'Monday', 'Mar 5', 'Mar 5, 2026']);
});

test("a day's items form one card, newest first", () => {
  const items = createItems(new Date(2027, 2, 11, 8), new Date(2027, 2, 11, 9));
  expect(createInboxRows(items, now)).toMatchObject([
    { type: 'day' },
    { key: 'item-1', isFirst: true, isLast: false },
    { key: 'item-0', isFirst: false, isLast: true },
  ]);
});

test.each([
  [new Date(2027, 2, 12), 'is due on Mar 12'],
  [new Date(2027, 2, 13), 'is due tomorrow'],
])('a stored reminder whose day ends at %s reads "%s"', (dayEnd, text) => {
  const datedWording = { startsAt: dayEnd.toISOString(), text: 'is due on Mar 12' };
  const item = createItem('reminder', now.toISOString(), { text: 'is due tomorrow', datedWording });
  expect(createInboxRows([item], now)[1].item.text).toBe(text);
});
