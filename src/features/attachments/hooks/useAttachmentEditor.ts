import { limits } from '../../../shared/api/generated/rules';
import { useFileImport } from '../../../shared/files/useFileImport';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import type { ProjectView } from '../../projects';
import { createDraftAttachment, type DraftAttachment } from '../domain/draftAttachments';

interface AttachmentEditorOptions {
  project: ProjectView;
  attachments: DraftAttachment[];
  onChange: (attachments: DraftAttachment[]) => void;
}

export type AttachmentEditor = ReturnType<typeof useAttachmentEditor>;

/** The actions behind `AttachmentTray` and `AttachmentButtons`. */
export function useAttachmentEditor({ project, attachments, onChange }: AttachmentEditorOptions) {
  const { documentPicker } = useServices();
  const { pickPhotos } = usePhotoSource();
  const importFiles = useFileImport();
  const addFiles = (files: LocalFile[]) =>
    onChange([...attachments, ...files.map(createDraftAttachment)]);
  return {
    project,
    attachments,
    addLibraryPhotos: withErrorToast(async () =>
      addFiles(await pickPhotos(limits.attachedPhotoCount)),
    ),
    addDocuments: withErrorToast(async () =>
      addFiles(await importFiles(await documentPicker.pickDocuments({ isMultiple: true }))),
    ),
    removeAttachment: (mediaId: string) =>
      onChange(attachments.filter(attachment => attachment.mediaId !== mediaId)),
  };
}
