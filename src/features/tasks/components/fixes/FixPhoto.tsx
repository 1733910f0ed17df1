import { Pressable, useWindowDimensions, View } from 'react-native';
import { MediaImage } from '../../../../shared/files/MediaImage';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { useIsAbsenceConfirmed } from '../../../../shared/sync/useIsAbsenceConfirmed';
import { Text } from '../../../../shared/ui';
import { usePhotos } from '../../hooks/usePhotos';

/** What the header, the title, the note and the buttons take of the window, in points. */
const SURROUNDING_HEIGHT = 350;
const MIN_PHOTO_HEIGHT = 140;

interface FixPhotoProps {
  projectId: string;
  label: 'Before' | 'After';
  /** Undefined while the list itself has not reached the phone. */
  mediaIds: string[] | undefined;
}

/** The first photo from before or after a fix. It opens the gallery with the others. */
export function FixPhoto({ projectId, label, mediaIds }: FixPhotoProps) {
  const navigation = useAppNavigation();
  const { photos, absentIds } = usePhotos(projectId, mediaIds ?? []);
  const isAbsenceConfirmed = useIsAbsenceConfirmed(projectId, 'media', absentIds);
  const isLoading = !mediaIds || (absentIds.length > 0 && !isAbsenceConfirmed);
  const height = Math.max(
    (useWindowDimensions().height - SURROUNDING_HEIGHT) / 2,
    MIN_PHOTO_HEIGHT,
  );
  const [photo] = photos;
  if (!photo) {
    const name = `${label.toLowerCase()} photo`;
    return (
      <View className="min-h-20 items-center justify-center rounded-card border border-dashed border-outline p-4">
        <Text color="mutedText" className="text-center">
          {isLoading ? `The ${name} isn’t on this phone yet` : `No ${name}`}
        </Text>
      </View>
    );
  }
  const photoIds = photos.map(({ id }) => id);
  // A crop of a tall photo could hide the defect.
  const isPortrait = (photo.height ?? 0) > (photo.width ?? 0);
  return (
    <Pressable
      role="button"
      aria-label={`View the ${label.toLowerCase()} photo`}
      onPress={() =>
        navigation.navigate('Gallery', { projectId, mediaIds: photoIds, initialIndex: 0 })
      }
      className="overflow-hidden rounded-card bg-muted active:opacity-80"
      style={{ height }}
    >
      <MediaImage
        media={photo}
        variant="feed"
        resizeMode={isPortrait ? 'contain' : 'cover'}
        className="flex-1"
      />
      <View className="absolute left-2.5 top-2.5 rounded-full bg-night/75 px-2.5 py-1">
        <Text variant="secondary" weight="semibold" color="onPrimary">
          {photos.length > 1 ? `${label} · 1 of ${photos.length}` : label}
        </Text>
      </View>
    </Pressable>
  );
}
