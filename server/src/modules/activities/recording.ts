import { and, desc, eq } from 'drizzle-orm';
import {
  activities,
  activityFields,
  type ActivityField,
} from '../../database/tables/activities.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { notifyUsers } from '../notifications/notify.js';
import { insertRows, updateRow } from '../sync/rows.js';

/** What the author of a change said about it. */
export interface ChangeOrigin {
  /** The wording that the author saw. */
  base?: Partial<Pick<TaskRow, 'title' | 'notes'>>;
  performedAt?: string;
  reason?: string | null;
}

function isWordingField(field: ActivityField) {
  return field === 'title' || field === 'notes';
}

function isUnseenText(previous: TaskRow, field: ActivityField, { base }: ChangeOrigin): boolean {
  if (!isWordingField(field) || base?.[field] === undefined) return false;
  return previous[field] !== null && previous[field] !== base[field];
}

/** Returns the user who wrote the value that `field` has in `task`. */
function findAuthorId({ database }: Write, task: TaskRow, field: ActivityField): string | null {
  const latestActivity = database
    .select({ actorId: activities.actorId })
    .from(activities)
    .where(and(eq(activities.taskId, task.id), eq(activities.field, field)))
    .orderBy(desc(activities.sequence))
    .get();
  return latestActivity ? latestActivity.actorId : task.createdBy;
}

function getAccess(task: TaskRow, isAlwaysTeamOnly: boolean) {
  return { visibility: isAlwaysTeamOnly ? 'team' : task.visibility, isListed: task.isListed };
}

/** Carries a change of a task's visibility or deletion to its activities. */
function propagateAccess(write: Write, previous: TaskRow, task: TaskRow): void {
  if (task.visibility === previous.visibility && task.isListed === previous.isListed) return;
  const rows = write.database.select().from(activities).where(eq(activities.taskId, task.id)).all();
  for (const row of rows)
    updateRow(write, 'activities', row, getAccess(task, row.isAlwaysTeamOnly));
}

/** Records each field that differs from `previous`, and notifies the author of overwritten text. */
export function recordActivities(
  write: Write,
  previous: TaskRow,
  task: TaskRow,
  origin: ChangeOrigin,
): void {
  propagateAccess(write, previous, task);
  const isTaskTeamOnly = previous.visibility === 'team' || task.visibility === 'team';
  const changedFields = activityFields.filter(name => task[name] !== previous[name]);
  const overwrittenFields = changedFields.filter(field => isUnseenText(previous, field, origin));
  const authorIds = overwrittenFields.map(field => findAuthorId(write, previous, field));
  notifyUsers(write, authorIds, { kind: 'overwritten', refType: 'task', item: task });
  const rows = changedFields.map(field => {
    const isAlwaysTeamOnly = isTaskTeamOnly || isWordingField(field);
    return {
      ...getAccess(task, isAlwaysTeamOnly),
      taskId: task.id,
      actorId: write.actorId,
      field,
      oldValue: previous[field],
      newValue: task[field],
      reason: origin.reason || null,
      isOverwrite: overwrittenFields.includes(field),
      isAlwaysTeamOnly,
      performedAt: origin.performedAt ?? write.now,
    };
  });
  insertRows(write, 'activities', task.projectId, rows);
}
