import { useMediaFile } from '../../../shared/files/useCachedFile';
import { useIsKept } from '../../../shared/files/useDocumentCache';
import { useKeptSheets } from '../../../shared/sheets/useSheetImages';
import type { MediaRow } from '../../../shared/sync/collections';

/** `waiting` means that the file is marked to keep, and its current version or a sheet of it has not arrived. */
export type KeptState = 'none' | 'waiting' | 'kept';

export function useKeptState(file: MediaRow): KeptState {
  const isMarked = useIsKept(file);
  const { uri } = useMediaFile(isMarked ? file : undefined, 'content');
  const hasSheets = useKeptSheets(isMarked ? file : undefined);
  if (!isMarked) return 'none';
  return uri && hasSheets ? 'kept' : 'waiting';
}
