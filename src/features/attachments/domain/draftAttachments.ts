import { v4 as generateUuid } from 'uuid';
import { createLocalMediaRow } from '../../../shared/files/localMediaRow';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { Change } from '../../../shared/sync/changes';
import type { MediaRow } from '../../../shared/sync/collections';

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
  return attachments.flatMap(({ mediaId, file }): Change[] =>
    file
      ? [{ type: 'media.upload', projectId, rowId: mediaId, body: { file, isAttachment: true } }]
      : [],
  );
}

/** Maps a file that is not queued yet to a media row, so that it is shown like any other file. */
export function createPreviewRow(
  { mediaId, file }: Required<DraftAttachment>,
  owner: Pick<MediaRow, 'projectId' | 'uploaderId'>,
): MediaRow {
  return {
    ...createLocalMediaRow(file, { ...owner, id: mediaId, createdAt: '' }),
    isAttachment: true,
  };
}
