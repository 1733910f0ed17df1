import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState } from 'react';
import {
  ActivityIndicator,
  View,
  type LayoutRectangle,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useMediaFile } from '../../../shared/files/useCachedFile';
import { indexRows, type MediaRow } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { ErrorState } from '../../../shared/ui';
import { ZoomableImage } from '../../../shared/ui/ZoomableImage';
import { PositionBadge } from './PositionBadge';

interface PhotoPageProps {
  photo: MediaRow;
  isActive: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows the best size that the phone has. Only the active page downloads the original. */
const PhotoPage = memo(function PhotoPage({ photo, isActive, onZoomChange }: PhotoPageProps) {
  const content = useMediaFile(isActive ? photo : undefined, 'content');
  const feed = useMediaFile(photo, 'feed');
  const grid = useMediaFile(photo, 'grid');
  const uri = content.uri ?? feed.uri ?? grid.uri;
  if (uri) {
    return (
      <ZoomableImage key={photo.id} uri={uri} label={photo.fileName} onZoomChange={onZoomChange} />
    );
  }
  if (content.error) {
    return (
      <View className="flex-1 bg-background">
        <ErrorState error={content.error} onRetry={() => void content.retry()} />
      </View>
    );
  }
  return <ActivityIndicator aria-label="Loading" className="flex-1" />;
});

interface PhotoPagerProps {
  projectId: string;
  photoIds: string[];
  activeId: string;
  onChange: (photoId: string) => void;
}

export function PhotoPager({ projectId, photoIds, activeId, onChange }: PhotoPagerProps) {
  const photosById = indexRows(useCollection(projectId, 'media').rows);
  const photos = photoIds.flatMap(photoId => photosById.get(photoId) ?? []);
  const activeIndex = photos.findIndex(photo => photo.id === activeId);
  const [layout, setLayout] = useState<LayoutRectangle>();
  // A new width or a removed photo shifts the offsets, so the list restarts at the active photo.
  const listKey = `${layout?.width}/${photos.length}`;
  const [zoomedListKey, setZoomedListKey] = useState<string>();
  const reportZoom = useCallback(
    (isZoomed: boolean) => setZoomedListKey(isZoomed ? listKey : undefined),
    [listKey],
  );

  function reportPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    // During a rotation the list still has its previous width, and its offset names no page.
    if (!layout || Math.abs(layoutMeasurement.width - layout.width) > 1) return;
    const photo = photos[Math.round(contentOffset.x / layout.width)];
    if (photo && photo.id !== activeId) onChange(photo.id);
  }

  return (
    <View className="flex-1 bg-night" onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout && layout.width > 0 && (
        <FlashList
          key={listKey}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={zoomedListKey !== listKey}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={activeIndex}
          keyExtractor={photo => photo.id}
          onScroll={reportPage}
          renderItem={({ item }) => (
            <View style={{ width: layout.width, height: layout.height }}>
              <PhotoPage photo={item} isActive={item.id === activeId} onZoomChange={reportZoom} />
            </View>
          )}
        />
      )}
      {photos.length > 1 && <PositionBadge position={activeIndex + 1} count={photos.length} />}
    </View>
  );
}
