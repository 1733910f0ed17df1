import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { UserRow } from '../../database/tables/auth.js';
import { invites } from '../../database/tables/invites.js';
import { mutedKinds, quietHours } from '../../database/tables/notifications.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { queuedMail } from '../../mail/tables.js';
import { revokeCredentials } from '../auth/revocation.js';
import { assertSessionActive, recordDeletedAccountSessions } from '../auth/sessions.js';
import { getUser } from '../auth/users.js';
import { eraseContactAddress } from '../contacts/invitees.js';
import { listMembershipsInDeletedProjects, listMembershipsOfUser } from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { getProject } from '../projects/summary.js';
import { isOnlyPro, setMemberRole } from '../roles/service.js';
import { verifyCallerPassword } from './password.js';
import { updateUser } from './profile.js';

const DELETED_USER_NAME = 'Former member';

/** Lists the active projects that the user's deletion would leave without a Pro. */
export function listSoleProProjects(context: Context, userId: string) {
  return listMembershipsOfUser(context, userId)
    .filter(member => !member.isArchived && isOnlyPro(context, member))
    .map(({ projectId }) => ({
      id: projectId,
      name: getProject(context, projectId, userId).name,
      otherMembers: listMembers(context, projectId).filter(member => member.userId !== userId),
    }));
}

function assertNotSolePro(context: Context, userId: string): void {
  const [project] = listSoleProProjects(context, userId);
  if (project) {
    throw createConflictError(
      'last_pro',
      `User "${userId}" is the only Pro of project "${project.id}"`,
      `You're the only Pro of ${project.name}. Make someone else a Pro, or archive it, first.`,
    );
  }
}

/** The pending invites to an unconfirmed address stay, because they may be for someone else. */
function deleteRowsAddressedTo(write: Write, { email, isEmailConfirmed }: UserRow): void {
  const { database } = write;
  if (!email) return;
  if (isEmailConfirmed) eraseContactAddress(write, email);
  if (isEmailConfirmed) database.delete(queuedMail).where(eq(queuedMail.to, email)).run();
  const isDeletable = isEmailConfirmed ? undefined : ne(invites.status, 'pending');
  database
    .delete(invites)
    .where(and(eq(invites.email, email), isDeletable))
    .run();
}

/** Erases the user's personal data. The user row stays, as the author of what they wrote. */
export function eraseAccount(write: Write, userId: string): void {
  const members = [
    ...listMembershipsOfUser(write, userId),
    ...listMembershipsInDeletedProjects(write, userId),
  ];
  for (const member of members) setMemberRole(write, member, null);
  recordDeletedAccountSessions(write, userId);
  revokeCredentials(write, userId);
  for (const table of [mutedKinds, quietHours]) {
    write.database.delete(table).where(eq(table.userId, userId)).run();
  }
  deleteRowsAddressedTo(write, getUser(write, userId));
  updateUser(write, userId, {
    name: DELETED_USER_NAME,
    email: null,
    phone: null,
    passwordHash: null,
    avatarKey: null,
    companyName: null,
    companyLogoKey: null,
  });
}

export async function deleteAccount(context: Context, caller: Caller, password: string) {
  await verifyCallerPassword(context, caller, 'password', password);
  runWrite(context, caller, write => {
    assertSessionActive(write, caller);
    assertNotSolePro(write, caller.userId);
    eraseAccount(write, caller.userId);
  });
}
