import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import type { BlobKeys, MediaRow } from '../../database/tables/media.js';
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
import { assertNotArchived, requireActiveMember } from '../members/access.js';
import { queueIndexing } from '../sheets/indexing/indexer.js';
import { isRowDeleted, loadRowIncludingDeleted } from '../sync/access.js';
import { insertRow } from '../sync/rows.js';
import { BlobBatch, listBlobKeys, removeBlobs } from './blobs.js';
import { copyEarlierVersions, insertDeletedCopy, moveRow } from './moves.js';
import { queueThumbnails } from './pdfThumbnails.js';
import { serializeMedia, type Media, type TransferMediaInput } from './schemas.js';
import { assertRemovable } from './service.js';
import { assertStorageAvailable } from './storageLimit.js';
import { getTakenAt } from './takenAt.js';

interface Transfer extends TransferMediaInput {
  mode: 'copy' | 'move';
  mediaId: string;
}

/** An unclaimed attachment has no audience yet, and its item may be team-only. */
function getTargetVisibility(row: MediaRow, transfer: Transfer) {
  return transfer.visibility ?? (row.isUnclaimed ? 'team' : row.visibility);
}

/** Loads the source file if the caller is a Pro in both projects, or its uploader and in both. */
function authorizeTransfer(context: Context, { userId }: Caller, transfer: Transfer) {
  const { mode, mediaId, targetProjectId } = transfer;
  const { row, member } = loadRowIncludingDeleted(context, userId, 'media', mediaId);
  if (isRowDeleted(context, 'media', row)) throw createDeletedError('file', mediaId);
  authorize(member, 'manageItem', { ownerId: row.uploaderId });
  if (mode === 'move') {
    assertNotArchived(member);
    assertRemovable(member, row);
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
  authorizeNewItem(targetMember, getTargetVisibility(row, transfer));
  // A Pro of the source must be able to undo what another role takes out of the project.
  const isCopyLeft = mode === 'move' && !row.isUnclaimed && !canPerform(member, 'manageItem');
  return { row, isCopyLeft };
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
    visibility: getTargetVisibility(row, transfer),
    isListed: true,
    isUnclaimed: false,
    isAudienceLocked: false,
    isSharedWithTrades: false,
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
    takenAt: getTakenAt(row),
    caption: row.caption,
    id: randomUUID(),
    uploaderId: caller.userId,
  });
}

/** Copies or moves a file to another project. Either way it gets new blobs there. */
export async function transferMedia(
  context: Context,
  caller: Caller,
  transfer: Transfer,
): Promise<Media> {
  const { row: source, isCopyLeft } = authorizeTransfer(context, caller, transfer);
  const target = await BlobBatch.run(context, async batch => {
    const keys = await batch.copyBlobs(source);
    const leftVersions = isCopyLeft ? await copyEarlierVersions(context, batch, source.id) : [];
    return runWrite(context, caller, write => {
      // The file and the memberships can change while the blobs are copied.
      const { row } = authorizeTransfer(write, caller, transfer);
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
      if (isCopyLeft) insertDeletedCopy(write, row, leftVersions);
      queueThumbnails(write, file);
      const { role } = requireActiveMember(write, file.projectId, caller.userId);
      return serializeMedia(transfer.mode === 'copy' ? queueIndexing(write, file) : file, role);
    });
  });
  if (transfer.mode === 'move' && !isCopyLeft) await removeBlobs(context, listBlobKeys(source));
  return target;
}
