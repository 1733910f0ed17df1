import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { tombstones } from '../../database/tables/sync.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { canRead, getAudience } from '../../policy.js';
import { requireActiveMember, type Member } from '../members/access.js';
import { findRow } from '../sync/rows.js';
import { serializeTask, type Task, type UpdateTaskInput } from '../tasks/schemas.js';
import { applyTaskDeletion, applyTaskUpdate, insertTask } from '../tasks/service.js';
import { applyTaskRestoration } from '../trash/restore.js';
import type { TaskBatch } from './schemas.js';

function hasTombstone({ database }: Write, { projectId, role }: Member, taskId: string): boolean {
  const isTombstone = and(
    eq(tombstones.rowId, taskId),
    eq(tombstones.projectId, projectId),
    eq(tombstones.collection, 'tasks'),
    eq(tombstones.audience, getAudience(role)),
  );
  return database.select().from(tombstones).where(isTombstone).get() !== undefined;
}

/**
 * Returns a task of the member's project, deleted or not. Returns undefined for one that was purged
 * or hidden after the member saw it, and throws 404 for any other `id`.
 */
function findBatchTask(write: Write, member: Member, id: string): TaskRow | undefined {
  const row = findRow(write, 'tasks', id);
  if (row?.projectId === member.projectId && canRead(member.role, row.visibility)) return row;
  if (hasTombstone(write, member, id)) return undefined;
  throw createNotFoundError('Task', id);
}

/** A task that was completed after `base` is not moved. */
function isMoveObsolete(row: TaskRow, { base, status, startDate, dueDate }: UpdateTaskInput) {
  const isMove = !status && (startDate !== undefined || dueDate !== undefined);
  return isMove && row.status === 'done' && (base?.status ?? 'done') !== 'done';
}

/** Applies `batch` inside `write`, and returns the tasks that it created, restored or updated. */
export function applyTaskBatch(write: Write, member: Member, batch: TaskBatch): TaskRow[] {
  const { creations = [], updates = [], deletions = [], restorations = [], performedAt } = batch;
  const rowsById = new Map<string, TaskRow>();
  for (const creation of creations) {
    const row = insertTask(write, member, { performedAt, ...creation });
    rowsById.set(row.id, row);
  }
  for (const id of restorations) {
    const row = findBatchTask(write, member, id);
    if (row) rowsById.set(id, applyTaskRestoration(write, member, row));
  }
  for (const { id, ...update } of updates) {
    const row = findBatchTask(write, member, id);
    if (!row?.isListed || isMoveObsolete(row, update)) continue;
    rowsById.set(id, applyTaskUpdate(write, member, row, { performedAt, ...update }, batch.reason));
  }
  for (const id of deletions) {
    const row = findBatchTask(write, member, id);
    if (row?.isListed) applyTaskDeletion(write, member, row);
    rowsById.delete(id);
  }
  return [...rowsById.values()];
}

export function runTaskBatch(
  context: Context,
  caller: Caller,
  projectId: string,
  batch: TaskBatch,
): Task[] {
  return runWrite(context, caller, write => {
    const member = requireActiveMember(write, projectId, caller.userId);
    return applyTaskBatch(write, member, batch).map(row => serializeTask(row, member.role));
  });
}
