import { View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useRowsById } from '../../../shared/sync/hooks';
import { Card, ListRow } from '../../../shared/ui';
import { FileThumbnail } from '../../documents';

/** The photos and documents of a saved post, task or comment. */
export function AttachmentList({ projectId, mediaIds }: { projectId: string; mediaIds: string[] }) {
  const navigation = useAppNavigation();
  const filesById = useRowsById(projectId, 'media', mediaIds);
  if (mediaIds.length === 0) return null;
  return (
    <View className="gap-2">
      {mediaIds
        .flatMap(mediaId => filesById.get(mediaId) ?? [])
        .map(file =>
          file.kind === 'photo' ? (
            <MediaImage
              key={file.id}
              media={file}
              variant="feed"
              label={file.fileName}
              className="h-48 rounded-input"
            />
          ) : (
            <Card key={file.id}>
              <ListRow
                leading={<FileThumbnail file={file} />}
                title={file.fileName}
                onPress={() =>
                  navigation.navigate('DocumentViewer', { projectId, mediaId: file.id })
                }
              />
            </Card>
          ),
        )}
    </View>
  );
}
