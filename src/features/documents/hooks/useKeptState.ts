import { useMediaFile } from '../../../shared/files/useCachedFile';
import { useIsKept } from '../../../shared/files/useDocumentCache';
import type { MediaRow } from '../../../shared/sync/collections';

/** `waiting` means that the file is marked to keep, and its current version has not arrived. */
export type KeptState = 'none' | 'waiting' | 'kept';

export function useKeptState(file: MediaRow): KeptState {
  const isMarked = useIsKept(file);
  const { uri } = useMediaFile(isMarked ? file : undefined, 'content');
  if (!isMarked) return 'none';
  return uri ? 'kept' : 'waiting';
}
