import { and, eq, gte, isNull, or, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import type { CollectionTable } from '../../database/tables/collections.js';
import { media } from '../../database/tables/media.js';
import { posts } from '../../database/tables/posts.js';
import { projects } from '../../database/tables/projects.js';
import { tasks } from '../../database/tables/tasks.js';
import { runWrite } from '../../database/write.js';
import type { Job } from '../../jobs/job.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { listMemberIds } from '../members/directory.js';
import { notifyUsers } from '../notifications/notify.js';

const FRIDAY = 5;
const REMINDER_HOUR = 9;

function hasRow(
  { database }: Context,
  table: CollectionTable,
  projectId: string,
  condition: SQL | undefined,
) {
  const isMatch = and(eq(table.projectId, projectId), eq(table.isListed, true), condition);
  return database.select({ id: table.id }).from(table).where(isMatch).get() !== undefined;
}

/** Whether a project with a client had activity since `weekStart`, and no update. */
function isUpdateDue(context: Context, projectId: string, weekStart: string): boolean {
  const isNewPost = gte(posts.createdAt, weekStart);
  const isUpdate = and(eq(posts.kind, 'weekly_update'), eq(posts.visibility, 'everyone'));
  const isActiveTask = or(gte(tasks.createdAt, weekStart), gte(tasks.completedAt, weekStart));
  return (
    listMemberIds(context, projectId, 'client').length > 0 &&
    !hasRow(context, posts, projectId, and(isNewPost, isUpdate)) &&
    (hasRow(context, posts, projectId, isNewPost) ||
      hasRow(context, tasks, projectId, isActiveTask) ||
      hasRow(context, media, projectId, gte(media.createdAt, weekStart)))
  );
}

/** Reminds the Pros once on a Friday, from `REMINDER_HOUR` in the project's time zone. */
export async function sendUpdateReminders(context: Context): Promise<void> {
  const { id, timeZone, updateReminderDate } = projects;
  const activeProjects = context.database
    .select({ id, timeZone, updateReminderDate })
    .from(projects)
    .where(and(eq(projects.archived, false), isNull(projects.deletedAt)))
    .all();
  await mapInSlices(activeProjects, project => {
    const now = DateTime.fromMillis(context.clock.now(), { zone: project.timeZone });
    const today = now.toISODate();
    if (now.weekday !== FRIDAY || now.hour < REMINDER_HOUR || project.updateReminderDate === today)
      return;
    if (!isUpdateDue(context, project.id, now.startOf('week').toJSDate().toISOString())) return;
    runWrite(context, null, write => {
      write.database
        .update(projects)
        .set({ updateReminderDate: today })
        .where(eq(id, project.id))
        .run();
      notifyUsers(write, listMemberIds(write, project.id, 'pro'), {
        kind: 'update_due',
        refType: 'project',
        item: { id: project.id, projectId: project.id, visibility: 'team' },
        isEmailed: true,
      });
    });
  });
}

export const updateReminderJob: Job = {
  name: 'updateReminders',
  schedule: '0 * * * *',
  run: sendUpdateReminders,
};
