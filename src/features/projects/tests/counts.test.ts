import { countTasks, getUnreadCount, isReadMarkUnsent } from '../domain/counts';

const summary = {
  unreadCount: 3,
  lastReadAt: '2027-03-01T08:00:00.000Z',
  newestUnreadAt: '2027-03-01T10:00:00.000Z',
};

test('a read mark at the newest unread item clears the count', () => {
  expect(getUnreadCount(summary, summary.newestUnreadAt)).toBe(0);
});

test("an earlier or absent read mark leaves the server's count", () => {
  expect(getUnreadCount(summary, '2027-03-01T09:00:00.000Z')).toBe(3);
  expect(getUnreadCount(summary, undefined)).toBe(3);
});

test("a read mark is unsent only while it is past the server's and something is unread", () => {
  expect(isReadMarkUnsent(summary, summary.newestUnreadAt)).toBe(true);
  expect(isReadMarkUnsent(summary, summary.lastReadAt)).toBe(false);
  expect(isReadMarkUnsent({ ...summary, unreadCount: 0 }, summary.newestUnreadAt)).toBe(false);
});

test('a task is overdue when it is not done and was due before today', () => {
  const tasks = [
    { status: 'open', dueDate: '2027-02-28' },
    { status: 'in_progress', dueDate: '2027-03-01' },
    { status: 'open', dueDate: null },
    { status: 'done', dueDate: '2027-02-01' },
  ];
  expect(countTasks(tasks, '2027-03-01')).toEqual({ openTaskCount: 3, overdueTaskCount: 1 });
});
