import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { requestConfirmation } from '../../../shared/ui';

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: "What you entered here won't be saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before a screen with `hasChanges` closes. Call `allowLeaving` once they are saved. */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(action));
  });
  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
