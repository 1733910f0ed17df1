import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDay } from '../../../shared/format/dates';
import type { InboxItem } from './types';

const DAYS_IN_WEEK = 7;

export type InboxRow =
  | { type: 'day'; key: string; label: string }
  | { type: 'item'; key: string; item: InboxItem; isFirst: boolean; isLast: boolean };

function formatDayLabel(date: Date, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays <= 0) return 'Today';
  if (elapsedDays === 1) return 'Yesterday';
  return elapsedDays < DAYS_IN_WEEK ? format(date, 'EEEE') : formatDay(date, now);
}

/** A stored item can outlive the day on which its "today" or "tomorrow" was true. */
function applyDatedWording(item: InboxItem, now: Date): InboxItem {
  const { datedWording } = item;
  if (!datedWording || Date.parse(datedWording.startsAt) > now.getTime()) return item;
  return { ...item, text: datedWording.text, segments: datedWording.segments };
}

/** Groups the items by the phone's calendar day, newest first, as the rows of one list. */
export function createInboxRows(items: InboxItem[], now: Date): InboxRow[] {
  const itemsByDay = new Map<string, InboxItem[]>();
  const sortedItems = [...items].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  for (const item of sortedItems) {
    const label = formatDayLabel(new Date(item.createdAt), now);
    const dayItems = itemsByDay.get(label) ?? [];
    dayItems.push(item);
    itemsByDay.set(label, dayItems);
  }
  return [...itemsByDay].flatMap(([label, dayItems]): InboxRow[] => [
    { type: 'day', key: label, label },
    ...dayItems.map((item, index) => ({
      type: 'item' as const,
      key: item.id,
      item: applyDatedWording(item, now),
      isFirst: index === 0,
      isLast: index === dayItems.length - 1,
    })),
  ]);
}
