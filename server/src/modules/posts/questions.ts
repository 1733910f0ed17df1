import { and, asc, eq, sql } from 'drizzle-orm';
import { MINUTE_MS, type Context } from '../../context.js';
import { comments, type CommentRow } from '../../database/tables/comments.js';
import { posts } from '../../database/tables/posts.js';
import { runWrite, type Write } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { ellipsizeText } from '../../text.js';
import { requireActiveMember } from '../members/access.js';
import { listMemberIds, listPeople } from '../members/directory.js';
import { notifyUsers, type Notice } from '../notifications/notify.js';
import { updateRow } from '../sync/rows.js';
import type { DismissalInput, Question } from './schemas.js';
import { assertThreadReadable } from './threads.js';

const EXCERPT_LENGTH = 200;
/** Bounds a project's summary. Later messages appear as earlier ones are answered. */
const MAX_MESSAGE_COUNT = 100;
/** How far the clock of an answering phone can be behind the server's. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

function matchQuestions(table: typeof posts | typeof comments, projectId: string) {
  return and(eq(table.projectId, projectId), eq(table.needsReply, true));
}

/** Lists the threads in which a client waits for a reply, each with its latest message. */
export function listQuestions(context: Context, projectId: string): Question[] {
  const selectMessages = (table: typeof posts | typeof comments) =>
    context.database
      .select({
        threadType: 'parentType' in table ? table.parentType : sql<'post'>`'post'`,
        threadId: 'parentId' in table ? table.parentId : table.id,
        messageId: table.id,
        authorId: table.authorId,
        text: table.text,
        createdAt: table.createdAt,
      })
      .from(table)
      .where(and(matchQuestions(table, projectId), eq(table.isListed, true)))
      .orderBy(asc(table.sequence))
      .limit(MAX_MESSAGE_COUNT)
      .all();
  const messages = [...selectMessages(posts), ...selectMessages(comments)];
  if (messages.length === 0) return [];
  const people = listPeople(context, projectId);
  const latestMessages = new Map(messages.map(message => [message.threadId, message]));
  return [...latestMessages.values()].flatMap(({ authorId, text, ...message }) => {
    const author = people.find(person => person.userId === authorId);
    if (!author) return [];
    const { userId, name, avatarUrl } = author;
    const excerpt = ellipsizeText(text.replace(/\s+/g, ' '), EXCERPT_LENGTH);
    return { ...message, author: { userId, name, avatarUrl }, excerpt };
  });
}

/** Notifies the Pros of a client's post or comment. */
export function notifyProsOfQuestion(write: Write, notice: Notice): void {
  const proIds = listMemberIds(write, notice.item.projectId, 'pro');
  notifyUsers(write, proIds, { ...notice, isEmailed: true });
}

/** Clears `needsReply` on the messages of a thread that had arrived by `createdUntil`. */
function closeQuestions(write: Write, projectId: string, threadId: string, createdUntil: string) {
  // In SQL, this condition makes SQLite scan the project's comments by creation time.
  const hasArrived = (message: { createdAt: string }) => message.createdAt <= createdUntil;
  const post = write.database
    .select()
    .from(posts)
    .where(and(matchQuestions(posts, projectId), eq(posts.id, threadId)))
    .get();
  if (post && hasArrived(post)) updateRow(write, 'posts', post, { needsReply: false });
  const thread = write.database
    .select()
    .from(comments)
    .where(and(matchQuestions(comments, projectId), eq(comments.parentId, threadId)))
    .all();
  for (const comment of thread.filter(hasArrived))
    updateRow(write, 'comments', comment, { needsReply: false });
}

/** Applies a comment of the team. One that was written offline does not answer a later question. */
export function answerQuestions(
  write: Write,
  answer: Pick<CommentRow, 'projectId' | 'parentId' | 'performedAt'>,
): void {
  const createdUntil = new Date(Date.parse(answer.performedAt) + CLOCK_TOLERANCE_MS).toISOString();
  closeQuestions(write, answer.projectId, answer.parentId, createdUntil);
}

export function dismissQuestions(
  context: Context,
  caller: Caller,
  projectId: string,
  { threadId, createdUntil }: DismissalInput,
): void {
  runWrite(context, caller, write => {
    const member = requireActiveMember(write, projectId, caller.userId);
    assertThreadReadable(write, member, threadId);
    authorize(member, 'manageProject');
    closeQuestions(write, projectId, threadId, new Date(createdUntil).toISOString());
  });
}
