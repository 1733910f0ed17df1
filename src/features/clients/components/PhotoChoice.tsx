import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import type { MediaRow } from '../../../shared/sync/collections';
import { Icon } from '../../../shared/ui';

interface PhotoChoiceProps {
  photo: MediaRow;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function PhotoChoice({ photo, role, isSelected, onPress }: PhotoChoiceProps) {
  return (
    <Pressable
      role={role}
      aria-label={photo.caption ?? photo.fileName}
      aria-checked={isSelected}
      onPress={onPress}
      className="p-0.5 active:opacity-70"
    >
      <MediaImage media={photo} variant="grid" className="aspect-square rounded-input" />
      <View
        className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-primary' : 'bg-black/30'}`}
      >
        {isSelected && <Icon icon={Check} color="onPrimary" size={15} />}
      </View>
    </Pressable>
  );
}
