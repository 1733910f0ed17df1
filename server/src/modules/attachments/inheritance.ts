import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { comments } from '../../database/tables/comments.js';
import { media, type MediaRow, type ParentType } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { insertReference, updateMediaRow } from '../media/rows.js';
import { updateRow } from '../sync/rows.js';
import { getLabelIds, getLinkedMediaIds, type LabelIds, type ParentRow } from './parents.js';
import { detachFile, isRetained } from './retention.js';

function getInheritedAccess(parent: ParentRow, file: MediaRow) {
  // A decision keeps its photo even when the post that supplied it is deleted.
  const isListed = file.isLocked || (parent.isListed && file.deletedAt === null);
  return { visibility: parent.visibility, isListed };
}

/** Returns the fields that an attachment takes from its parent. */
export function getInheritedFields(
  write: Write,
  parentType: ParentType,
  parent: ParentRow,
  file: MediaRow,
) {
  return { ...getInheritedAccess(parent, file), ...getLabelIds(write, parentType, parent) };
}

/** Takes an attachment away with its deleted parent, unless it is retained. */
function removeAttachment(
  write: Write,
  parentType: ParentType,
  parent: ParentRow,
  file: MediaRow,
): void {
  if (isRetained(write, file)) {
    // The reference shows the file on the parent again if that is restored.
    insertReference(write, detachFile(write, file), parentType, parent.id);
  } else {
    // A comment cannot be restored, so its files go to Recently deleted by themselves.
    const deletedAt = parentType === 'comment' ? parent.deletedAt : null;
    updateMediaRow(write, file, { isListed: false, deletedAt });
  }
}

function assertDecisionFileStaysVisible(parent: ParentRow, file: MediaRow): void {
  if (file.isLocked && file.visibility === 'everyone' && parent.visibility === 'team') {
    throw createConflictError(
      'file_locked',
      `visibility cannot be "team", because attachment "${file.id}" belongs to a decision`,
      "A file here is part of an approved selection, so this can't become team only.",
    );
  }
}

function updateAttachments(
  write: Write,
  parentType: ParentType,
  parent: ParentRow,
  changedLabelIds: LabelIds | undefined,
): void {
  const files = write.database
    .select()
    .from(media)
    .where(and(eq(media.parentId, parent.id), eq(media.parentType, parentType)))
    .all();
  const linkedIds = getLinkedMediaIds(parentType, parent);
  for (const file of files) {
    // A team-only file that the same write removes from `parent` must not become readable to clients.
    if (file.visibility === 'team' && !linkedIds.includes(file.id)) continue;
    assertDecisionFileStaysVisible(parent, file);
    if (file.isListed && !parent.isListed) removeAttachment(write, parentType, parent, file);
    else updateMediaRow(write, file, { ...getInheritedAccess(parent, file), ...changedLabelIds });
  }
}

/** Carries a change of an item's visibility, deletion or labels to its comments and attachments. */
export function propagateToChildren(
  write: Write,
  parentType: ParentType,
  previous: ParentRow,
  parent: ParentRow,
): void {
  const hasAccessChanged =
    previous.visibility !== parent.visibility || previous.isListed !== parent.isListed;
  const labelIds = getLabelIds(write, parentType, parent);
  const changedLabelIds = isDeepStrictEqual(labelIds, getLabelIds(write, parentType, previous))
    ? undefined
    : labelIds;
  if (!hasAccessChanged && !changedLabelIds) return;

  updateAttachments(write, parentType, parent, changedLabelIds);
  if (parentType === 'comment') return;
  const thread = write.database
    .select()
    .from(comments)
    .where(and(eq(comments.parentId, parent.id), eq(comments.parentType, parentType)))
    .all();
  for (const comment of thread) {
    const isListed = parent.isListed && comment.deletedAt === null;
    const currentComment = hasAccessChanged
      ? updateRow(write, 'comments', comment, { visibility: parent.visibility, isListed })
      : comment;
    updateAttachments(write, 'comment', currentComment, changedLabelIds);
  }
}
