import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { Chip } from '../../../shared/ui';

export function NewPostsCue({ onPress }: { onPress: () => void }) {
  return (
    <View aria-live="polite" className="absolute top-1 self-center">
      <Chip label="New posts" icon={ArrowUp} isSelected onPress={onPress} />
    </View>
  );
}
