import { memo, type ReactNode } from 'react';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { getUserMessage, NetworkError } from '../api/errors';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** In a lower window, measured at the user's text size, the drawing would push the buttons out. */
const MIN_ILLUSTRATED_HEIGHT = 600;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Lets the user pull to refresh the empty list. */
  refreshProps?: { refreshing: boolean; onRefresh: () => void };
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export const EmptyState = memo(function EmptyState({
  illustration,
  title,
  message,
  refreshProps,
  children,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_ILLUSTRATED_HEIGHT;
  return (
    <ScrollView
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      contentContainerClassName="grow items-center justify-center px-8 pb-24 pt-6"
    >
      <Illustration name={illustration} width={isCompact ? 100 : undefined} />
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="mutedText" className="mt-2 max-w-xs text-center">
        {message}
      </Text>
      {children && <View className="mt-6 w-full max-w-xs gap-1">{children}</View>}
    </ScrollView>
  );
});

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'Not on this phone yet' : "Couldn't load this"}
      message={
        isOffline
          ? 'Open it once with a signal, and it will be here without one.'
          : getUserMessage(error)
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadingStateProps {
  shape: 'cards' | 'rows';
  error: unknown;
  onRetry: () => void;
}

/** What a screen shows while it has no data: a skeleton, or the error of the failed attempt. */
export function LoadingState({ shape, error, onRetry }: LoadingStateProps) {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton shape={shape} />;
}
