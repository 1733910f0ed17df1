import { v4 as generateUuid } from 'uuid';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { Change } from '../../../shared/sync/changes';
import type { MediaRow } from '../../../shared/sync/collections';
import { getFileKind } from './attachmentLimits';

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
    ...owner,
    id: mediaId,
    createdAt: '',
    fileName: file.name,
    mime: file.mime,
    sizeBytes: file.sizeBytes,
    kind: getFileKind(file),
    width: file.width ?? null,
    height: file.height ?? null,
    roomId: null,
    categoryId: null,
    visibility: 'everyone',
    versionNumber: 1,
    versionNote: null,
    revisedAt: null,
    sheetSet: null,
    pin: null,
    hasThumbnail: false,
    isAttachment: true,
    isLocked: false,
    localFile: file,
  };
}
