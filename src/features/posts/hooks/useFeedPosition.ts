import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { PostRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { useClientViews } from './useClientViews';

/** Within this many points of the top, the feed scrolls to show a post that arrives. */
const TOP_THRESHOLD = 100;
const positionOptions = { autoscrollToTopThreshold: TOP_THRESHOLD };
/** A post is seen once this much of the list, or all of the post, shows it. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 25 };

/** Tracks what the feed shows. Spread `listProps` on its list. */
export function useFeedPosition(project: ProjectView, posts: PostRow[]) {
  const [isAtTop, setIsAtTop] = useState(true);
  // The list reports a change of indexes, and not a new post at the same index.
  const [shownIndexes, setShownIndexes] = useState<number[]>([]);
  useClientViews(
    project,
    useMemo(() => shownIndexes.flatMap(index => posts[index] ?? []), [posts, shownIndexes]),
  );
  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsAtTop(event.nativeEvent.contentOffset.y <= TOP_THRESHOLD),
    [],
  );
  const recordShownIndexes = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<PostRow>[] }) =>
      setShownIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );
  return {
    isAtTop,
    listProps: {
      maintainVisibleContentPosition: positionOptions,
      onScroll,
      viewabilityConfig,
      onViewableItemsChanged: project.role === 'client' ? recordShownIndexes : undefined,
    },
  };
}
