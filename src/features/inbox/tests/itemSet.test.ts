import {
  addAllUntilNewest,
  addItem,
  applyReadSet,
  EMPTY_ITEM_SET,
  subtractSet,
} from '../domain/itemSet';
import { createItem } from './items';

const older = createItem('a', '2027-03-01T10:00:00.000Z');
const newer = createItem('b', '2027-03-01T11:00:00.000Z');
const page = { items: [newer, older], unreadCount: 70, nextCursor: '5' };

test('a read mark lowers the unread count by one', () => {
  expect(applyReadSet(page, addItem(EMPTY_ITEM_SET, 'a'))).toMatchObject({
    items: [{ read: false }, { read: true, shouldAlert: false }],
    unreadCount: 69,
  });
});

test('a read mark that the server has applied is not counted twice', () => {
  const pulledPage = { ...page, items: [newer, { ...older, read: true }], unreadCount: 69 };
  expect(applyReadSet(pulledPage, addItem(EMPTY_ITEM_SET, 'a')).unreadCount).toBe(69);
});

test('marking all covers unloaded older items, but not one that arrives later', () => {
  expect(applyReadSet(page, addAllUntilNewest(EMPTY_ITEM_SET, [older]))).toMatchObject({
    items: [{ read: false }, { read: true }],
    unreadCount: 1,
  });
});

test('createdUntil never moves back', () => {
  const set = addAllUntilNewest(addAllUntilNewest(EMPTY_ITEM_SET, [newer]), [older]);
  expect(set.createdUntil).toBe(newer.createdAt);
});

test('marks made during a request remain after it', () => {
  const sentSet = { ids: ['x'], createdUntil: older.createdAt };
  const currentSet = { ids: ['x', 'y'], createdUntil: newer.createdAt };
  expect(subtractSet(currentSet, sentSet)).toEqual({ ids: ['y'], createdUntil: newer.createdAt });
});
