import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useFileImport } from '../../../shared/files/useFileImport';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import { requestConfirmation, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import type { FileDetails } from '../domain/fileDetails';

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
  const { pickPhotos, takePhotos } = usePhotoSource();
  const importFiles = useFileImport();
  const [visibleSheet, setVisibleSheet] = useState<'source' | 'details'>();
  const [batch, setBatch] = useState({ files: [] as LocalFile[], isFromCamera: false });
  const [details, setDetails] = useState(initialDetails);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function startBatch(files: LocalFile[], isFromCamera = false) {
    if (files.length === 0) return;
    setIsSubmitted(false);
    setBatch({ files, isFromCamera });
    setDetails(initialDetails);
    setVisibleSheet('details');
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
      await sync.enqueue(...batch.files.map(createChange));
    } catch (error) {
      setIsSubmitted(false);
      throw error;
    }
    setVisibleSheet(undefined);
    onUpload(batch.files, details);
  }

  /** Removes the files of a dismissed sheet. Camera photos have no other copy, so it asks first. */
  async function discardUnlessSubmitted() {
    if (isSubmitted) return;
    const isConfirmed =
      !batch.isFromCamera ||
      (await requestConfirmation({
        title: batch.files.length === 1 ? 'Discard this photo?' : 'Discard these photos?',
        message: "Photos from the camera aren't saved anywhere else.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (!isConfirmed) return setVisibleSheet('details');
    for (const { path } of batch.files) await fileStore.remove(path);
  }

  return {
    visibleSheet,
    files: batch.files,
    isSubmitted,
    details,
    setDetails,
    showSources: () => setVisibleSheet('source'),
    closeSheet: () => setVisibleSheet(undefined),
    addDocuments: withErrorToast(async () =>
      startBatch(await importFiles(await documentPicker.pickDocuments({ isMultiple: true }))),
    ),
    addLibraryPhotos: withErrorToast(async () =>
      startBatch(await pickPhotos(MAX_PHOTOS_PER_BATCH)),
    ),
    addCameraPhotos: withErrorToast(async () =>
      startBatch(await takePhotos(MAX_PHOTOS_PER_BATCH), true),
    ),
    submit: withErrorToast(submit),
    discardUnlessSubmitted: withErrorToast(discardUnlessSubmitted),
  };
}
