import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSync } from '../session/hooks';
import type { PendingState } from '../sync/collections';
import { requestConfirmation, withErrorToast, type SheetAction } from '../ui';
import { retryWithConfirmation } from './retryWithConfirmation';

/** Returns the sheet actions of a post or comment whose change failed, and none for any other. */
export function useFailedSendActions(pending: PendingState | undefined): SheetAction[] {
  const sync = useSync();
  if (pending?.state !== 'failed') return [];
  const { operationId } = pending;

  async function discardChange() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: 'It was never sent, and it will be removed from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await sync.discardOperation(operationId);
  }

  return [
    {
      label: 'Try again',
      detail: sync.outbox.operations.find(({ id }) => id === operationId)?.userMessage,
      icon: RotateCw,
      onPress: withErrorToast(() => retryWithConfirmation(sync, operationId)),
    },
    { label: 'Discard unsent change', icon: Undo2, onPress: withErrorToast(discardChange) },
  ];
}
