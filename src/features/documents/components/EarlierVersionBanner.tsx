import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { Button, Icon, Text } from '../../../shared/ui';

interface EarlierVersionBannerProps {
  versionNumber: number;
  onShowCurrent: () => void;
}

export function EarlierVersionBanner({ versionNumber, onShowCurrent }: EarlierVersionBannerProps) {
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-input bg-warning-tint pl-3 pr-1">
      <Icon icon={History} color="warning" size={18} />
      <Text variant="secondary" weight="semibold" color="warning" className="flex-1 py-1">
        {`Version ${versionNumber} is out of date`}
      </Text>
      <Button label="Open current" variant="link" size="compact" onPress={onShowCurrent} />
    </View>
  );
}
