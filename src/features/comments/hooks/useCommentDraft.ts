import { useDraft } from '../../../shared/sync/useDraft';
import type { MessageDraft } from '../domain/message';

export interface CommentDraft extends MessageDraft {
  /** True when some of it was written while the thread was team-only. */
  isWrittenForTeam?: boolean;
  /** The files of the edited comment when the edit began. */
  baseMediaIds?: string[];
}

/** `id` is the post or task of a new comment, or the comment that is being edited. */
export function useCommentDraft(projectId: string, id: string) {
  return useDraft<CommentDraft>(projectId, `comment/${id}`);
}
