import { View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Text } from '../../../shared/ui';
import { useAttachedFiles } from '../hooks/useAttachedFiles';
import { FileRow, UnavailableFileRow } from './FileRow';
import { PhotoGrid } from './PhotoGrid';
import { UploadStatus } from './UploadStatus';

const PREVIEW_PHOTO_COUNT = 5;
const PREVIEW_DOCUMENT_COUNT = 3;

interface AttachmentListProps {
  projectId: string;
  mediaIds: string[];
  /** Shows only the first files and counts the rest, as a feed row does. */
  isPreview?: boolean;
  /** Keeps a single photo low, so that what follows it stays in view. */
  isCompact?: boolean;
}

function AttachedFiles({ projectId, mediaIds, isPreview = false, isCompact }: AttachmentListProps) {
  const navigation = useAppNavigation();
  const { photos, documents, unavailableIds, isLoading } = useAttachedFiles(
    projectId,
    mediaIds.map(mediaId => ({ mediaId })),
  );
  const listedDocuments = isPreview ? documents.slice(0, PREVIEW_DOCUMENT_COUNT) : documents;
  const unlistedCount = documents.length - listedDocuments.length;
  const openGallery = (initialIndex: number) =>
    navigation.navigate('Gallery', {
      projectId,
      mediaIds: photos.map(photo => photo.id),
      initialIndex,
    });
  return (
    <View className="gap-2">
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          isCompact={isCompact}
          maxTileCount={isPreview ? PREVIEW_PHOTO_COUNT : photos.length}
          onOpen={openGallery}
        />
      )}
      {listedDocuments.map((file, index) => (
        <FileRow
          key={index}
          file={file}
          onPress={() => navigation.navigate('DocumentViewer', { projectId, mediaId: file.id })}
        />
      ))}
      {unlistedCount > 0 && (
        <Text variant="secondary" weight="medium" color="mutedText">
          {`+ ${formatCount(unlistedCount, 'more document')}`}
        </Text>
      )}
      {unavailableIds.map(mediaId => (
        <UnavailableFileRow key={mediaId} />
      ))}
      {isLoading && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading attachments"
          className="h-16 rounded-input bg-muted"
        />
      )}
      <UploadStatus files={[...photos, ...documents]} />
    </View>
  );
}

/** The photos and documents of a post, task or comment. */
export function AttachmentList(props: AttachmentListProps) {
  return props.mediaIds.length > 0 ? <AttachedFiles {...props} /> : null;
}
