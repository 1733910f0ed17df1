import { limits } from '../../../shared/api/generated/rules';
import type { Media } from '../../../shared/api/types';
import { isPhotoFile } from '../../../shared/files/fileKinds';
import type { LocalFile } from '../../../shared/ports/fileStore';

export type AttachmentKind = Media['kind'];
export type AttachmentCounts = Record<AttachmentKind, number>;

export const maxCounts: AttachmentCounts = {
  photo: limits.attachedPhotoCount,
  document: limits.attachedDocumentCount,
};

export function getFileKind(file: LocalFile): AttachmentKind {
  return isPhotoFile(file) ? 'photo' : 'document';
}

export function formatLimitMessage(kind: AttachmentKind): string {
  return `You can attach up to ${maxCounts[kind]} ${kind}s.`;
}

/** Returns the message of the first limit that `counts` exceeds. */
export function findLimitError(counts: AttachmentCounts): string | undefined {
  const kind = (['photo', 'document'] as const).find(name => counts[name] > maxCounts[name]);
  return kind && formatLimitMessage(kind);
}

/** Splits `files`, in order, into those that fit beside `currentCounts` and those that do not. */
export function partitionByLimit(files: LocalFile[], currentCounts: AttachmentCounts) {
  const counts = { ...currentCounts };
  const acceptedFiles: LocalFile[] = [];
  const refusedFiles: LocalFile[] = [];
  for (const file of files) {
    const kind = getFileKind(file);
    counts[kind] += 1;
    (counts[kind] > maxCounts[kind] ? refusedFiles : acceptedFiles).push(file);
  }
  return { acceptedFiles, refusedFiles, limitError: findLimitError(counts) };
}
