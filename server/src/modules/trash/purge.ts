import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaReferences } from '../../database/tables/attachments.js';
import {
  collections,
  collectionTables,
  parentCollections,
} from '../../database/tables/collections.js';
import { comments } from '../../database/tables/comments.js';
import { media, mediaVersions, shareLinks, type ParentType } from '../../database/tables/media.js';
import { sheets } from '../../database/tables/sheets.js';
import { runWrite, type Write } from '../../database/write.js';
import { detachFile, isRetained } from '../attachments/retention.js';
import { listBlobKeys, removeBlobs } from '../media/blobs.js';
import { deleteSheets } from '../sheets/rows.js';
import { getRetentionCutoff } from './retention.js';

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

/**
 * Removes what was deleted, or left unclaimed, 30 days ago, and expired share links. Tombstones stay,
 * so that a phone that was offline for longer still pulls the deletions.
 */
export async function purgeExpiredItems(context: Context): Promise<void> {
  const cutoff = getRetentionCutoff(context);
  const blobKeys = runWrite(context, null, write => {
    write.database.delete(shareLinks).where(lte(shareLinks.expiresAt, write.now)).run();
    const isAbandoned = and(eq(media.isUnclaimed, true), lte(media.createdAt, cutoff));
    const deletedRowKeys = collections.flatMap(name => {
      const isExpired = lte(collectionTables[name].deletedAt, cutoff);
      return write.collectionDefinitions[name].purgeRows?.(write, isExpired) ?? [];
    });
    return [...deletedRowKeys, ...purgeFiles(write, isAbandoned)];
  });
  await removeBlobs(context, blobKeys);
}
