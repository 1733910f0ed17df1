import { ActivityIndicator, View } from 'react-native';
import { getUserMessage } from '../../../../shared/api/errors';
import { useMediaFile } from '../../../../shared/files/useCachedFile';
import type { MediaRow } from '../../../../shared/sync/collections';
import { Button, Text, useColors } from '../../../../shared/ui';
import { ZoomableImage } from '../../../../shared/ui/ZoomableImage';

interface PhotoPageProps {
  photo: MediaRow;
  label: string;
  isCurrent: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows the largest variant that the phone has. Only the current page downloads the original. */
export function PhotoPage({ photo, label, isCurrent, onZoomChange }: PhotoPageProps) {
  const colors = useColors();
  const content = useMediaFile(isCurrent ? photo : undefined, 'content');
  const feedThumbnail = useMediaFile(photo, 'feed');
  const gridThumbnail = useMediaFile(photo, 'grid');
  const uri = content.uri ?? feedThumbnail.uri ?? gridThumbnail.uri;
  const { width, height } = photo;
  if (uri) {
    // The key resets the zoom when the page leaves the screen.
    return (
      <ZoomableImage
        key={String(isCurrent)}
        uri={uri}
        label={label}
        pixelSize={width && height ? { width, height } : undefined}
        isPreview={!isCurrent}
        // Dark lines on a transparent image, such as an exported plan, would vanish on the dark screen.
        hasBackdrop={photo.mime !== 'image/jpeg' && Boolean(width)}
        onZoomChange={onZoomChange}
      />
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      {content.error ? (
        <>
          <Text color="nightMuted" className="text-center">
            {getUserMessage(content.error)}
          </Text>
          <Button label="Try again" onPress={() => void content.retry()} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading photo" color={colors.nightMuted} />
      )}
    </View>
  );
}
