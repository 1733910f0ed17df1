import MailOpen from 'lucide-react-native/icons/mail-open';
import { View } from 'react-native';
import { Button, Card, IconTile, ListRow } from '../../../shared/ui';
import { roleTexts } from '../domain/roles';
import { useReceivedInvites } from '../hooks/useReceivedInvites';

/** Shows one received invite at a time, so that several do not push the projects off the screen. */
export function ReceivedInviteCard() {
  const [entry] = useReceivedInvites();
  if (!entry) return null;
  const { inviterName, projectName, role } = entry.invite;
  return (
    <Card className="mx-4 mb-3">
      <ListRow
        leading={<IconTile icon={MailOpen} tone="info" />}
        title={`${inviterName} invited you to ${projectName}`}
        subtitle={`Join as ${roleTexts[role].phrase}`}
      />
      <View className="flex-row flex-wrap gap-2 px-4 pb-3.5 pt-1">
        <Button
          label="Join"
          size="compact"
          className="grow"
          isBusy={entry.isJoining}
          onPress={entry.join}
        />
        <Button
          label="Not now"
          variant="secondary"
          size="compact"
          className="grow"
          onPress={entry.dismiss}
        />
      </View>
    </Card>
  );
}
