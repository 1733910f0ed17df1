import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { indexRows } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { PhotoPager } from './PhotoPager';
import { PositionBadge } from './PositionBadge';

/** A screen reader takes over swipes, so it pages with these actions. */
const PAGING_ACTIONS = [
  { name: 'next', label: 'Next photo' },
  { name: 'previous', label: 'Previous photo' },
];

interface PhotoContentProps {
  projectId: string;
  photoIds: string[];
  currentId: string;
  onShowPhoto: (photoId: string) => void;
}

/** The viewer's content for a photo. It pages through those of `photoIds` that still exist. */
export function PhotoContent({ projectId, photoIds, currentId, onShowPhoto }: PhotoContentProps) {
  const { left, right } = useSafeAreaInsets();
  const mediaById = indexRows(useCollection(projectId, 'media').rows);
  const photos = photoIds.flatMap(photoId => mediaById.get(photoId) ?? []);
  const index = photos.findIndex(photo => photo.id === currentId);

  function showPhotoAt(nextIndex: number) {
    const photo = photos[nextIndex];
    if (photo) onShowPhoto(photo.id);
  }

  return (
    <View className="flex-1">
      {/* In landscape the backdrop extends under the side insets. */}
      <View className="absolute inset-y-0 bg-night" style={{ left: -left, right: -right }} />
      <PhotoPager photos={photos} index={index} onIndexChange={showPhotoAt} />
      {photos.length > 1 && (
        <PositionBadge
          position={index + 1}
          count={photos.length}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            showPhotoAt(nativeEvent.actionName === 'next' ? index + 1 : index - 1)
          }
        />
      )}
    </View>
  );
}
