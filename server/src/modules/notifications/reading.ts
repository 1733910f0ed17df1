import { desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { users } from '../../database/tables/auth.js';
import { notifications, type NotificationRow } from '../../database/tables/notifications.js';
import { projects } from '../../database/tables/projects.js';
import { canRead, isAssignedTo } from '../../policy.js';
import type { Member } from '../members/access.js';
import { findContact } from '../members/contacts.js';
import { getPreferences } from './preferences.js';
import { loadReferences, type References } from './references.js';
import { listRecipientIds, listSentKinds } from './reminderMarkers.js';
import type { Notification, Preferences } from './schemas.js';
import { getTaskDates } from './taskDates.js';
import { isEntryObsolete, type TaskEntry } from './taskEntries.js';
import { formatNotification, type Item, type Subject } from './wording.js';

interface JoinedRow {
  row: NotificationRow;
  projectName: string;
  actorName: string | null;
}

/** Selects notifications, newest first, with the names that their wording needs. */
export function selectNotifications(database: Database, condition: SQL | undefined) {
  return database
    .select({ row: notifications, projectName: projects.name, actorName: users.name })
    .from(notifications)
    .innerJoin(projects, eq(projects.id, notifications.projectId))
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(condition)
    .orderBy(desc(notifications.sequence));
}

function findItem({ items }: References, { refType, refId }: NotificationRow): Item | undefined {
  if (refType === 'project')
    return { type: refType, row: { projectId: refId, isListed: true, visibility: 'team' } };
  const row = items[refType].get(refId);
  return row && ({ type: refType, row } as Item);
}

/** Whether an assignment or reminder has stopped applying since it was sent. */
function isObsolete(
  context: Context,
  { kind, userId }: NotificationRow,
  { type, row: task }: Item,
  member: Member,
): boolean {
  if (type !== 'task') return false;
  if (kind === 'assigned') return task.status === 'done' || !isAssignedTo(member, task);
  if (kind !== 'starts_soon' && kind !== 'due_soon' && kind !== 'overdue') return false;
  // A contact's reminder can go to whoever assigned the task.
  const recipientId = listRecipientIds(context, task).find(
    id => id === userId || findContact(context, id),
  );
  return (
    member.isArchived ||
    task.status === 'done' ||
    // The reminders of a contact without e-mail go to whoever assigned the task.
    !recipientId ||
    // A change of a date clears its markers.
    !listSentKinds(context, task.id, recipientId).includes(kind)
  );
}

function createWording(row: NotificationRow, subject: Subject) {
  const segments = formatNotification(row, subject);
  return { text: segments.map(segment => segment.text).join(''), segments };
}

function createDatedWording(row: NotificationRow, subject: Subject): Notification['datedWording'] {
  if (row.kind !== 'starts_soon' && row.kind !== 'due_soon') return undefined;
  const nextDay = subject.now.plus({ days: 1 }).startOf('day');
  const wording = createWording(row, { ...subject, now: nextDay, isDated: true });
  return { startsAt: nextDay.toJSDate().toISOString(), ...wording };
}

function serializeTaskEntry({ task, oldDates, newDates }: TaskEntry) {
  const dates = oldDates ? newDates : getTaskDates(task);
  return { id: task.id, title: task.title, dates, oldDates };
}

function serializeIfReadable(
  context: Context,
  { row, projectName, actorName }: JoinedRow,
  references: References,
  preferences: Preferences,
): Notification | undefined {
  const { id, userId, kind, projectId, refType, refId, sourceId, read, createdAt } = row;
  const project = references.projects.get(projectId);
  const item = findItem(references, row);
  const comment = sourceId === refId ? undefined : references.comments.get(sourceId);
  if (!project || item?.row.projectId !== projectId) return undefined;
  const { member, now } = project;
  if (!(comment ?? item.row).isListed || !canRead(member.role, item.row.visibility))
    return undefined;
  const entries = references.entries.filter(entry => entry.notificationId === id);
  const subject: Subject = {
    item,
    entries,
    comment,
    actorName,
    isObsolete:
      entries.length > 0
        ? entries.every(entry => isEntryObsolete(entry, member))
        : isObsolete(context, row, item, member),
    now,
    isDated: false,
  };
  return {
    id,
    userId,
    kind,
    projectId,
    projectName,
    refType,
    refId,
    commentId: comment?.id,
    ...createWording(row, subject),
    datedWording: createDatedWording(row, subject),
    tasks: entries.length > 0 ? entries.map(serializeTaskEntry) : undefined,
    read,
    shouldAlert: !read && preferences[kind] && !subject.isObsolete,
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
  const references = loadReferences(
    context,
    userId,
    rows.map(({ row }) => row),
  );
  return rows.flatMap(row => serializeIfReadable(context, row, references, preferences) ?? []);
}
