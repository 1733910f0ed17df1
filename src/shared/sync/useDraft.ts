import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useId, useMemo } from 'react';
import { logRejection } from '../logging/logError';
import { readJson, writeJson, type KeyValueStore } from '../ports/keyValueStore';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { queryKeys, storagePaths } from './keys';

export const DRAFT_FORMAT_VERSION = 1;

interface StoredDraft<Value> {
  formatVersion: number;
  value: Value;
}

/** Runs storage calls in call order, so that a slow save cannot undo the clear that follows it. */
const runInOrder = pLimit(1);

/** Returns the accessors of one draft, for code that runs outside its editor. */
export function createDraftStore<Value>(
  storage: KeyValueStore,
  userId: string,
  projectId: string,
  name: string,
) {
  const key = `${storagePaths.drafts(userId)}/${projectId}/${name}`;
  return {
    /** Resolves undefined when the draft is absent, corrupt or in another format. */
    async readDraft(): Promise<Value | undefined> {
      const draft = await runInOrder(() => readJson<StoredDraft<Value>>(storage, key)).catch(
        logRejection('draft.read'),
      );
      return draft?.formatVersion === DRAFT_FORMAT_VERSION ? draft.value : undefined;
    },
    saveDraft: (value: Value) =>
      runInOrder(() => writeJson(storage, key, { formatVersion: DRAFT_FORMAT_VERSION, value })),
    clearDraft: () => runInOrder(() => storage.removeMany([key])),
  };
}

export interface Draft<Value> {
  isLoaded: boolean;
  /** The draft as it was when the editor opened. */
  initialValue: Value | undefined;
  saveDraft: (value: Value) => Promise<void>;
  clearDraft: () => Promise<void>;
}

/**
 * Unsent input that survives navigation and restarts. `name` identifies the editor in its project,
 * such as `post`, `task` or `comment/<parentId>`. Render the editor once `isLoaded` is true.
 */
export function useDraft<Value>(projectId: string, name: string): Draft<Value> {
  const { storage } = useServices();
  const { userId } = useSync();
  const store = useMemo(
    () => createDraftStore<Value>(storage, userId, projectId, name),
    [storage, userId, projectId, name],
  );
  // Each editor reads storage itself, because another one's cached value may be out of date.
  const editorId = useId();
  const { data, isPending } = useQuery({
    queryKey: queryKeys.projectResource(projectId, `drafts/${name}/${editorId}`),
    queryFn: async () => (await store.readDraft()) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { saveDraft, clearDraft } = store;
  return { isLoaded: !isPending, initialValue: data ?? undefined, saveDraft, clearDraft };
}
