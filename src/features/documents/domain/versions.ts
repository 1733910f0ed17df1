import type { Media, Schemas } from '../../../shared/api/types';
import type { FileVersion } from '../../../shared/navigation/documentRoutes';
import type { Operation } from '../../../shared/sync/operations';

/** Returns the `base` of a new version. The user's own queued versions count as seen. */
export function createVersionBase(file: Media, operations: Operation[]): Schemas['MediaBase'] {
  const queuedNumbers = operations.flatMap(({ change, state }) =>
    change.type === 'media.addVersion' &&
    change.rowId === file.id &&
    (state === 'waiting' || state === 'acknowledged')
      ? (change.body.base?.versionNumber ?? file.versionNumber) + 1
      : [],
  );
  return {
    visibility: file.visibility,
    versionNumber: Math.max(file.versionNumber, ...queuedNumbers),
  };
}

export interface VersionCredit {
  authorId: string;
  addedAt: string;
}

/** Returns who added `earlierVersion`, if that is known, or else the current version of `file`. */
export function getVersionCredit(
  file: Media,
  earlierVersion?: FileVersion,
): VersionCredit | undefined {
  if (!earlierVersion) {
    return {
      authorId: file.revisedBy ?? file.uploaderId,
      addedAt: file.revisedAt ?? file.createdAt,
    };
  }
  const { uploaderId, createdAt } = earlierVersion;
  return uploaderId && createdAt ? { authorId: uploaderId, addedAt: createdAt } : undefined;
}
