import MailWarning from 'lucide-react-native/icons/mail-warning';
import { unwrapReply } from '../../../shared/api/client';
import { limits } from '../../../shared/api/generated/rules';
import { useCurrentUser, useSync } from '../../../shared/session/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';

export function EmailConfirmationNotice() {
  const { api } = useSync();
  const { email, isEmailConfirmed } = useCurrentUser();
  // A user that release 1.0.0 stored lacks the field, and is confirmed.
  if (isEmailConfirmed !== false) return null;

  const sendLink = withErrorToast(async () => {
    await unwrapReply(api.POST('/me/confirmation-link'));
    showToast(`We sent a new link to ${email}`);
  });
  return (
    <Notice
      icon={MailWarning}
      tone="info"
      message={`Confirm your e-mail with the link that we sent. Until then, you can send ${limits.unconfirmedDailyInviteCount} invites a day and store ${limits.unconfirmedStorageMegabytes} MB.`}
      action={{ label: 'Send again', onPress: sendLink }}
      className="mt-3"
    />
  );
}
