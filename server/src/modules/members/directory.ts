import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { users } from '../auth/tables.js';
import { getAvatarUrl } from '../auth/users.js';
import { formerMembers, memberships } from './tables.js';

const userColumns = { id: users.id, name: users.name, avatarKey: users.avatarKey };

const selectMembers = cacheStatement(database =>
  database
    .select({
      ...userColumns,
      email: users.email,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.projectId, sql.placeholder('projectId')))
    .orderBy(memberships.joinedAt, sql`${memberships}.rowid`)
    .prepare(),
);

function serializePerson(user: { id: string; name: string; avatarKey: string | null }) {
  return { userId: user.id, name: user.name, avatarUrl: getAvatarUrl(user) };
}

/** Lists a project's members in the order of joining. */
export function listMembers({ database }: Context, projectId: string) {
  return selectMembers(database)
    .all({ projectId })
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
