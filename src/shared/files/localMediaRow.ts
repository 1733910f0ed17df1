import type { LocalFile } from '../ports/fileStore';
import type { MediaRow } from '../sync/collections';
import { isPhotoFile } from './fileKinds';

/** The server knows the project's zone and rejects more values, so its reply can differ. */
function estimateTakenAt({ takenAt }: LocalFile, createdAt: string): string {
  const isPlausible = takenAt !== undefined && Date.parse(takenAt) < Date.parse(createdAt);
  return isPlausible ? new Date(takenAt).toISOString() : createdAt;
}

/** Describes a file that the server does not have yet, so that it is shown like any other file. */
export function createLocalMediaRow(
  file: LocalFile,
  identity: Pick<MediaRow, 'id' | 'projectId' | 'uploaderId' | 'createdAt'>,
): MediaRow {
  return {
    ...identity,
    fileName: file.name,
    mime: file.mime,
    sizeBytes: file.sizeBytes,
    kind: isPhotoFile(file) ? 'photo' : 'document',
    width: file.width ?? null,
    height: file.height ?? null,
    roomId: null,
    categoryId: null,
    visibility: 'everyone',
    takenAt: estimateTakenAt(file, identity.createdAt),
    caption: null,
    versionNumber: 1,
    versionNote: null,
    sheetSet: null,
    pin: null,
    revisedBy: null,
    revisedAt: null,
    hasOthersVersions: false,
    hasThumbnail: false,
    isAttachment: false,
    isAudienceLocked: false,
    isSharedWithTrades: false,
    isLocked: false,
    localFile: file,
  };
}
