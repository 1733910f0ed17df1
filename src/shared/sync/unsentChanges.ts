import { isAttachmentUpload, listReferencedIds, type Operation } from './operations';

/** One action of the user: an operation, with the uploads of its attachments. */
export interface UnsentChange {
  operation: Operation;
  uploads: Operation[];
}

/** Lists the changes that the server has not accepted, oldest first. */
export function listUnsentChanges(operations: Operation[]): UnsentChange[] {
  const uploadsByMediaId = new Map<string, Operation>();
  const changes: UnsentChange[] = [];
  for (const operation of operations) {
    if (isAttachmentUpload(operation)) {
      uploadsByMediaId.set(operation.change.rowId, operation);
    } else if (operation.state !== 'acknowledged' && operation.state !== 'discarded') {
      const referencedIds = listReferencedIds(operation);
      const uploads = referencedIds.flatMap(id => uploadsByMediaId.get(id) ?? []);
      // An upload belongs to the first change that lists it.
      for (const id of referencedIds) uploadsByMediaId.delete(id);
      changes.push({ operation, uploads });
    }
  }
  return changes;
}
