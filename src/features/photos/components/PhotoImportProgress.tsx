import { View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar, Text } from '../../../shared/ui';
import { importProgressStore } from '../domain/importProgress';

/** Covers the app while library photos are prepared, so that nothing is sent without them. */
export function PhotoImportProgress() {
  const { completedCount, totalCount } = useStore(importProgressStore);
  if (totalCount === 0) return null;
  const photoNumber = Math.min(completedCount + 1, totalCount);
  const label =
    totalCount === 1 ? 'Preparing photo…' : `Preparing photo ${photoNumber} of ${totalCount}…`;
  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 items-center justify-center bg-black/40"
    >
      <View role="status" aria-live="polite" className="w-64 gap-3 rounded-card bg-card p-5">
        <Text weight="semibold">{label}</Text>
        <ProgressBar label={label} fraction={completedCount / totalCount} />
      </View>
    </View>
  );
}
