import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import { canRead } from '../../policy.js';
import type { Member } from '../members/access.js';
import { findRow } from '../sync/rows.js';

/** Throws 404 unless `threadId` is a post or task of the member's project that they can read. */
export function assertThreadReadable(context: Context, member: Member, threadId: string): void {
  const thread = findRow(context, 'posts', threadId) ?? findRow(context, 'tasks', threadId);
  if (thread?.projectId !== member.projectId || !canRead(member.role, thread.visibility))
    throw createNotFoundError('post or task', threadId);
}
