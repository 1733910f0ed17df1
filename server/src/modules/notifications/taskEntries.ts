import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  groupedKinds,
  notificationTasks,
  type GroupedKind,
  type NotificationKind,
} from '../../database/tables/notifications.js';
import { tasks } from '../../database/tables/tasks.js';
import { isAssignedTo, matchReadable, type Audience } from '../../policy.js';
import type { Member } from '../members/access.js';
import { haveSameDates } from './taskDates.js';

export type TaskEntry = ReturnType<typeof listTaskEntries>[number];

export function isGroupedKind(kind: NotificationKind): kind is GroupedKind {
  return (groupedKinds as readonly NotificationKind[]).includes(kind);
}

/** Lists the tasks of a notification that `audience` can read now, in the order of the action. */
export function listTaskEntries({ database }: Context, notificationId: string, audience: Audience) {
  const { kind, oldDates, newDates } = notificationTasks;
  const { id, title, status, assigneeId, isAssignedToClients, startDate, dueDate, dueTime } = tasks;
  return database
    .select({
      kind,
      oldDates,
      newDates,
      task: { id, title, status, assigneeId, isAssignedToClients, startDate, dueDate, dueTime },
    })
    .from(notificationTasks)
    .innerJoin(tasks, eq(tasks.id, notificationTasks.taskId))
    .where(
      and(
        eq(notificationTasks.notificationId, notificationId),
        eq(tasks.isListed, true),
        matchReadable(audience, tasks),
      ),
    )
    .orderBy(sql`${notificationTasks}.rowid`)
    .all();
}

/** Whether a later change has made `entry` untrue for the recipient `member`. */
export function isEntryObsolete({ kind, task, newDates }: TaskEntry, member: Member): boolean {
  if (kind === 'completed') return task.status !== 'done';
  if (task.status === 'done') return true;
  return kind === 'assigned' ? !isAssignedTo(member, task) : !haveSameDates(task, newDates);
}
