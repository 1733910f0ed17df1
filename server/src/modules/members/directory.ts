import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/tables/auth.js';
import { formerMembers, memberships } from '../../database/tables/members.js';
import { canPerform, type Role } from '../../policy.js';
import { getAvatarUrl } from '../auth/users.js';
import type { Member } from './access.js';
import { listContacts, listFormerContacts, type NamedContact } from './contacts.js';

const userColumns = { id: users.id, name: users.name, avatarKey: users.avatarKey };

function serializePerson(user: { id: string; name: string; avatarKey: string | null }) {
  return { userId: user.id, name: user.name, avatarUrl: getAvatarUrl(user) };
}

/** Lists a project's members in the order of joining. */
export function listMembers({ database }: Context, projectId: string) {
  return database
    .select({
      ...userColumns,
      email: users.email,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
      trade: memberships.trade,
      phone: sql<string | null>`coalesce(${users.phone}, ${memberships.contactPhone})`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.projectId, projectId))
    .orderBy(memberships.joinedAt, sql`${memberships}.rowid`)
    .all()
    .map(row => ({
      ...serializePerson(row),
      email: row.email ?? '',
      role: row.role,
      joinedAt: row.joinedAt,
      trade: row.trade,
      phone: row.phone,
    }));
}

export function listMemberIds({ database }: Context, projectId: string, role: Role): string[] {
  return database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.projectId, projectId), eq(memberships.role, role)))
    .all()
    .map(({ userId }) => userId);
}

function serializeContactAsPerson({ id, name }: NamedContact) {
  return serializePerson({ id, name, avatarKey: null });
}

/** Lists the members who left and the contacts that were removed, whose work keeps their name. */
export function listFormerMembers(context: Context, projectId: string) {
  const leavers = context.database
    .select(userColumns)
    .from(formerMembers)
    .innerJoin(users, eq(users.id, formerMembers.userId))
    .where(eq(formerMembers.projectId, projectId))
    .all()
    .map(serializePerson);
  return [...leavers, ...listFormerContacts(context, projectId).map(serializeContactAsPerson)];
}

/** Lists everyone whose name a project's items can show. */
export function listPeople(context: Context, projectId: string) {
  return [
    ...listMembers(context, projectId),
    ...listContacts(context, projectId).map(serializeContactAsPerson),
    ...listFormerMembers(context, projectId),
  ];
}

/** Lists the members as `reader` sees them: a client does not receive the team's contact details. */
export function listMembersFor(context: Context, reader: Member) {
  const isDetailed = canPerform(reader, 'readContactDetails');
  return listMembers(context, reader.projectId).map(member =>
    member.role === 'team' && !isDetailed ? { ...member, email: '', phone: null } : member,
  );
}
