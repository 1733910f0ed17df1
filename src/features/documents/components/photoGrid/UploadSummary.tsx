import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../shared/format/text';
import type { MediaRow } from '../../../../shared/sync/collections';
import { useIsOffline } from '../../../../shared/sync/hooks';
import { ProgressBar, Text } from '../../../../shared/ui';

/** One progress bar for all of the photos that wait to be uploaded. */
export function UploadSummary({ photos }: { photos: MediaRow[] }) {
  const isOffline = useIsOffline();
  const waitingCount = photos.filter(
    photo => photo.localFile && photo.pending?.state === 'waiting',
  ).length;
  // The outbox forgets a finished upload, so the total is the peak since nothing last waited.
  const [peakCount, setPeakCount] = useState(0);
  const totalCount = waitingCount > 0 ? Math.max(peakCount, waitingCount) : 0;
  if (totalCount !== peakCount) setPeakCount(totalCount);
  if (waitingCount === 0) return null;
  const sentCount = totalCount - waitingCount;
  return (
    <View className="gap-1.5 px-4 pt-2">
      <Text variant="secondary" color="mutedText">
        {isOffline
          ? `${formatCount(waitingCount, 'photo')} waiting for a signal`
          : `Uploading photo ${sentCount + 1} of ${totalCount}`}
      </Text>
      <ProgressBar fraction={sentCount / totalCount} label="Photo uploads" />
    </View>
  );
}
