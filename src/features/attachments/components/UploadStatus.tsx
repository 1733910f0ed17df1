import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useSync } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { useUploadProgress } from '../../../shared/sync/hooks';
import { Button, ProgressBar, Text, withErrorToast } from '../../../shared/ui';

/** The progress of an item's running upload, or the retry of its failed one. */
export function UploadStatus({ files }: { files: MediaRow[] }) {
  const sync = useSync();
  const failure = files.find(file => file.pending?.state === 'failed')?.pending;
  const nextFile = files.find(file => file.pending?.state === 'waiting');
  const fraction = useUploadProgress(nextFile?.pending?.operationId);
  if (failure) {
    return (
      <Button
        label="Upload failed – retry"
        icon={RotateCw}
        variant="dangerLink"
        size="compact"
        className="self-start"
        onPress={withErrorToast(() => sync.retryOperation(failure.operationId))}
      />
    );
  }
  if (!nextFile || fraction === undefined) return null;
  const label = `Uploading ${nextFile.kind === 'photo' ? 'photo' : nextFile.fileName}`;
  return (
    <View className="gap-1">
      <Text variant="secondary" color="mutedText" numberOfLines={1}>
        {`${label} · ${Math.round(fraction * 100)}%`}
      </Text>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}
