import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaVersions, type MediaRow, type MediaVersionRow } from '../../database/tables/media.js';
import { runWrite } from '../../database/write.js';
import {
  createConflictError,
  createNotFoundError,
  createValidationError,
} from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { getUser } from '../auth/users.js';
import { getMediaKind, processFile } from '../images/processing.js';
import { listMembers } from '../members/directory.js';
import { notifyUsers } from '../notifications/notify.js';
import { queueIndexing } from '../sheets/indexing/indexer.js';
import { loadReadableRow, loadWritableRow } from '../sync/access.js';
import { assertAudienceNotWidened, resolveAudienceLock } from '../writes/audience.js';
import { BlobBatch } from './blobs.js';
import { createStoredName } from './fileNames.js';
import { detectFileType } from './fileTypes.js';
import { isVersionKeptForClients } from './keptVersions.js';
import type { ReceivedFile } from './multipart.js';
import { queueThumbnails } from './pdfThumbnails.js';
import { updateMediaRow } from './rows.js';
import {
  mediaVersionSchema,
  serializeMedia,
  type Media,
  type MediaVersion,
  type VersionFields,
} from './schemas.js';
import { assertStorageAvailable } from './storageLimit.js';

function getCurrentVersion(row: MediaRow): MediaVersionRow {
  return {
    ...row,
    mediaId: row.id,
    uploaderId: row.revisedBy ?? row.uploaderId,
    createdAt: row.revisedAt ?? row.createdAt,
  };
}

/** `base` can be ahead of `row`, when the author gave up an earlier version that was queued. */
function assertVersionUnchanged(context: Context, row: MediaRow, { base }: VersionFields): void {
  if (base?.versionNumber === undefined || base.versionNumber >= row.versionNumber) return;
  const { name } = getUser(context, getCurrentVersion(row).uploaderId);
  throw createConflictError(
    'version_changed',
    `base.versionNumber is ${base.versionNumber}, but file "${row.id}" has version ${row.versionNumber}`,
    `${name} added version ${row.versionNumber} after you chose this file. Check it before you replace it.`,
  );
}

function authorizeNewVersion(
  context: Context,
  caller: Caller,
  mediaId: string,
  fields: VersionFields,
) {
  const { row, member } = loadWritableRow(context, caller.userId, 'media', mediaId);
  authorize(member, 'manageItem', { ownerId: row.uploaderId });
  if (row.kind !== 'document') {
    throw createConflictError(
      'not_a_document',
      `File "${mediaId}" has kind "${row.kind}", which has no versions`,
      'Only documents have versions. Add this as a new photo instead.',
    );
  }
  assertAudienceNotWidened(row, fields);
  assertVersionUnchanged(context, row, fields);
  return { row, member };
}

/** Makes `file` the current version. The document's name takes the new type's extension. */
export async function addVersion(
  context: Context,
  caller: Caller,
  mediaId: string,
  fields: VersionFields,
  file: ReceivedFile,
): Promise<Media> {
  authorizeNewVersion(context, caller, mediaId, fields);
  const type = await detectFileType(file.temporaryPath, fields.fileName ?? file.originalName);
  if (getMediaKind(type) !== 'document') {
    throw createValidationError(
      'file',
      `file has the type "${type.mime}", which is not a document`,
      'A new version must be a PDF, an Office file or text.',
    );
  }
  const processedFile = await processFile(context, file.temporaryPath, type, {
    userId: caller.userId,
    signal: file.signal,
  });
  return BlobBatch.run(context, async batch => {
    const content = await batch.storeContent(processedFile);
    return runWrite(context, caller, write => {
      // The document and the membership can change while the file is processed.
      const { row, member } = authorizeNewVersion(write, caller, mediaId, fields);
      const hasForeignContent = caller.userId !== row.uploaderId;
      assertStorageAvailable(write, caller.userId, content.sizeBytes);
      write.database.insert(mediaVersions).values(getCurrentVersion(row)).run();
      const document = updateMediaRow(write, row, {
        ...content,
        fileName: createStoredName(fields.newName || row.fileName, processedFile.extension),
        versionNumber: row.versionNumber + 1,
        versionNote: fields.versionNote || null,
        revisedBy: caller.userId,
        revisedAt: write.now,
        hasOthersVersions: row.hasOthersVersions || hasForeignContent,
        isAudienceLocked: resolveAudienceLock(member, row, { hasForeignContent }),
      });
      queueThumbnails(write, document);
      const readers = document.isListed ? listMembers(write, document.projectId) : [];
      notifyUsers(
        write,
        readers.map(reader => reader.userId),
        { kind: 'document_version', refType: 'media', item: document, note: document.versionNote },
      );
      return serializeMedia(queueIndexing(write, document), member.role);
    });
  });
}

/** Lists a file's versions, the current one first. */
export function listVersions(context: Context, caller: Caller, mediaId: string): MediaVersion[] {
  const { row, member } = loadReadableRow(context, caller.userId, 'media', mediaId);
  authorize(member, 'readVersionHistory');
  const earlierVersions = context.database
    .select()
    .from(mediaVersions)
    .where(eq(mediaVersions.mediaId, mediaId))
    .orderBy(desc(mediaVersions.versionNumber))
    .all();
  return [getCurrentVersion(row), ...earlierVersions].map(version =>
    mediaVersionSchema.parse(version),
  );
}

/** Loads the version with `versionNumber`, or the current one when it is undefined. */
export function loadVersion(
  context: Context,
  caller: Caller,
  mediaId: string,
  versionNumber: number | undefined,
): MediaVersionRow {
  const { row, member } = loadReadableRow(context, caller.userId, 'media', mediaId);
  if (versionNumber === undefined || versionNumber === row.versionNumber) {
    return getCurrentVersion(row);
  }
  if (!isVersionKeptForClients(context, row, versionNumber))
    authorize(member, 'readVersionHistory');
  const version = context.database
    .select()
    .from(mediaVersions)
    .where(and(eq(mediaVersions.mediaId, mediaId), eq(mediaVersions.versionNumber, versionNumber)))
    .get();
  if (!version) throw createNotFoundError('version', `${mediaId}/${versionNumber}`);
  return version;
}
