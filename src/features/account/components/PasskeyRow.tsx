import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { Schemas } from '../../../shared/api/types';
import { formatDay } from '../../../shared/format/dates';
import { IconButton, IconTile, ListRow } from '../../../shared/ui';

interface PasskeyRowProps {
  passkey: Schemas['Passkey'];
  onRemove: (passkeyId: string) => void;
}

export function PasskeyRow({ passkey, onRemove }: PasskeyRowProps) {
  const { id, providerName, createdAt, lastUsedAt } = passkey;
  const createdDay = formatDay(new Date(createdAt));
  const usage = lastUsedAt ? `Last used ${formatDay(new Date(lastUsedAt))}` : 'Not used yet';
  return (
    <ListRow
      leading={<IconTile icon={KeyRound} tone="info" />}
      title={providerName ?? 'Passkey'}
      subtitle={`Added ${createdDay}\n${usage}`}
      trailing={
        <IconButton
          icon={Trash}
          label={`Remove the passkey added ${createdDay}`}
          color="mutedText"
          size={20}
          onPress={() => onRemove(id)}
          className="-mr-2"
        />
      }
    />
  );
}
