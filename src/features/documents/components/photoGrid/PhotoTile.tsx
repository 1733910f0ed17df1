import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../../shared/files/MediaImage';
import type { MediaRow } from '../../../../shared/sync/collections';
import { Icon } from '../../../../shared/ui';
import { useFileStatus } from '../../hooks/useFileStatus';

interface PhotoTileProps {
  photo: MediaRow;
  /** Undefined unless the tile is a checkbox. */
  isSelected?: boolean;
  onPress: (photo: MediaRow) => void;
  onLongPress?: (photo: MediaRow) => void;
}

/** A square photo, with corner icons for its audience, its unsent change and its selection. */
export const PhotoTile = memo(function PhotoTile(props: PhotoTileProps) {
  const { photo, isSelected, onPress, onLongPress } = props;
  const status = useFileStatus(photo.id);
  const isTeamOnly = photo.visibility === 'team';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[photo.caption ?? photo.fileName, isTeamOnly && 'Team only', status?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
      className="flex-1 active:opacity-70"
    >
      <MediaImage media={photo} variant="grid" className="aspect-square rounded-input" />
      {isSelected && <View className="absolute inset-0 rounded-input border-[3px] border-link" />}
      {isSelected !== undefined && (
        <View
          className={`absolute left-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-primary' : 'bg-night/40'}`}
        >
          {isSelected && <Icon icon={Check} color="onPrimary" size={14} />}
        </View>
      )}
      {isTeamOnly && (
        <View className="absolute right-1.5 top-1.5 rounded-full bg-warning-tint p-1.5">
          <Icon icon={Lock} color="warning" size={13} />
        </View>
      )}
      {status && (
        <View
          className={`absolute bottom-1.5 right-1.5 rounded-full p-1.5 ${status.isFailed ? 'bg-danger-fill' : 'bg-night/75'}`}
        >
          <Icon icon={status.isFailed ? TriangleAlert : CloudUpload} color="onPrimary" size={13} />
        </View>
      )}
    </Pressable>
  );
});
