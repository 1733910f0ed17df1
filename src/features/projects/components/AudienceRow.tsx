import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { Member, Visibility } from '../../../shared/api/types';
import { ActionSheet, Button, Card, Icon, ListRow } from '../../../shared/ui';
import { formatAudience } from '../domain/audience';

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
    detail: formatAudience(visibility, clients),
    icon: visibility === 'team' ? Lock : Users,
    trailing: visibility === value && <Icon icon={Check} color="link" />,
    onPress: () => onChange?.(visibility),
  });
  return (
    <Card className="mt-5">
      <ListRow
        icon={value === 'team' ? Lock : Users}
        title={value === 'team' ? 'Team only' : 'Everyone can see this'}
        subtitle={isClient ? 'Everyone in this project' : formatAudience(value, clients)}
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
