import { and, count, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import type { CollectionTable } from '../../database/tables/collections.js';
import { media } from '../../database/tables/media.js';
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
import { listQuestions } from '../posts/questions.js';
import { getSyncToken } from '../sync/pages.js';
import { getLatestRevision } from '../sync/revisions.js';
import type { Project, ProjectSummary } from './schemas.js';
import { countUnread } from './unreadCounts.js';

const FIRST_MEMBER_COUNT = 4;

/** The part of a summary that is the same for all members of an audience. */
type Overview = Omit<
  ProjectSummary,
  'role' | 'unreadCount' | 'lastReadAt' | 'newestUnreadAt' | 'clientTaskCounts'
>;

/** After a write, the members of a project all pull their list. A key holds the newest revision id. */
export type OverviewCache = LRUCache<string, Overview>;

export function createOverviewCache(): OverviewCache {
  return new LRUCache({ max: 5000 });
}

function matchListedRows(table: CollectionTable, projectId: string, audience: Audience) {
  return and(
    eq(table.projectId, projectId),
    eq(table.isListed, true),
    matchReadable(audience, table),
  );
}

function countOpenTasks(
  { database }: Context,
  { projectId, role }: Member,
  today: string,
  condition?: SQL,
) {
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
        condition,
      ),
    )
    .get()!;
}

/** Returns the chosen photo while the member can read it, or else the newest one. */
function findCover({ database }: Context, { projectId, role }: Member, chosenId: string | null) {
  const isPhoto = and(
    matchListedRows(media, projectId, getAudience(role)),
    eq(media.kind, 'photo'),
  );
  const findPhoto = (mediaId?: string) =>
    database
      .select({ id: media.id, versionNumber: media.versionNumber })
      .from(media)
      .where(and(isPhoto, mediaId ? eq(media.id, mediaId) : undefined))
      .orderBy(desc(media.sequence))
      .get();
  const chosenPhoto = chosenId ? findPhoto(chosenId) : undefined;
  return { cover: chosenPhoto ?? findPhoto() ?? null, isCoverChosen: chosenPhoto !== undefined };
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
    coverMediaId,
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
    ...findCover(context, member, coverMediaId),
    questions: member.role === 'client' || archived ? [] : listQuestions(context, id),
    memberCount: members.length,
    firstMembers: members
      .slice(0, FIRST_MEMBER_COUNT)
      .map(({ userId, name, avatarUrl }) => ({ userId, name, avatarUrl })),
  };
}

function getOverview(context: Context, member: Member, today: string): Overview {
  const { projectId, role } = member;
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
  const today = DateTime.fromMillis(context.clock.now(), { zone: member.timeZone }).toISODate()!;
  const overview = getOverview(context, member, today);
  const isClientTask = or(eq(tasks.assigneeId, member.userId), eq(tasks.isAssignedToClients, true));
  return {
    ...overview,
    ...countUnread(context, member),
    role: member.role,
    lastReadAt: member.lastReadAt,
    clientTaskCounts:
      member.role === 'client' ? countOpenTasks(context, member, today, isClientTask) : null,
    questions: member.role === 'pro' ? overview.questions : [],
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
