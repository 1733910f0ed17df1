import type { Context } from '../../context.js';
import { parentCollections } from '../../database/tables/collections.js';
import type { MediaRow, ParentType } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { getInheritedFields } from '../attachments/inheritance.js';
import { isWithinLimits } from '../attachments/linking.js';
import { getLinkedMediaIds, type ParentRow } from '../attachments/parents.js';
import { detachFile } from '../attachments/retention.js';
import { insertReference, updateMediaRow } from '../media/rows.js';
import { findRow, updateRow } from '../sync/rows.js';

interface Parent {
  type: ParentType;
  row: ParentRow;
  /** False when an edit removed the file from the parent's list. */
  isListingFile: boolean;
}

function findParent(context: Context, { id, parentType, parentId }: MediaRow): Parent | undefined {
  if (!parentType || !parentId) return undefined;
  const row = findRow(context, parentCollections[parentType], parentId);
  return (
    row && { type: parentType, row, isListingFile: getLinkedMediaIds(parentType, row).includes(id) }
  );
}

/** Whether the file belongs to a deleted post or task, and so cannot be restored without it. */
export function isDeletedWithItem(context: Context, file: MediaRow): boolean {
  const parent = findParent(context, file);
  if (!parent?.isListingFile || parent.row.isListed) return false;
  return parent.type !== 'comment' || parent.row.deletedAt === null;
}

/** An approved task keeps exactly the files that were approved. */
function isApproved(write: Write, { type, row }: Parent): boolean {
  const task = type === 'task' ? findRow(write, 'tasks', row.id) : undefined;
  return task?.status === 'done' && task.decisions.length > 0;
}

/** Lists a restored file of Docs on `parent` again, if that can take it. */
function attachFile(write: Write, file: MediaRow, parent: Parent): MediaRow {
  const { type, row } = parent;
  const mediaIds = [...row.mediaIds, file.id];
  if (!row.isListed || isApproved(write, parent) || !isWithinLimits(write, { ...row, mediaIds })) {
    return file;
  }
  updateRow(write, parentCollections[type], row, { mediaIds });
  // The item was shown to clients after it lost the file, so the file must not follow it.
  if (file.visibility === 'team' && row.visibility === 'everyone') {
    insertReference(write, file, type, row.id);
    return file;
  }
  const link = { parentType: type, parentId: row.id, isAudienceLocked: false };
  return updateMediaRow(write, file, { ...link, ...getInheritedFields(write, type, row, file) });
}

/** Restores a deleted file to its post, task or comment if possible, and otherwise to Docs. */
export function restoreFileRow(write: Write, file: MediaRow): MediaRow {
  const parent = findParent(write, file);
  if (!parent || (parent.isListingFile && parent.row.isListed)) {
    return updateMediaRow(write, file, { isListed: !file.isUnclaimed, deletedAt: null });
  }
  return attachFile(write, detachFile(write, file), parent);
}
