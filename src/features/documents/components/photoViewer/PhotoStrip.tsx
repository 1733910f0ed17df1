import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { MediaImage } from '../../../../shared/files/MediaImage';
import type { MediaRow } from '../../../../shared/sync/collections';

const CELL_WIDTH = 56;

interface PhotoStripProps {
  photos: MediaRow[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** The gallery's thumbnails, which page without a swipe. The current one stays in view. */
export function PhotoStrip({ photos, index, onIndexChange }: PhotoStripProps) {
  const scrollView = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, (index + 0.5) * CELL_WIDTH - width / 2) });
  }, [index, width]);
  return (
    <View className="pt-2">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center px-3"
      >
        {photos.map((photo, photoIndex) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Show photo ${photoIndex + 1}`}
            onPress={() => onIndexChange(photoIndex)}
            className={`rounded-input border-2 p-0.5 active:opacity-70 ${photoIndex === index ? 'border-on-primary' : 'border-transparent'}`}
            style={{ width: CELL_WIDTH, height: CELL_WIDTH }}
          >
            <MediaImage media={photo} variant="grid" className="flex-1 rounded-lg" />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
