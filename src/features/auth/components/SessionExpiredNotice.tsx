import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';

export function SessionExpiredNotice() {
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 rounded-input bg-warning-tint px-3.5 py-2.5"
    >
      <Icon icon={Clock} color="warning" size={18} />
      <Text variant="secondary" weight="medium" color="warning" className="flex-1">
        You were signed out. Anything unsent will send once you sign in again.
      </Text>
    </View>
  );
}
