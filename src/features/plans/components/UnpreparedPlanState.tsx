import { ActivityIndicator } from 'react-native';
import type { SheetSet } from '../../../shared/api/types';
import { sheetFailureMessages } from '../../../shared/sheets/sheetNames';
import { useIsOffline } from '../../../shared/sync/hooks';
import { Button, EmptyState, useColors } from '../../../shared/ui';

interface UnpreparedPlanStateProps {
  failure: SheetSet['failure'];
  onOpenOriginal: () => void;
  /** Undefined when the user cannot change the file. */
  onRetry: (() => void) | undefined;
}

/** What a plan shows while the server draws its sheets, or when it could not. */
export function UnpreparedPlanState({
  failure,
  onOpenOriginal,
  onRetry,
}: UnpreparedPlanStateProps) {
  const isOffline = useIsOffline();
  const colors = useColors();
  if (failure) {
    return (
      <EmptyState
        illustration={failure === 'locked' ? 'locked' : 'error'}
        title="No sheets"
        message={sheetFailureMessages[failure]}
      >
        <Button label="Open the file" onPress={onOpenOriginal} />
        {failure === 'too_complex' && onRetry && (
          <Button label="Try again" variant="link" onPress={onRetry} />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'documents'}
      title="Preparing the sheets"
      message={
        isOffline
          ? 'They appear here once you have a signal.'
          : 'This takes about a second for each sheet. You can leave this screen.'
      }
    >
      {!isOffline && (
        <ActivityIndicator
          aria-label="Preparing"
          color={colors.link}
          style={{ marginBottom: 16 }}
        />
      )}
      <Button label="Open the PDF" variant="secondary" onPress={onOpenOriginal} />
    </EmptyState>
  );
}
