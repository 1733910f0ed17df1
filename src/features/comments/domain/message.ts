import type { Comment, Member, Visibility } from '../../../shared/api/types';
import type { DraftAttachment } from '../../attachments';
import { listReaders } from '../../projects';
import { resolveMentions } from './mentions';

/** The fields that posts and comments share. */
export type MessageContent = Pick<Comment, 'text' | 'mediaIds' | 'mentionedUserIds'>;

/** A post or comment in an editor. */
export interface MessageDraft {
  text: string;
  attachments: DraftAttachment[];
  /** The members chosen in the mention picker, whether or not the text still names them. */
  pickedUserIds: string[];
}

export const EMPTY_MESSAGE: MessageDraft = { text: '', attachments: [], pickedUserIds: [] };

export function hasContent({ text, attachments }: Pick<MessageDraft, 'text' | 'attachments'>) {
  return text.trim() !== '' || attachments.length > 0;
}

export function createMessageDraft(content: MessageContent): MessageDraft {
  return {
    text: content.text,
    attachments: content.mediaIds.map(mediaId => ({ mediaId })),
    pickedUserIds: content.mentionedUserIds,
  };
}

export function createMessageContent(
  { text, attachments, pickedUserIds }: MessageDraft,
  members: Member[],
  visibility: Visibility,
): MessageContent {
  return {
    text: text.trim(),
    mediaIds: attachments.map(attachment => attachment.mediaId),
    mentionedUserIds: resolveMentions(text, listReaders(members, visibility), pickedUserIds),
  };
}

/** Returns the fields of a PATCH. Mentions change only with the text. */
export function diffMessageContent(
  saved: MessageContent,
  { text, mediaIds, mentionedUserIds }: MessageContent,
): Partial<MessageContent> {
  return {
    ...(text !== saved.text && { text, mentionedUserIds }),
    ...(mediaIds.join() !== saved.mediaIds.join() && { mediaIds }),
  };
}
