import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getUserMessage } from '../../../shared/api/errors';
import { useMediaFile } from '../../../shared/files/useCachedFile';
import type { MediaRow } from '../../../shared/sync/collections';
import { Button, Text, useColors } from '../../../shared/ui';
import { ZoomableImage } from '../../../shared/ui/ZoomableImage';
import { getPageAfterSwipe } from '../domain/photoLayout';

const MIN_SWIPE_DISTANCE = 12;
const PAGE_TIMING = { duration: 220 };

interface PhotoPageProps {
  photo: MediaRow;
  label: string;
  isCurrent: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows the feed's thumbnail until the full photo is on the phone. */
function PhotoPage({ photo, label, isCurrent, onZoomChange }: PhotoPageProps) {
  const colors = useColors();
  const thumbnail = useMediaFile(photo, 'feed');
  const content = useMediaFile(isCurrent ? photo : undefined, 'content');
  const uri = content.uri ?? thumbnail.uri;
  // The key resets the zoom when the page leaves the screen.
  if (uri)
    return (
      <ZoomableImage key={String(isCurrent)} uri={uri} label={label} onZoomChange={onZoomChange} />
    );
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      {content.error ? (
        <>
          <Text color="nightMuted" className="text-center">
            {getUserMessage(content.error)}
          </Text>
          <Button label="Try again" onPress={() => void content.retry()} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading photo" color={colors.nightMuted} />
      )}
    </View>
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
  const [zoomedIndex, setZoomedIndex] = useState<number>();
  if (zoomedIndex !== undefined && zoomedIndex !== index) setZoomedIndex(undefined);
  // In pages, so that it stays valid when the phone rotates.
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, PAGE_TIMING)), [position, index]);

  const swipe = usePanGesture({
    enabled: zoomedIndex === undefined,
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
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: width * pageCount }, trackStyle]}>
          {photos.map((photo, pageIndex) => (
            <View key={photo.id} aria-hidden={pageIndex !== index} style={{ width }}>
              {Math.abs(pageIndex - index) <= 1 && (
                <PhotoPage
                  photo={photo}
                  label={`Photo ${pageIndex + 1} of ${pageCount}`}
                  isCurrent={pageIndex === index}
                  onZoomChange={isZoomed => setZoomedIndex(isZoomed ? pageIndex : undefined)}
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
