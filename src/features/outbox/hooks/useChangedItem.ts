import { useSync } from '../../../shared/session/hooks';
import type { CachedSource } from '../../../shared/sync/cachedSource';
import { getHandler } from '../../../shared/sync/changes';
import { getDefinition } from '../../../shared/sync/collectionDefinitions';
import { indexRows, type Collection, type Item, type Rows } from '../../../shared/sync/collections';
import { useCachedSource, useRow } from '../../../shared/sync/hooks';
import { getParentId, isCreation, type Operation } from '../../../shared/sync/operations';

/** Returns the row of an operation, and the title of the existing item that it changes or replies to. */
export function useChangedItem(operation: Operation): { item?: Item; itemTitle?: string } {
  const { projectId, rowId } = operation.change;
  const { collection } = getHandler(operation.change);
  const { collections } = useSync().cache.getProjectSources(projectId);
  const { value: cachedRows } = useCachedSource(
    collections[collection] as CachedSource<Rows[Collection][]>,
  );
  const shownRow = useRow(projectId, collection, rowId);
  const parentPost = useRow(projectId, 'posts', getParentId(operation));
  const parentTask = useRow(projectId, 'tasks', getParentId(operation));
  // The cached row is the server's, and stays while a queued deletion hides it from other screens.
  const row = (cachedRows && indexRows(cachedRows).get(rowId)) ?? shownRow;
  const ownTitle =
    row && !isCreation(operation) ? getDefinition(collection).getTitle(row) : undefined;
  return {
    item: row && ({ collection, row } as Item),
    itemTitle: parentPost?.text ?? parentTask?.title ?? ownTitle,
  };
}
