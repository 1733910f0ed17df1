import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { requestConfirmation, withErrorToast } from '../../../shared/ui';

interface DiscardOptions {
  message?: string;
  /** Called after the user has confirmed and the screen has closed. */
  onDiscard?: () => Promise<unknown>;
}

/** Asks before a screen with `hasChanges` closes. Call `allowLeaving` once they are saved. */
export function useDiscardConfirmation(
  hasChanges: boolean,
  { message = "What you entered here won't be saved.", onDiscard }: DiscardOptions = {},
) {
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard(action: NavigationAction) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.dispatch(action);
    await onDiscard?.();
  }

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else withErrorToast(confirmDiscard)(action);
  });
  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
