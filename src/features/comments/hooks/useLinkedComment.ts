import { useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';

/** Scrolls to the comment that the route names, once the list has loaded and holds it. */
export function useLinkedComment<Row extends { id: string }>(
  list: RefObject<FlashListRef<Row> | null>,
  rows: Row[],
) {
  const { commentId } = useRoute<ScreenProps<'PostDetail' | 'TaskDetail'>['route']>().params;
  const [isListLoaded, setIsListLoaded] = useState(false);
  const index = rows.findIndex(row => row.id === commentId);
  const isReady = isListLoaded && index >= 0;
  const scrollToComment = useEffectEvent(() => list.current?.scrollToIndex({ index }));
  useEffect(() => {
    if (isReady) void scrollToComment();
  }, [isReady, commentId]);
  return { linkedCommentId: commentId, onListLoad: () => setIsListLoaded(true) };
}
