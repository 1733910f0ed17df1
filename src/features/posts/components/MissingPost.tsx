import { DeletedState, Header, LoadingState, Screen } from '../../../shared/ui';
import { useMissingPost } from '../hooks/useMissingPost';
import { UnsentCommentFooter } from './UnsentCommentFooter';

/** The screen of a post that is not on the phone: still loading, unreachable or deleted. */
export function MissingPost({ projectId, postId }: { projectId: string; postId: string }) {
  const { isDeleted, error, retry, goBack } = useMissingPost(projectId, postId);
  return (
    <Screen>
      <Header title="Post" />
      {isDeleted ? (
        <DeletedState onBack={goBack} />
      ) : (
        <LoadingState shape="cards" error={error} onRetry={retry} />
      )}
      {isDeleted && <UnsentCommentFooter projectId={projectId} parentId={postId} />}
    </Screen>
  );
}
