import { desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { canRead } from '../../policy.js';
import { users } from '../auth/tables.js';
import { findMember, type Member } from '../members/access.js';
import { projects } from '../projects/tables.js';
import { listSentKinds } from '../reminders/markers.js';
import { getRecipientId } from '../reminders/schedule.js';
import { findRow } from '../sync/rows.js';
import { getPreferences } from './preferences.js';
import type { Notification, Preferences } from './schemas.js';
import { notifications, type NotificationRow } from './tables.js';
import { describeNotification, type Subject } from './wording.js';

const itemCollections = { post: 'posts', task: 'tasks', media: 'media' } as const;

interface JoinedRow {
  row: NotificationRow;
  projectName: string;
  actorName: string | null;
}

/** Selects notifications, newest first, with the names that their wording needs. */
export function selectNotifications({ database }: Context, condition: SQL | undefined) {
  return database
    .select({ row: notifications, projectName: projects.name, actorName: users.name })
    .from(notifications)
    .innerJoin(projects, eq(projects.id, notifications.projectId))
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(condition)
    .orderBy(desc(notifications.sequence));
}

/** Whether an assignment or reminder has stopped applying since it was sent. */
function isObsolete(
  context: Context,
  { kind, userId }: NotificationRow,
  item: Subject['item'],
  member: Member,
): boolean {
  if (!('title' in item)) return false;
  if (kind === 'assigned') return item.status === 'done' || item.assigneeId !== userId;
  if (kind !== 'due_soon' && kind !== 'overdue') return false;
  return (
    member.isArchived ||
    item.status === 'done' ||
    getRecipientId(item) !== userId ||
    // A change of the due date clears the markers.
    !listSentKinds(context, item.id, userId).includes(kind)
  );
}

function serializeIfReadable(
  context: Context,
  { row, projectName, actorName }: JoinedRow,
  preferences: Preferences,
): Notification | undefined {
  const { id, userId, kind, projectId, refType, refId, sourceId, read, createdAt } = row;
  const member = findMember(context, projectId, userId);
  const item = findRow(context, itemCollections[refType], refId);
  const comment = sourceId === refId ? undefined : findRow(context, 'comments', sourceId);
  if (!member || item?.projectId !== projectId) return undefined;
  if (!(comment ?? item).isListed || !canRead(member.role, item.visibility)) return undefined;
  const segments = describeNotification(row, { item, comment, actorName });
  return {
    id,
    userId,
    kind,
    projectId,
    projectName,
    refType,
    refId,
    text: segments.map(segment => segment.text).join(''),
    segments,
    read,
    shouldAlert: !read && preferences[kind] && !isObsolete(context, row, item, member),
    createdAt,
  };
}

/** Serializes one user's notifications, omitting those whose item the user cannot read now. */
export function serializeNotifications(
  context: Context,
  userId: string,
  rows: JoinedRow[],
): Notification[] {
  const preferences = getPreferences(context, userId);
  return rows.flatMap(row => serializeIfReadable(context, row, preferences) ?? []);
}
