import { formatTimeLeft } from '../domain/deletedItems';

const item = { deletedAt: '2027-03-01T12:00:00Z', expiresAt: '2027-03-31T12:00:00Z' };

test.each([
  ['2027-03-01T11:59:00Z', '30 days left'],
  ['2027-03-02T13:00:00Z', '29 days left'],
  ['2027-03-31T11:00:00Z', '1 day left'],
])('at %s the item has "%s"', (now, label) => {
  expect(formatTimeLeft(item, new Date(now))).toBe(label);
});
