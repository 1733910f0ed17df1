import type { ScreenProps } from '../../../shared/navigation/routes';
import { useCurrentUser } from '../../../shared/session/hooks';
import { Button, EmptyState, Header, Screen } from '../../../shared/ui';
import { InviteLoading } from '../components/InviteLoading';
import { UnavailableInvite } from '../components/UnavailableInvite';
import { useJoinProjectScreen } from '../hooks/useJoinProjectScreen';

function JoinStatus({ token }: { token: string }) {
  const user = useCurrentUser();
  const { result, error, retry, switchAccount, dismiss } = useJoinProjectScreen(token);
  if (!result || result.status === 'member')
    return <InviteLoading error={error} onRetry={retry} onDismiss={dismiss} />;
  if (result.status === 'wrongAddress') {
    return (
      <EmptyState
        illustration="mail"
        title="This invite is for another address"
        message={`It was sent to ${result.maskedEmail}, and you're signed in as ${user.email}. Use that address, or ask the project owner to invite this one.`}
      >
        <Button label="Switch account" onPress={switchAccount} />
        <Button label="Not now" variant="quiet" onPress={dismiss} />
      </EmptyState>
    );
  }
  return <UnavailableInvite status={result.status} onClose={dismiss} />;
}

export function JoinProjectScreen({ route }: ScreenProps<'Invite'>) {
  const { token } = route.params;
  return (
    <Screen>
      <Header title="Invite" />
      <JoinStatus key={token} token={token} />
    </Screen>
  );
}
