import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';
import { withErrorToast } from '../../../shared/ui';
import { useCommentDraft } from '../../comments';
import { usePostDraftWriter } from './usePostDraftWriter';

export function useMissingPost(projectId: string, postId: string) {
  const navigation = useAppNavigation();
  const { error } = useCollection(projectId, 'posts');
  const isAbsenceConfirmed = useIsAbsenceConfirmed(projectId, 'posts', [postId]);
  const { initialValue: unsentComment, clearDraft } = useCommentDraft(projectId, postId);
  const appendToPostDraft = usePostDraftWriter();

  async function convertCommentToPost() {
    if (!unsentComment) return;
    // The audience of the deleted post is unknown, so the draft starts with the narrowest one.
    await appendToPostDraft(projectId, { ...unsentComment, visibility: 'team' });
    await clearDraft();
    navigation.replace('Compose', { projectId });
  }

  return {
    isDeleted: isAbsenceConfirmed && !error,
    error,
    hasUnsentComment: unsentComment !== undefined,
    retry: usePullToRefresh().onRefresh,
    goBack: () => navigation.goBack(),
    convertCommentToPost: withErrorToast(convertCommentToPost),
  };
}
