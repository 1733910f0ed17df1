import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  CardGroup,
  EmptyState,
  FieldError,
  Header,
  Screen,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { ConnectionRequiredState } from '../components/ConnectionRequiredState';
import { PasskeyRow } from '../components/PasskeyRow';
import { usePasskeysScreen } from '../hooks/usePasskeysScreen';

const EXPLANATION =
  'A passkey signs you in with your face, fingerprint or screen lock, with nothing to type.';

export function PasskeysScreen() {
  const { items, ...screen } = usePasskeysScreen();
  const header = <Header title="Passkeys" />;
  const addAction = screen.isSupported ? (
    <>
      <FieldError message={screen.additionMessage} />
      <Button
        label="Add a passkey"
        icon={Plus}
        isBusy={screen.isAdding}
        onPress={screen.addPasskey}
      />
    </>
  ) : (
    <Text color="mutedText" className="text-center">
      This phone can't make passkeys.
    </Text>
  );

  if (!items?.length) {
    return (
      <Screen>
        {header}
        {items ? (
          <EmptyState illustration="locked" title="Skip the password" message={EXPLANATION}>
            {addAction}
          </EmptyState>
        ) : (
          <ConnectionRequiredState error={screen.error} onRetry={screen.retry} />
        )}
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} footer={addAction}>
      <Text color="mutedText">{EXPLANATION}</Text>
      <SectionLabel label="Your passkeys" count={items.length} />
      <CardGroup>
        {items.map(passkey => (
          <PasskeyRow key={passkey.id} passkey={passkey} onRemove={screen.removePasskey} />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}
