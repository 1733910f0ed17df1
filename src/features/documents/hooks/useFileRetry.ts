import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { withErrorToast } from '../../../shared/ui';
import { isReviewRequired } from '../domain/fileStatus';

/** Returns a function that sends a failed change again, or opens it for review if it needs that. */
export function useFileRetry() {
  const navigation = useAppNavigation();
  const sync = useSync();
  return withErrorToast(async (operationId: string) => {
    const operation = sync.outbox.store.getState().operations.find(({ id }) => id === operationId);
    if (operation && isReviewRequired(operation)) navigation.navigate('UnsentChanges');
    else await sync.retryOperation(operationId);
  });
}
