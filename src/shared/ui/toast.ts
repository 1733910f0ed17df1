import { createStore } from 'zustand/vanilla';
import { getUserMessage } from '../api/errors';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({ toast: { message, action } });
}

/** Wraps an asynchronous action as an event handler that shows its failure in a toast. */
export function withErrorToast<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
) {
  return (...values: Arguments): void => {
    action(...values).catch((error: unknown) => showToast(getUserMessage(error)));
  };
}
