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
import { getPageAfterSwipe } from './paging';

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

/** What a page needs to know from its pager. */
export interface PageState {
  pageIndex: number;
  isCurrent: boolean;
  /** Paging stops while the current page is zoomed, because a drag then pans it. */
  onZoomChange: (isZoomed: boolean) => void;
}

interface PagerProps<Item> {
  items: Item[];
  /** Whether the first page that is shown starts zoomed. */
  isInitiallyZoomed?: boolean;
  renderPage: (item: Item, state: PageState) => ReactNode;
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages through zoomable images by swipe. Only the current page and its neighbours are mounted. */
export function Pager<Item extends { id: string }>({
  items,
  index,
  isInitiallyZoomed,
  renderPage,
  onIndexChange,
}: PagerProps<Item>) {
  const { width } = useWindowDimensions();
  const pageCount = items.length;
  const currentId = items[index]?.id;
  const [zoomedId, setZoomedId] = useState(isInitiallyZoomed ? currentId : undefined);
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
        {items.slice(firstMountedIndex, index + 2).map((item, offset) => {
          const pageIndex = firstMountedIndex + offset;
          const isCurrent = pageIndex === index;
          return (
            <PageFrame
              key={item.id}
              pageIndex={pageIndex}
              position={position}
              isCurrent={isCurrent}
            >
              {renderPage(item, {
                pageIndex,
                isCurrent,
                onZoomChange: isZoomed => setZoomedId(isZoomed ? item.id : undefined),
              })}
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
