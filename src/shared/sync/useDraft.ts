import { useQuery } from '@tanstack/react-query';
import { readJson, writeJson } from '../ports/keyValueStore';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { queryKeys, storagePaths } from './keys';

export const DRAFT_FORMAT_VERSION = 1;

interface StoredDraft<Value> {
  formatVersion: typeof DRAFT_FORMAT_VERSION;
  value: Value;
}

/**
 * Unsent input that survives navigation and restarts. `name` identifies the editor in its project,
 * such as `post`, `task` or `comment/<parentId>`. Render the editor once `isLoaded` is true.
 */
export function useDraft<Value>(projectId: string, name: string) {
  const { storage } = useServices();
  const { userId } = useSync();
  const key = `${storagePaths.drafts(userId)}/${projectId}/${name}`;
  const { data, isPending } = useQuery({
    queryKey: queryKeys.projectResource(projectId, `drafts/${name}`),
    queryFn: async () => (await readJson<StoredDraft<Value>>(storage, key)) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    isLoaded: !isPending,
    /** The draft as it was when the editor opened. */
    initialValue: data?.value,
    saveDraft: (value: Value) =>
      writeJson(storage, key, { formatVersion: DRAFT_FORMAT_VERSION, value }),
    clearDraft: () => storage.removeMany([key]),
  };
}
