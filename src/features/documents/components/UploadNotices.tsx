import FileClock from 'lucide-react-native/icons/file-clock';
import { View } from 'react-native';
import { RefusedFileList } from '../../../shared/files/RefusedFileList';
import { Notice } from '../../../shared/ui/Notice';
import { formatBatchCount } from '../domain/fileDetails';
import type { UploadFlow } from '../hooks/useUploadFlow';

/** Above the list: files that still wait for their details, and a pick that was refused entirely. */
export function UploadNotices({ flow }: { flow: UploadFlow }) {
  const { restoredFiles, visibleSheet } = flow;
  const refusals = visibleSheet === 'details' ? [] : flow.refusals;
  if (!restoredFiles && refusals.length === 0) return null;
  return (
    <View className="gap-2 px-4 pb-2">
      {restoredFiles && (
        <Notice
          icon={FileClock}
          tone="warning"
          message={`${formatBatchCount(restoredFiles)} not added yet`}
          action={{ label: 'Review', onPress: flow.showDetails }}
        />
      )}
      <RefusedFileList refusals={refusals} onDismiss={flow.dismissRefusals} />
    </View>
  );
}
