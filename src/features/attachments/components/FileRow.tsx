import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { formatFileSize } from '../../../shared/format/text';
import type { MediaRow } from '../../../shared/sync/collections';
import { Icon, IconButton, IconTile, Text } from '../../../shared/ui';
import { FileThumbnail } from '../../documents';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 rounded-input border border-border p-2';

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <IconButton icon={X} label={label} color="mutedText" size={18} onPress={onPress} />;
}

function FileSummary({ file }: { file: MediaRow }) {
  const isTeamOnly = file.visibility === 'team';
  const details = [
    formatFileSize(file.sizeBytes),
    file.versionNumber > 1 && `v${file.versionNumber}`,
    isTeamOnly && 'Team only',
  ];
  return (
    <>
      <FileThumbnail file={file} />
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {file.fileName}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="secondary" color="mutedText" className="shrink">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {isTeamOnly && <Icon icon={Lock} color="warning" size={13} />}
        </View>
      </View>
    </>
  );
}

export function FileRow({ file, onPress }: { file: MediaRow; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_CLASS_NAME} bg-card active:bg-muted`}
    >
      <FileSummary file={file} />
    </Pressable>
  );
}

interface SelectableFileRowProps {
  file: MediaRow;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableFileRow({ file, isSelected, onPress }: SelectableFileRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} bg-card pr-3 active:bg-muted`}
    >
      <FileSummary file={file} />
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'link' : 'outline'}
        size={22}
      />
    </Pressable>
  );
}

export function RemovableFileRow({ file, onRemove }: { file: MediaRow; onRemove: () => void }) {
  return (
    <View className={`${ROW_CLASS_NAME} bg-card`}>
      <FileSummary file={file} />
      <RemoveButton label={`Remove ${file.fileName}`} onPress={onRemove} />
    </View>
  );
}

/** Replaces a file that was deleted or moved to another project. */
export function UnavailableFileRow({ onRemove }: { onRemove?: () => void }) {
  return (
    <View className={`${ROW_CLASS_NAME} border-dashed`}>
      <IconTile icon={FileX} tone="neutral" className="h-11 w-11 rounded-lg" />
      <Text color="mutedText" className="flex-1">
        File no longer available
      </Text>
      {onRemove && <RemoveButton label="Remove unavailable file" onPress={onRemove} />}
    </View>
  );
}
