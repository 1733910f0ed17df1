import { ActivityIndicator, View } from 'react-native';
import { NetworkError } from '../../../shared/api/errors';
import { Button, Text, useColors } from '../../../shared/ui';

/** The end of an Inbox that has more items on the server. */
export function OlderItemsFooter({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const colors = useColors();
  return (
    <View className="items-center pt-5">
      {error ? (
        <>
          <Text variant="secondary" color="mutedText" className="text-center">
            {error instanceof NetworkError
              ? 'Older updates need a connection.'
              : "Couldn't load older updates."}
          </Text>
          <Button label="Try again" variant="link" size="compact" onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading older updates" color={colors.mutedText} />
      )}
    </View>
  );
}
