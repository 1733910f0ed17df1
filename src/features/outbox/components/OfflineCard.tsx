import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { Button, Icon, Text } from '../../../shared/ui';

interface OfflineCardProps {
  isUpdateRequired: boolean;
  isConnecting: boolean;
  onReconnect: () => void;
}

export function OfflineCard({ isUpdateRequired, isConnecting, onReconnect }: OfflineCardProps) {
  return (
    <View className="mt-1 rounded-card bg-warning-tint pb-3.5 pl-4 pr-2 pt-1">
      <View className="flex-row items-center gap-2">
        <Icon icon={CloudOff} color="warning" size={18} />
        <Text weight="semibold" color="warning" className="flex-1">
          {isUpdateRequired ? 'Update Kingpost' : "You're offline"}
        </Text>
        <Button
          label="Try now"
          variant="link"
          size="compact"
          isBusy={isConnecting}
          onPress={onReconnect}
        />
      </View>
      <Text variant="secondary" color="warning" className="pr-2">
        {isUpdateRequired
          ? 'This version is too old for your server. Your work is saved on this phone and sends after the update.'
          : 'Your work is saved on this phone. It sends in order as soon as you have a signal.'}
      </Text>
    </View>
  );
}
