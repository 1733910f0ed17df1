import type { Pin } from '../../../shared/api/types';
import type { MediaRow, TaskRow } from '../../../shared/sync/collections';

export type PinGroup = 'open' | 'done' | 'photos';

export type PinnedItem = { id: string; pin: Pin } & (
  { group: 'open' | 'done'; task: TaskRow } | { group: 'photos'; photo: MediaRow }
);

export interface PinFilter {
  groups: PinGroup[];
  /** Null is "Unassigned", and undefined is anyone. Photos have no assignee, so it hides none. */
  assigneeId?: string | null;
}

export const DEFAULT_PIN_FILTER: PinFilter = { groups: ['open'] };

/** Returns the tasks and photos that are pinned on a plan, by sheet id. */
export function groupPinnedItems(
  planId: string,
  tasks: TaskRow[],
  files: MediaRow[],
): Map<string, PinnedItem[]> {
  const itemsBySheetId = new Map<string, PinnedItem[]>();
  function addItem(item: PinnedItem) {
    const items = itemsBySheetId.get(item.pin.sheetId) ?? [];
    items.push(item);
    itemsBySheetId.set(item.pin.sheetId, items);
  }
  // Later items are drawn on top, and open work matters most.
  for (const photo of files) {
    if (photo.pin?.mediaId === planId)
      addItem({ id: photo.id, pin: photo.pin, group: 'photos', photo });
  }
  for (const group of ['done', 'open'] as const) {
    for (const task of tasks) {
      if (task.pin?.mediaId === planId && (task.status === 'done') === (group === 'done')) {
        addItem({ id: task.id, pin: task.pin, group, task });
      }
    }
  }
  return itemsBySheetId;
}

export function filterPinnedItems(
  items: PinnedItem[],
  { groups, assigneeId }: PinFilter,
): PinnedItem[] {
  return items.filter(
    item =>
      groups.includes(item.group) &&
      (assigneeId === undefined || item.group === 'photos' || item.task.assigneeId === assigneeId),
  );
}

export function countOpenItems(items: PinnedItem[] = []): number {
  return items.filter(item => item.group === 'open').length;
}

export function toggleGroup(filter: PinFilter, group: PinGroup): PinFilter {
  const otherGroups = filter.groups.filter(other => other !== group);
  return {
    ...filter,
    groups: filter.groups.includes(group) ? otherGroups : [...otherGroups, group],
  };
}

/** Widens `filter` so that it shows a new item of `group`, whoever it is assigned to. */
export function includeGroup(filter: PinFilter, group: PinGroup): PinFilter {
  return { groups: [...new Set([...filter.groups, group])] };
}
