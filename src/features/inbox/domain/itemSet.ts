import type { InboxItem, InboxPage } from './types';

/** A set of Inbox items: those in `ids`, and all that were created at or before `createdUntil`. */
export interface ItemSet {
  ids: string[];
  createdUntil?: string;
}

export const EMPTY_ITEM_SET: ItemSet = { ids: [] };

export function isEmptySet({ ids, createdUntil }: ItemSet): boolean {
  return ids.length === 0 && createdUntil === undefined;
}

export function containsItem({ ids, createdUntil = '' }: ItemSet, item: InboxItem): boolean {
  return item.createdAt <= createdUntil || ids.includes(item.id);
}

export function addItem(set: ItemSet, id: string): ItemSet {
  return set.ids.includes(id) ? set : { ...set, ids: [...set.ids, id] };
}

/** Adds `items` and everything older. The bound is a server time, so the phone's clock is irrelevant. */
export function addAllUntilNewest(set: ItemSet, items: InboxItem[]): ItemSet {
  if (items.length === 0) return set;
  const timestamps = [set.createdUntil ?? '', ...items.map(item => item.createdAt)];
  const addedIds = new Set(items.map(item => item.id));
  return {
    ids: set.ids.filter(id => !addedIds.has(id)),
    createdUntil: timestamps.reduce((latest, next) => (next > latest ? next : latest)),
  };
}

/** Removes what `sentSet` held, and keeps what was added to `set` since. */
export function subtractSet(set: ItemSet, sentSet: ItemSet): ItemSet {
  return {
    ids: set.ids.filter(id => !sentSet.ids.includes(id)),
    createdUntil: set.createdUntil === sentSet.createdUntil ? undefined : set.createdUntil,
  };
}

/** Returns the page as it will be once the server has marked the items of `readSet` as read. */
export function applyReadSet(page: InboxPage, readSet: ItemSet): InboxPage {
  if (isEmptySet(readSet)) return page;
  const items = page.items.map(item =>
    !item.read && containsItem(readSet, item) ? { ...item, read: true, shouldAlert: false } : item,
  );
  const countUnread = (list: InboxItem[]) => list.filter(item => !item.read).length;
  // `createdUntil` also covers the older items that this phone has not loaded.
  const unloadedUnreadCount = readSet.createdUntil ? 0 : page.unreadCount - countUnread(page.items);
  return { ...page, items, unreadCount: countUnread(items) + unloadedUnreadCount };
}
