import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import type { MediaRow } from '../../../shared/sync/collections';
import { Icon, List, ProgressBar, SectionLabel, Text, useListPadding } from '../../../shared/ui';
import type { FileStatus } from '../domain/fileStatus';
import { buildPhotoGrid, GRID_COLUMN_COUNT } from '../domain/photoGrid';
import { useFileStatus } from '../hooks/useFileStatus';
import type { FileListProps } from './FileList';

function TileStatus({ status: { label, fraction, isFailed } }: { status: FileStatus }) {
  return (
    <View className="absolute inset-x-1 bottom-1 gap-1 rounded-lg bg-card px-1.5 py-1">
      <View className="flex-row items-center gap-1">
        {fraction === undefined && (
          <Icon
            icon={isFailed ? TriangleAlert : Clock}
            color={isFailed ? 'danger' : 'mutedText'}
            size={12}
          />
        )}
        <Text
          variant="label"
          color={isFailed ? 'danger' : 'mutedText'}
          maxFontSizeMultiplier={1.2}
          className="shrink"
        >
          {label}
        </Text>
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} label="Upload progress" />}
    </View>
  );
}

const PhotoTile = memo(function PhotoTile({
  photo,
  onOpen,
  onShowActions,
}: { photo: MediaRow } & Pick<FileListProps, 'onOpen' | 'onShowActions'>) {
  const status = useFileStatus(photo.id);
  const isTeamOnly = photo.visibility === 'team';
  return (
    <Pressable
      role="button"
      aria-label={[photo.fileName, isTeamOnly && 'Team only', status?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => (status?.isFailed ? onShowActions(photo) : onOpen(photo))}
      onLongPress={() => onShowActions(photo)}
      className="flex-1 active:opacity-70"
    >
      <MediaImage media={photo} variant="grid" className="aspect-square rounded-input" />
      {isTeamOnly && (
        <View className="absolute right-1.5 top-1.5 rounded-full bg-warning-tint p-1.5">
          <Icon icon={Lock} color="warning" size={13} />
        </View>
      )}
      {status && <TileStatus status={status} />}
    </Pressable>
  );
});

export function PhotoGrid({ files, refreshProps, footer, ...tileProps }: FileListProps) {
  const items = useMemo(() => buildPhotoGrid(files), [files]);

  function renderRow(photos: MediaRow[]) {
    return (
      <View className="flex-row gap-1 pb-1">
        {Array.from({ length: GRID_COLUMN_COUNT }, (_, index) => {
          const photo = photos[index];
          return photo ? (
            <PhotoTile key={index} photo={photo} {...tileProps} />
          ) : (
            <View key={index} className="flex-1" />
          );
        })}
      </View>
    );
  }

  return (
    <List
      {...refreshProps}
      shape="rows"
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
      contentContainerStyle={useListPadding()}
      ListFooterComponent={footer}
      renderItem={({ item, index }) =>
        item.type === 'row' ? (
          renderRow(item.photos)
        ) : (
          <View className={index === 0 ? '-mt-3' : ''}>
            <SectionLabel label={item.label} count={item.photoCount} />
          </View>
        )
      }
    />
  );
}
