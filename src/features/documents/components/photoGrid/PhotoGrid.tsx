import { useCallback } from 'react';
import { View } from 'react-native';
import type { MediaRow } from '../../../../shared/sync/collections';
import { Button, List, SectionLabel, useListPadding } from '../../../../shared/ui';
import { GRID_COLUMN_COUNT, type PhotoGridItem } from '../../domain/photoGrid';
import type { PhotoSelection } from '../../hooks/usePhotoSelection';
import type { FileListProps } from '../FileList';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps extends Omit<FileListProps, 'files'> {
  items: PhotoGridItem[];
  initialIndex: number | undefined;
  selection: PhotoSelection;
}

export function PhotoGrid(props: PhotoGridProps) {
  const { items, initialIndex, refreshProps, footer, onOpen, onShowActions } = props;
  const { selectedIds, togglePhotos } = props.selection;
  const togglePhoto = useCallback((photo: MediaRow) => togglePhotos([photo]), [togglePhotos]);

  function renderTile(photo: MediaRow | undefined, index: number) {
    if (!photo) return <View key={index} className="flex-1" />;
    const openPhoto = photo.pending?.state === 'failed' ? onShowActions : onOpen;
    return (
      <PhotoTile
        key={index}
        photo={photo}
        isSelected={selectedIds?.has(photo.id)}
        onPress={selectedIds ? togglePhoto : openPhoto}
        onLongPress={togglePhoto}
      />
    );
  }

  function renderHeading(label: string, photos: MediaRow[]) {
    const action = photos.every(photo => selectedIds?.has(photo.id)) ? 'Deselect' : 'Select all';
    return (
      <View className="min-h-11 flex-row items-end justify-between">
        <SectionLabel label={label} count={photos.length} />
        {selectedIds && (
          <Button
            label={action}
            accessibilityLabel={`${action}: ${label}`}
            variant="link"
            size="compact"
            className="-mr-1.5 pt-5"
            onPress={() => togglePhotos(photos)}
          />
        )}
      </View>
    );
  }

  return (
    <List
      {...refreshProps}
      shape="rows"
      data={items}
      extraData={selectedIds}
      initialScrollIndex={initialIndex}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
      contentContainerStyle={useListPadding()}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          renderHeading(item.label, item.photos)
        ) : (
          <View className="flex-row gap-1 pb-1">
            {Array.from({ length: GRID_COLUMN_COUNT }, (_, index) =>
              renderTile(item.photos[index], index),
            )}
          </View>
        )
      }
    />
  );
}
