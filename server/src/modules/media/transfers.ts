import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaReferences } from '../../database/tables/attachments.js';
import { mediaVersions, type BlobKeys, type MediaRow } from '../../database/tables/media.js';
import type { LabelKind } from '../../database/tables/projects.js';
import { runWrite, type Write } from '../../database/write.js';
import {
  createConflictError,
  createDeletedError,
  createValidationError,
} from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize, authorizeNewItem, canPerform } from '../../policy.js';
import { findLabelByName, listLabels } from '../labels/rows.js';
import { assertNotArchived, requireActiveMember, type Member } from '../members/access.js';
import { queueIndexing } from '../sheets/indexing/indexer.js';
import { isRowDeleted, loadRowIncludingDeleted } from '../sync/access.js';
import { insertRow } from '../sync/rows.js';
import { BlobBatch, listBlobKeys, removeBlobs } from './blobs.js';
import { queueThumbnails } from './pdfThumbnails.js';
import { updateMediaRow } from './rows.js';
import { serializeMedia, type Media, type TransferMediaInput } from './schemas.js';
import { assertNotLocked } from './service.js';
import { assertStorageAvailable } from './storageLimit.js';

interface Transfer extends TransferMediaInput {
  mode: 'copy' | 'move';
  mediaId: string;
}

/** A move takes the history along, and a client could open it in a project where they are a Pro. */
function assertHistoryMovable({ database }: Context, member: Member, row: MediaRow): void {
  if (canPerform(member, 'readVersionHistory')) return;
  const isFromOtherMember = and(
    eq(mediaVersions.mediaId, row.id),
    ne(mediaVersions.uploaderId, member.userId),
  );
  if (database.select().from(mediaVersions).where(isFromOtherMember).get()) {
    throw createConflictError(
      'history_restricted',
      `File "${row.id}" has earlier versions that role "${member.role}" cannot read`,
      'This file has earlier versions from the team, so it stays here. Copy it instead.',
    );
  }
}

/** Loads the source file if the caller is a Pro in both projects, or its uploader and in both. */
function authorizeTransfer(context: Context, { userId }: Caller, transfer: Transfer): MediaRow {
  const { mode, mediaId, targetProjectId } = transfer;
  const { row, member } = loadRowIncludingDeleted(context, userId, 'media', mediaId);
  if (isRowDeleted(context, 'media', row)) throw createDeletedError('file', mediaId);
  authorize(member, 'manageItem', { ownerId: row.uploaderId });
  if (mode === 'move') {
    assertNotArchived(member);
    assertNotLocked(row);
    assertHistoryMovable(context, member, row);
  }
  if (targetProjectId === row.projectId) {
    throw createValidationError(
      'targetProjectId',
      `targetProjectId "${targetProjectId}" is the file's own project`,
      'Choose a different project.',
    );
  }
  const targetMember = requireActiveMember(context, targetProjectId, userId);
  authorize(targetMember, 'manageItem', { ownerId: row.uploaderId });
  authorizeNewItem(targetMember, transfer.visibility ?? row.visibility);
  return row;
}

/** Returns the file's fields in the target project: labels of the same name, or none. */
function getTargetFields(context: Context, row: MediaRow, transfer: Transfer) {
  function mapLabel(kind: LabelKind, labelId: string | null): string | null {
    const label = listLabels(context, row.projectId, kind).find(({ id }) => id === labelId);
    const targetLabel =
      label && findLabelByName(context, transfer.targetProjectId, kind, label.name);
    return targetLabel?.id ?? null;
  }
  return {
    projectId: transfer.targetProjectId,
    roomId: mapLabel('room', row.roomId),
    categoryId: mapLabel('category', row.categoryId),
    visibility: transfer.visibility ?? row.visibility,
    isListed: true,
    isUnclaimed: false,
    parentType: null,
    parentId: null,
    pin: null,
  };
}

type TargetFields = ReturnType<typeof getTargetFields> & BlobKeys;

function insertCopy(write: Write, caller: Caller, row: MediaRow, fields: TargetFields): MediaRow {
  const { fileName, kind, mime, sizeBytes, width, height, planChoice } = row;
  assertStorageAvailable(write, caller.userId, sizeBytes);
  const description = { fileName, kind, mime, sizeBytes, width, height, planChoice };
  return insertRow(write, 'media', {
    ...description,
    ...fields,
    id: randomUUID(),
    uploaderId: caller.userId,
  });
}

function moveRow(write: Write, row: MediaRow, fields: TargetFields): MediaRow {
  const { id: mediaId, parentType, parentId } = row;
  // The parent still lists the id, and must follow the file's visibility if it is moved back.
  if (parentType && parentId) {
    write.database.insert(mediaReferences).values({ mediaId, parentType, parentId }).run();
  }
  return updateMediaRow(write, row, fields);
}

/** Copies or moves a file to another project. Either way it gets new blobs there. */
export async function transferMedia(
  context: Context,
  caller: Caller,
  transfer: Transfer,
): Promise<Media> {
  const source = authorizeTransfer(context, caller, transfer);
  const target = await BlobBatch.run(context, async batch => {
    const keys = await batch.copyBlobs(source);
    return runWrite(context, caller, write => {
      // The file and the memberships can change while the blobs are copied.
      const row = authorizeTransfer(write, caller, transfer);
      if (row.storageKey !== source.storageKey) {
        throw createConflictError(
          'file_changed',
          `File "${row.id}" was replaced during the ${transfer.mode}`,
          'This file just changed. Please try again.',
        );
      }
      const fields = { ...getTargetFields(write, row, transfer), ...keys };
      const file =
        transfer.mode === 'copy'
          ? insertCopy(write, caller, row, fields)
          : moveRow(write, row, fields);
      queueThumbnails(write, file);
      const { role } = requireActiveMember(write, file.projectId, caller.userId);
      return serializeMedia(transfer.mode === 'copy' ? queueIndexing(write, file) : file, role);
    });
  });
  if (transfer.mode === 'move') await removeBlobs(context, listBlobKeys(source));
  return target;
}
