import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { createDraftStore } from '../../../shared/sync/useDraft';
import { usePhotoWriter } from '../../photos';
import type { PhotoBatch } from '../domain/photoBatch';
import { PhotoBatchStore } from '../domain/photoBatchStore';

const BATCH_DRAFT_NAME = 'photo-batch';

/** A project's batch, which is undefined until it is read from storage, and its store. */
export function usePhotoBatch(projectId: string) {
  const { files, storage } = useServices();
  const { userId, queryClient } = useSync();
  const writer = usePhotoWriter();
  const queryKey = queryKeys.projectResource(projectId, `drafts/${BATCH_DRAFT_NAME}`);
  const store = new PhotoBatchStore({
    files,
    draft: createDraftStore<PhotoBatch>(storage, userId, projectId, BATCH_DRAFT_NAME),
    async renderCapture({ path, name, mime, takenAt }) {
      const uri = await files.getUri(path);
      if (!uri) return undefined;
      const original = { uri, name, mime, takenAt, isTemporary: false, retainedPath: path };
      return (await writer.writePhotos([{ original }]))[0];
    },
    onChange: batch => queryClient.setQueryData(queryKey, batch),
  });
  const { data: batch } = useQuery({
    queryKey,
    queryFn: () => store.readBatch(),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { batch, store };
}
