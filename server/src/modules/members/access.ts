import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement, type Database } from '../../database/database.js';
import { memberships } from '../../database/tables/members.js';
import { projects } from '../../database/tables/projects.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import { authorize, type Role } from '../../policy.js';

/** A membership with the project fields that authorization needs. */
export interface Member {
  projectId: string;
  userId: string;
  role: Role;
  version: number;
  lastReadAt: string;
  isArchived: boolean;
  timeZone: string;
}

function selectMembers(database: Database) {
  const { projectId, userId, role, version, lastReadAt } = memberships;
  return database
    .select({
      projectId,
      userId,
      role,
      version,
      lastReadAt,
      isArchived: projects.archived,
      timeZone: projects.timeZone,
      deletedAt: projects.deletedAt,
    })
    .from(memberships)
    .innerJoin(projects, eq(projects.id, memberships.projectId));
}

const isUser = and(eq(memberships.userId, sql.placeholder('userId')), isNull(projects.deletedAt));

const selectMember = cacheStatement(database =>
  selectMembers(database)
    .where(and(isUser, eq(memberships.projectId, sql.placeholder('projectId'))))
    .prepare(),
);

const selectMembershipsOfUser = cacheStatement(database =>
  selectMembers(database).where(isUser).orderBy(desc(projects.createdAt)).prepare(),
);

export function findMember(
  { database }: Context,
  projectId: string,
  userId: string,
): Member | undefined {
  return selectMember(database).get({ projectId, userId });
}

export function getProjectRow({ database }: Context, projectId: string) {
  return database.select().from(projects).where(eq(projects.id, projectId)).get()!;
}

export function listMembershipsOfUser({ database }: Context, userId: string): Member[] {
  return selectMembershipsOfUser(database).all({ userId });
}

export function listMembershipsInDeletedProjects({ database }: Context, userId: string) {
  return selectMembers(database)
    .where(and(eq(memberships.userId, userId), isNotNull(projects.deletedAt)))
    .orderBy(desc(projects.deletedAt))
    .all()
    .map(member => ({ ...member, deletedAt: member.deletedAt! }));
}

/** Returns the user's membership. A non-member gets the same 404 as for an unknown project. */
export function requireMember(context: Context, projectId: string, userId: string): Member {
  const member = findMember(context, projectId, userId);
  if (!member) throw createNotFoundError('project', projectId);
  return member;
}

export function assertNotArchived({ isArchived, projectId }: Member): void {
  if (isArchived) {
    throw createConflictError(
      'project_archived',
      `Project "${projectId}" is archived`,
      "This project is archived, so it can't be changed.",
    );
  }
}

/** Returns the user's membership in a project that accepts writes. */
export function requireActiveMember(context: Context, projectId: string, userId: string): Member {
  const member = requireMember(context, projectId, userId);
  assertNotArchived(member);
  return member;
}

/** Returns the membership of a user who may manage the project. */
export function requireManager(context: Context, projectId: string, userId: string): Member {
  const member = requireMember(context, projectId, userId);
  authorize(member, 'manageProject');
  return member;
}

/** Returns the membership of a user who may manage a project that accepts writes. */
export function requireActiveManager(context: Context, projectId: string, userId: string): Member {
  const member = requireManager(context, projectId, userId);
  assertNotArchived(member);
  return member;
}
