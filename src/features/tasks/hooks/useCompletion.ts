import { useState } from 'react';
import { create } from 'zustand';

export const COMPLETION_DURATION_MS = 250;

/** The tasks that the user is completing: first the change is stored, then the check animates. */
const usePhases = create<Record<string, 'storing' | 'animating' | undefined>>(() => ({}));

/** Resolves with `write`. After it succeeds, the task's check animates. */
export async function trackCompletion(taskId: string, write: Promise<void>): Promise<void> {
  const finish = () => usePhases.setState({ [taskId]: undefined });
  usePhases.setState({ [taskId]: 'storing' });
  try {
    await write;
  } catch (error) {
    finish();
    throw error;
  }
  usePhases.setState({ [taskId]: 'animating' });
  setTimeout(finish, COMPLETION_DURATION_MS);
}

export function useIsCompletionAnimating(taskId: string): boolean {
  return usePhases(phases => phases[taskId] === 'animating');
}

/** Returns the earlier `items` while a task is completing, so that its row moves only afterwards. */
export function useItemsBeforeCompletion<Items>(items: Items): Items {
  const isAnyCompleting = usePhases(phases => Object.values(phases).some(Boolean));
  const [shownItems, setShownItems] = useState(items);
  if (!isAnyCompleting && shownItems !== items) setShownItems(items);
  return shownItems;
}
