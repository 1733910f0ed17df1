import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Caller } from '../../http/route.js';
import { canPerform, canRead } from '../../policy.js';
import { truncateText } from '../../text.js';
import { parentCollections } from '../attachments/parents.js';
import { media, type MediaRow } from '../media/tables.js';
import { requireMember } from '../members/access.js';
import { posts } from '../posts/tables.js';
import { findRow } from '../sync/rows.js';
import { tasks } from '../tasks/tables.js';
import { getExpiryTime, getRetentionCutoff } from './retention.js';
import type { DeletedItem } from './schemas.js';

const POST_TITLE_LENGTH = 140;

export function findParent(context: Context, { parentType, parentId }: MediaRow) {
  return parentType && parentId
    ? findRow(context, parentCollections[parentType], parentId)
    : undefined;
}

function describeDeletedRows(context: Context, projectId: string) {
  const { database } = context;
  const isRecentlyDeleted = (table: typeof posts | typeof tasks | typeof media) =>
    and(eq(table.projectId, projectId), gt(table.deletedAt, getRetentionCutoff(context)));
  const postRows = database.select().from(posts).where(isRecentlyDeleted(posts)).all();
  const taskRows = database.select().from(tasks).where(isRecentlyDeleted(tasks)).all();
  const fileRows = database
    .select()
    .from(media)
    .where(and(isRecentlyDeleted(media), eq(media.isUnclaimed, false)))
    .all()
    .filter(file => findParent(context, file)?.isListed ?? true);
  return [
    ...postRows.map(row => ({
      row,
      type: 'post' as const,
      title: truncateText(row.text, POST_TITLE_LENGTH),
      ownerId: row.authorId,
    })),
    ...taskRows.map(row => ({
      row,
      type: 'task' as const,
      title: row.title,
      ownerId: row.createdBy,
    })),
    ...fileRows.map(row => ({ row, type: row.kind, title: row.fileName, ownerId: row.uploaderId })),
  ];
}

/** Lists the posts, tasks and files that the caller's role can restore, latest deletion first. */
export function listDeletedItems(
  context: Context,
  caller: Caller,
  projectId: string,
): DeletedItem[] {
  const member = requireMember(context, projectId, caller.userId);
  return describeDeletedRows(context, projectId)
    .filter(
      ({ row, ownerId }) =>
        canRead(member.role, row.visibility) && canPerform(member, 'manageItem', { ownerId }),
    )
    .map(({ row, ...description }) => ({
      ...description,
      id: row.id,
      visibility: row.visibility,
      deletedAt: row.deletedAt!,
      expiresAt: getExpiryTime(row.deletedAt!),
    }))
    .sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
}
