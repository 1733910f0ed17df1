import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { formatFileSize } from '../../../shared/format/text';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useUploadProgress } from '../../../shared/sync/hooks';
import type { Operation } from '../../../shared/sync/operations';
import { Icon, IconButton, IconTile, ProgressBar, Text } from '../../../shared/ui';
import { FileActions } from './FileActions';

const THUMBNAIL_CLASS_NAME = 'h-12 w-12 rounded-lg';

interface UploadRowProps {
  operation: Operation;
  file: LocalFile;
  /** The project is archived or lost, so the file can only be saved or shared. */
  isReadOnly: boolean;
  /** Offered once the upload has failed. */
  onRemove?: () => void;
}

/** A queued file with its size, and the progress or result of its upload. */
export function UploadRow({ operation, file, isReadOnly, onRemove }: UploadRowProps) {
  const fraction = useUploadProgress(operation.id);
  const { projectId, rowId } = operation.change;
  const isFailed = operation.state === 'failed' && !isReadOnly;
  const size = formatFileSize(file.sizeBytes);
  const progressText = fraction === undefined ? size : `${Math.round(fraction * 100)}% of ${size}`;
  return (
    <View className="flex-row items-center gap-3">
      {file.mime.startsWith('image/') ? (
        <MediaImage
          media={{ id: rowId, projectId, versionNumber: 1, localFile: file }}
          variant="grid"
          className={THUMBNAIL_CLASS_NAME}
        />
      ) : (
        <IconTile icon={FileText} tone="info" className={THUMBNAIL_CLASS_NAME} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="secondary" color={isFailed ? 'danger' : 'mutedText'}>
          {isFailed ? 'Upload failed – retry' : progressText}
        </Text>
        {fraction !== undefined && (
          <ProgressBar fraction={fraction} label={`Uploading ${file.name}`} />
        )}
      </View>
      {isReadOnly && <FileActions file={file} />}
      {operation.state === 'acknowledged' && !isReadOnly && (
        <View accessible role="img" aria-label="Uploaded">
          <Icon icon={CircleCheck} color="success" />
        </View>
      )}
      {isFailed && onRemove && (
        <IconButton
          icon={X}
          label={`Remove ${file.name}`}
          color="mutedText"
          size={20}
          className="-mr-2"
          onPress={onRemove}
        />
      )}
    </View>
  );
}
