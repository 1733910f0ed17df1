import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type Ref } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** FlashList positions all of its data before it draws a row, so it gets more as the user scrolls. */
const INITIAL_ITEM_LIMIT = 100;
const ITEM_LIMIT_FACTOR = 4;
/** The distance from the end, in list heights, at which the limit grows. */
const END_THRESHOLD = 4;
/** The default on a phone, in points. */
const DRAW_DISTANCE = 250;
/** FlashList mounts further ahead the faster it scrolls. No more than this many rows stay for reuse. */
const MAX_SPARE_ROW_COUNT = 6;

/** FlashList fills its first frame in passes of this many rows, and lays out after each pass. */
const firstFrameProps = {
  cards: { initialDrawBatchSize: 2 },
  rows: { initialDrawBatchSize: 8 },
};

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onEndReached'> {
  ref?: Ref<FlashListRef<Item>>;
  data: Item[];
  shape: keyof typeof firstFrameProps;
}

/** A FlashList whose first frame does not depend on the length of `data`. */
export function List<Item>({ data, shape, onScroll, ...props }: ListProps<Item>) {
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT + (props.initialScrollIndex ?? 0));
  const items = useMemo(() => data.slice(0, itemLimit), [data, itemLimit]);
  const raiseItemLimit = useCallback(() => setItemLimit(limit => limit * ITEM_LIMIT_FACTOR), []);
  // Until its first scroll, the list stays at its top when rows arrive. `autoscrollToTopThreshold`
  // does not apply while the list's tab or screen is covered.
  const [hasScrolled, setHasScrolled] = useState(false);
  const recordScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      setHasScrolled(true);
      onScroll?.(event);
    },
    [onScroll],
  );
  return (
    <FlashList
      data={items}
      onEndReached={itemLimit < data.length ? raiseItemLimit : undefined}
      onEndReachedThreshold={END_THRESHOLD}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      overrideProps={firstFrameProps[shape]}
      {...props}
      onScroll={recordScroll}
      maintainVisibleContentPosition={
        hasScrolled ? props.maintainVisibleContentPosition : { disabled: true }
      }
    />
  );
}
