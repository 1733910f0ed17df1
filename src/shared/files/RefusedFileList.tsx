import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '../ui';
import type { FileRefusal } from './fileRefusals';

interface RefusedFileListProps {
  refusals: FileRefusal[];
  onDismiss?: () => void;
}

/** The picked files that were not added, each with its reason. */
export function RefusedFileList({ refusals, onDismiss }: RefusedFileListProps) {
  if (refusals.length === 0) return null;
  return (
    <View role="alert" className="flex-row items-start rounded-input bg-danger-tint pl-3">
      <View className="flex-1 gap-2 py-2.5 pr-3">
        {refusals.map(({ name, reason }, index) => (
          <View key={index} className="flex-row items-center gap-2.5">
            <Icon icon={FileX} color="danger" size={18} />
            <View className="flex-1">
              <Text variant="secondary" weight="semibold" color="danger">
                {`“${name}” wasn't added`}
              </Text>
              <Text variant="secondary" color="danger">
                {reason}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {onDismiss && (
        <IconButton icon={X} label="Dismiss" color="danger" size={18} onPress={onDismiss} />
      )}
    </View>
  );
}
