import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The mounted footers, the most recently laid out last. */
const footerStore = createStore<{ footers: { id: string; height: number }[] }>(() => ({
  footers: [],
}));

function listOtherFooters(id: string) {
  return footerStore.getState().footers.filter(footer => footer.id !== id);
}

/** Returns the `onLayout` handler that records a footer's height while the footer is mounted. */
export function useFooterLayoutHandler() {
  const id = useId();
  useEffect(() => () => footerStore.setState({ footers: listOtherFooters(id) }), [id]);
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    footerStore.setState({ footers: [...listOtherFooters(id), { id, height: layout.height }] });
}

/** The height of the topmost screen's footer including the bottom inset, or 0. */
export function useFooterHeight(): number {
  return useStore(footerStore, ({ footers }) => footers.at(-1)?.height ?? 0);
}
