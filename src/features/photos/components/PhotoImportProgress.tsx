import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ProgressBar, Text } from '../../../shared/ui';
import { importProgressStore } from '../domain/importProgress';

const fadeIn = FadeIn.duration(200);

/** Android's back button would close the screen that waits for the photos. */
function useBackButtonLock(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isLocked]);
}

/** Covers the app while library photos are prepared, so that nothing is sent without them. */
export function PhotoImportProgress() {
  const { completedCount, totalCount } = useStore(importProgressStore);
  useBackButtonLock(totalCount > 0);
  if (totalCount === 0) return null;
  const photoNumber = Math.min(completedCount + 1, totalCount);
  const label =
    totalCount === 1 ? 'Preparing photo…' : `Preparing photo ${photoNumber} of ${totalCount}…`;
  return (
    <Animated.View accessibilityViewIsModal entering={fadeIn} style={StyleSheet.absoluteFill}>
      <View className="flex-1 items-center justify-center bg-black/50 px-6">
        <View
          role="status"
          aria-live="polite"
          className="w-full max-w-xs gap-3 rounded-card bg-card p-5"
        >
          <Text weight="semibold">{label}</Text>
          <ProgressBar label={label} fraction={completedCount / totalCount} />
        </View>
      </View>
    </Animated.View>
  );
}
