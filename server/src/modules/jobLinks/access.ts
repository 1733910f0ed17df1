import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { jobTokens } from '../../database/tables/contacts.js';
import { media, type MediaRow } from '../../database/tables/media.js';
import type { projects } from '../../database/tables/projects.js';
import { tasks, type TaskRow } from '../../database/tables/tasks.js';
import { createNotFoundError, HttpError } from '../../http/errors.js';
import { hashToken } from '../../tokens.js';
import { getProjectRow, type Member } from '../members/access.js';
import { findContact, JOB_TASK_TYPES, type NamedContact } from '../members/contacts.js';
import { findSpot, type Spot } from '../sheets/spotImages.js';
import { findRow } from '../sync/rows.js';

/** One contact's part of one project. This file decides everything that a job link can read. */
export interface Job {
  contact: NamedContact;
  project: typeof projects.$inferSelect;
}

export function createEndedLinkError(): HttpError {
  return new HttpError(404, {
    code: 'job_link_ended',
    message: 'token names no current job link',
    userMessage: 'Ask your builder to send you a new one.',
  });
}

/** Returns the contact of a token, also of a revoked one. */
export function findTokenHolder(context: Context, token: string) {
  const row = context.database
    .select()
    .from(jobTokens)
    .where(eq(jobTokens.tokenHash, hashToken(token)))
    .get();
  return row && { contact: findContact(context, row.contactId)!, isRevoked: row.isRevoked };
}

export function findJob(context: Context, contact: NamedContact): Job | undefined {
  const project = getProjectRow(context, contact.projectId);
  return contact.removedAt || project.archived || project.deletedAt
    ? undefined
    : { contact, project };
}

/** An ended link gets the same 404 as an unknown one. */
export function requireJob(context: Context, token: string): Job {
  const holder = findTokenHolder(context, token);
  const job = holder && !holder.isRevoked ? findJob(context, holder.contact) : undefined;
  if (!job) throw createEndedLinkError();
  return job;
}

/** The rights with which a contact answers and completes the tasks that `requireJobTask` returns. */
export function createJobMember({ contact, project }: Job): Member {
  return {
    projectId: project.id,
    userId: contact.id,
    role: 'team',
    version: 0,
    lastReadAt: project.createdAt,
    isArchived: project.archived,
    timeZone: project.timeZone,
  };
}

function matchJobTasks({ contact, project }: Job) {
  return and(
    eq(tasks.assigneeId, contact.id),
    eq(tasks.projectId, project.id),
    eq(tasks.isListed, true),
    inArray(tasks.type, JOB_TASK_TYPES),
  );
}

/** Lists the contact's tasks by their first date, the undated ones last. */
export function listJobTasks({ database }: Context, job: Job): TaskRow[] {
  return database
    .select()
    .from(tasks)
    .where(matchJobTasks(job))
    .orderBy(sql`coalesce(${tasks.startDate}, ${tasks.dueDate}) nulls last`, tasks.number)
    .all();
}

export function requireJobTask({ database }: Context, job: Job, taskId: string): TaskRow {
  const isTask = and(eq(tasks.id, taskId), matchJobTasks(job));
  const task = database.select().from(tasks).where(isTask).get();
  if (!task) throw createNotFoundError('task', taskId);
  return task;
}

function isAvailable({ project }: Job, file: MediaRow | undefined): file is MediaRow {
  return file?.projectId === project.id && file.isListed;
}

/** Lists the files that are attached to the task itself, not those of its comments. */
export function listTaskFiles(context: Context, job: Job, task: TaskRow): MediaRow[] {
  return task.mediaIds
    .map(mediaId => findRow(context, 'media', mediaId))
    .filter(file => isAvailable(job, file));
}

export function listSharedFiles({ database }: Context, { project }: Job): MediaRow[] {
  return database
    .select()
    .from(media)
    .where(
      and(
        eq(media.projectId, project.id),
        eq(media.isSharedWithTrades, true),
        eq(media.isListed, true),
      ),
    )
    .orderBy(sql`${media.sheetSet} is null`, sql`${media.fileName} collate nocase`)
    .all();
}

export function requireJobFile(context: Context, job: Job, mediaId: string): MediaRow {
  const file = findRow(context, 'media', mediaId);
  const isAttached = () => listJobTasks(context, job).some(task => task.mediaIds.includes(mediaId));
  if (isAvailable(job, file) && (file.isSharedWithTrades || isAttached())) return file;
  throw createNotFoundError('file', mediaId);
}

/** Returns the task's spot, unless it is on an earlier version or a plan that trades cannot see. */
export function findJobSpot(context: Context, task: TaskRow): Spot | undefined {
  const spot = findSpot(context, task);
  if (!spot?.isCurrent) return undefined;
  const { id, visibility, isSharedWithTrades } = spot.plan;
  const isReadable = visibility === 'everyone' || isSharedWithTrades || task.mediaIds.includes(id);
  return isReadable ? spot : undefined;
}
