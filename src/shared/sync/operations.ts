import type { LocalFile } from '../ports/fileStore';
import { getHandler, listCreatedIds, listParts, listRowIds, type Change } from './changes';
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
   * - `waiting`: not yet accepted by the server. It is not sent after a rejected change to its item.
   * - `acknowledged`: accepted, and shown until a later pull is stored.
   * - `failed`: refused, or in need of a row whose creation failed.
   * - `obsolete`: its item was deleted on the server, or it holds a draft.
   * - `discarded`: given up while in doubt, and waiting to be revoked on the server.
   */
  state: 'waiting' | 'acknowledged' | 'failed' | 'obsolete' | 'discarded';
  /** A request was sent and not refused, so the server may have committed it. */
  isInDoubt?: boolean;
  /** Upload attempts that failed while the server was reachable. */
  failureCount: number;
  userMessage?: string;
  /** The `code` of the server's refusal. */
  errorCode?: string;
  /** The post or task that the changed row belongs to, as the cache had it. */
  parentId?: string;
  /** Set once the user has lost the project, whose name the cache then no longer has. */
  projectName?: string;
  /** Holds the content of a draft of a lost project. */
  isDraft?: boolean;
  /** For a deletion, the comments and attachments that the server deletes with the row. */
  cascadedIds?: string[];
}

export function isCreation({ change }: Operation): boolean {
  return getHandler(change).effect === 'create';
}

export function isAttachmentUpload({ change }: Operation): boolean {
  return change.type === 'media.upload' && change.body.isAttachment === true;
}

/** Whether the server certainly has not applied the operation. */
export function isUnsent({ state, isInDoubt }: Operation): boolean {
  return state === 'failed' || (state === 'waiting' && !isInDoubt);
}

/** Whether the operation waits for a decision of the user. */
export function isRejected({ state }: Operation): boolean {
  return state === 'failed' || state === 'obsolete';
}

export function getLocalFile(change: Change): LocalFile | undefined {
  return getHandler(change).getLocalFile?.(change.body);
}

export function getParentId({ change, parentId }: Operation): string | undefined {
  return getHandler(change).getParentId?.(change.body) ?? parentId;
}

export function listReferencedIds({ change }: Operation): string[] {
  return getHandler(change).getReferencedIds?.(change.body) ?? [];
}

/** Lists the rows that must exist on the server before the operation is sent. */
export function listRequiredIds(operation: Operation): string[] {
  return [...listRowIds(operation.change), ...listReferencedIds(operation)];
}

/** Returns `operation` and the unsent operations that need the row it creates, directly or not. */
export function collectDependents(
  operations: Operation[],
  operation: Operation,
  listNeededIds = listRequiredIds,
): Operation[] {
  const group = [operation];
  const createdIds = new Set(listCreatedIds(operation.change));
  for (const candidate of operations) {
    if (candidate.sequence <= operation.sequence) continue;
    if (candidate.state === 'acknowledged' || candidate.state === 'discarded') continue;
    if (!listNeededIds(candidate).some(id => createdIds.has(id))) continue;
    group.push(candidate);
    for (const id of listCreatedIds(candidate.change)) createdIds.add(id);
  }
  return group;
}

/** Whether the operation changes what screens show of a collection, or of the given rows of it. */
export function isShownIn(
  { change, state, cascadedIds }: Operation,
  projectId: string,
  collection: Collection,
  rowIds?: string[],
): boolean {
  if (state === 'obsolete' || change.projectId !== projectId) return false;
  const handler = getHandler(change);
  if (handler.collection === collection)
    return !rowIds || listParts(change).some(part => rowIds.includes(part.rowId));
  return cascadedIds !== undefined && handler.relatedCollections.includes(collection);
}

function applyOperation(
  row: Rows[Collection] | undefined,
  operation: Operation,
  isOnServer: boolean,
): Rows[Collection] | undefined {
  const { change, state, id: operationId, userId, createdAt } = operation;
  if (state === 'discarded') return isCreation(operation) ? undefined : row;
  // A refused change to a row of the server leaves the server's values visible.
  const isApplied = state !== 'failed' || !isOnServer;
  const nextRow = isApplied
    ? getHandler(change).apply(row, change.body, { ...change, userId, createdAt })
    : row;
  if (!nextRow || nextRow.pending?.state === 'failed') return nextRow;
  if (state !== 'waiting' && state !== 'failed') return nextRow;
  return { ...nextRow, pending: { state, operationId } };
}

const latestApplications = new WeakMap<
  Operation,
  { row?: Rows[Collection]; isOnServer: boolean; nextRow?: Rows[Collection] }
>();

/** Repeats the previous result for the same arguments, so that a write renders only its own row. */
const applyOperationMemoized: typeof applyOperation = (row, operation, isOnServer) => {
  const latest = latestApplications.get(operation);
  if (latest && latest.row === row && latest.isOnServer === isOnServer) return latest.nextRow;
  const nextRow = applyOperation(row, operation, isOnServer);
  latestApplications.set(operation, { row, isOnServer, nextRow });
  return nextRow;
};

const batchOperations = new WeakMap<Operation, Operation[]>();

/** Returns one operation for each row of a batch, with stable identities for the memoization. */
function splitOperation(operation: Operation): Operation[] {
  if (operation.change.type !== 'task.batch') return [operation];
  const parts =
    batchOperations.get(operation) ??
    listParts(operation.change).map(change => ({ ...operation, change }));
  batchOperations.set(operation, parts);
  return parts;
}

/** Returns `rows`, newest first, with the operations shown in their collection applied in order. */
export function applyOperations<Name extends Collection>(
  collection: Name,
  rows: Rows[Name][],
  operations: Operation[],
): Rows[Name][] {
  if (operations.length === 0) return rows;
  const cachedRows = indexRows(rows);
  const changedRows = new Map<string, Rows[Name] | undefined>();
  for (const operation of operations) {
    const { change, state, cascadedIds = [] } = operation;
    if (getHandler(change).collection === collection) {
      for (const part of splitOperation(operation)) {
        const { rowId } = part.change;
        const cachedRow = cachedRows.get(rowId);
        const row = changedRows.has(rowId) ? changedRows.get(rowId) : cachedRow;
        const nextRow = applyOperationMemoized(row, part, cachedRow !== undefined);
        changedRows.set(rowId, nextRow as Rows[Name] | undefined);
      }
    } else if (state === 'waiting' || state === 'acknowledged') {
      for (const id of cascadedIds) changedRows.set(id, undefined);
    }
  }
  const newRows = [...changedRows.values()].filter(row => row && !cachedRows.has(row.id)).reverse();
  const existingRows = rows.map(row => (changedRows.has(row.id) ? changedRows.get(row.id) : row));
  return [...newRows, ...existingRows].filter(row => row !== undefined);
}
