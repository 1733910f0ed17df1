import { Button, DeletedState, Footer, Header, LoadingState, Screen } from '../../../shared/ui';
import { useMissingPost } from '../hooks/useMissingPost';

/** The screen of a post that is not on the phone: still loading, unreachable or deleted. */
export function MissingPost({ projectId, postId }: { projectId: string; postId: string }) {
  const { isDeleted, error, hasUnsentComment, retry, goBack, convertCommentToPost } =
    useMissingPost(projectId, postId);
  return (
    <Screen>
      <Header title="Post" />
      {isDeleted ? (
        <DeletedState onBack={goBack} />
      ) : (
        <LoadingState shape="cards" error={error} onRetry={retry} />
      )}
      {isDeleted && hasUnsentComment && (
        <Footer>
          <Button label="Turn my comment into a post" onPress={convertCommentToPost} />
        </Footer>
      )}
    </Screen>
  );
}
