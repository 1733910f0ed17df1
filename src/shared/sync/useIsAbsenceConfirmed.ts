import { useQuery } from '@tanstack/react-query';
import { useSync } from '../session/hooks';
import type { Collection } from './collections';
import { useIsCollectionComplete } from './hooks';
import { queryKeys } from './keys';

/**
 * Whether the rows `absentIds`, which the cache lacks, are still absent after a pull. A link or a
 * row of another collection can name a row before that row has arrived.
 */
export function useIsAbsenceConfirmed(
  projectId: string,
  collection: Collection,
  absentIds: string[],
): boolean {
  const { puller } = useSync();
  const isComplete = useIsCollectionComplete(projectId, collection);
  const { isPending } = useQuery({
    queryKey: queryKeys.projectResource(projectId, `absent/${collection}/${absentIds.join()}`),
    queryFn: () => puller.pullProject(projectId, [collection]).then(() => null),
    enabled: absentIds.length > 0,
    staleTime: Infinity,
  });
  return isComplete && !isPending;
}
