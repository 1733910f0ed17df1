import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import type { Member, Visibility } from '../../../shared/api/types';
import { ActionSheet, Button, Card, Icon, ListRow, Text } from '../../../shared/ui';
import { formatAudience } from '../domain/audience';

interface AudienceRowProps {
  value: Visibility;
  clients: Pick<Member, 'name'>[];
  /** Omit it when the user cannot change the audience. */
  onChange?: (visibility: Visibility) => void;
  /** True when the user is a client, who is not told about team-only items. */
  isClient?: boolean;
  /** Omits the card, for a footer above the keyboard. */
  isCompact?: boolean;
}

/** States who will see an item, naming the clients. */
export function AudienceRow(props: AudienceRowProps) {
  const { value, clients, onChange, isClient = false, isCompact = false } = props;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const createAction = (visibility: Visibility, label: string) => ({
    label,
    detail: formatAudience(visibility, clients),
    icon: visibility === 'team' ? Lock : Users,
    trailing: visibility === value && <Icon icon={Check} color="link" />,
    onPress: () => onChange?.(visibility),
  });
  const isTeamOnly = value === 'team';
  const icon = isTeamOnly ? Lock : Users;
  const title = isTeamOnly ? 'Team only' : 'Everyone can see this';
  const subtitle = isClient ? 'Everyone in this project' : formatAudience(value, clients);
  const changeButton = onChange && (
    <Button
      label="Change"
      accessibilityLabel="Change audience"
      variant="link"
      size="compact"
      className="-mr-2"
      onPress={() => setIsSheetVisible(true)}
    />
  );
  return (
    <>
      {isCompact ? (
        <View className="-my-1 min-h-11 flex-row items-center gap-2.5">
          <Icon icon={icon} color={isTeamOnly ? 'warning' : 'mutedText'} size={18} />
          <View className="flex-1">
            <Text
              variant="secondary"
              weight="semibold"
              color={isTeamOnly ? 'warning' : undefined}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            <Text
              variant="secondary"
              color="mutedText"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          </View>
          {changeButton}
        </View>
      ) : (
        <Card className="mt-5">
          <ListRow icon={icon} title={title} subtitle={subtitle} trailing={changeButton} />
        </Card>
      )}
      <ActionSheet
        title="Who can see this?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[createAction('everyone', 'Everyone'), createAction('team', 'Team only')]}
      />
    </>
  );
}
