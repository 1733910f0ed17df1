import { and, eq } from 'drizzle-orm';
import { formerMembers, memberships } from '../../database/tables/members.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import type { Role } from '../../policy.js';
import { listMembers } from '../members/directory.js';
import { recordProjectChange } from '../sync/revisions.js';

export function addMember(write: Write, projectId: string, userId: string, role: Role): void {
  if (listMembers(write, projectId).length >= limits.memberCount) {
    throw createConflictError(
      'member_limit',
      `Project "${projectId}" has ${limits.memberCount} members`,
      `A project can have up to ${limits.memberCount} members.`,
    );
  }
  const version = recordProjectChange(write, projectId);
  write.database
    .insert(memberships)
    .values({ projectId, userId, role, version, joinedAt: write.now, lastReadAt: write.now })
    .run();
  write.database
    .delete(formerMembers)
    .where(and(eq(formerMembers.projectId, projectId), eq(formerMembers.userId, userId)))
    .run();
  write.afterCommit(() => write.realtime.updateMembership(projectId, userId, role));
}
