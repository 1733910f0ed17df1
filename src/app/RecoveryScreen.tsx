import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen } from '../shared/ui';

/** Replaces the app after a render error. The outbox and the drafts are in storage, so they remain. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Your drafts and unsent changes are safe on this phone."
      >
        <Button label="Reopen Kingpost" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
