import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { Pressable } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import { MediaImage } from '../../../shared/files/MediaImage';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useRowsById } from '../../../shared/sync/hooks';
import { IconTile } from '../../../shared/ui';

interface OptionPhotoProps {
  projectId: string;
  option: Schemas['SelectionOption'];
  /** The options whose photos the gallery pages through. */
  galleryOptions?: Schemas['SelectionOption'][];
  /** Sets the size. */
  className: string;
}

/** The photo of an option or a decision, which opens in the gallery. */
export function OptionPhoto({
  projectId,
  option,
  galleryOptions = [option],
  className,
}: OptionPhotoProps) {
  const navigation = useAppNavigation();
  const galleryIds = galleryOptions.flatMap(({ mediaId }) => mediaId ?? []);
  const photosById = useRowsById(projectId, 'media', galleryIds);
  const photo = photosById.get(option.mediaId ?? '');
  if (!photo)
    return <IconTile icon={SwatchBook} tone="neutral" className={`rounded-input ${className}`} />;
  const mediaIds = galleryIds.filter(mediaId => photosById.has(mediaId));
  return (
    <Pressable
      role="button"
      aria-label={`View photo of ${option.name}`}
      onPress={() =>
        navigation.navigate('Gallery', {
          projectId,
          mediaIds,
          initialIndex: mediaIds.indexOf(photo.id),
        })
      }
      className={`active:opacity-80 ${className}`}
    >
      <MediaImage media={photo} variant="feed" className="flex-1 rounded-input" />
    </Pressable>
  );
}
