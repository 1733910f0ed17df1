import { getHandler } from './changes';
import { getParentId, isRejected, listRequiredIds, type Operation } from './operations';

/** Lists the rows whose earlier changes `operation` depends on: its own and its parent. */
function listSubjectIds(operation: Operation): string[] {
  const parentId = getParentId(operation);
  return parentId ? [operation.change.rowId, parentId] : [operation.change.rowId];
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
    if (isBlocked || isRejected(operation)) unresolvedRowIds.add(operation.change.rowId);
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
