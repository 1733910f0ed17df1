import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MediaRow } from '../../../shared/sync/collections';
import { getPageAfterSwipe } from '../domain/paging';
import { PhotoPage } from './PhotoPage';

const MIN_SWIPE_DISTANCE = 12;
const PAGE_TIMING = { duration: 220 };

interface PageFrameProps {
  pageIndex: number;
  /** The pager's scroll position, in pages. */
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function PageFrame({ pageIndex, position, isCurrent, children }: PageFrameProps) {
  const { width } = useWindowDimensions();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photos: MediaRow[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages through photos by swipe. Only the current page and its neighbours are mounted. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const pageCount = photos.length;
  const currentId = photos[index]?.id;
  const [zoomedId, setZoomedId] = useState<string>();
  if (zoomedId !== undefined && zoomedId !== currentId) setZoomedId(undefined);
  // In pages, so that it stays valid when the phone rotates.
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, PAGE_TIMING)), [position, index]);

  const swipe = usePanGesture({
    enabled: zoomedId === undefined,
    maxPointers: 1,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(index - translationX / width);
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const nextIndex = getPageAfterSwipe(
        index,
        pageCount,
        translationX / width,
        velocityX / width,
      );
      position.set(withTiming(nextIndex, PAGE_TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const firstMountedIndex = Math.max(index - 1, 0);
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        {photos.slice(firstMountedIndex, index + 2).map((photo, offset) => {
          const pageIndex = firstMountedIndex + offset;
          const isCurrent = pageIndex === index;
          return (
            <PageFrame
              key={photo.id}
              pageIndex={pageIndex}
              position={position}
              isCurrent={isCurrent}
            >
              <PhotoPage
                photo={photo}
                label={`Photo ${pageIndex + 1} of ${pageCount}`}
                isCurrent={isCurrent}
                onZoomChange={isZoomed => setZoomedId(isZoomed ? photo.id : undefined)}
              />
            </PageFrame>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
