import { create } from 'zustand';

/** The id of the latest post written on this phone. The feed scrolls to the top to show it. */
export const useLastCreatedPostId = create<string | undefined>(() => undefined);
