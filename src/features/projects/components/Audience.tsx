import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { Member, Visibility } from '../../../shared/api/types';
import { formatList } from '../../../shared/format/text';
import {
  ActionSheet,
  Button,
  Card,
  Icon,
  ListRow,
  Pill,
  requestConfirmation,
} from '../../../shared/ui';

export function describeAudience(visibility: Visibility, clients: Pick<Member, 'name'>[]): string {
  const names = formatList(clients.map(client => client.name));
  if (visibility === 'team')
    return names ? `Hidden from ${names}` : 'Hidden from any client you invite';
  if (!names) return 'Including any client you invite';
  return `Including your ${clients.length === 1 ? 'client' : 'clients'}, ${names}`;
}

/** Asks before a saved team-only item becomes visible to clients. */
export function confirmSharingWithClients(clients: Pick<Member, 'name'>[]): Promise<boolean> {
  const names = formatList(clients.map(client => client.name)) || 'Any client you invite';
  return requestConfirmation({
    title: 'Show this to everyone?',
    message: `${names} will see it, along with its comments and attachments.`,
    confirmLabel: 'Show to everyone',
  });
}

interface AudienceRowProps {
  value: Visibility;
  clients: Pick<Member, 'name'>[];
  /** Omit it when the user cannot change the audience. */
  onChange?: (visibility: Visibility) => void;
  /** True when the user is a client, who is not told about team-only items. */
  isClient?: boolean;
}

/** States who will see an item, naming the clients. */
export function AudienceRow({ value, clients, onChange, isClient = false }: AudienceRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const createAction = (visibility: Visibility, label: string) => ({
    label,
    detail: describeAudience(visibility, clients),
    icon: visibility === 'team' ? Lock : Users,
    trailing: visibility === value && <Icon icon={Check} color="link" />,
    onPress: () => onChange?.(visibility),
  });
  return (
    <Card className="mt-5">
      <ListRow
        icon={value === 'team' ? Lock : Users}
        title={value === 'team' ? 'Team only' : 'Everyone can see this'}
        subtitle={isClient ? 'Everyone in this project' : describeAudience(value, clients)}
        trailing={
          onChange && (
            <Button
              label="Change"
              accessibilityLabel="Change audience"
              variant="link"
              size="compact"
              className="-mr-2"
              onPress={() => setIsSheetVisible(true)}
            />
          )
        }
      />
      <ActionSheet
        title="Who can see this?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[createAction('everyone', 'Everyone'), createAction('team', 'Team only')]}
      />
    </Card>
  );
}

export function TeamOnlyBadge({ visibility }: { visibility: Visibility }) {
  return visibility === 'team' ? <Pill label="Team only" icon={Lock} tone="warning" /> : null;
}
