import { and, eq, isNotNull, or } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { calendarLinks } from '../../database/tables/calendarLinks.js';
import { tasks } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { getAudience, matchReadable } from '../../policy.js';
import { generateToken, hashToken } from '../../tokens.js';
import { assertSessionActive } from '../auth/sessions.js';
import { getProjectRow, listMembershipsOfUser, type Member } from '../members/access.js';
import { getItemUrl } from '../notifications/links.js';
import { writeCalendar, type CalendarEntry } from './icalendar.js';

function deleteLink({ database }: Write, userId: string): void {
  database.delete(calendarLinks).where(eq(calendarLinks.userId, userId)).run();
}

export function getCalendarLinkStatus({ database }: Context, userId: string) {
  const link = database.select().from(calendarLinks).where(eq(calendarLinks.userId, userId)).get();
  return { createdAt: link?.createdAt ?? null };
}

/** Ends the caller's earlier link. Only the token's hash is stored, so the URL is returned once. */
export function createCalendarLink(context: Context, caller: Caller) {
  const token = generateToken();
  runWrite(context, caller, write => {
    assertSessionActive(write, caller);
    deleteLink(write, caller.userId);
    write.database
      .insert(calendarLinks)
      .values({ userId: caller.userId, tokenHash: hashToken(token), createdAt: write.now })
      .run();
  });
  return { url: `${context.config.publicUrl}/calendar/${token}/kingpost.ics` };
}

export function revokeCalendarLink(context: Context, caller: Caller): void {
  runWrite(context, caller, write => deleteLink(write, caller.userId));
}

function listAssignedEntries(context: Context, member: Member): CalendarEntry[] {
  const { projectId, userId, role } = member;
  const project = getProjectRow(context, projectId);
  return context.database
    .select()
    .from(tasks)
    .where(
      and(
        or(
          eq(tasks.assigneeId, userId),
          role === 'client' ? eq(tasks.isAssignedToClients, true) : undefined,
        ),
        eq(tasks.projectId, projectId),
        eq(tasks.isListed, true),
        or(isNotNull(tasks.startDate), isNotNull(tasks.dueDate)),
        matchReadable(getAudience(role), tasks),
      ),
    )
    .all()
    .map(task => {
      const url = getItemUrl(context.config, { projectId, refType: 'task', refId: task.id });
      return { task, project, url };
    });
}

/** Writes the dated tasks that are assigned to the owner of `token` in their active projects. */
export function writeUserCalendar(context: Context, token: string): string {
  const isToken = eq(calendarLinks.tokenHash, hashToken(token));
  const link = context.database.select().from(calendarLinks).where(isToken).get();
  if (!link) throw createNotFoundError('calendar link', 'token');
  const entries = listMembershipsOfUser(context, link.userId)
    .filter(member => !member.isArchived)
    .flatMap(member => listAssignedEntries(context, member));
  return writeCalendar('Kingpost', entries, getTimestamp(context));
}
