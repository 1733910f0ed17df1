import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/tables/auth.js';
import { memberships } from '../../database/tables/members.js';
import type { Company } from '../../pages/layout.js';

/** Returns the company of the project's earliest Pro who has set a company name or a logo. */
export function findCompany({ database }: Context, projectId: string): Company | undefined {
  return database
    .select({
      name: sql<string>`coalesce(${users.companyName}, ${users.name})`,
      logoKey: users.companyLogoKey,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.projectId, projectId),
        eq(memberships.role, 'pro'),
        or(isNotNull(users.companyName), isNotNull(users.companyLogoKey)),
      ),
    )
    .orderBy(memberships.joinedAt, sql`${memberships}.rowid`)
    .get();
}
