import { eq, max } from 'drizzle-orm';
import type { Collection } from '../../database/tables/collections.js';
import { comments } from '../../database/tables/comments.js';
import { memberships } from '../../database/tables/members.js';
import { posts } from '../../database/tables/posts.js';
import type { Write } from '../../database/write.js';

/** Their rows are unread while `createdAt` is after the member's `lastReadAt`. */
const unreadCollections: Collection[] = ['posts', 'comments'];

/** Returns a new row's `createdAt`, which follows every read mark even if the clock was set back. */
export function getArrivalTime(write: Write, collection: Collection, projectId: string): string {
  if (!unreadCollections.includes(collection)) return write.now;
  const { lastReadAt } = write.database
    .select({ lastReadAt: max(memberships.lastReadAt) })
    .from(memberships)
    .where(eq(memberships.projectId, projectId))
    .get()!;
  if (!lastReadAt || lastReadAt < write.now) return write.now;
  return new Date(Date.parse(lastReadAt) + 1).toISOString();
}

/** Returns the latest valid read mark in milliseconds: now, or an arrival that is ahead of the clock. */
export function getLatestReadTimeMs(write: Write, projectId: string): number {
  const arrivalColumns = [
    { table: posts, column: posts.createdAt },
    { table: posts, column: posts.clientArrivedAt },
    { table: comments, column: comments.createdAt },
  ];
  const arrivalTimes = arrivalColumns.map(({ table, column }) => {
    const { arrivedAt } = write.database
      .select({ arrivedAt: max(column) })
      .from(table)
      .where(eq(table.projectId, projectId))
      .get()!;
    return arrivedAt ?? write.now;
  });
  return Math.max(...[write.now, ...arrivalTimes].map(Date.parse));
}
