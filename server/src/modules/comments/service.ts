import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { parentCollections } from '../../database/tables/collections.js';
import { comments, type CommentRow } from '../../database/tables/comments.js';
import { runWrite, type Write } from '../../database/write.js';
import { createNotFoundError, createValidationError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { propagateToChildren } from '../attachments/inheritance.js';
import { linkMedia } from '../attachments/linking.js';
import { assertNotBlankForClients } from '../attachments/messages.js';
import { hasEdits, mergeMediaIds } from '../attachments/parents.js';
import { requireActiveMember, type Member } from '../members/access.js';
import { applyMentionChanges } from '../notifications/mentions.js';
import { listAssigneeIds } from '../members/assignees.js';
import { notifyUsers, type Notice } from '../notifications/notify.js';
import { answerQuestions, notifyProsOfQuestion } from '../posts/questions.js';
import { loadWritableRow } from '../sync/access.js';
import { findRow, insertRow, updateRow } from '../sync/rows.js';
import { assertAudienceNotWidened } from '../writes/audience.js';
import { resolvePerformedAt } from '../writes/performedAt.js';
import {
  serializeComment,
  type Comment,
  type CreateCommentInput,
  type UpdateCommentInput,
} from './schemas.js';

function createNotice(comment: CommentRow): Omit<Notice, 'kind'> {
  const { id, parentType, parentId, projectId, visibility } = comment;
  return { refType: parentType, item: { id: parentId, projectId, visibility }, commentId: id };
}

/** Keeps the owner of a team-only item from showing someone else's comment to everyone. */
function lockParentAudience(write: Write, comment: CommentRow): void {
  if (comment.visibility !== 'team') return;
  const [creatorId] = listParentOwnerIds(write, comment);
  if (comment.authorId === creatorId) return;
  const collection = parentCollections[comment.parentType];
  const parent = findRow(write, collection, comment.parentId)!;
  if (!parent.isAudienceLocked) updateRow(write, collection, parent, { isAudienceLocked: true });
}

/** Validates a saved comment, links its files and applies its mentions. */
function completeCommentWrite(
  write: Write,
  member: Member,
  comment: CommentRow,
  previous?: CommentRow,
): Comment {
  if (comment.text === '' && comment.mediaIds.length === 0) {
    throw createValidationError(
      'text',
      'text and mediaIds are both empty',
      'Write a comment first.',
    );
  }
  applyMentionChanges(
    write,
    createNotice(comment),
    comment.mentionedUserIds,
    previous?.mentionedUserIds,
  );
  const linkedComment = linkMedia(write, member, 'comment', comment, previous);
  assertNotBlankForClients(linkedComment, previous);
  lockParentAudience(write, comment);
  return serializeComment(linkedComment, member.role);
}

function addToCommentCount(
  write: Write,
  { parentType, parentId }: CommentRow,
  difference: number,
): void {
  const collection = parentCollections[parentType];
  const parent = findRow(write, collection, parentId)!;
  updateRow(write, collection, parent, { commentCount: parent.commentCount + difference });
}

function listParentOwnerIds(write: Write, { parentType, parentId }: CommentRow) {
  if (parentType === 'post') return [findRow(write, 'posts', parentId)!.authorId];
  const task = findRow(write, 'tasks', parentId)!;
  return [task.createdBy, ...listAssigneeIds(write, task)];
}

function listParticipantIds(write: Write, comment: CommentRow) {
  const commenters = write.database
    .selectDistinct({ authorId: comments.authorId })
    .from(comments)
    .where(and(eq(comments.parentId, comment.parentId), eq(comments.isListed, true)))
    .all();
  return [...listParentOwnerIds(write, comment), ...commenters.map(({ authorId }) => authorId)];
}

/** Adds a comment to `parent` inside `write`. The caller has authorized `member`. */
export function insertComment(
  write: Write,
  member: Member,
  parent: Pick<CommentRow, 'id' | 'projectId' | 'visibility'>,
  input: Omit<CreateCommentInput, 'parentId'>,
): Comment {
  const { id = randomUUID(), parentType, text, mediaIds = [], mentionedUserIds = [] } = input;
  const { id: parentId, projectId } = parent;
  const comment = insertRow(write, 'comments', {
    id,
    projectId,
    parentType,
    parentId,
    authorId: member.userId,
    text,
    mediaIds,
    teamMediaIds: [],
    mentionedUserIds,
    visibility: parent.visibility,
    needsReply: member.role === 'client',
    isListed: true,
    performedAt: resolvePerformedAt(write, input.performedAt),
  });
  const reply = completeCommentWrite(write, member, comment);
  addToCommentCount(write, comment, 1);
  const notice: Notice = { ...createNotice(comment), kind: 'comment' };
  if (comment.needsReply) notifyProsOfQuestion(write, notice);
  notifyUsers(write, listParticipantIds(write, comment), notice);
  return reply;
}

export function createComment(
  context: Context,
  caller: Caller,
  projectId: string,
  input: CreateCommentInput,
): Comment {
  const { parentType, parentId } = input;
  return runWrite(context, caller, write => {
    const member = requireActiveMember(write, projectId, caller.userId);
    const { row: parent } = loadWritableRow(
      write,
      caller.userId,
      parentCollections[parentType],
      parentId,
    );
    if (parent.projectId !== projectId) throw createNotFoundError(parentType, parentId);
    assertAudienceNotWidened(parent, input);
    const comment = insertComment(write, member, parent, input);
    if (member.role !== 'client' && parent.visibility === 'everyone')
      answerQuestions(write, comment);
    return comment;
  });
}

export function updateComment(
  context: Context,
  caller: Caller,
  commentId: string,
  input: UpdateCommentInput,
): Comment {
  const { base: _base, performedAt, ...content } = input;
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'comments', commentId);
    authorize(member, 'editText', { ownerId: row.authorId });
    assertAudienceNotWidened(row, input);
    const edits = { ...content, mediaIds: mergeMediaIds(row, input, member.role) };
    const editedAt = hasEdits(row, edits) ? resolvePerformedAt(write, performedAt) : undefined;
    const comment = updateRow(write, 'comments', row, { ...edits, editedAt });
    return completeCommentWrite(write, member, comment, row);
  });
}

export function deleteComment(context: Context, caller: Caller, commentId: string): void {
  runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'comments', commentId);
    authorize(member, 'manageItem', { ownerId: row.authorId });
    const comment = updateRow(write, 'comments', row, { isListed: false, deletedAt: write.now });
    propagateToChildren(write, 'comment', row, comment);
    addToCommentCount(write, comment, -1);
  });
}
