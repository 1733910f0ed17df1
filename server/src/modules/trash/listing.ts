import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  collections,
  collectionTables,
  parentCollections,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../database/tables/collections.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { PostRow } from '../../database/tables/posts.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import type { Caller } from '../../http/route.js';
import { canPerform, canRead } from '../../policy.js';
import { truncateText } from '../../text.js';
import { requireMember } from '../members/access.js';
import type { TrashEntry } from '../sync/definitions.js';
import { findRow } from '../sync/rows.js';
import { getExpiryTime, getRetentionCutoff } from './retention.js';
import type { DeletedItem } from './schemas.js';

const POST_TITLE_LENGTH = 140;

export function findParent(context: Context, { parentType, parentId }: MediaRow) {
  return parentType && parentId
    ? findRow(context, parentCollections[parentType], parentId)
    : undefined;
}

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

/** Omits an unclaimed attachment, and one whose parent is deleted. */
export function getFileEntry(file: MediaRow, context: Context): TrashEntry | undefined {
  if (file.isUnclaimed || findParent(context, file)?.isListed === false) return undefined;
  return { type: file.kind, title: file.fileName, ownerId: file.uploaderId };
}

function listDeletedRows<Name extends Collection>(
  context: Context,
  projectId: string,
  collection: Name,
): DeletedItem[] {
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

/** Lists the posts, tasks and files that the caller's role can restore, latest deletion first. */
export function listDeletedItems(
  context: Context,
  caller: Caller,
  projectId: string,
): DeletedItem[] {
  const member = requireMember(context, projectId, caller.userId);
  return collections
    .flatMap(collection => listDeletedRows(context, projectId, collection))
    .filter(item => canRead(member.role, item.visibility) && canPerform(member, 'manageItem', item))
    .sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
}
