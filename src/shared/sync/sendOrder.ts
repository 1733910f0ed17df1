import { getHandler, listCreatedIds, listRowIds } from './changes';
import {
  getLocalFile,
  getParentId,
  isRejected,
  listRequiredIds,
  type Operation,
} from './operations';

/** A resized photo is smaller, so it does not wait for a plan set. */
const LARGE_UPLOAD_BYTES = 2 * 1024 * 1024;

/** The lanes send at the same time, so that a slow upload delays only what needs it. */
export const lanes = ['request', 'smallUpload', 'largeUpload'] as const;
export type Lane = (typeof lanes)[number];

export function getLane({ change }: Operation): Lane {
  const file = getLocalFile(change);
  if (!file) return 'request';
  return file.sizeBytes > LARGE_UPLOAD_BYTES ? 'largeUpload' : 'smallUpload';
}

/** Finds the rejected creation of a row that `operation` needs. */
export function findRejectedCreation(
  operations: Operation[],
  operation: Operation,
): Operation | undefined {
  const requiredIds = listRequiredIds(operation);
  return operations.find(
    other => isRejected(other) && listCreatedIds(other.change).some(id => requiredIds.includes(id)),
  );
}

/** Lists the rows whose earlier changes `operation` depends on: its own and its parent. */
function listSubjectIds(operation: Operation): string[] {
  const parentId = getParentId(operation);
  const rowIds = listRowIds(operation.change);
  return parentId ? [...rowIds, parentId] : rowIds;
}

/** Two operations that share one of these keys are sent in the order of the queue. */
function listOrderKeys(operation: Operation): string[] {
  const { type, projectId } = operation.change;
  const keys = [...listSubjectIds(operation), ...listRequiredIds(operation)];
  return getHandler(operation.change).isOrderedInProject ? [...keys, `${type}/${projectId}`] : keys;
}

/**
 * Returns the ids of the waiting operations that depend on a rejected one. A comment written after
 * a change to "Team only", for example, must not be sent without that change.
 */
export function findBlockedIds(operations: Operation[]): Set<string> {
  const blockedIds = new Set<string>();
  const unresolvedRowIds = new Set<string>();
  for (const operation of operations) {
    const isBlocked =
      operation.state === 'waiting' &&
      // A deletion has the same result with or without the edits before it.
      getHandler(operation.change).effect !== 'delete' &&
      listSubjectIds(operation).some(id => unresolvedRowIds.has(id));
    if (isBlocked) blockedIds.add(operation.id);
    if (isBlocked || isRejected(operation))
      for (const id of listRowIds(operation.change)) unresolvedRowIds.add(id);
  }
  return blockedIds;
}

/** Lists the operations that may be sent now, in any order or at the same time. */
export function listSendableOperations(operations: Operation[]): Operation[] {
  const blockedIds = findBlockedIds(operations);
  const reservedKeys = new Set<string>();
  const sendable: Operation[] = [];
  for (const operation of operations) {
    if (operation.state !== 'waiting' && operation.state !== 'discarded') continue;
    if (blockedIds.has(operation.id)) continue;
    const keys = listOrderKeys(operation);
    if (!keys.some(key => reservedKeys.has(key))) sendable.push(operation);
    for (const key of keys) reservedKeys.add(key);
  }
  return sendable;
}
