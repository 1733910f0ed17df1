import type { Cache } from './cache';
import { getHandler, type Change } from './changes';
import type { CachedSource } from './cachedSource';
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

/** Lists the comments and attachments that the server deletes together with the change's row. */
export async function listCascadedIds(
  cache: Cache,
  operations: Operation[],
  change: Change,
): Promise<string[] | undefined> {
  const { collection, effect } = getHandler(change);
  if (effect !== 'delete' || collection === 'media') return undefined;
  const [items, comments, media] = await Promise.all([
    readRows(cache, operations, change.projectId, collection),
    readRows(cache, operations, change.projectId, 'comments'),
    readRows(cache, operations, change.projectId, 'media'),
  ]);
  const thread = comments.filter(comment => comment.parentId === change.rowId);
  const mediaIds = new Set(
    [...items.filter(item => item.id === change.rowId), ...thread].flatMap(item => [
      ...item.mediaIds,
      ...('options' in item ? item.options.map(option => option.mediaId) : []),
    ]),
  );
  const attachments = media.filter(
    file => file.isAttachment && !file.isLocked && mediaIds.has(file.id),
  );
  return [...thread, ...attachments].map(row => row.id);
}
