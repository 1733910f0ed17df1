import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { useMediaFile, type MediaReference, type MediaVariant } from './useCachedFile';

/** The second attempt follows a new check of the file, which a pull may have removed. */
const MAX_LOAD_ATTEMPT_COUNT = 2;

interface MediaImageProps {
  media: MediaReference;
  variant: MediaVariant;
  /** The accessible name. Omit it when a labelled control contains the image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  className?: string;
}

function ImageLayers({ media, variant, label, resizeMode }: Omit<MediaImageProps, 'className'>) {
  const { uri, error, retry } = useMediaFile(media, variant);
  const [loadedUri, setLoadedUri] = useState<string>();
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const countFailures = (source?: string) => failedUris.filter(other => other === source).length;
  const isUndecodable = countFailures(uri) >= MAX_LOAD_ATTEMPT_COUNT;

  async function handleLoadError(source: string) {
    if (source === loadedUri) setLoadedUri(undefined);
    await retry({ cancelRefetch: false });
    setFailedUris(uris => [...uris, source]);
  }

  // The loaded image stays below its successor until that has loaded. Thus nothing flashes when the
  // server's thumbnail replaces the local file of an upload.
  const sources = [...new Set([loadedUri, isUndecodable ? undefined : uri])].filter(
    source => source !== undefined,
  );
  if (sources.length === 0) {
    return error || isUndecodable ? <Icon icon={ImageOff} color="mutedText" /> : null;
  }
  return sources.map(source => (
    <Image
      key={`${source}/${countFailures(source)}`}
      source={{ uri: source }}
      resizeMode={resizeMode}
      accessibilityLabel={source === sources.at(-1) ? label : undefined}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      onLoad={() => source === uri && setLoadedUri(source)}
      onError={() => void handleLoadError(source)}
    />
  ));
}

/** Shows a photo or a document's thumbnail from the phone's cache. `className` sets its size. */
export function MediaImage({ resizeMode = 'cover', className = '', ...props }: MediaImageProps) {
  return (
    <View
      className={`items-center justify-center overflow-hidden ${resizeMode === 'cover' ? 'bg-muted' : ''} ${className}`}
    >
      {/* The key keeps a recycled list row from showing its previous file. */}
      <ImageLayers key={props.media.id} resizeMode={resizeMode} {...props} />
    </View>
  );
}
