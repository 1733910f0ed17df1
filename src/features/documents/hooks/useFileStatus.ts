import { useStore } from 'zustand';
import { useSync } from '../../../shared/session/hooks';
import { useUploadProgress } from '../../../shared/sync/hooks';
import { getFileStatus, findUnsentOperation, type FileStatus } from '../domain/fileStatus';

/** Returns the state of a file's unsent change, or undefined when the server has every change. */
export function useFileStatus(mediaId: string): FileStatus | undefined {
  const operation = useStore(useSync().outbox.store, ({ operations }) =>
    findUnsentOperation(operations, mediaId),
  );
  const fraction = useUploadProgress(operation?.id);
  return operation && getFileStatus(operation, fraction);
}
