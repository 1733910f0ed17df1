import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import { isPhotoFile } from '../../../shared/files/fileKinds';
import { MediaImage } from '../../../shared/files/MediaImage';
import { RefusedFileList } from '../../../shared/files/RefusedFileList';
import { formatFileSize, formatList } from '../../../shared/format/text';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useCurrentUser } from '../../../shared/session/hooks';
import { ActionSheet, Button, IconTile, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatBatchCount } from '../domain/fileDetails';
import type { UploadFlow } from '../hooks/useUploadFlow';
import { DetailsFields } from './DetailsFields';
import { getFormatTile, THUMBNAIL_CLASS_NAME } from './FileThumbnail';
import { FormSheet } from './FormSheet';

const PREVIEW_COUNT = 3;

function BatchSummary({ projectId, files }: { projectId: string; files: LocalFile[] }) {
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <View className="flex-row gap-1">
        {files
          .slice(0, PREVIEW_COUNT)
          .map(file =>
            isPhotoFile(file) ? (
              <MediaImage
                key={file.path}
                media={{ id: file.path, projectId, versionNumber: 1, localFile: file }}
                variant="grid"
                className={THUMBNAIL_CLASS_NAME}
              />
            ) : (
              <IconTile
                key={file.path}
                {...getFormatTile(file.name)}
                className={THUMBNAIL_CLASS_NAME}
              />
            ),
          )}
      </View>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {formatList(files.map(file => file.name))}
        </Text>
        <Text variant="secondary" color="mutedText">
          {formatFileSize(totalBytes)}
        </Text>
      </View>
    </View>
  );
}

export function UploadSheets({ project, flow }: { project: ProjectView; flow: UploadFlow }) {
  const ownerId = useCurrentUser().id;
  return (
    <>
      <ActionSheet
        title="Add to Docs"
        isVisible={flow.visibleSheet === 'source'}
        onClose={flow.closeSheet}
        actions={[
          {
            label: 'Choose files',
            detail: 'PDF, Office, text or images, up to 50 MB each',
            icon: FolderOpen,
            onPress: flow.addDocuments,
          },
          { label: 'Photo library', icon: ImageIcon, onPress: flow.addLibraryPhotos },
          { label: 'Take a photo', icon: Camera, onPress: flow.addCameraPhotos },
        ]}
      />
      <FormSheet
        title={`Add ${formatBatchCount(flow.files)}`}
        isVisible={flow.visibleSheet === 'details'}
        onClose={flow.closeSheet}
        onHidden={flow.discardUnlessSubmitted}
        footer={<Button label="Upload" isBusy={flow.isSubmitted} onPress={flow.submit} />}
      >
        <View className="gap-2">
          <RefusedFileList refusals={flow.refusals} />
          <BatchSummary projectId={project.id} files={flow.files} />
        </View>
        <DetailsFields
          project={project}
          value={flow.details}
          isAudienceEditable={project.can('setVisibility', { ownerId })}
          onChange={flow.setDetails}
        />
      </FormSheet>
    </>
  );
}
