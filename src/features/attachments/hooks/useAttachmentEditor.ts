import { useLayoutEffect, useRef, useState } from 'react';
import type { FileRefusal } from '../../../shared/files/fileRefusals';
import { useFileImport } from '../../../shared/files/useFileImport';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import type { MediaRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import type { ProjectView } from '../../projects';
import {
  formatLimitMessage,
  findLimitError,
  maxCounts,
  partitionByLimit,
} from '../domain/attachmentLimits';
import { createDraftAttachment, type DraftAttachment } from '../domain/draftAttachments';
import { useAttachedFiles } from './useAttachedFiles';

interface AttachmentEditorOptions {
  project: ProjectView;
  attachments: DraftAttachment[];
  onChange: (attachments: DraftAttachment[]) => void;
}

export type AttachmentEditor = ReturnType<typeof useAttachmentEditor>;

/** The actions behind `AttachmentTray`, `AttachmentButtons` and `AttachmentMenu`. */
export function useAttachmentEditor({ project, attachments, onChange }: AttachmentEditorOptions) {
  const { documentPicker, files } = useServices();
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  const addRefusal = (refusal: FileRefusal) => setRefusals(current => [...current, refusal]);
  const photoSource = usePhotoSource(addRefusal);
  const importFiles = useFileImport(addRefusal);
  const { photos, documents, unavailableIds } = useAttachedFiles(project.id, attachments);
  const counts = { photo: photos.length, document: documents.length };

  // A picker resolves asynchronously, so its callback reads the latest attachments from this ref.
  const latest = useRef({ attachments, counts, onChange });
  useLayoutEffect(() => {
    latest.current = { attachments, counts, onChange };
  });

  const findLocalFile = (mediaId: string) =>
    attachments.find(attachment => attachment.mediaId === mediaId)?.file;
  const deleteFiles = (localFiles: LocalFile[]) =>
    Promise.all(localFiles.map(file => files.remove(file.path)));

  async function addFiles(newFiles: LocalFile[]) {
    const { current } = latest;
    const { acceptedFiles, refusedFiles, limitError } = partitionByLimit(newFiles, current.counts);
    if (acceptedFiles.length > 0)
      current.onChange([...current.attachments, ...acceptedFiles.map(createDraftAttachment)]);
    if (limitError) showToast(limitError);
    await deleteFiles(refusedFiles);
  }

  async function addPhotos(getPhotos: (limit: number) => Promise<LocalFile[]>) {
    const remainingCount = maxCounts.photo - counts.photo;
    if (remainingCount > 0) await addFiles(await getPhotos(remainingCount));
    else showToast(formatLimitMessage('photo'));
  }

  async function addDocuments() {
    setRefusals([]);
    await addFiles(await importFiles(await documentPicker.pickDocuments({ isMultiple: true })));
  }

  function addProjectFiles(projectFiles: MediaRow[]) {
    onChange([...attachments, ...projectFiles.map(file => ({ mediaId: file.id }))]);
  }

  async function cropPhoto(mediaId: string) {
    const original = findLocalFile(mediaId);
    const editedFile = original && (await photoSource.editPhoto(original));
    if (!original || !editedFile) return;
    const { current } = latest;
    current.onChange(
      current.attachments.map(attachment =>
        attachment.mediaId === mediaId ? createDraftAttachment(editedFile) : attachment,
      ),
    );
    await files.remove(original.path);
  }

  async function removeAttachment(mediaId: string) {
    const file = findLocalFile(mediaId);
    onChange(attachments.filter(attachment => attachment.mediaId !== mediaId));
    if (file) await files.remove(file.path);
  }

  return {
    project,
    attachments,
    photos,
    documents,
    unavailableIds,
    /** The picked files that were too large or of an unsupported type. */
    refusals,
    dismissRefusals: () => setRefusals([]),
    isTrayEmpty: attachments.length === 0 && refusals.length === 0,
    /** The attachments that a new item may list. The server refuses a deleted or moved file. */
    availableAttachments: attachments.filter(({ mediaId }) => !unavailableIds.includes(mediaId)),
    /** Set when restored drafts together exceed a limit. The editor must not submit then. */
    limitError: findLimitError(counts),
    isEditable: (mediaId: string) => findLocalFile(mediaId) !== undefined,
    addCameraPhotos: () => withErrorToast(addPhotos)(photoSource.takePhotos),
    addLibraryPhotos: () => withErrorToast(addPhotos)(photoSource.pickPhotos),
    addDocuments: () => withErrorToast(addDocuments)(),
    addProjectFiles,
    cropPhoto: (mediaId: string) => withErrorToast(cropPhoto)(mediaId),
    removeAttachment: (mediaId: string) => withErrorToast(removeAttachment)(mediaId),
    /** Deletes the files that are not queued. Call it when the user discards the editor. */
    deleteLocalFiles: () => deleteFiles(attachments.flatMap(attachment => attachment.file ?? [])),
  };
}
