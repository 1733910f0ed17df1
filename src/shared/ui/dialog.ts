import { createStore } from 'zustand/vanilla';

export interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null shows the confirm button alone. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogState {
  request?: DialogRequest;
  isVisible: boolean;
  isConfirmed: boolean;
  resolve?: (isConfirmed: boolean) => void;
}

export const dialogStore = createStore<DialogState>(() => ({
  isVisible: false,
  isConfirmed: false,
}));

/** Shows a dialog. Resolves whether the user confirmed, once the dialog has closed. */
export function requestConfirmation(request: DialogRequest): Promise<boolean> {
  dialogStore.getState().resolve?.(false);
  return new Promise(resolve =>
    dialogStore.setState({ request, isVisible: true, isConfirmed: false, resolve }),
  );
}
