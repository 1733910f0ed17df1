import { createStore } from 'zustand/vanilla';
import { getUserMessage } from '../api/errors';
import { logError } from '../logging/logError';
import { overlayStack } from './overlayStack';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** The overlay that covered the screen when the toast was requested. */
  overlayId?: string;
}

export const toastStore = createStore<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({
    toast: { message, action, overlayId: overlayStack.getState().ids.at(-1) },
  });
}

/** Wraps an asynchronous action as an event handler that shows its failure in a toast. */
export function withErrorToast<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
) {
  return (...values: Arguments): void => {
    action(...values).catch((error: unknown) => {
      logError('action.run', error);
      showToast(getUserMessage(error));
    });
  };
}
