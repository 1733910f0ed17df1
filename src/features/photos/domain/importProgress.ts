import { createStore } from 'zustand/vanilla';

/** `totalCount` is 0 while no library photos are being prepared. */
export const importProgressStore = createStore(() => ({ completedCount: 0, totalCount: 0 }));
