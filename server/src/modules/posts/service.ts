import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import type { PostRow } from '../../database/tables/posts.js';
import { runWrite, type Write } from '../../database/write.js';
import { createValidationError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { cancelMail } from '../../mail/queue.js';
import { authorize, authorizeNewItem } from '../../policy.js';
import { propagateToChildren } from '../attachments/inheritance.js';
import { linkMedia } from '../attachments/linking.js';
import { assertNotBlankForClients } from '../attachments/messages.js';
import { hasEdits, mergeMediaIds } from '../attachments/parents.js';
import { getFirstLabelId, resolveLabelIds } from '../labels/rows.js';
import { requireActiveMember, type Member } from '../members/access.js';
import { applyMentionChanges } from '../notifications/mentions.js';
import { loadWritableRow } from '../sync/access.js';
import { getArrivalTime } from '../sync/arrivalTime.js';
import { insertRow, updateRow } from '../sync/rows.js';
import { assertAudienceNotWidened, resolveAudienceLock } from '../writes/audience.js';
import { resolvePerformedAt } from '../writes/performedAt.js';
import { assertRevealedContentSeen } from '../writes/revealedContent.js';
import { notifyClientsOfPost } from './clientNotices.js';
import { updateLinkedTasks } from './linkedTasks.js';
import { notifyProsOfQuestion } from './questions.js';
import { serializePost, type CreatePostInput, type Post, type UpdatePostInput } from './schemas.js';

/** Validates a saved post, links its files and applies its mentions. */
function completePostWrite(write: Write, member: Member, post: PostRow, previous?: PostRow): Post {
  if (post.text === '' && post.mediaIds.length === 0) {
    throw createValidationError(
      'text',
      'text and mediaIds are both empty',
      'Write something or add a photo.',
    );
  }
  applyMentionChanges(
    write,
    { refType: 'post', item: post },
    post.mentionedUserIds,
    previous?.mentionedUserIds,
  );
  const linkedPost = linkMedia(write, member, 'post', post, previous);
  assertNotBlankForClients(linkedPost, previous);
  notifyClientsOfPost(write, linkedPost, previous);
  return serializePost(linkedPost, member.role);
}

/** Updates a post together with the comments and attachments that follow it. */
export function updatePostRow(write: Write, row: PostRow, changes: Partial<PostRow>): PostRow {
  const post = updateRow(write, 'posts', row, changes);
  propagateToChildren(write, 'post', row, post);
  if (post.visibility !== row.visibility) updateLinkedTasks(write, post);
  if (!post.isListed || post.visibility === 'team') cancelMail(write, post.id);
  return post;
}

export function createPost(
  context: Context,
  caller: Caller,
  projectId: string,
  input: CreatePostInput,
): Post {
  const {
    id = randomUUID(),
    text = '',
    mediaIds = [],
    mentionedUserIds = [],
    visibility = 'everyone',
    kind = 'message',
    notifiesClients = false,
  } = input;
  return runWrite(context, caller, write => {
    const member = requireActiveMember(write, projectId, caller.userId);
    authorizeNewItem(member, visibility);
    if (kind === 'weekly_update') authorize(member, 'manageProject');
    const isFromClient = member.role === 'client';
    const { roomId, categoryId } = resolveLabelIds(write, projectId, input);
    const post = insertRow(write, 'posts', {
      id,
      projectId,
      authorId: caller.userId,
      text,
      roomId: roomId ?? getFirstLabelId(write, projectId, 'room'),
      categoryId: categoryId ?? getFirstLabelId(write, projectId, 'category'),
      mediaIds,
      teamMediaIds: [],
      mentionedUserIds,
      visibility,
      kind,
      notifiesClients: kind === 'weekly_update' || notifiesClients,
      needsReply: isFromClient,
      isListed: true,
      performedAt: resolvePerformedAt(write, input.performedAt),
    });
    const reply = completePostWrite(write, member, post);
    if (isFromClient) notifyProsOfQuestion(write, { kind: 'post', refType: 'post', item: post });
    return reply;
  });
}

export function updatePost(
  context: Context,
  caller: Caller,
  postId: string,
  input: UpdatePostInput,
): Post {
  const { visibility, notifiesClients, base: _base, performedAt, ...content } = input;
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'posts', postId);
    const hasContent = Object.keys(content).length > 0;
    if (hasContent || !visibility) authorize(member, 'editText', { ownerId: row.authorId });
    if (visibility) authorize(member, 'setVisibility', { ownerId: row.authorId });
    const { roomId, categoryId } = resolveLabelIds(write, row.projectId, content);
    assertAudienceNotWidened(row, input);
    const isAudienceLocked = resolveAudienceLock(member, row, input);
    assertRevealedContentSeen(write, row, [row.text], input);
    const edits = {
      ...content,
      roomId: roomId ?? undefined,
      categoryId: categoryId ?? undefined,
      mediaIds: mergeMediaIds(row, input, member.role),
    };
    const editedAt = hasEdits(row, edits) ? resolvePerformedAt(write, performedAt) : undefined;
    const isShared = row.visibility === 'team' && visibility === 'everyone';
    const post = updatePostRow(write, row, {
      ...edits,
      visibility,
      notifiesClients,
      isAudienceLocked,
      editedAt,
      sharedAt: isShared ? getArrivalTime(write, 'posts', row.projectId) : undefined,
    });
    return completePostWrite(write, member, post, row);
  });
}

export function deletePost(context: Context, caller: Caller, postId: string): void {
  runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'posts', postId);
    authorize(member, 'manageItem', { ownerId: row.authorId });
    updatePostRow(write, row, { isListed: false, deletedAt: write.now });
  });
}
