import { Share } from 'react-native';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import type { Invite } from '../domain/invites';
import { useInviteRefresh } from './useInvites';

/** Opens the share sheet, or shows the link when the sheet fails. */
async function shareUrl(projectName: string, url: string): Promise<void> {
  try {
    await Share.share({ message: `Join ${projectName} on Kingpost: ${url}` });
  } catch {
    await requestConfirmation({
      title: 'Invite link',
      message: `The share sheet didn't open. You can send this link yourself:\n\n${url}`,
      confirmLabel: 'Done',
      cancelLabel: null,
    });
  }
}

export function useInviteActions(project: ProjectView) {
  const { api } = useSync();
  const refreshInvites = useInviteRefresh(project.id);
  const getOptions = ({ id }: Invite) => ({ params: { path: { id } } });

  async function shareInvite(invite: Invite) {
    const { url } = await unwrapReply(api.POST('/invites/{id}/share', getOptions(invite)));
    await shareUrl(project.name, url);
  }

  async function resendInvite(invite: Invite) {
    await unwrapReply(api.POST('/invites/{id}/resend', getOptions(invite)));
    showToast(`Invited ${invite.email} again`);
    await refreshInvites();
  }

  async function revokeInvite(invite: Invite) {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invite?',
      message: `The link sent to ${invite.email} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapReply(api.DELETE('/invites/{id}', getOptions(invite)));
    showToast('Invite revoked');
    await refreshInvites();
  }

  return {
    share: withErrorToast(shareInvite),
    resend: withErrorToast(resendInvite),
    revoke: withErrorToast(revokeInvite),
  };
}
