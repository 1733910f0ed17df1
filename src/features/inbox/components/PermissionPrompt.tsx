import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, IconTile, Text, withErrorToast } from '../../../shared/ui';
import { Collapsible } from '../../../shared/ui/Collapsible';
import { useInboxClient } from '../hooks/useInbox';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

function PromptCard({ onAccept, onDismiss }: { onAccept: () => void; onDismiss: () => void }) {
  return (
    <View className="pt-2">
      <Card className="flex-row items-start gap-3 p-3.5">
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
              onPress={onAccept}
            />
            <Button label="Not now" variant="quiet" size="compact" onPress={onDismiss} />
          </View>
        </View>
      </Card>
    </View>
  );
}

/** Explains the permission before the system asks for it, which the system does only once. */
export function PermissionPrompt() {
  const { localState } = useInboxClient();
  const isDismissed = useStore(localState.store, state => state.isPermissionPromptDismissed);
  const { permission, requestPermission } = useNotificationPermission();
  const dismiss = withErrorToast(() =>
    localState.update(() => ({ isPermissionPromptDismissed: true })),
  );
  const isShown = permission === 'undetermined' && !isDismissed;
  return (
    <Collapsible>
      {isShown ? <PromptCard onAccept={requestPermission} onDismiss={dismiss} /> : null}
    </Collapsible>
  );
}
