import { v4 as generateUuid } from 'uuid';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { Change } from '../../../shared/sync/changes';

/** A file in an editor. Without `file` it already belongs to the project. */
export interface DraftAttachment {
  mediaId: string;
  file?: LocalFile;
}

export function createDraftAttachment(file: LocalFile): DraftAttachment {
  return { mediaId: generateUuid(), file };
}

/** Returns the uploads to enqueue before the post, task or comment that lists the attachments. */
export function createUploadChanges(projectId: string, attachments: DraftAttachment[]): Change[] {
  return attachments.flatMap(({ mediaId, file }) =>
    file
      ? [
          {
            type: 'media.upload',
            projectId,
            rowId: mediaId,
            body: { file, isAttachment: true },
          } as const,
        ]
      : [],
  );
}
