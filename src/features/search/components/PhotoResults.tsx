import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { formatDay } from '../../../shared/format/dates';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Text } from '../../../shared/ui';
import { PHOTOS_PER_ROW, type PhotoMatch } from '../domain/listItems';

interface PhotoResultsProps {
  matches: PhotoMatch[];
  /** Every matching photo, which the viewer swipes through. */
  allMatches: PhotoMatch[];
  hasProjectNames: boolean;
}

/** One row of matching photos. */
export function PhotoResults({ matches, allMatches, hasProjectNames }: PhotoResultsProps) {
  const navigation = useAppNavigation();

  function openPhoto({ project, row }: PhotoMatch) {
    const mediaIds = allMatches.flatMap(match => (match.project === project ? match.row.id : []));
    navigation.navigate('Gallery', {
      projectId: project.id,
      mediaIds,
      initialIndex: mediaIds.indexOf(row.id),
    });
  }

  function renderPhoto(match: PhotoMatch) {
    const { project, row } = match;
    const day = formatDay(new Date(row.takenAt));
    const title = row.caption ?? project.getLabelName(row.roomId) ?? row.fileName;
    return (
      <Pressable
        role="button"
        aria-label={`Photo, ${title}, ${day}, ${project.name}`}
        onPress={() => openPhoto(match)}
        className="active:opacity-70"
      >
        <MediaImage media={row} variant="grid" className="mb-1 aspect-square rounded-input" />
        <Text variant="secondary" weight="medium" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="mutedText" numberOfLines={1}>
          {hasProjectNames ? `${day} · ${project.name}` : day}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="flex-row gap-2 pb-2">
      {Array.from({ length: PHOTOS_PER_ROW }, (_, index) => (
        <View key={index} className="min-w-0 flex-1">
          {matches[index] && renderPhoto(matches[index])}
        </View>
      ))}
    </View>
  );
}
