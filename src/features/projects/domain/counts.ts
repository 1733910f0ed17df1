import type { ProjectSummary, Task } from '../../../shared/api/types';

/**
 * By project id, the `createdAt` of the newest post or comment that the phone had while the project
 * was open. It is a server timestamp, so the phone's clock does not matter.
 */
export type ReadMarks = Record<string, string>;

type ReadState = Pick<ProjectSummary, 'unreadCount' | 'lastReadAt' | 'newestUnreadAt'>;

/** Applies a read mark that the server's count may not reflect yet. */
export function getUnreadCount({ unreadCount, newestUnreadAt }: ReadState, readAt = ''): number {
  return newestUnreadAt && newestUnreadAt <= readAt ? 0 : unreadCount;
}

/** Whether sending the read mark can lower the server's count. */
export function isReadMarkUnsent({ unreadCount, lastReadAt }: ReadState, readAt = ''): boolean {
  return unreadCount > 0 && lastReadAt < readAt;
}

/** `today` is the date in the project's time zone. */
export function countTasks(tasks: Pick<Task, 'status' | 'dueDate'>[], today: string) {
  const openTasks = tasks.filter(task => task.status !== 'done');
  return {
    openTaskCount: openTasks.length,
    overdueTaskCount: openTasks.filter(({ dueDate }) => dueDate && dueDate < today).length,
  };
}
