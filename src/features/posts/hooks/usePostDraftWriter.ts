import { useCallback, useEffect } from 'react';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { createDraftStore } from '../../../shared/sync/useDraft';
import {
  appendToForm,
  EMPTY_POST_FORM,
  POST_DRAFT_NAME,
  type DraftAddition,
  type PostForm,
} from '../domain/postForm';

type AdditionListener = (addition: DraftAddition) => void;

const listenersByProjectId = new Map<string, AdditionListener>();

/** Routes additions to an open Compose, whose next save would otherwise overwrite them. */
export function useDraftAdditionListener(projectId: string, listener: AdditionListener): void {
  useEffect(() => {
    listenersByProjectId.set(projectId, listener);
    return () => void listenersByProjectId.delete(projectId);
  }, [projectId, listener]);
}

/** Returns a function that appends to a project's saved post draft, which then owns the files. */
export function usePostDraftWriter() {
  const { storage } = useServices();
  const { userId } = useSync();
  return useCallback(
    async (projectId: string, addition: DraftAddition): Promise<void> => {
      const store = createDraftStore<PostForm>(storage, userId, projectId, POST_DRAFT_NAME);
      await store.saveDraft(appendToForm((await store.readDraft()) ?? EMPTY_POST_FORM, addition));
      listenersByProjectId.get(projectId)?.(addition);
    },
    [storage, userId],
  );
}
