import { eq } from 'drizzle-orm';
import { mediaReferences } from '../../database/tables/attachments.js';
import { parentCollections } from '../../database/tables/collections.js';
import { shareLinks, type MediaRow, type ParentType } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { updatePinAudiences } from '../sheets/pins.js';
import { findRow, updateRow } from '../sync/rows.js';

/** Hides or shows the file in clients' copies of the items that reference it. */
function updateReferencingItems(write: Write, file: MediaRow): void {
  const references = write.database
    .select()
    .from(mediaReferences)
    .where(eq(mediaReferences.mediaId, file.id))
    .all();
  for (const { parentType, parentId } of references) {
    const collection = parentCollections[parentType];
    const parent = findRow(write, collection, parentId);
    if (parent?.projectId !== file.projectId) continue;
    const otherIds = parent.teamMediaIds.filter(mediaId => mediaId !== file.id);
    updateRow(write, collection, parent, {
      teamMediaIds: file.visibility === 'team' ? [...otherIds, file.id] : otherIds,
    });
  }
}

/** Records that an item lists `file` without owning it. */
export function insertReference(
  write: Write,
  file: MediaRow,
  parentType: ParentType,
  parentId: string,
): void {
  write.database
    .insert(mediaReferences)
    .values({ mediaId: file.id, parentType, parentId })
    .onConflictDoNothing()
    .run();
  if (file.visibility === 'team') updateReferencingItems(write, file);
}

/** Updates a file together with the references, pins and share links that depend on its audience. */
export function updateMediaRow(write: Write, row: MediaRow, changes: Partial<MediaRow>): MediaRow {
  const file = updateRow(write, 'media', row, changes);
  const isMoved = file.projectId !== row.projectId;
  const hasVisibilityChanged = file.visibility !== row.visibility;
  if (isMoved || hasVisibilityChanged) {
    updateReferencingItems(write, file);
    updatePinAudiences(write, file, row.projectId);
  }
  if (isMoved || !file.isListed || (hasVisibilityChanged && file.visibility === 'team')) {
    write.database.delete(shareLinks).where(eq(shareLinks.mediaId, file.id)).run();
  }
  return file;
}
