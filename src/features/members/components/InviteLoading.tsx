import { ActivityIndicator, View } from 'react-native';
import { getUserMessage, NetworkError } from '../../../shared/api/errors';
import { Button, EmptyState, Text, useColors } from '../../../shared/ui';

interface InviteLoadingProps {
  error: unknown;
  onRetry: () => void;
  onDismiss: () => void;
}

/** What an invite screen shows until the server has answered. */
export function InviteLoading({ error, onRetry, onDismiss }: InviteLoadingProps) {
  const colors = useColors();
  if (error) {
    return (
      <EmptyState
        illustration={error instanceof NetworkError ? 'offline' : 'error'}
        title="Couldn't open your invite"
        message={getUserMessage(error)}
      >
        <Button label="Try again" onPress={onRetry} />
        <Button label="Not now" variant="quiet" onPress={onDismiss} />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-4 pb-24">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.link} />
      <Text color="mutedText">Opening your invite…</Text>
    </View>
  );
}
