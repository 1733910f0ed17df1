import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getUserMessage, NetworkError } from '../../../shared/api/errors';
import { Button, EmptyState, Text, useColors } from '../../../shared/ui';
import type { UnavailableStatus } from '../domain/invites';

const NEW_INVITE_ADVICE = 'Ask the project owner for a new invite';

const unavailableTexts: Record<UnavailableStatus, { title: string; message: string }> = {
  expired: { title: 'This invite has expired', message: NEW_INVITE_ADVICE },
  revoked: { title: 'This invite was withdrawn', message: NEW_INVITE_ADVICE },
  accepted: { title: 'This invite was already used', message: NEW_INVITE_ADVICE },
  replaced: {
    title: 'This link was replaced',
    message: `Use the link in your newest invite e-mail. Can't find it? ${NEW_INVITE_ADVICE}.`,
  },
  unknown: {
    title: "We can't find this invite",
    message: `Check that you have the whole link. Still no luck? ${NEW_INVITE_ADVICE}.`,
  },
};

export function UnavailableInvite({
  status,
  children,
}: {
  status: UnavailableStatus;
  children: ReactNode;
}) {
  return (
    <EmptyState
      illustration={status === 'unknown' ? 'search' : 'locked'}
      {...unavailableTexts[status]}
    >
      {children}
    </EmptyState>
  );
}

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
