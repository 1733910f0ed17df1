import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { mediaReferences } from '../../database/tables/attachments.js';
import {
  collections,
  collectionTables,
  parentCollections,
  type Collection,
} from '../../database/tables/collections.js';
import { comments } from '../../database/tables/comments.js';
import { media, mediaVersions, shareLinks, type ParentType } from '../../database/tables/media.js';
import { sheets } from '../../database/tables/sheets.js';
import { runWrite, type Write } from '../../database/write.js';
import { detachFile, isRetained } from '../attachments/retention.js';
import { listBlobKeys, removeBlobs } from '../media/blobs.js';
import { deleteSheets } from '../sheets/rows.js';
import { getRetentionCutoff } from './retention.js';

/** Rows per transaction. Each takes its comments and files along. */
const BATCH_SIZE = 5;

/** Deletes the matching files with their versions, and returns the keys of their blobs. */
export function purgeFiles(write: Write, condition: SQL | undefined): string[] {
  const { database } = write;
  const files = database.select().from(media).where(condition).all();
  return files.flatMap(file => {
    const versions = database
      .delete(mediaVersions)
      .where(eq(mediaVersions.mediaId, file.id))
      .returning()
      .all();
    const sheetKeys = deleteSheets(write, eq(sheets.mediaId, file.id));
    database.delete(media).where(eq(media.id, file.id)).run();
    return [...[file, ...versions].flatMap(listBlobKeys), ...sheetKeys];
  });
}

function purgeAttachments(write: Write, parentType: ParentType, parentId: string): string[] {
  const isAttachment = and(eq(media.parentType, parentType), eq(media.parentId, parentId));
  // Kingpost 1.0.0 deleted an item together with the attachments that are retained today.
  const files = write.database.select().from(media).where(isAttachment).all();
  for (const file of files) if (isRetained(write, file)) detachFile(write, file);
  return purgeFiles(write, isAttachment);
}

/** Deletes the matching items with their comments and attachments, and returns the blob keys. */
export function purgeItems(write: Write, type: ParentType, condition: SQL | undefined): string[] {
  const table = collectionTables[parentCollections[type]];
  const items = write.database.delete(table).where(condition).returning({ id: table.id }).all();
  return items.flatMap(({ id }) => {
    write.database
      .delete(mediaReferences)
      .where(and(eq(mediaReferences.parentType, type), eq(mediaReferences.parentId, id)))
      .run();
    const attachmentKeys = purgeAttachments(write, type, id);
    if (type === 'comment') return attachmentKeys;
    const isInThread = and(eq(comments.parentType, type), eq(comments.parentId, id));
    return [...attachmentKeys, ...purgeItems(write, 'comment', isInThread)];
  });
}

/** Purges the rows that match `condition`, and serves requests between the batches. */
async function purgeCollection(context: Context, collection: Collection, condition: SQL) {
  const { purgeRows } = context.collectionDefinitions[collection];
  if (!purgeRows) return;
  const table = collectionTables[collection];
  const rows = context.database.select({ id: table.id }).from(table).where(condition).all();
  while (rows.length > 0 && !context.backgroundTasks.shutdownSignal.aborted) {
    const ids = rows.splice(0, BATCH_SIZE).map(row => row.id);
    // The condition is checked again, because a row can be restored or claimed between batches.
    const isInBatch = and(inArray(table.id, ids), condition)!;
    await removeBlobs(
      context,
      runWrite(context, null, write => purgeRows(write, isInBatch)),
    );
    await yieldToEventLoop();
  }
}

/**
 * Removes what was deleted, or left unclaimed, 30 days ago, and expired share links. Tombstones stay,
 * so that a phone that was offline for longer still pulls the deletions.
 */
export async function purgeExpiredItems(context: Context): Promise<void> {
  const cutoff = getRetentionCutoff(context);
  context.database
    .delete(shareLinks)
    .where(lte(shareLinks.expiresAt, getTimestamp(context)))
    .run();
  for (const name of collections) {
    await purgeCollection(context, name, lte(collectionTables[name].deletedAt, cutoff));
  }
  const isAbandoned = and(eq(media.isUnclaimed, true), lte(media.createdAt, cutoff))!;
  await purgeCollection(context, 'media', isAbandoned);
}
