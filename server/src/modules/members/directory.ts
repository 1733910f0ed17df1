import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/tables/auth.js';
import { formerMembers, memberships } from '../../database/tables/members.js';
import { getAvatarUrl } from '../auth/users.js';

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
    }));
}

export function listFormerMembers({ database }: Context, projectId: string) {
  return database
    .select(userColumns)
    .from(formerMembers)
    .innerJoin(users, eq(users.id, formerMembers.userId))
    .where(eq(formerMembers.projectId, projectId))
    .all()
    .map(serializePerson);
}
