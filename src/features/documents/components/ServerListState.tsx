import { NetworkError } from '../../../shared/api/errors';
import { Button, EmptyState, LoadingState } from '../../../shared/ui';

interface ServerListStateProps {
  error: unknown;
  offlineMessage: string;
  onRetry: () => void;
}

/** The loading, offline or error state of a list that the phone never stores. */
export function ServerListState({ error, offlineMessage, onRetry }: ServerListStateProps) {
  if (!(error instanceof NetworkError)) {
    return <LoadingState shape="rows" error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState illustration="offline" title="This needs a connection" message={offlineMessage}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
