import type { Media } from '../api/types';
import type { LocalFile } from '../ports/fileStore';
import { storagePaths } from '../sync/keys';

/** A path in the file store, and the server route that supplies the file when it is absent. */
export interface FileLocation {
  path: string;
  route?: string;
}

export type MediaVariant = 'grid' | 'feed' | 'content';

export type MediaReference = Pick<Media, 'id' | 'projectId' | 'versionNumber'> &
  Partial<Pick<Media, 'mime' | 'sizeBytes'>> & { localFile?: LocalFile; isDeleted?: boolean };

export function locateMedia(
  userId: string,
  { id, projectId, versionNumber, localFile, isDeleted }: MediaReference,
  variant: MediaVariant,
): FileLocation {
  if (localFile) return { path: localFile.path };
  const thumbnailRoute = isDeleted ? 'deleted-thumbnail' : `thumbnail?size=${variant}`;
  return {
    // iOS appends ".png" to an image path without an extension. Decoders go by the bytes.
    path: `${storagePaths.mediaCache(userId, projectId, id)}/${versionNumber}-${variant}.bin`,
    route:
      variant === 'content'
        ? `/media/${id}/content?version=${versionNumber}`
        : `/media/${id}/${thumbnailRoute}`,
  };
}
