import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { notifications } from '../../database/tables/notifications.js';
import { projects } from '../../database/tables/projects.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { canPerform } from '../../policy.js';
import { closeInvite, listOpenInvites } from '../invites/rows.js';
import { listMembershipsInDeletedProjects, requireManager } from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { getProjectName } from '../projects/names.js';
import type { Project } from '../projects/schemas.js';
import { getProject } from '../projects/summary.js';
import { recordProjectChange } from '../sync/revisions.js';
import { getExpiryTime, getRetentionCutoff } from './retention.js';

/** Ignores case, spacing and punctuation, which phone keyboards substitute. */
const nameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Sets `deletedAt`, and makes every member's phone erase or list the project. */
function setDeletionTime(write: Write, projectId: string, deletedAt: string | null): void {
  write.database.update(projects).set({ deletedAt }).where(eq(projects.id, projectId)).run();
  recordProjectChange(write, projectId);
  for (const { userId, role } of listMembers(write, projectId)) {
    write.afterCommit(() =>
      write.realtime.updateMembership(projectId, userId, deletedAt ? null : role),
    );
  }
}

export function deleteProject(context: Context, caller: Caller, projectId: string, name: string) {
  runWrite(context, caller, write => {
    if (!requireManager(write, projectId, caller.userId).isArchived) {
      throw createConflictError(
        'project_active',
        `Project "${projectId}" is not archived`,
        'Archive this project before you delete it.',
      );
    }
    if (nameCollator.compare(name, getProjectName(write, projectId)) !== 0) {
      throw createValidationError(
        'name',
        `name "${name}" is not the name of project "${projectId}"`,
        "That isn't this project's name.",
      );
    }
    for (const invite of listOpenInvites(write, projectId)) closeInvite(write, invite, 'revoked');
    write.database.delete(notifications).where(eq(notifications.projectId, projectId)).run();
    setDeletionTime(write, projectId, write.now);
  });
}

function listRestorableMemberships(context: Context, userId: string) {
  const cutoff = getRetentionCutoff(context);
  return listMembershipsInDeletedProjects(context, userId).filter(
    member => member.deletedAt > cutoff,
  );
}

export function listDeletedProjects(context: Context, userId: string) {
  return listRestorableMemberships(context, userId)
    .filter(member => canPerform(member, 'manageProject'))
    .map(({ projectId, deletedAt }) => ({
      id: projectId,
      name: getProjectName(context, projectId),
      deletedAt,
      expiresAt: getExpiryTime(deletedAt),
    }));
}

/** Restoring a project that is not deleted changes nothing, so a repeated request succeeds. */
export function restoreProject(context: Context, caller: Caller, projectId: string): Project {
  return runWrite(context, caller, write => {
    const isDeleted = listRestorableMemberships(write, caller.userId).some(
      member => member.projectId === projectId,
    );
    if (isDeleted) setDeletionTime(write, projectId, null);
    requireManager(write, projectId, caller.userId);
    return getProject(write, projectId, caller.userId);
  });
}
