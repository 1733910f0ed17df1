import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { contactNotices, type ContactNoticeRow } from '../../database/tables/contacts.js';
import type { Write } from '../../database/write.js';
import { findMember, getProjectRow } from '../members/access.js';
import { findActiveContact, receivesMail } from '../members/contacts.js';

const URGENT_DAY_COUNT = 2;

function isWithinUrgentDays(write: Write, projectId: string, date: string): boolean {
  const today = DateTime.fromISO(write.now, { zone: getProjectRow(write, projectId).timeZone });
  return date >= today.toISODate()! && date <= today.plus({ days: URGENT_DAY_COUNT }).toISODate()!;
}

/**
 * Adds a task to its assignee's next e-mail, if that is a contact who receives e-mail.
 * `changedDates` holds the old and new dates of a move.
 */
export function queueContactNotice(
  write: Write,
  task: { id: string; projectId: string; assigneeId: string | null },
  kind: ContactNoticeRow['kind'],
  changedDates: (string | null)[] = [],
): void {
  const { id: taskId, projectId, assigneeId } = task;
  if (!assigneeId || findMember(write, projectId, assigneeId)) return;
  const contact = findActiveContact(write, projectId, assigneeId);
  if (!contact || !receivesMail(contact)) return;
  const isUrgent = changedDates.some(date => date && isWithinUrgentDays(write, projectId, date));
  write.database
    .insert(contactNotices)
    .values({ contactId: contact.id, taskId, kind, isUrgent, createdAt: write.now })
    .onConflictDoUpdate({
      target: [contactNotices.contactId, contactNotices.taskId, contactNotices.kind],
      set: { isUrgent: sql`${contactNotices.isUrgent} or excluded.is_urgent` },
    })
    .run();
}
