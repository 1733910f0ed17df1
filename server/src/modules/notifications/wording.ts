import { ellipsizeText } from '../../text.js';
import type { CommentRow } from '../comments/tables.js';
import type { MediaRow } from '../media/tables.js';
import type { PostRow } from '../posts/tables.js';
import type { TaskRow } from '../tasks/tables.js';
import type { Notification } from './schemas.js';
import type { NotificationRow } from './tables.js';

const EXCERPT_LENGTH = 100;

type Segment = Notification['segments'][number];

/** The records that a notification is about, in their current state. */
export interface Subject {
  item: PostRow | TaskRow | MediaRow;
  comment: CommentRow | undefined;
  actorName: string | null;
}

function emphasize(text: string): Segment {
  return { text, isEmphasized: true };
}

function createExcerpt(text: string): string {
  return ellipsizeText(text.replace(/\s+/g, ' ').trim(), EXCERPT_LENGTH);
}

function formatQuote(text: string | undefined): string {
  return text ? `: “${createExcerpt(text)}”` : '';
}

function getItemName(item: Subject['item'], recipientId: string): Segment | string {
  if ('title' in item) return emphasize(item.title);
  if ('fileName' in item) return emphasize(item.fileName);
  return item.authorId === recipientId ? 'your post' : 'a post';
}

function listParts(row: NotificationRow, { item, comment, actorName }: Subject) {
  const actor = emphasize(actorName ?? 'Someone');
  const itemName = getItemName(item, row.userId);
  switch (row.kind) {
    case 'mention': {
      const postText = 'text' in item ? item.text : undefined;
      return [actor, ` mentioned you${formatQuote(comment?.text ?? postText)}`];
    }
    case 'comment':
      return [actor, ' commented on ', itemName, formatQuote(comment?.text)];
    case 'assigned':
      return [actor, ' assigned you ', itemName];
    case 'due_soon':
      return [itemName, ` is due ${row.dueText ?? 'soon'}`];
    case 'overdue':
      return [itemName, ' is overdue'];
    case 'decision': {
      const decisions = 'decisions' in item ? item.decisions : [];
      const decision = decisions.findLast(({ decidedAt }) => decidedAt <= row.createdAt);
      const option = emphasize(decision?.name ?? 'an option');
      return [actor, ' approved ', option, ' for ', 'title' in item ? item.title : ''];
    }
    case 'completed':
      return [actor, ' completed ', itemName];
    case 'document_version':
      return [actor, ' added a new version of ', itemName];
  }
}

/** Returns the wording that the Inbox, the system notification and the e-mail share. */
export function describeNotification(row: NotificationRow, subject: Subject): Segment[] {
  return listParts(row, subject)
    .filter(part => part !== '')
    .map(part => (typeof part === 'string' ? { text: part, isEmphasized: false } : part));
}
