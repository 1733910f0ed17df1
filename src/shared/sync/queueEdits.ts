import { getHandler, listCreatedIds, listRowIds, type Change } from './changes';
import { removeBatchTasks } from './changes/taskBatches';
import {
  collectDependents,
  getParentId,
  isAttachmentUpload,
  isCreation,
  isUnsent,
  listReferencedIds,
  listRequiredIds,
  type Operation,
} from './operations';

// Pure functions from one state of the queue to the next. Unchanged operations retain their identity.

const REQUEUED = {
  state: 'waiting',
  failureCount: 0,
  userMessage: undefined,
  errorCode: undefined,
} as const;

export function updateOperations(
  operations: Operation[],
  targets: Operation[],
  changes: Partial<Operation>,
): Operation[] {
  const targetIds = new Set(targets.map(target => target.id));
  return operations.map(operation =>
    targetIds.has(operation.id) ? { ...operation, ...changes } : operation,
  );
}

export type Rejection = Pick<Operation, 'state' | 'userMessage' | 'errorCode' | 'isInDoubt'>;

/** Applies `rejection` to `target`, and its state and message to the operations that need its row. */
export function rejectOperation(
  operations: Operation[],
  target: Operation,
  rejection: Rejection,
): Operation[] {
  const { state, userMessage } = rejection;
  const group = collectDependents(operations, target);
  return updateOperations(
    updateOperations(operations, group, { state, userMessage }),
    [target],
    rejection,
  );
}

export function mergeBody(operation: Operation, fields: object | null): Operation {
  const body = { ...operation.change.body, ...fields };
  return { ...operation, change: { ...operation.change, body } as Change };
}

/** Removes the attachments that an operation of `previous` listed and none of `operations` does. */
function removeOrphanedUploads(previous: Operation[], operations: Operation[]): Operation[] {
  const previousIds = new Set(previous.flatMap(listReferencedIds));
  const currentIds = new Set(
    operations.filter(({ state }) => state !== 'discarded').flatMap(listReferencedIds),
  );
  return operations.filter(operation => {
    const { rowId } = operation.change;
    return !isAttachmentUpload(operation) || currentIds.has(rowId) || !previousIds.has(rowId);
  });
}

/** Queues the failed operations that need a row which `creations` create. */
function requeueDependents(operations: Operation[], creations: Operation[]): Operation[] {
  const dependents = creations.flatMap(creation => collectDependents(operations, creation));
  const failedDependents = dependents.filter(({ state }) => state === 'failed');
  return updateOperations(operations, failedDependents, REQUEUED);
}

/** Queues a failed operation again, with the failed operations that it needs or blocks. */
export function requeueOperation(operations: Operation[], operationId: string): Operation[] {
  const target = operations.find(({ id, state }) => id === operationId && state === 'failed');
  if (!target) return operations;
  const roots = [target];
  const requiredIds = new Set(listRequiredIds(target));
  for (const candidate of operations.slice(0, operations.indexOf(target)).reverse()) {
    if (!listCreatedIds(candidate.change).some(id => requiredIds.has(id))) continue;
    if (candidate.state !== 'failed') continue;
    roots.push(candidate);
    for (const id of listRequiredIds(candidate)) requiredIds.add(id);
  }
  return requeueDependents(operations, roots);
}

/** Takes a file out of the attachments and the options of an unsent post, task or comment. */
function detachFile(operation: Operation, mediaId: string): Operation {
  const { change, state } = operation;
  if (state === 'acknowledged' || state === 'discarded') return operation;
  if (!listReferencedIds(operation).includes(mediaId)) return operation;
  return mergeBody(operation, getHandler(change).detachFile?.(change.body, mediaId) ?? null);
}

/** Takes the tasks that `creation` creates out of a later batch. An empty batch is removed. */
function detachTasks(operation: Operation, creation: Operation): Operation[] {
  const { change, sequence } = operation;
  if (change.type !== 'task.batch' || sequence < creation.sequence) return [operation];
  const edited = mergeBody(
    operation,
    removeBatchTasks(change.body, listCreatedIds(creation.change)),
  );
  const rowCount = listRowIds(edited.change).length;
  if (rowCount === listRowIds(change).length) return [operation];
  return rowCount > 0 ? [edited] : [];
}

function listOwnerIds(operation: Operation): string[] {
  return [operation.change.rowId, getParentId(operation) ?? operation.change.rowId];
}

/** Lists what a discard removes: the operation, and the edits of and comments on its new row. */
export function listDiscardedOperations(operations: Operation[], target: Operation): Operation[] {
  return collectDependents(operations, target, listOwnerIds);
}

/**
 * Gives up an operation that the server has not accepted, with its attachments. An item that lists
 * a discarded file is sent without it.
 */
export function discardOperation(operations: Operation[], operationId: string): Operation[] {
  const target = operations.find(({ id }) => id === operationId);
  if (!target || target.state === 'acknowledged' || target.state === 'discarded') return operations;
  const group = new Set(listDiscardedOperations(operations, target));
  const unblocked =
    target.state === 'failed' ? requeueDependents(operations, [target]) : operations;
  const remaining = unblocked.flatMap((operation, index): Operation[] => {
    if (!group.has(operations[index]!))
      return detachTasks(
        isCreation(target) ? detachFile(operation, target.change.rowId) : operation,
        target,
      );
    // No one sees an attachment that nothing claims, so it needs no revocation.
    const isRevoked = operation.isInDoubt && !isAttachmentUpload(operation);
    return isRevoked ? [{ ...operation, state: 'discarded' }] : [];
  });
  return removeOrphanedUploads(operations, remaining);
}

/** Finds the creation of a row that the server certainly does not have. */
export function findUnsentCreation(operations: Operation[], rowId: string): Operation | undefined {
  return operations.find(
    operation => operation.change.rowId === rowId && isCreation(operation) && isUnsent(operation),
  );
}

/** A creation has a `base` only if it depends on another row, as a comment does on its parent. */
function mergeUpdate(creation: Operation, { change }: Operation): Operation {
  const { base: _base, ...fields }: Record<string, unknown> = { ...change.body };
  return mergeBody(creation, getParentId(creation) ? change.body : fields);
}

/** Replaces `creation` and its updates with one creation, after the uploads that it now lists. */
function mergeUpdates(operations: Operation[], creation: Operation, updates: Operation[]) {
  const merged = updates.reduce(mergeUpdate, creation);
  const referencedIds = listReferencedIds(merged);
  const index = operations.indexOf(creation);
  const later = operations.slice(index + 1).filter(operation => !updates.includes(operation));
  const uploads = later.filter(
    operation => isCreation(operation) && referencedIds.includes(operation.change.rowId),
  );
  return removeOrphanedUploads(operations, [
    ...operations.slice(0, index),
    ...uploads,
    merged,
    ...later.filter(operation => !uploads.includes(operation)),
  ]);
}

/**
 * Adds an operation to the queue. While the server does not have the row, a deletion cancels its
 * creation, and an edit is merged into it and sends it again.
 */
export function appendOperation(operations: Operation[], operation: Operation): Operation[] {
  const { change } = operation;
  const appended = [...operations, operation];
  const creation = isCreation(operation) ? undefined : findUnsentCreation(operations, change.rowId);
  if (!creation) return appended;
  const updates = appended.filter(
    other => other.sequence > creation.sequence && listRowIds(other.change).includes(change.rowId),
  );
  if (getHandler(change).effect === 'delete') {
    // A copy in another project outlives the original, so it still needs the upload.
    const isCopied = updates.some(
      ({ change: { type }, state }) => type === 'media.copy' && state === 'waiting',
    );
    return isCopied ? appended : discardOperation(operations, creation.id);
  }
  if (!updates.every(update => getHandler(update.change).isMergeable)) return appended;
  const requeued = requeueOperation(appended, creation.id);
  const getCurrent = (previous: Operation) => requeued[appended.indexOf(previous)]!;
  return mergeUpdates(requeued, getCurrent(creation), updates.map(getCurrent));
}

/**
 * Puts `replacements` at the index of a failed edit, so that the operations that waited for it
 * follow them. The edit's failed uploads are sent again if a replacement lists them.
 */
export function replaceOperation(
  operations: Operation[],
  operationId: string,
  replacements: Operation[],
): Operation[] {
  const index = operations.findIndex(({ id, state }) => id === operationId && state === 'failed');
  if (index < 0) return [...operations, ...replacements];
  const replaced = [...operations.slice(0, index), ...replacements, ...operations.slice(index + 1)];
  const referencedIds = replacements.flatMap(listReferencedIds);
  const failedUploads = operations.filter(
    ({ change, state }) =>
      state === 'failed' && change.type === 'media.upload' && referencedIds.includes(change.rowId),
  );
  return removeOrphanedUploads(operations, updateOperations(replaced, failedUploads, REQUEUED));
}
