import type { Cache } from './cache';
import { getHandler, listParts, type Change } from './changes';
import type { CachedSource } from './cachedSource';
import { collections, getDefinition } from './collectionDefinitions';
import type { Collection, Rows } from './collections';
import { applyOperations, isShownIn, type Operation } from './operations';

/** Returns the rows of a collection that are in memory, as screens see them. */
export function getLoadedRows<Name extends Collection>(
  cache: Cache,
  operations: Operation[],
  projectId: string,
  collection: Name,
): Rows[Name][] {
  const source: CachedSource<Rows[Name][]> =
    cache.getProjectSources(projectId).collections[collection];
  const shown = operations.filter(operation => isShownIn(operation, projectId, collection));
  return applyOperations(collection, source.getLoadedValue() ?? [], shown);
}

/** Like `getLoadedRows`, after reading the stored rows into memory. */
export async function readRows<Name extends Collection>(
  cache: Cache,
  operations: Operation[],
  projectId: string,
  collection: Name,
): Promise<Rows[Name][]> {
  await cache.getProjectSources(projectId).collections[collection].load();
  return getLoadedRows(cache, operations, projectId, collection);
}

/** Returns the post or task that the row of an update or a deletion belongs to. */
export async function readParentId(
  cache: Cache,
  operations: Operation[],
  change: Change,
): Promise<string | undefined> {
  const { collection, effect } = getHandler(change);
  if (effect === 'create') return undefined;
  const rows = await readRows(cache, operations, change.projectId, collection);
  const row = rows.find(({ id }) => id === change.rowId);
  return row && getDefinition(collection).getParentId(row);
}

/** Lists the child rows and attachments that the server deletes together with the change's rows. */
export async function listCascadedIds(
  cache: Cache,
  operations: Operation[],
  change: Change,
): Promise<string[] | undefined> {
  const deletions = listParts(change).filter(part => getHandler(part).effect === 'delete');
  if (deletions.length === 0 || getHandler(change).relatedCollections.length === 0)
    return undefined;
  const deletedIds = new Set<string | undefined>(deletions.map(part => part.rowId));
  const childIds: string[] = [];
  const deletedItemMediaIds = new Set<string>();
  const otherItemMediaIds = new Set<string>();
  for (const name of collections) {
    const definition = getDefinition(name);
    for (const row of await readRows(cache, operations, change.projectId, name)) {
      const isChild = deletedIds.has(definition.getParentId(row));
      if (isChild) childIds.push(row.id);
      const mediaIds = isChild || deletedIds.has(row.id) ? deletedItemMediaIds : otherItemMediaIds;
      for (const id of definition.listMediaIds(row)) mediaIds.add(id);
    }
  }
  // A file that another item lists, or that has a later version, stays in Docs.
  const attachments = (await readRows(cache, operations, change.projectId, 'media')).filter(
    ({ id, isAttachment, isLocked, versionNumber }) =>
      deletedItemMediaIds.has(id) &&
      !otherItemMediaIds.has(id) &&
      isAttachment &&
      !isLocked &&
      versionNumber === 1,
  );
  return [...childIds, ...attachments.map(file => file.id)];
}
