import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { collectionTables } from '../../database/tables/collections.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { StoredPin } from '../../database/tables/sheetColumns.js';
import type { Write } from '../../database/write.js';
import { createValidationError } from '../../http/errors.js';
import { canRead } from '../../policy.js';
import type { Member } from '../members/access.js';
import { findRow, updateRow } from '../sync/rows.js';
import { findLatestSheet } from './rows.js';
import { serializePin, type Pin } from './schemas.js';

/** Finds the plan of `pin` in a project, even if it is deleted, and the sheet's last version. */
export function findPinnedSheet(context: Context, projectId: string, pin: Pin) {
  const plan = findRow(context, 'media', pin.mediaId);
  if (plan?.projectId !== projectId) return undefined;
  const sheet = findLatestSheet(
    context,
    { mediaId: plan.id, versionNumber: plan.versionNumber },
    pin.sheetId,
  );
  return sheet && { plan, sheet };
}

/**
 * Returns the value to store for a pin, or undefined unless `member` can read its sheet's plan. A
 * write can arrive late, so a sheet of an earlier version or of a deleted plan is accepted.
 */
export function createStoredPin(context: Context, member: Member, pin: Pin): StoredPin | undefined {
  const { plan, sheet } = findPinnedSheet(context, member.projectId, pin) ?? {};
  if (!plan || !sheet || !canRead(member.role, plan.visibility)) return undefined;
  return { ...pin, sheetId: sheet.id, isTeamOnly: plan.visibility === 'team' };
}

/** Returns the value to store for a request's `pin`, or undefined to keep `storedPin`. */
export function resolvePin(
  context: Context,
  member: Member,
  pin: Pin | null | undefined,
  storedPin: StoredPin | null = null,
): StoredPin | null | undefined {
  if (pin === undefined) return undefined;
  if (pin === null) return serializePin(storedPin, member.role) ? null : undefined;
  const newPin = createStoredPin(context, member, pin);
  if (!newPin) {
    throw createValidationError(
      'pin',
      `pin.sheetId "${pin.sheetId}" is not a sheet of a readable plan "${pin.mediaId}" in this project`,
      'The plan that this is pinned on is no longer available. Remove the pin to save it.',
    );
  }
  return newPin;
}

/** Applies `getChanges` to each pin that the project's tasks and photos have on a plan. */
export function updatePins(
  write: Write,
  projectId: string,
  planId: string,
  getChanges: (pin: StoredPin) => Partial<StoredPin> | undefined,
): void {
  for (const collection of ['tasks', 'media'] as const) {
    const table = collectionTables[collection];
    const isPinned = and(
      eq(table.projectId, projectId),
      sql`${table.pin} ->> 'mediaId' = ${planId}`,
    );
    for (const { id } of write.database
      .select({ id: table.id })
      .from(table)
      .where(isPinned)
      .all()) {
      const row = findRow(write, collection, id)!;
      const changes = getChanges(row.pin!);
      if (changes) updateRow(write, collection, row, { pin: { ...row.pin!, ...changes } });
    }
  }
}

/** Hides or shows a plan's pins in clients' copies, after its audience or its project changed. */
export function updatePinAudiences(write: Write, plan: MediaRow, previousProjectId: string): void {
  if (plan.kind !== 'document') return;
  for (const projectId of new Set([previousProjectId, plan.projectId])) {
    const isTeamOnly = plan.visibility === 'team' || plan.projectId !== projectId;
    updatePins(write, projectId, plan.id, pin =>
      pin.isTeamOnly === isTeamOnly ? undefined : { isTeamOnly },
    );
  }
}
