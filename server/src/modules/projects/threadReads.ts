import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { threadReads } from '../../database/tables/threadReads.js';
import { runWrite, type Write } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { requireMember, type Member } from '../members/access.js';
import { assertThreadReadable } from '../posts/threads.js';
import { getLatestReadTimeMs } from '../sync/arrivalTime.js';
import { findRow, updateRow } from '../sync/rows.js';
import type { ThreadReadInput } from './schemas.js';

/** Makes each of the member's phones pull the project list, and no collection. */
export function publishUnreadChange(write: Write, { projectId, userId }: Member): void {
  const event = { projectId, id: projectId, resources: [] };
  write.afterCommit(() => write.realtime.emitToUser(userId, 'project:changed', event));
}

function recordClientView(write: Write, { userId, role }: Member, postId: string): void {
  const post = role === 'client' ? findRow(write, 'posts', postId) : undefined;
  if (!post?.notifiesClients || post.clientViews.some(view => view.userId === userId)) return;
  const clientViews = [...post.clientViews, { userId, seenAt: write.now }];
  updateRow(write, 'posts', post, { clientViews });
}

export function markThreadRead(
  context: Context,
  caller: Caller,
  projectId: string,
  { threadId, readAt }: ThreadReadInput,
): void {
  runWrite(context, caller, write => {
    const member = requireMember(write, projectId, caller.userId);
    assertThreadReadable(write, member, threadId);
    recordClientView(write, member, threadId);
    const readAtMs = Math.min(Date.parse(readAt), getLatestReadTimeMs(write, projectId));
    if (readAtMs <= Date.parse(member.lastReadAt)) return;
    write.database
      .insert(threadReads)
      .values({
        projectId,
        userId: member.userId,
        threadId,
        readAt: new Date(readAtMs).toISOString(),
      })
      .onConflictDoUpdate({
        target: [threadReads.projectId, threadReads.userId, threadReads.threadId],
        set: { readAt: sql`max(${threadReads.readAt}, excluded.read_at)` },
      })
      .run();
    publishUnreadChange(write, member);
  });
}
