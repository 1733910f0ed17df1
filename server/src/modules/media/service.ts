import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';
import { runWrite } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize, canPerform } from '../../policy.js';
import { resolveLabelIds } from '../labels/rows.js';
import { resolvePin } from '../sheets/pins.js';
import { applyPlanChoice } from '../sheets/planChoice.js';
import type { Member } from '../members/access.js';
import { loadWritableRow } from '../sync/access.js';
import { assertAudienceNotWidened, resolveAudienceLock } from '../writes/audience.js';
import { assertRevealedContentSeen } from '../writes/revealedContent.js';
import { preserveExtension } from './fileNames.js';
import { updateMediaRow } from './rows.js';
import { serializeMedia, type Media, type UpdateMediaInput } from './schemas.js';

export function assertNotLocked({ id, isLocked }: MediaRow): void {
  if (isLocked) {
    throw createConflictError(
      'file_locked',
      `File "${id}" belongs to a decision`,
      'This file is part of an approved selection, so it stays as it is.',
    );
  }
}

/** Moving or deleting a file takes its whole history along, which only a Pro may do to others. */
export function assertRemovable(member: Member, row: MediaRow): void {
  assertNotLocked(row);
  if (row.hasOthersVersions && !canPerform(member, 'manageItem')) {
    throw createConflictError(
      'history_restricted',
      `File "${row.id}" has a version of another member, which role "${member.role}" cannot remove`,
      'Someone else added a version of this file, so only a Pro can move or delete it.',
    );
  }
}

function assertNotAttachment({ id, parentType }: MediaRow): void {
  if (parentType) {
    throw createConflictError(
      'follows_parent',
      `File "${id}" takes roomId, categoryId and visibility from its ${parentType}`,
      `This file follows the ${parentType} that it is attached to. Change it there.`,
    );
  }
}

export function updateMedia(
  context: Context,
  caller: Caller,
  mediaId: string,
  input: UpdateMediaInput,
): Media {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'media', mediaId);
    const { visibility = row.visibility } = input;
    authorize(member, 'manageItem', { ownerId: row.uploaderId });
    if (input.fileName || input.caption) assertAudienceNotWidened(row, input);
    if (input.isSharedWithTrades !== undefined) authorize(member, 'shareWithTrades');
    if (input.visibility) authorize(member, 'setVisibility', { ownerId: row.uploaderId });
    const { roomId = row.roomId, categoryId = row.categoryId } = resolveLabelIds(
      write,
      row.projectId,
      input,
    );
    const isRelabeled = roomId !== row.roomId || categoryId !== row.categoryId;
    // The photos of one post can show different rooms, so each can have its own labels.
    if (visibility !== row.visibility || (isRelabeled && row.kind !== 'photo')) {
      assertNotAttachment(row);
    }
    // Hiding a decision's photo would take it from the client who approved it.
    if (visibility === 'team' && row.visibility === 'everyone') assertNotLocked(row);
    const isAudienceLocked = resolveAudienceLock(member, row, input);
    assertRevealedContentSeen(write, row, [], input);
    const fileName = input.fileName && preserveExtension(row.fileName, input.fileName);
    const file = updateMediaRow(write, row, {
      fileName,
      caption: input.caption === '' ? null : input.caption,
      roomId,
      categoryId,
      visibility,
      isAudienceLocked,
      isSharedWithTrades: input.isSharedWithTrades,
      pin: resolvePin(write, member, input.pin, row.pin),
    });
    return serializeMedia(applyPlanChoice(write, file, input.isPlan), member.role);
  });
}

export function deleteMedia(context: Context, caller: Caller, mediaId: string): void {
  runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'media', mediaId);
    authorize(member, 'manageItem', { ownerId: row.uploaderId });
    assertRemovable(member, row);
    updateMediaRow(write, row, { isListed: false, deletedAt: write.now });
  });
}
