import { useState } from 'react';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useDraft } from '../../../shared/sync/useDraft';
import type { FileDetails } from '../domain/fileDetails';

export interface UploadBatch {
  files: LocalFile[];
  details: FileDetails;
  hasCameraPhotos: boolean;
}

/** The files that wait for their details. They are stored as a draft, so a restart loses none. */
export function useUploadBatch(projectId: string) {
  const draft = useDraft<UploadBatch>(projectId, 'upload');
  const [changedBatch, setChangedBatch] = useState<UploadBatch>();
  const [isCleared, setIsCleared] = useState(false);
  const batch = changedBatch ?? draft.initialValue;
  return {
    /** Outlasts `clearBatch`, so that the sheet keeps its content while it closes. */
    batch,
    waitingBatch: isCleared ? undefined : batch,
    isRestored: changedBatch === undefined,
    saveBatch: (nextBatch: UploadBatch) => {
      setChangedBatch(nextBatch);
      setIsCleared(false);
      return draft.saveDraft(nextBatch);
    },
    clearBatch: () => {
      setIsCleared(true);
      return draft.clearDraft();
    },
  };
}
