import { FlashList } from '@shopify/flash-list';
import { formatFileSize } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import {
  CardSegment,
  EmptyState,
  ListRow,
  LoadingState,
  PendingBadge,
  useListPadding,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { FileThumbnail } from '../components/FileThumbnail';

export function DocumentsScreen({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'media');
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  if (isLoading)
    return <LoadingState shape="rows" error={error} onRetry={refreshProps.onRefresh} />;
  if (rows.length === 0) {
    return (
      <EmptyState
        illustration="documents"
        title="No documents yet"
        message="Plans, permits and quotes kept here open on everyone's phone."
      />
    );
  }
  return (
    <FlashList
      {...refreshProps}
      data={rows}
      keyExtractor={file => file.id}
      contentContainerStyle={{ ...padding, paddingTop: 12 }}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            leading={<FileThumbnail file={item} />}
            title={item.fileName}
            subtitle={formatFileSize(item.sizeBytes)}
            trailing={<PendingBadge pending={item.pending} />}
            onPress={() =>
              navigation.navigate('DocumentViewer', { projectId: project.id, mediaId: item.id })
            }
          />
        </CardSegment>
      )}
    />
  );
}
