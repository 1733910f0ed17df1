import { useQuery } from '@tanstack/react-query';
import { readJson, writeJson } from '../ports/keyValueStore';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { queryKeys, storagePaths } from './keys';

/**
 * A list of strings that this phone keeps for the user, such as the prompts that they dismissed.
 * `marks` is undefined until it is read.
 */
export function useStoredMarks(name: string) {
  const { storage } = useServices();
  const { userId, queryClient } = useSync();
  const queryKey = queryKeys.userResource(`marks/${name}`);
  const storageKey = `${storagePaths.cache(userId)}/marks/${name}`;
  const { data: marks } = useQuery({
    queryKey,
    queryFn: async () => (await readJson<string[]>(storage, storageKey)) ?? [],
    staleTime: Infinity,
  });
  async function setMarks(nextMarks: string[]) {
    queryClient.setQueryData(queryKey, nextMarks);
    await writeJson(storage, storageKey, nextMarks);
  }
  return { marks, setMarks };
}
