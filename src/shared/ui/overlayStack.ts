import { createStore } from 'zustand/vanilla';

/** The ids of the overlays that the system presents, the topmost last. */
export const overlayStack = createStore<{ ids: string[] }>(() => ({ ids: [] }));

export function pushOverlay(id: string): void {
  overlayStack.setState(({ ids }) => ({ ids: ids.includes(id) ? ids : [...ids, id] }));
}

export function removeOverlay(id: string): void {
  overlayStack.setState(({ ids }) => ({ ids: ids.filter(otherId => otherId !== id) }));
}
