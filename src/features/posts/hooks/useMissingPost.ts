import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';

export function useMissingPost(projectId: string, postId: string) {
  const navigation = useAppNavigation();
  const { error } = useCollection(projectId, 'posts');
  const isAbsenceConfirmed = useIsAbsenceConfirmed(projectId, 'posts', [postId]);
  return {
    isDeleted: isAbsenceConfirmed && !error,
    error,
    retry: usePullToRefresh().onRefresh,
    goBack: () => navigation.goBack(),
  };
}
