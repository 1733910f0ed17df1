import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaReferences } from '../../database/tables/attachments.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { updateMediaRow } from '../media/rows.js';

/** Whether an attachment outlives its item: a decision, a later version or another item needs it. */
export function isRetained({ database }: Context, file: MediaRow): boolean {
  if (file.deletedAt !== null) return false;
  if (file.isLocked || file.versionNumber > 1) return true;
  const isReferenceToFile = eq(mediaReferences.mediaId, file.id);
  return database.select().from(mediaReferences).where(isReferenceToFile).get() !== undefined;
}

/** Turns an attachment into a file of Docs, with the audience and the labels that it has now. */
export function detachFile(write: Write, file: MediaRow): MediaRow {
  return updateMediaRow(write, file, {
    parentType: null,
    parentId: null,
    isListed: true,
    deletedAt: null,
    // A Pro may have hidden the item, so its uploader must not be free to show the file.
    isAudienceLocked: file.visibility === 'team',
  });
}
