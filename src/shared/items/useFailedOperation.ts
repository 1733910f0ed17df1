import { useStore } from 'zustand';
import { useSync } from '../session/hooks';
import { listRowIds } from '../sync/changes';

/** Returns the first change to the row `rowId` that the server refused. */
export function useFailedOperation(rowId: string) {
  return useStore(useSync().outbox.store, ({ operations }) =>
    operations.find(
      ({ state, change }) => state === 'failed' && listRowIds(change).includes(rowId),
    ),
  );
}
