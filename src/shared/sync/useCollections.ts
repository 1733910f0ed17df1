import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../session/hooks';
import type { CachedSource, CacheEntry } from './cachedSource';
import type { Collection, Rows } from './collections';
import { applyOperations, isShownIn } from './operations';

function selectEntries<Value>(results: { data?: CacheEntry<Value> }[]) {
  return results.map(result => result.data);
}

/** Returns one entry per source, which is undefined until storage has been read. */
export function useCachedSources<Value>(sources: CachedSource<Value>[]) {
  return useQueries({
    queries: sources.map(source => source.query),
    combine: selectEntries<Value>,
  });
}

/** Reads one collection of several projects. `rows` is undefined while the phone has none of it. */
export function useCollections<Name extends Collection>(projectIds: string[], collection: Name) {
  const { cache, outbox } = useSync();
  const entries = useCachedSources<Rows[Name][]>(
    projectIds.map(projectId => cache.getProjectSources(projectId).collections[collection]),
  );
  const operations = useStore(outbox.store, state => state.operations);
  return useMemo(
    () =>
      projectIds.map((projectId, index) => {
        const { value, isComplete = false, error } = entries[index] ?? {};
        const shown = operations.filter(operation => isShownIn(operation, projectId, collection));
        return { rows: value && applyOperations(collection, value, shown), isComplete, error };
      }),
    [projectIds, collection, entries, operations],
  );
}
