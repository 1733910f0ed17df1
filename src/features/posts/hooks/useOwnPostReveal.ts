import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useSync } from '../../../shared/session/hooks';
import type { PostRow } from '../../../shared/sync/collections';

/**
 * Returns the `ref` and `key` with which a feed shows the user's new post at its top. FlashList
 * keeps the previous rows in place when one is inserted, and that undoes a scroll to the top.
 */
export function useOwnPostReveal(projectId: string) {
  const { outbox } = useSync();
  const listRef = useRef<FlashListRef<PostRow>>(null);
  const [listKey, setListKey] = useState<string>();
  useEffect(
    () =>
      // The listener runs before React renders the post.
      outbox.store.subscribe(({ operations }, previous) => {
        const operation = operations.at(-1);
        if (operation?.change.type !== 'post.create' || operation.change.projectId !== projectId)
          return;
        if (previous.operations.some(({ id }) => id === operation.id)) return;
        const list = listRef.current;
        // The first call suspends the position correction for one render. A new key starts a new list.
        if (list && list.getAbsoluteLastScrollOffset() <= 0) list.prepareForLayoutAnimationRender();
        else setListKey(operation.id);
      }),
    [outbox, projectId],
  );
  return { listRef, listKey };
}
