import { and, eq } from 'drizzle-orm';
import { mediaReferences } from '../../database/tables/attachments.js';
import { parentCollections } from '../../database/tables/collections.js';
import type { MediaRow, ParentType } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { createValidationError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { canPerform, canRead } from '../../policy.js';
import { updateMediaRow } from '../media/rows.js';
import type { Member } from '../members/access.js';
import { isRowDeleted } from '../sync/access.js';
import { findRow, updateRow } from '../sync/rows.js';
import { getInheritedFields } from './inheritance.js';
import { getLinkedMediaIds, type ParentRow } from './parents.js';
import { detachFile, isRetained } from './retention.js';
import { ATTACHMENT_LIMIT_MESSAGE } from './schemas.js';

function isLinkable(file: MediaRow, member: Member): boolean {
  if (file.projectId !== member.projectId || file.deletedAt) return false;
  if (file.isUnclaimed) return file.uploaderId === member.userId;
  return file.isListed && canRead(member.role, file.visibility);
}

function loadLinkableFile(write: Write, member: Member, mediaId: string): MediaRow {
  const file = findRow(write, 'media', mediaId);
  if (!file || !isLinkable(file, member)) {
    throw createValidationError(
      'mediaIds',
      `mediaIds contains "${mediaId}", which is not a readable file of project "${member.projectId}"`,
      'One of the attached files is no longer available. Remove it and try again.',
    );
  }
  return file;
}

/** A file that was deleted or moved stays in `mediaIds`, and does not count. */
export function isWithinLimits(
  write: Write,
  { projectId, mediaIds }: Pick<ParentRow, 'projectId' | 'mediaIds'>,
): boolean {
  const files = mediaIds
    .flatMap(mediaId => findRow(write, 'media', mediaId) ?? [])
    .filter(file => file.projectId === projectId && !isRowDeleted(write, 'media', file));
  const photoCount = files.filter(file => file.kind === 'photo').length;
  return (
    photoCount <= limits.attachedPhotoCount &&
    files.length - photoCount <= limits.attachedDocumentCount
  );
}

function assertWithinLimits(write: Write, parent: ParentRow): void {
  if (!isWithinLimits(write, parent)) {
    throw createValidationError(
      'mediaIds',
      `mediaIds contains more than ${limits.attachedPhotoCount} photos or ${limits.attachedDocumentCount} documents`,
      ATTACHMENT_LIMIT_MESSAGE,
    );
  }
}

/**
 * Drops the reference to a removed document. A removed attachment stays in Docs if it is retained or
 * `member` may not delete it. Otherwise it is deleted, and keeps its parent to be restored to.
 */
function unlinkFile(write: Write, member: Member, parentId: string, mediaId: string): void {
  const file = findRow(write, 'media', mediaId);
  if (file?.parentId === parentId && file.deletedAt === null) {
    const isDeletable = canPerform(member, 'manageItem', { ownerId: file.uploaderId });
    if (isRetained(write, file) || !isDeletable) detachFile(write, file);
    else updateMediaRow(write, file, { isListed: false, deletedAt: write.now });
  }
  write.database
    .delete(mediaReferences)
    .where(and(eq(mediaReferences.mediaId, mediaId), eq(mediaReferences.parentId, parentId)))
    .run();
}

/**
 * Applies the difference between the files of `previous` and `parent`: claims new attachments,
 * references documents from Docs and releases removed files. Returns the current parent row.
 */
export function linkMedia<Type extends ParentType>(
  write: Write,
  member: Member,
  parentType: Type,
  parent: ParentRow<Type>,
  previous?: ParentRow<Type>,
): ParentRow<Type> {
  const linkedIds = getLinkedMediaIds(parentType, parent);
  const previousIds = previous ? getLinkedMediaIds(parentType, previous) : [];
  const addedFiles = linkedIds
    .filter(mediaId => !previousIds.includes(mediaId))
    .map(mediaId => loadLinkableFile(write, member, mediaId));
  if (addedFiles.length > 0) assertWithinLimits(write, parent);

  for (const mediaId of previousIds.filter(id => !linkedIds.includes(id))) {
    unlinkFile(write, member, parent.id, mediaId);
  }
  const teamMediaIds = parent.teamMediaIds.filter(mediaId => linkedIds.includes(mediaId));
  for (const file of addedFiles) {
    const link = { parentType, parentId: parent.id };
    if (file.isUnclaimed) {
      updateMediaRow(write, file, {
        ...link,
        ...getInheritedFields(write, parentType, parent, file),
        isUnclaimed: false,
      });
    } else {
      write.database
        .insert(mediaReferences)
        .values({ ...link, mediaId: file.id })
        .run();
      if (file.visibility === 'team') teamMediaIds.push(file.id);
    }
  }
  if (teamMediaIds.join() === parent.teamMediaIds.join()) return parent;
  return updateRow(write, parentCollections[parentType], parent, { teamMediaIds } as Partial<
    ParentRow<Type>
  >);
}
