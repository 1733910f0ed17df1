import { getUserMessage, NetworkError } from '../../../shared/api/errors';
import { Button, EmptyState, LoadingState } from '../../../shared/ui';

/** The loading and error states of a screen whose data is never stored on the phone. */
export function ConnectionRequiredState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  if (!(error instanceof NetworkError)) {
    return <LoadingState shape="rows" error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState illustration="offline" title="You're offline" message={getUserMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
