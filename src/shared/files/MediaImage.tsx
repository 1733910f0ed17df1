import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { useMediaFile, type MediaReference, type MediaVariant } from './useCachedFile';

interface MediaImageProps {
  media: MediaReference;
  variant: MediaVariant;
  /** The accessible name. Omit it when a labelled control contains the image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  className?: string;
}

/** Shows a photo or a document's thumbnail from the phone's cache. `className` sets its size. */
export function MediaImage({
  media,
  variant,
  label,
  resizeMode = 'cover',
  className = '',
}: MediaImageProps) {
  const { uri, error } = useMediaFile(media, variant);
  return (
    <View
      className={`items-center justify-center overflow-hidden ${resizeMode === 'cover' ? 'bg-muted' : ''} ${className}`}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!uri && error ? <Icon icon={ImageOff} color="mutedText" /> : null}
    </View>
  );
}
