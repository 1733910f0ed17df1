import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { MediaRow } from '../../../shared/sync/collections';
import { Icon, IconButton, IconTile, Pill, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatFileDetails } from '../domain/fileDetails';
import type { FileStatus } from '../domain/fileStatus';
import { useFileRetry } from '../hooks/useFileRetry';
import { useFileStatus } from '../hooks/useFileStatus';
import { FileStatusText } from './FileStatusText';
import { FileThumbnail, THUMBNAIL_CLASS_NAME } from './FileThumbnail';
import { KeptIndicator } from './KeptIndicator';

function RowThumbnail({ file, status }: { file: MediaRow; status: FileStatus | undefined }) {
  if (!status?.isUpload) return <FileThumbnail file={file} />;
  return (
    <IconTile
      icon={status.isFailed ? TriangleAlert : FileUp}
      tone={status.isFailed ? 'danger' : 'neutral'}
      className={THUMBNAIL_CLASS_NAME}
    />
  );
}

/** A failure's reason and its retry button need the width of the version number. */
function RowBadges({ file, isFailed }: { file: MediaRow; isFailed: boolean }) {
  return (
    <View className="flex-row items-center gap-2">
      {file.versionNumber > 1 && !isFailed && <Pill label={`v${file.versionNumber}`} tone="info" />}
      {file.visibility === 'team' && (
        <View accessible role="img" aria-label="Team only">
          <Icon icon={Lock} color="warning" size={16} />
        </View>
      )}
      {file.isSharedWithTrades && (
        <View accessible role="img" aria-label="Shared with trades">
          <Icon icon={HardHat} color="mutedText" size={16} />
        </View>
      )}
      <KeptIndicator file={file} />
    </View>
  );
}

interface FileRowProps {
  project: ProjectView;
  file: MediaRow;
  onOpen: (file: MediaRow) => void;
  onShowActions: (file: MediaRow) => void;
}

export const FileRow = memo(function FileRow({
  project,
  file,
  onOpen,
  onShowActions,
}: FileRowProps) {
  const retryOperation = useFileRetry();
  const status = useFileStatus(file.id);
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onOpen(file)}
        onLongPress={() => onShowActions(file)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-60"
      >
        <RowThumbnail file={file} status={status} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {file.fileName}
          </Text>
          {status ? (
            <FileStatusText status={status} />
          ) : (
            <Text variant="secondary" color="mutedText" numberOfLines={2}>
              {formatFileDetails(project, file)}
            </Text>
          )}
        </View>
        <RowBadges file={file} isFailed={status?.isFailed ?? false} />
      </Pressable>
      {status?.isFailed && (
        <IconButton
          icon={RotateCw}
          label={`Retry ${file.fileName}`}
          color="link"
          size={18}
          onPress={() => retryOperation(status.operationId)}
        />
      )}
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${file.fileName}`}
        color="mutedText"
        size={20}
        onPress={() => onShowActions(file)}
      />
    </View>
  );
});
