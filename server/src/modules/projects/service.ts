import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { memberships } from '../../database/tables/members.js';
import { projects } from '../../database/tables/projects.js';
import { runWrite } from '../../database/write.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { revokeJobTokensOfProject } from '../contacts/jobTokens.js';
import { insertLabel } from '../labels/rows.js';
import { assertNotArchived, requireManager, requireMember } from '../members/access.js';
import { getLatestReadTimeMs } from '../sync/arrivalTime.js';
import { recordProjectChange } from '../sync/revisions.js';
import { findRow } from '../sync/rows.js';
import { recheckReminders, recomputeDueInstants } from '../tasks/rows.js';
import { mergeList } from '../writes/lists.js';
import { addMember } from './addMember.js';
import { assertCurrencyChangeable } from './currency.js';
import {
  updateProjectSchema,
  type CreateProjectInput,
  type Project,
  type UpdateProjectInput,
} from './schemas.js';
import { getProject } from './summary.js';
import { publishUnreadChange } from './threadReads.js';

export const defaultLabelNames = {
  rooms: ['Kitchen', 'Living', 'Bath', 'Exterior', 'General'],
  categories: [
    'Daily log',
    'Plans',
    'Framing',
    'Plumbing',
    'Electrical',
    'Cabinets',
    'Tile',
    'Flooring',
    'Paint',
    'General',
  ],
};

export function createProject(
  context: Context,
  caller: Caller,
  input: CreateProjectInput,
): Project {
  const { id = randomUUID(), name, siteLabel, timeZone, currency, workingDays, daysOff } = input;
  return runWrite(context, caller, write => {
    const { changes } = write.database
      .insert(projects)
      .values({
        id,
        ownerId: caller.userId,
        name,
        siteLabel: siteLabel || null,
        timeZone,
        currency,
        workingDays,
        daysOff,
        createdAt: write.now,
        updatedAt: write.now,
      })
      .onConflictDoNothing()
      .run();
    if (changes === 0) {
      throw createConflictError(
        'duplicate_id',
        `id "${id}" is already used by a project`,
        'This project was already created.',
      );
    }
    for (const room of input.rooms ?? defaultLabelNames.rooms) insertLabel(write, id, 'room', room);
    for (const category of input.categories ?? defaultLabelNames.categories)
      insertLabel(write, id, 'category', category);
    addMember(write, id, caller.userId, 'pro');
    return getProject(write, id, caller.userId);
  });
}

function assertValidCover(context: Context, projectId: string, mediaId: string): void {
  const file = findRow(context, 'media', mediaId);
  if (file?.projectId !== projectId || !file.isListed || file.kind !== 'photo') {
    throw createValidationError(
      'coverMediaId',
      `coverMediaId "${mediaId}" is not a photo of project "${projectId}"`,
      'That photo is no longer in this project. Choose another.',
    );
  }
}

function mergeDaysOff(
  { database }: Context,
  projectId: string,
  edited?: string[],
  base?: string[],
) {
  if (!edited || !base) return edited;
  const { daysOff } = database.select().from(projects).where(eq(projects.id, projectId)).get()!;
  const mergedDays = mergeList({ base, edited, current: daysOff });
  return parseInput(updateProjectSchema, { daysOff: mergedDays }, 'body').daysOff;
}

export function updateProject(
  context: Context,
  caller: Caller,
  projectId: string,
  { base, ...input }: UpdateProjectInput,
): Project {
  return runWrite(context, caller, write => {
    const member = requireManager(write, projectId, caller.userId);
    const { archived: isArchived = member.isArchived, ...settings } = input;
    if (isArchived && Object.keys(settings).length > 0) assertNotArchived(member);
    if (input.coverMediaId) assertValidCover(write, projectId, input.coverMediaId);
    if (input.currency) assertCurrencyChangeable(write, projectId, input.currency);
    write.database
      .update(projects)
      .set({
        ...input,
        siteLabel: input.siteLabel === '' ? null : input.siteLabel,
        daysOff: mergeDaysOff(write, projectId, input.daysOff, base?.daysOff),
        siteNotes: input.siteNotes === '' ? null : input.siteNotes,
        updatedAt: write.now,
      })
      .where(eq(projects.id, projectId))
      .run();
    recordProjectChange(write, projectId);
    const { timeZone = member.timeZone } = input;
    if (isArchived) revokeJobTokensOfProject(write, projectId);
    const isUnarchived = member.isArchived && !isArchived;
    const hasZoneChanged = timeZone !== member.timeZone;
    if (hasZoneChanged) recomputeDueInstants(write, projectId, timeZone);
    if (hasZoneChanged || isUnarchived) recheckReminders(write, projectId);
    return getProject(write, projectId, caller.userId);
  });
}

/** Advances `lastReadAt` to `readAt`, or past everything that has arrived, which is its maximum. */
export function markProjectRead(
  context: Context,
  caller: Caller,
  projectId: string,
  readAt?: string,
): void {
  runWrite(context, caller, write => {
    const member = requireMember(write, projectId, caller.userId);
    const latestMs = getLatestReadTimeMs(write, projectId);
    const readAtMs = readAt ? Math.min(Date.parse(readAt), latestMs) : latestMs;
    if (readAtMs <= Date.parse(member.lastReadAt)) return;
    write.database
      .update(memberships)
      .set({ lastReadAt: new Date(readAtMs).toISOString() })
      .where(and(eq(memberships.projectId, projectId), eq(memberships.userId, caller.userId)))
      .run();
    publishUnreadChange(write, member);
  });
}
