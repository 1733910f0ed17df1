import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { ActivityIndicator, View } from 'react-native';
import { getUserMessage } from '../../../shared/api/errors';
import { CardGroup, IconTile, ListRow, SectionLabel, Text, useColors } from '../../../shared/ui';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import type { NotificationKind } from '../domain/types';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useNotificationPreferences } from '../hooks/useNotificationPreferences';
import { kindStyles } from './kindStyles';
import { QuietHoursCard } from './QuietHoursCard';

const kinds = Object.keys(kindStyles) as NotificationKind[];

function PermissionCard() {
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  return (
    <View className="mb-3">
      <CardGroup>
        {permission === 'denied' ? (
          <ListRow
            title="Notifications are off"
            subtitle="Open Settings to allow them."
            leading={<IconTile icon={BellOff} tone="warning" />}
            onPress={openSettings}
          />
        ) : (
          <ListRow
            title="Turn on notifications"
            subtitle="Get an alert when a task is due or someone needs your answer."
            leading={<IconTile icon={BellRing} tone="info" />}
            onPress={requestPermission}
          />
        )}
      </CardGroup>
    </View>
  );
}

function PreferenceCard() {
  const colors = useColors();
  const { isLoaded, error, reload, isKindEnabled, setKindEnabled } = useNotificationPreferences();
  if (isLoaded) {
    return (
      <CardGroup>
        {kinds.map(kind => (
          <SwitchRow
            key={kind}
            icon={kindStyles[kind].icon}
            title={kindStyles[kind].label}
            isOn={isKindEnabled(kind)}
            onChange={isOn => setKindEnabled(kind, isOn)}
          />
        ))}
      </CardGroup>
    );
  }
  return (
    <CardGroup>
      {error ? (
        <ListRow title="Load your choices" subtitle={getUserMessage(error)} onPress={reload} />
      ) : (
        <ListRow
          title="Loading your choices"
          leading={<ActivityIndicator aria-hidden color={colors.mutedText} />}
        />
      )}
    </CardGroup>
  );
}

/** The section of Account with the system permission and a toggle for each kind. */
export function NotificationSettings() {
  return (
    <View>
      <SectionLabel label="Notifications" />
      <PermissionCard />
      <PreferenceCard />
      <QuietHoursCard />
      <Text variant="secondary" color="mutedText" className="mt-2 px-0.5">
        These control phone alerts and e-mail. Your Inbox always gets everything.
      </Text>
    </View>
  );
}
