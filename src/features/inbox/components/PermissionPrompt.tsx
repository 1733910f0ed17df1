import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, IconTile, Text, withErrorToast } from '../../../shared/ui';
import { useInboxClient } from '../hooks/useInbox';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Explains the permission before the system asks for it, which the system does only once. */
export function PermissionPrompt() {
  const { localState } = useInboxClient();
  const isDismissed = useStore(localState.store, state => state.isPermissionPromptDismissed);
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined' || isDismissed) return null;
  const dismiss = withErrorToast(() =>
    localState.update(() => ({ isPermissionPromptDismissed: true })),
  );
  return (
    <Card className="mt-2 flex-row items-start gap-3 p-3.5">
      <IconTile icon={BellRing} tone="primary" />
      <View className="flex-1">
        <Text weight="semibold">Don't miss a due date</Text>
        <Text variant="secondary" color="mutedText" className="mt-0.5">
          Get an alert when a task is due or someone needs your answer.
        </Text>
        <View className="mt-3 flex-row flex-wrap gap-2">
          <Button
            label="Turn on"
            accessibilityLabel="Turn on notifications"
            size="compact"
            onPress={requestPermission}
          />
          <Button label="Not now" variant="quiet" size="compact" onPress={dismiss} />
        </View>
      </View>
    </Card>
  );
}
