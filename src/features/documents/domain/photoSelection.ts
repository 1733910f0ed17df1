import type { Schemas } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import type { MediaRow } from '../../../shared/sync/collections';
import { getFilePermissions } from './filePermissions';
import { isUnsentAttachment } from './photoSources';

export type PhotoLabels = Pick<Schemas['UpdateMedia'], 'roomId' | 'categoryId'>;

/** Deselects `mediaIds` if all of them are selected, and otherwise selects them. */
export function toggleIds(selectedIds: ReadonlySet<string> | undefined, mediaIds: string[]) {
  const result = new Set(selectedIds);
  const isSelected = mediaIds.every(mediaId => result.has(mediaId));
  for (const mediaId of mediaIds) {
    if (isSelected) result.delete(mediaId);
    else result.add(mediaId);
  }
  return result;
}

/** Returns those of the selected photos to which each action applies. */
export function listActionTargets(
  project: Parameters<typeof getFilePermissions>[0],
  photos: MediaRow[],
  userId: string,
) {
  const filterPhotos = (permission: 'isRelabelable' | 'isRemovable') =>
    photos.filter(
      photo => !isUnsentAttachment(photo) && getFilePermissions(project, photo, userId)[permission],
    );
  return { relabelable: filterPhotos('isRelabelable'), removable: filterPhotos('isRemovable') };
}

/** Explains why an action covers only `targetCount` of the selected photos. Empty if it covers all. */
export function formatSkippedPhotos(selectedCount: number, targetCount: number): string {
  const skippedCount = selectedCount - targetCount;
  if (skippedCount === 0) return '';
  return `${formatCount(skippedCount, 'photo')} will stay as ${skippedCount === 1 ? 'it is' : 'they are'}: someone else's, part of an approval, or not sent yet.`;
}
