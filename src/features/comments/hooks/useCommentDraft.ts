import { useDraft } from '../../../shared/sync/useDraft';
import type { MessageDraft } from '../domain/message';

/** `id` is the post or task of a new comment, or the comment that is being edited. */
export function useCommentDraft(projectId: string, id: string) {
  return useDraft<MessageDraft>(projectId, `comment/${id}`);
}
