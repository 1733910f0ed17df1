import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { withErrorToast } from '../../../shared/ui';
import { useCommentDraft } from '../../comments';
import { usePostDraftWriter } from './usePostDraftWriter';

/** The comment draft of the deleted post or task `parentId`. */
export function useUnsentComment(projectId: string, parentId: string) {
  const navigation = useAppNavigation();
  const { initialValue: unsentComment, clearDraft } = useCommentDraft(projectId, parentId);
  const appendToPostDraft = usePostDraftWriter();

  async function convertCommentToPost() {
    if (!unsentComment) return;
    // The audience of the deleted parent is unknown, so the draft starts with the narrowest one.
    await appendToPostDraft(projectId, { ...unsentComment, visibility: 'team' });
    await clearDraft();
    navigation.replace('Compose', { projectId });
  }

  return {
    hasUnsentComment: unsentComment !== undefined,
    convertCommentToPost: withErrorToast(convertCommentToPost),
  };
}
