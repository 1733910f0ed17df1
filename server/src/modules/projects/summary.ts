import { and, count, desc, eq, gt, inArray, max, ne, sql, type Placeholder } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import { cacheStatement, type Database } from '../../database/database.js';
import type { CollectionTable } from '../../database/tables/collections.js';
import { comments } from '../../database/tables/comments.js';
import { media } from '../../database/tables/media.js';
import { posts } from '../../database/tables/posts.js';
import { projects } from '../../database/tables/projects.js';
import { tasks } from '../../database/tables/tasks.js';
import { canPerform, getAudience, matchReadable, type Audience } from '../../policy.js';
import { listLabels } from '../labels/rows.js';
import {
  getProjectRow,
  listMembershipsOfUser,
  requireMember,
  type Member,
} from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { getSyncToken } from '../sync/pages.js';
import { getLatestRevision } from '../sync/revisions.js';
import { MAX_UNREAD_COUNT, type Project, type ProjectSummary } from './schemas.js';

const FIRST_MEMBER_COUNT = 4;

/** The part of a summary that is the same for all members of an audience. */
type Overview = Omit<ProjectSummary, 'role' | 'unreadCount' | 'lastReadAt' | 'newestUnreadAt'>;

/** After a write, the members of a project all pull their list. A key holds the newest revision id. */
export type OverviewCache = LRUCache<string, Overview>;

export function createOverviewCache(): OverviewCache {
  return new LRUCache({ max: 5000 });
}

function matchListedRows(
  table: CollectionTable,
  projectId: string | Placeholder,
  audience: Audience | Placeholder,
) {
  return and(
    eq(table.projectId, projectId),
    eq(table.isListed, true),
    matchReadable(audience, table),
  );
}

function prepareUnreadCount(database: Database, table: typeof posts | typeof comments) {
  const unreadRows = database
    .select({ createdAt: table.createdAt })
    .from(table)
    .where(
      and(
        matchListedRows(table, sql.placeholder('projectId'), sql.placeholder('audience')),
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
}

/** These differ per member, so every read of the projects list runs them for each project. */
const getUnreadCountSelects = cacheStatement(database => ({
  posts: prepareUnreadCount(database, posts),
  comments: prepareUnreadCount(database, comments),
}));

function countOpenTasks({ database }: Context, { projectId, role }: Member, today: string) {
  return database
    .select({
      openTaskCount: count(),
      overdueTaskCount: count(sql`case when ${tasks.dueDate} < ${today} then 1 end`),
    })
    .from(tasks)
    .where(
      and(
        matchListedRows(tasks, projectId, getAudience(role)),
        inArray(tasks.status, ['open', 'in_progress']),
      ),
    )
    .get()!;
}

function findCover({ database }: Context, { projectId, role }: Member) {
  return database
    .select({ id: media.id, versionNumber: media.versionNumber })
    .from(media)
    .where(and(matchListedRows(media, projectId, getAudience(role)), eq(media.kind, 'photo')))
    .orderBy(desc(media.sequence))
    .get();
}

function queryOverview(context: Context, member: Member, today: string): Overview {
  const {
    id,
    ownerId,
    name,
    siteLabel,
    timeZone,
    currency,
    workingDays,
    daysOff,
    archived,
    createdAt,
    updatedAt,
  } = context.database.select().from(projects).where(eq(projects.id, member.projectId)).get()!;
  const members = listMembers(context, id);
  return {
    id,
    ownerId,
    name,
    siteLabel,
    timeZone,
    currency,
    workingDays,
    daysOff,
    archived,
    createdAt,
    updatedAt,
    syncToken: getSyncToken(context, id),
    ...countOpenTasks(context, member, today),
    cover: findCover(context, member) ?? null,
    memberCount: members.length,
    firstMembers: members
      .slice(0, FIRST_MEMBER_COUNT)
      .map(({ userId, name, avatarUrl }) => ({ userId, name, avatarUrl })),
  };
}

function getOverview(context: Context, member: Member): Overview {
  const { projectId, role, timeZone } = member;
  const today = DateTime.fromMillis(context.clock.now(), { zone: timeZone }).toISODate()!;
  // An open transaction can still change rows under its revision.
  if (context.database.$client.inTransaction) return queryOverview(context, member, today);
  const key = [
    projectId,
    getLatestRevision(context, projectId).id,
    getAudience(role),
    today,
  ].join();
  const overview = context.overviewCache.get(key) ?? queryOverview(context, member, today);
  context.overviewCache.set(key, overview);
  return overview;
}

function summarizeProject(context: Context, member: Member): ProjectSummary {
  const selects = getUnreadCountSelects(context.database);
  const parameters = { ...member, audience: getAudience(member.role) };
  const unreadPosts = selects.posts.get(parameters)!;
  const unreadComments = selects.comments.get(parameters)!;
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
  const member = requireMember(context, projectId, userId);
  const { siteNotes } = getProjectRow(context, projectId);
  return {
    ...summarizeProject(context, member),
    siteNotes: canPerform(member, 'readContactDetails') ? siteNotes : null,
    rooms: listLabels(context, projectId, 'room'),
    categories: listLabels(context, projectId, 'category'),
  };
}
