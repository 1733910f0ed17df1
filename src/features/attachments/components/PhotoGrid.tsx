import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import type { MediaRow } from '../../../shared/sync/collections';
import { Text } from '../../../shared/ui';
import { arrangePhotoRows, getSinglePhotoAspectRatio } from '../domain/photoLayout';

/** Three photos form a mosaic: one large tile beside two small ones. */
const MOSAIC_PHOTO_COUNT = 3;
const BANNER_ASPECT_RATIO = 2.7;
const MIN_ROW_ASPECT_RATIO = 1.9;

interface PhotoGridProps {
  photos: MediaRow[];
  /** The last tile shows the number of photos beyond this count. */
  maxTileCount: number;
  /** Crops a single photo to a banner. */
  isCompact?: boolean;
  onOpen: (index: number) => void;
}

export function PhotoGrid({ photos, maxTileCount, isCompact, onOpen }: PhotoGridProps) {
  const tileCount = Math.min(photos.length, maxTileCount);

  // Tiles are keyed by index, so that a recycled list row reuses their views.
  function renderTile(index: number, variant: 'feed' | 'grid', flex = 1) {
    const hiddenCount = index === tileCount - 1 ? photos.length - tileCount : 0;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={`Open photo ${index + 1} of ${photos.length}`}
        onPress={() => onOpen(index)}
        className="active:opacity-80"
        style={{ flex }}
      >
        <MediaImage media={photos[index]!} variant={variant} className="flex-1" />
        {hiddenCount > 0 && (
          <View className="absolute inset-0 items-center justify-center bg-night/60">
            <Text variant="title" color="onPrimary">{`+${hiddenCount}`}</Text>
          </View>
        )}
      </Pressable>
    );
  }

  function getRowAspectRatio(columnCount: number): number {
    if (photos.length === 1)
      return isCompact ? BANNER_ASPECT_RATIO : getSinglePhotoAspectRatio(photos[0]!);
    return Math.max(columnCount, MIN_ROW_ASPECT_RATIO);
  }

  return (
    <View className="gap-[3px] overflow-hidden rounded-input">
      {tileCount === MOSAIC_PHOTO_COUNT ? (
        <View className="flex-row gap-[3px]" style={{ aspectRatio: MIN_ROW_ASPECT_RATIO }}>
          {renderTile(0, 'feed', 2)}
          <View className="flex-1 gap-[3px]">{[1, 2].map(index => renderTile(index, 'grid'))}</View>
        </View>
      ) : (
        arrangePhotoRows(tileCount).map((indexes, rowIndex) => (
          <View
            key={rowIndex}
            className="flex-row gap-[3px]"
            style={{ aspectRatio: getRowAspectRatio(indexes.length) }}
          >
            {indexes.map(index => renderTile(index, indexes.length > 2 ? 'grid' : 'feed'))}
          </View>
        ))
      )}
    </View>
  );
}
