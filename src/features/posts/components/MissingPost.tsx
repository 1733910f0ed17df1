import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';
import { DeletedState, Header, LoadingState, Screen } from '../../../shared/ui';

/** The screen of a post that is not on the phone: still loading, unreachable or deleted. */
export function MissingPost({ projectId, postId }: { projectId: string; postId: string }) {
  const navigation = useAppNavigation();
  const { error } = useCollection(projectId, 'posts');
  const isAbsenceConfirmed = useIsAbsenceConfirmed(projectId, 'posts', [postId]);
  const { onRefresh } = usePullToRefresh();
  return (
    <Screen>
      <Header title="Post" />
      {isAbsenceConfirmed && !error ? (
        <DeletedState onBack={() => navigation.goBack()} />
      ) : (
        <LoadingState shape="cards" error={error} onRetry={onRefresh} />
      )}
    </Screen>
  );
}
