import { formatCount } from '../../../shared/format/text';
import type { DialogRequest } from '../../../shared/ui/dialog';

/** Returns the question to ask before signing out, or undefined when no confirmation is needed. */
export function getSignOutWarning(
  unsentCount: number,
  isOffline: boolean,
): DialogRequest | undefined {
  if (unsentCount > 0) {
    return {
      title: `${formatCount(unsentCount, 'change')} not sent yet`,
      message:
        "Your team can't see unsent work. It stays on this phone until you sign in here again.",
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    };
  }
  if (isOffline) {
    return {
      title: "You're offline",
      message: "You'll need a signal to sign in and see your projects again.",
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    };
  }
  return undefined;
}
