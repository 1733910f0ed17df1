import Archive from 'lucide-react-native/icons/archive';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';

export function ArchivedNotice({ className = '' }: { className?: string }) {
  return (
    <View
      className={`min-h-10 flex-row items-center gap-2 rounded-input bg-info-tint px-3 py-2 ${className}`}
    >
      <Icon icon={Archive} color="info" size={16} />
      <Text variant="secondary" weight="semibold" color="info" className="flex-1">
        This project is archived and read-only.
      </Text>
    </View>
  );
}
