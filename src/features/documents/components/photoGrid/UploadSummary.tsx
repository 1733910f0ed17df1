import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../shared/format/text';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import type { MediaRow } from '../../../../shared/sync/collections';
import { useIsOffline } from '../../../../shared/sync/hooks';
import { ProgressBar, Text } from '../../../../shared/ui';
import { Notice } from '../../../../shared/ui/Notice';

/** One progress bar for all of the photos that wait, and one notice for those that failed. */
export function UploadSummary({ photos }: { photos: MediaRow[] }) {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const countUploads = (state: 'waiting' | 'failed') =>
    photos.filter(photo => photo.localFile && photo.pending?.state === state).length;
  const waitingCount = countUploads('waiting');
  const failedCount = countUploads('failed');
  // The outbox forgets a finished upload, so the total is the peak since nothing last waited.
  const [peakCount, setPeakCount] = useState(0);
  const totalCount = waitingCount > 0 ? Math.max(peakCount, waitingCount) : 0;
  if (totalCount !== peakCount) setPeakCount(totalCount);
  if (waitingCount + failedCount === 0) return null;
  const sentCount = totalCount - waitingCount;
  return (
    <View className="gap-2 px-4 pt-2">
      {waitingCount > 0 && (
        <View className="gap-1.5">
          <Text variant="secondary" color="mutedText">
            {isOffline
              ? `${formatCount(waitingCount, 'photo')} waiting for a signal`
              : `Uploading photo ${sentCount + 1} of ${totalCount}`}
          </Text>
          <ProgressBar fraction={sentCount / totalCount} label="Photo uploads" />
        </View>
      )}
      {failedCount > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          message={`${formatCount(failedCount, 'photo')} didn't upload`}
          action={{ label: 'Review', onPress: () => navigation.navigate('UnsentChanges') }}
        />
      )}
    </View>
  );
}
