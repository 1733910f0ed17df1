import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement, matchAnyId } from '../../database/database.js';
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

const selectTaskEntries = cacheStatement(database => {
  const { notificationId, kind, oldDates, newDates } = notificationTasks;
  const { id, title, type, status, assigneeId, isAssignedToClients, startDate, dueDate, dueTime } =
    tasks;
  return database
    .select({
      notificationId,
      kind,
      oldDates,
      newDates,
      task: {
        id,
        title,
        type,
        status,
        assigneeId,
        isAssignedToClients,
        startDate,
        dueDate,
        dueTime,
      },
    })
    .from(notificationTasks)
    .innerJoin(tasks, eq(tasks.id, notificationTasks.taskId))
    .where(
      and(
        matchAnyId(notificationId),
        eq(tasks.isListed, true),
        matchReadable(sql.placeholder('audience'), tasks),
      ),
    )
    .orderBy(sql`${notificationTasks}.rowid`)
    .prepare();
});

/** Lists the tasks of notifications that `audience` can read now, in the order of each action. */
export function listTaskEntries(
  { database }: Context,
  notificationIds: string[],
  audience: Audience,
) {
  return selectTaskEntries(database).all({ ids: JSON.stringify(notificationIds), audience });
}

/** Whether a later change has made `entry` untrue for the recipient `member`. */
export function isEntryObsolete({ kind, task, newDates }: TaskEntry, member: Member): boolean {
  if (kind === 'completed') return task.status !== 'done';
  if (task.status === 'done') return true;
  return kind === 'assigned' ? !isAssignedTo(member, task) : !haveSameDates(task, newDates);
}
