import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { withErrorToast } from '../../../shared/ui';
import { confirmDiscarding } from '../components/confirmations';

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

  async function leaveAfterConfirmation(action: NavigationAction) {
    if (!(await confirmDiscarding('your changes', message))) return;
    navigation.dispatch(action);
    await onDiscard?.();
  }

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else withErrorToast(leaveAfterConfirmation)(action);
  });
  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
