import { and, count, desc, eq, gt, max, ne, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { comments } from '../comments/tables.js';
import { media } from '../media/tables.js';
import { listMembershipsOfUser, requireMember, type Member } from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { posts } from '../posts/tables.js';
import { getAudience, type Audience } from '../sync/collections.js';
import { getLatestRevision } from '../sync/revisions.js';
import { tasks } from '../tasks/tables.js';
import { listLabels } from './labels.js';
import { MAX_UNREAD_COUNT, type Project, type ProjectSummary } from './schemas.js';
import { projects } from './tables.js';

const FIRST_MEMBER_COUNT = 4;

function isReadable(table: typeof posts | typeof comments | typeof tasks | typeof media) {
  return and(
    eq(table.projectId, sql.placeholder('projectId')),
    eq(table.isListed, true),
    or(eq(table.visibility, 'everyone'), sql`${sql.placeholder('audience')} = 'team'`),
  );
}

const getStatements = cacheStatement(database => {
  const prepareUnreadCount = (table: typeof posts | typeof comments) => {
    const unreadRows = database
      .select({ createdAt: table.createdAt })
      .from(table)
      .where(
        and(
          isReadable(table),
          gt(table.createdAt, sql.placeholder('lastReadAt')),
          ne(table.authorId, sql.placeholder('userId')),
        ),
      )
      .orderBy(desc(table.createdAt))
      .limit(MAX_UNREAD_COUNT)
      .as('unread_rows');
    return database
      .select({ count: count(), newestAt: max(unreadRows.createdAt) })
      .from(unreadRows)
      .prepare();
  };
  return {
    project: database
      .select()
      .from(projects)
      .where(eq(projects.id, sql.placeholder('projectId')))
      .prepare(),
    unreadPosts: prepareUnreadCount(posts),
    unreadComments: prepareUnreadCount(comments),
    openTasks: database
      .select({
        openTaskCount: count(),
        overdueTaskCount: count(
          sql`case when ${tasks.dueDate} < ${sql.placeholder('today')} then 1 end`,
        ),
      })
      .from(tasks)
      .where(and(isReadable(tasks), sql`${tasks.status} in ('open', 'in_progress')`))
      .prepare(),
    cover: database
      .select({ id: media.id, versionNumber: media.versionNumber })
      .from(media)
      .where(and(isReadable(media), eq(media.kind, 'photo')))
      .orderBy(desc(media.sequence))
      .prepare(),
  };
});

/** Returns the part of a summary that is the same for all members of an audience. */
function queryOverview(context: Context, projectId: string, audience: Audience, today: string) {
  const statements = getStatements(context.database);
  const parameters = { projectId, audience, today };
  const { id, ownerId, name, siteLabel, timeZone, archived, createdAt, updatedAt } =
    statements.project.get(parameters)!;
  const members = listMembers(context, id);
  return {
    id,
    ownerId,
    name,
    siteLabel,
    timeZone,
    archived,
    createdAt,
    updatedAt,
    ...statements.openTasks.get(parameters)!,
    cover: statements.cover.get(parameters) ?? null,
    memberCount: members.length,
    firstMembers: members
      .slice(0, FIRST_MEMBER_COUNT)
      .map(({ userId, name, avatarUrl }) => ({ userId, name, avatarUrl })),
  };
}

/** After a write, the members of a project all pull their list. A key holds the newest revision id. */
const overviews = new LRUCache<string, ReturnType<typeof queryOverview>>({ max: 5000 });

function getOverview(context: Context, { projectId, role, timeZone }: Member) {
  const audience = getAudience(role);
  const today = DateTime.fromMillis(context.clock.now(), { zone: timeZone }).toISODate()!;
  // An open transaction can still change rows under its revision.
  if (context.database.$client.inTransaction) {
    return queryOverview(context, projectId, audience, today);
  }
  const key = [projectId, getLatestRevision(context, projectId).id, audience, today].join();
  const overview = overviews.get(key) ?? queryOverview(context, projectId, audience, today);
  overviews.set(key, overview);
  return overview;
}

function summarizeProject(context: Context, member: Member): ProjectSummary {
  const statements = getStatements(context.database);
  const parameters = { ...member, audience: getAudience(member.role) };
  const unreadPosts = statements.unreadPosts.get(parameters)!;
  const unreadComments = statements.unreadComments.get(parameters)!;
  return {
    ...getOverview(context, member),
    role: member.role,
    unreadCount: Math.min(unreadPosts.count + unreadComments.count, MAX_UNREAD_COUNT),
    lastReadAt: member.lastReadAt,
    newestUnreadAt:
      [unreadPosts.newestAt, unreadComments.newestAt].filter(Boolean).sort().at(-1) ?? null,
  };
}

export function listProjects(context: Context, userId: string): ProjectSummary[] {
  return listMembershipsOfUser(context, userId).map(member => summarizeProject(context, member));
}

export function getProject(context: Context, projectId: string, userId: string): Project {
  return {
    ...summarizeProject(context, requireMember(context, projectId, userId)),
    rooms: listLabels(context, projectId, 'room'),
    categories: listLabels(context, projectId, 'category'),
  };
}
