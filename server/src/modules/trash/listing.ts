import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  collections,
  collectionTables,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../database/tables/collections.js';
import { media, type MediaRow } from '../../database/tables/media.js';
import type { PostRow } from '../../database/tables/posts.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { authorize, canPerform, canRead } from '../../policy.js';
import { truncateText } from '../../text.js';
import { requireMember, type Member } from '../members/access.js';
import { loadRowIncludingDeleted } from '../sync/access.js';
import type { TrashEntry } from '../sync/definitions.js';
import { isDeletedWithItem } from './files.js';
import { getExpiryTime, getRetentionCutoff } from './retention.js';
import type { DeletedItem } from './schemas.js';

const POST_TITLE_LENGTH = 140;

export function getPostEntry(post: PostRow): TrashEntry {
  return {
    type: 'post',
    title: truncateText(post.text, POST_TITLE_LENGTH),
    ownerId: post.authorId,
  };
}

export function getTaskEntry(task: TaskRow): TrashEntry {
  return { type: 'task', title: task.title, ownerId: task.createdBy };
}

/** Omits an unclaimed attachment, and one that returns with its deleted item. */
export function getFileEntry(file: MediaRow, context: Context): TrashEntry | undefined {
  if (file.isUnclaimed || isDeletedWithItem(context, file)) return undefined;
  return { type: file.kind, title: file.fileName, ownerId: file.uploaderId };
}

function listDeletedRows<Name extends Collection>(
  context: Context,
  projectId: string,
  collection: Name,
): Omit<DeletedItem, 'files'>[] {
  const { getTrashEntry } = context.collectionDefinitions[collection];
  if (!getTrashEntry) return [];
  const table: CollectionTable = collectionTables[collection];
  const rows = context.database
    .select()
    .from(table)
    .where(and(eq(table.projectId, projectId), gt(table.deletedAt, getRetentionCutoff(context))))
    .all() as Row<Name>[];
  return rows.flatMap(row => {
    const entry = getTrashEntry(row, context);
    if (!entry) return [];
    const deletedAt = row.deletedAt!;
    return {
      ...entry,
      id: row.id,
      visibility: row.visibility,
      deletedAt,
      expiresAt: getExpiryTime(deletedAt),
    };
  });
}

/** Lists the deleted file `itemId`, or the attachments that were deleted with the item `itemId`. */
function listFiles({ database }: Context, member: Member, itemId: string): DeletedItem['files'] {
  const isAttachment = and(
    eq(media.parentId, itemId),
    eq(media.isListed, false),
    isNull(media.deletedAt),
  );
  return database
    .select()
    .from(media)
    .where(or(eq(media.id, itemId), isAttachment))
    .orderBy(media.sequence)
    .all()
    .map(({ id, fileName, versionNumber, gridThumbnailKey, uploaderId }) => ({
      id,
      fileName,
      versionNumber,
      hasThumbnail:
        gridThumbnailKey !== null && canPerform(member, 'manageItem', { ownerId: uploaderId }),
    }));
}

/** Returns the blob key of a file's small thumbnail to a caller who could restore the file. */
export function getDeletedThumbnailKey(context: Context, caller: Caller, mediaId: string): string {
  const { row, member } = loadRowIncludingDeleted(context, caller.userId, 'media', mediaId);
  authorize(member, 'manageItem', { ownerId: row.uploaderId });
  if (!row.gridThumbnailKey) throw createNotFoundError('thumbnail', mediaId);
  return row.gridThumbnailKey;
}

/** Lists the posts, tasks and files that the caller's role can restore, latest deletion first. */
export async function listDeletedItems(
  context: Context,
  caller: Caller,
  projectId: string,
): Promise<DeletedItem[]> {
  const member = requireMember(context, projectId, caller.userId);
  const items = collections
    .flatMap(collection => listDeletedRows(context, projectId, collection))
    .filter(item => canRead(member.role, item.visibility) && canPerform(member, 'manageItem', item))
    .sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
  return mapInSlices(items, item => ({ ...item, files: listFiles(context, member, item.id) }));
}
