import type { CommentRow } from '../../database/tables/comments.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { NotificationRow } from '../../database/tables/notifications.js';
import type { PostRow } from '../../database/tables/posts.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { ellipsizeText } from '../../text.js';
import { formatDuePhrase, formatStartPhrase, type DueContext } from './dueWording.js';
import { listGroupParts } from './groupWording.js';
import { emphasize, type Segment } from './segments.js';
import type { TaskEntry } from './taskEntries.js';

const EXCERPT_LENGTH = 100;

/** The row that a notification opens. */
export type Item =
  | { type: 'post'; row: PostRow }
  | { type: 'task'; row: TaskRow }
  | { type: 'media'; row: MediaRow }
  | { type: 'project'; row: Pick<PostRow, 'projectId' | 'isListed' | 'visibility'> };

/** The records that a notification is about, in their current state. */
export interface Subject extends DueContext {
  item: Item;
  comment: CommentRow | undefined;
  actorName: string | null;
  /** The readable tasks of a grouped kind. */
  entries: TaskEntry[];
  /** Whether an assignment or reminder has stopped applying. */
  isObsolete: boolean;
}

function createExcerpt(text: string): string {
  return ellipsizeText(text.replace(/\s+/g, ' ').trim(), EXCERPT_LENGTH);
}

function formatQuote(text: string | null | undefined): string {
  return text ? `: “${createExcerpt(text)}”` : '';
}

function getItemName({ type, row }: Item, recipientId: string): Segment | string {
  if (type === 'task') return emphasize(row.title);
  if (type === 'media') return emphasize(row.fileName);
  if (type === 'project') return 'the project';
  return row.authorId === recipientId ? 'your post' : 'a post';
}

function listParts(row: NotificationRow, subject: Subject) {
  const { item, comment, actorName, isObsolete } = subject;
  const actor = emphasize(actorName ?? 'Someone');
  const itemName = getItemName(item, row.userId);
  if (subject.entries.length > 0)
    return [actor, ...listGroupParts(subject.entries), formatQuote(row.note)];
  switch (row.kind) {
    case 'mention': {
      const postText = item.type === 'post' ? item.row.text : undefined;
      return [actor, ` mentioned you${formatQuote(comment?.text ?? postText)}`];
    }
    case 'post': {
      const post = item.type === 'post' ? item.row : undefined;
      if (post?.kind === 'weekly_update')
        return [actor, ' posted the ', emphasize('weekly update')];
      return [actor, ` posted${formatQuote(post?.text)}`];
    }
    case 'update_due':
      return ['Your ', emphasize('weekly update'), ' is drafted and ready to review'];
    case 'comment':
      return [actor, ' commented on ', itemName, formatQuote(comment?.text)];
    case 'assigned':
      return [actor, ' assigned you ', itemName];
    case 'rescheduled':
      return [actor, ' moved ', itemName];
    case 'overwritten':
      return [actor, ' replaced your wording of ', itemName, ' without seeing it'];
    case 'starts_soon':
      return [itemName, item.type === 'task' ? ` ${formatStartPhrase(item.row, subject)}` : ''];
    case 'due_soon':
      return [itemName, item.type === 'task' ? ` ${formatDuePhrase(item.row, subject)}` : ''];
    case 'overdue':
      return [itemName, isObsolete ? ' was overdue' : ' is overdue'];
    case 'decision': {
      const task = item.type === 'task' ? item.row : undefined;
      const decision = task?.decisions.findLast(({ receivedAt }) => receivedAt <= row.createdAt);
      if (decision && !decision.optionId) {
        const verb = decision.isInPerson ? `recorded as ${decision.answer}` : decision.answer;
        return [actor, ` ${verb} the change order `, itemName, formatQuote(decision.note)];
      }
      const option = emphasize(decision?.name ?? 'an option');
      return [actor, ' approved ', option, ' for ', decision?.title ?? ''];
    }
    case 'reopened':
      return [actor, ' reopened ', itemName];
    case 'confirmed':
      return [actor, ' confirmed the dates of ', itemName];
    case 'declined':
      return [actor, ' can’t make it for ', itemName, formatQuote(row.note)];
    case 'completed':
      return [actor, ' completed ', itemName];
    case 'sent_back':
      return [actor, ' sent back ', itemName, formatQuote(row.note)];
    case 'document_version':
      return [actor, ' added a new version of ', itemName, formatQuote(row.note)];
  }
}

/** Returns the wording that the Inbox, the system notification and the e-mail share. */
export function formatNotification(row: NotificationRow, subject: Subject): Segment[] {
  return listParts(row, subject)
    .filter(part => part !== '')
    .map(part => (typeof part === 'string' ? { text: part, isEmphasized: false } : part));
}
