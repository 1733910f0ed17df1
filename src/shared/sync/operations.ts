import { getHandler, type Change } from './changes';
import { indexRows, type Collection, type Rows } from './collections';

export const OUTBOX_FORMAT_VERSION = 1;

export interface Operation {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** Also the request's Idempotency-Key. */
  id: string;
  sequence: number;
  userId: string;
  createdAt: string;
  change: Change;
  /**
   * - `waiting`: not yet accepted by the server.
   * - `acknowledged`: accepted, and shown until a later pull is stored.
   * - `failed`: refused, or dependent on a failed operation.
   * - `obsolete`: its item was deleted on the server.
   */
  state: 'waiting' | 'acknowledged' | 'failed' | 'obsolete';
  /** Upload attempts that failed while the server was reachable. */
  failureCount: number;
  userMessage?: string;
}

/** Whether `operation` needs the row that the earlier operation `creation` creates. */
export function dependsOn(operation: Operation, creation: Operation): boolean {
  if (creation.sequence >= operation.sequence || getHandler(creation.change).effect !== 'create')
    return false;
  const { change } = operation;
  const requiredIds = [change.rowId, ...(getHandler(change).getReferencedIds?.(change.body) ?? [])];
  return requiredIds.includes(creation.change.rowId);
}

/** Returns `operation` and everything that depends on it, directly or not. */
export function collectDependents(operations: Operation[], operation: Operation): Operation[] {
  const group = [operation];
  for (const candidate of operations) {
    if (group.some(member => dependsOn(candidate, member))) group.push(candidate);
  }
  return group;
}

export function isShownIn(
  operation: Operation,
  projectId: string,
  collection: Collection,
): boolean {
  const { change, state } = operation;
  return (
    state !== 'obsolete' &&
    change.projectId === projectId &&
    getHandler(change).collection === collection
  );
}

function applyOperation(
  row: Rows[Collection] | undefined,
  operation: Operation,
): Rows[Collection] | undefined {
  const { change, state, id: operationId, userId, createdAt } = operation;
  const handler = getHandler(change);
  // A refused change to an existing row leaves the server's values visible.
  const isApplied = state !== 'failed' || handler.effect === 'create';
  const nextRow = isApplied
    ? handler.apply(row, change.body, { ...change, userId, createdAt })
    : row;
  if (
    !nextRow ||
    nextRow.pending?.state === 'failed' ||
    (state !== 'waiting' && state !== 'failed')
  )
    return nextRow;
  return { ...nextRow, pending: { state, operationId } };
}

/** Returns `rows`, newest first, with their collection's operations applied in order. */
export function applyOperations<Row extends Rows[Collection]>(
  rows: Row[],
  operations: Operation[],
): Row[] {
  if (operations.length === 0) return rows;
  const cachedRows = indexRows(rows);
  const changedRows = new Map<string, Row | undefined>();
  for (const operation of operations) {
    const { rowId } = operation.change;
    const row = changedRows.has(rowId) ? changedRows.get(rowId) : cachedRows.get(rowId);
    changedRows.set(rowId, applyOperation(row, operation) as Row | undefined);
  }
  const newRows = [...changedRows.values()].filter(row => row && !cachedRows.has(row.id)).reverse();
  const existingRows = rows.map(row => (changedRows.has(row.id) ? changedRows.get(row.id) : row));
  return [...newRows, ...existingRows].filter(row => row !== undefined);
}
