import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { FileRefusal } from '../../../shared/files/fileRefusals';
import { useFileImport } from '../../../shared/files/useFileImport';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import { requestConfirmation, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import type { FileDetails } from '../domain/fileDetails';
import { useUploadBatch } from './useUploadBatch';

const MAX_PHOTOS_PER_BATCH = 30;

interface UploadFlowOptions {
  projectId: string;
  initialDetails: FileDetails;
  onUpload: (files: LocalFile[], details: FileDetails) => void;
}

export type UploadFlow = ReturnType<typeof useUploadFlow>;

/** Adding files to Docs: choose a source, pick the files, confirm their details. */
export function useUploadFlow({ projectId, initialDetails, onUpload }: UploadFlowOptions) {
  const sync = useSync();
  const { documentPicker, files: fileStore } = useServices();
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  const addRefusal = (refusal: FileRefusal) => setRefusals(current => [...current, refusal]);
  const { pickAndEditPhotos, takePhotos } = usePhotoSource(addRefusal);
  const importFiles = useFileImport(addRefusal);
  const { batch, waitingBatch, isRestored, saveBatch, clearBatch } = useUploadBatch(projectId);
  const { files = [], details = initialDetails } = batch ?? {};
  const [visibleSheet, setVisibleSheet] = useState<'source' | 'details'>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  /** Adds the picked files to those that still wait from before a restart, if any. */
  async function addFiles(pickFiles: () => Promise<LocalFile[]>, isFromCamera = false) {
    setRefusals([]);
    const newFiles = await pickFiles();
    if (newFiles.length === 0) return;
    setIsSubmitted(false);
    setVisibleSheet('details');
    await saveBatch({
      files: [...(waitingBatch?.files ?? []), ...newFiles],
      details: waitingBatch?.details ?? initialDetails,
      hasCameraPhotos: isFromCamera || (waitingBatch?.hasCameraPhotos ?? false),
    });
  }

  function createChange(file: LocalFile): Change {
    const body = {
      file,
      roomId: details.roomId ?? undefined,
      categoryId: details.categoryId ?? undefined,
      visibility: details.visibility,
    };
    return { type: 'media.upload', projectId, rowId: generateUuid(), body };
  }

  async function submit() {
    setIsSubmitted(true);
    try {
      await sync.enqueue(...files.map(createChange));
    } catch (error) {
      setIsSubmitted(false);
      throw error;
    }
    setVisibleSheet(undefined);
    onUpload(files, details);
    await clearBatch();
  }

  /** Removes the files of a dismissed sheet. Camera photos have no other copy, so it asks first. */
  async function discardUnlessSubmitted() {
    setRefusals([]);
    if (isSubmitted) return;
    const isConfirmed =
      !batch?.hasCameraPhotos ||
      (await requestConfirmation({
        title: files.length === 1 ? 'Discard this photo?' : 'Discard these photos?',
        message: "Photos from the camera aren't saved anywhere else.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (!isConfirmed) return setVisibleSheet('details');
    await clearBatch();
    for (const { path } of files) await fileStore.remove(path);
  }

  return {
    visibleSheet,
    files,
    refusals,
    dismissRefusals: () => setRefusals([]),
    /** The files that waited in the sheet when the app was closed. */
    restoredFiles: isRestored ? waitingBatch?.files : undefined,
    isSubmitted,
    details,
    setDetails: withErrorToast(async (nextDetails: FileDetails) => {
      if (waitingBatch) await saveBatch({ ...waitingBatch, details: nextDetails });
    }),
    showSources: () => setVisibleSheet('source'),
    showDetails: () => setVisibleSheet('details'),
    closeSheet: () => setVisibleSheet(undefined),
    addDocuments: withErrorToast(() =>
      addFiles(async () => importFiles(await documentPicker.pickDocuments({ isMultiple: true }))),
    ),
    addLibraryPhotos: withErrorToast(() => addFiles(() => pickAndEditPhotos(MAX_PHOTOS_PER_BATCH))),
    addCameraPhotos: withErrorToast(() => addFiles(() => takePhotos(MAX_PHOTOS_PER_BATCH), true)),
    submit: withErrorToast(submit),
    discardUnlessSubmitted: withErrorToast(discardUnlessSubmitted),
  };
}
