import { getHandler } from './changes';
import type { Operation } from './operations';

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
    const { change } = operation;
    if (change.type === 'media.upload' && change.body.isAttachment) {
      uploadsByMediaId.set(change.rowId, operation);
    } else if (operation.state !== 'acknowledged') {
      const referencedIds = getHandler(change).getReferencedIds?.(change.body) ?? [];
      const uploads = referencedIds.flatMap(id => uploadsByMediaId.get(id) ?? []);
      changes.push({ operation, uploads });
    }
  }
  return changes;
}
