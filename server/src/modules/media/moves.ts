import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaVersions, type MediaRow, type MediaVersionRow } from '../../database/tables/media.js';
import { formerMembers } from '../../database/tables/members.js';
import type { Write } from '../../database/write.js';
import { findMember } from '../members/access.js';
import { queueIndexing } from '../sheets/indexing/indexer.js';
import { recordProjectChange } from '../sync/revisions.js';
import { insertRow } from '../sync/rows.js';
import type { BlobBatch } from './blobs.js';
import { queueThumbnails } from './pdfThumbnails.js';
import { insertReference, updateMediaRow } from './rows.js';

function listEarlierVersions({ database }: Context, mediaId: string): MediaVersionRow[] {
  return database.select().from(mediaVersions).where(eq(mediaVersions.mediaId, mediaId)).all();
}

export async function copyEarlierVersions(context: Context, batch: BlobBatch, mediaId: string) {
  const copies: MediaVersionRow[] = [];
  for (const version of listEarlierVersions(context, mediaId)) {
    copies.push({ ...version, ...(await batch.copyBlobs(version)) });
  }
  return copies;
}

/** Puts a copy of `row` into its project's Recently deleted. The copy takes over the blobs of `row`. */
export function insertDeletedCopy(write: Write, row: MediaRow, versions: MediaVersionRow[]): void {
  const { sequence: _sequence, ...fields } = row;
  const copy = insertRow(write, 'media', {
    ...fields,
    id: randomUUID(),
    isListed: false,
    deletedAt: write.now,
  });
  for (const version of versions) {
    write.database
      .insert(mediaVersions)
      .values({ ...version, mediaId: copy.id })
      .run();
  }
  queueThumbnails(write, copy);
  queueIndexing(write, copy);
}

/** Lists the authors of a file's versions who are not in its project there, so that phones can name them. */
function addAuthorsAsFormerMembers(write: Write, file: MediaRow): void {
  const { id, projectId, uploaderId, revisedBy } = file;
  const authorIds = [
    revisedBy ?? uploaderId,
    ...listEarlierVersions(write, id).map(version => version.uploaderId),
  ];
  const rows = authorIds
    .filter(userId => !findMember(write, projectId, userId))
    .map(userId => ({ projectId, userId }));
  if (rows.length === 0) return;
  write.database.insert(formerMembers).values(rows).onConflictDoNothing().run();
  recordProjectChange(write, projectId);
}

export function moveRow(write: Write, row: MediaRow, fields: Partial<MediaRow>): MediaRow {
  // The parent still lists the id, and must follow the file's visibility if it is moved back.
  if (row.parentType && row.parentId) insertReference(write, row, row.parentType, row.parentId);
  const file = updateMediaRow(write, row, fields);
  addAuthorsAsFormerMembers(write, file);
  return file;
}
