import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { NetworkError } from '../api/errors';
import { useSync } from '../session/hooks';
import type { CachedSource, CacheEntry } from './cachedSource';
import { indexRows, type Collection, type Rows } from './collections';
import { applyOperations, isShownIn } from './operations';

const EMPTY_ENTRY: CacheEntry<never> = { value: undefined, isComplete: false, error: null };
const OFFLINE_ENTRY: CacheEntry<never> = {
  ...EMPTY_ENTRY,
  error: new NetworkError('The value is not cached and the phone is offline'),
};
const NO_ROWS: never[] = [];

export function useCachedSource<Value>(source: CachedSource<Value>): CacheEntry<Value> {
  const entry = useQuery(source.query).data;
  const isMissing = entry !== undefined && entry.value === undefined && !entry.error;
  // Offline, no pull is about to deliver the value, so a skeleton would stay forever.
  const isMissingOffline = useStore(
    useSync().transport.connection,
    ({ isOffline }) => isOffline && isMissing,
  );
  return isMissingOffline ? OFFLINE_ENTRY : (entry ?? EMPTY_ENTRY);
}

function useOperations(projectId: string, collection: Collection, rowIds?: string[]) {
  return useStore(
    useSync().outbox.store,
    useShallow(({ operations }) =>
      operations.filter(operation => isShownIn(operation, projectId, collection, rowIds)),
    ),
  );
}

export interface CollectionView<Row> {
  /** Newest first, with the outbox's operations applied. */
  rows: Row[];
  /** True until the first page has arrived or the user has added a row. */
  isLoading: boolean;
  /** True once every page of a pull has arrived, so that an absent row does not exist. */
  isComplete: boolean;
  /** The failure of the latest pull. */
  error: unknown;
}

export function useCollection<Name extends Collection>(
  projectId: string,
  collection: Name,
): CollectionView<Rows[Name]> {
  const source = useSync().cache.getProjectSources(projectId).collections[collection];
  const { value, isComplete, error } = useCachedSource<Rows[Name][]>(source);
  const operations = useOperations(projectId, collection);
  const rows = useMemo(
    () => applyOperations(collection, value ?? NO_ROWS, operations),
    [collection, value, operations],
  );
  return { rows, isLoading: value === undefined && rows.length === 0, isComplete, error };
}

/** Returns the rows with the given ids, by id. The component renders only when one of them changes. */
export function useRowsById<Name extends Collection>(
  projectId: string,
  collection: Name,
  rowIds: string[],
): Map<string, Rows[Name]> {
  const source: CachedSource<Rows[Name][]> =
    useSync().cache.getProjectSources(projectId).collections[collection];
  const selectRows = useShallow((entry: CacheEntry<Rows[Name][]>) => {
    const rowsById = indexRows(entry.value ?? NO_ROWS);
    return rowIds.flatMap(rowId => rowsById.get(rowId) ?? []);
  });
  const { data: rows = NO_ROWS } = useQuery({ ...source.query, select: selectRows });
  const operations = useOperations(projectId, collection, rowIds);
  return useMemo(
    () => indexRows(applyOperations(collection, rows, operations)),
    [collection, rows, operations],
  );
}

export function useRow<Name extends Collection>(
  projectId: string,
  collection: Name,
  rowId: string | undefined,
): Rows[Name] | undefined {
  return useRowsById(projectId, collection, rowId ? [rowId] : []).get(rowId ?? '');
}

/** Returns undefined until the stored rows are read into memory. */
function useCompleteness(projectId: string, collection: Collection): boolean | undefined {
  const source = useSync().cache.getProjectSources(projectId).collections[
    collection
  ] as CachedSource<unknown>;
  return useQuery({ ...source.query, select: entry => entry.isComplete }).data;
}

/** Whether the phone has the whole collection, so that an absent row does not exist. */
export function useIsCollectionComplete(projectId: string, collection: Collection): boolean {
  return useCompleteness(projectId, collection) ?? false;
}

/** Whether the rows that the phone has stored, if any, are in memory. */
export function useIsCollectionRead(projectId: string, collection: Collection): boolean {
  return useCompleteness(projectId, collection) !== undefined;
}

export function useIsOffline(): boolean {
  return useStore(useSync().transport.connection, state => state.isOffline);
}

/** Returns the progress of an upload from 0 to 1, or undefined while it is not running. */
export function useUploadProgress(operationId: string | undefined): number | undefined {
  return useStore(useSync().sender.progress, state =>
    operationId ? state[operationId] : undefined,
  );
}

/** Returns the `refreshing` and `onRefresh` props of a list. */
export function usePullToRefresh() {
  const sync = useSync();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return useMemo(() => {
    function refresh() {
      setIsRefreshing(true);
      void sync.resume();
      void sync.puller.pullAll().finally(() => setIsRefreshing(false));
    }
    return { refreshing: isRefreshing, onRefresh: refresh };
  }, [sync, isRefreshing]);
}
