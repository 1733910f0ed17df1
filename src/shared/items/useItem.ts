import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSync } from '../session/hooks';
import { useRow } from '../sync/hooks';
import { queryKeys } from '../sync/keys';

/** Why a post or task is absent. */
export interface ItemLookup {
  projectId: string;
  collection: 'posts' | 'tasks';
  itemId: string;
  isDeleted: boolean;
  error: unknown;
  retry: () => void;
}

/**
 * Reads one post or task. A link can name an item that the phone has not pulled yet, so an item
 * that was never shown counts as deleted only after a new pull.
 */
export function useItem<Name extends ItemLookup['collection']>(
  projectId: string,
  collection: Name,
  itemId: string,
) {
  const { cache } = useSync();
  const item = useRow(projectId, collection, itemId);
  const [firstSeenItem, setFirstSeenItem] = useState(item);
  if (item && !firstSeenItem) setFirstSeenItem(item);

  const { isSuccess, error, refetch } = useQuery({
    queryKey: queryKeys.projectResource(projectId, `lookup/${collection}/${itemId}`),
    enabled: !firstSeenItem,
    gcTime: 0,
    async queryFn() {
      await cache.getProjectSources(projectId).collections[collection].pull();
      return null;
    },
  });
  const lookup: ItemLookup = {
    projectId,
    collection,
    itemId,
    isDeleted: !item && (firstSeenItem !== undefined || isSuccess),
    error,
    retry: () => void refetch(),
  };
  return {
    item,
    /** The item as it was when the screen opened. It outlasts a deletion. */
    firstSeenItem,
    lookup,
  };
}
