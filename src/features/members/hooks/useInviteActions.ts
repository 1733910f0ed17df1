import { unwrapReply } from '../../../shared/api/client';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import type { Invite } from '../domain/invites';
import { useInviteRefresh } from './useInvites';

export function useInviteActions(project: ProjectView) {
  const { fileSharer } = useServices();
  const { api } = useSync();
  const refreshInvites = useInviteRefresh(project.id);
  const getRequestOptions = ({ id }: Invite) => ({ params: { path: { id } } });

  async function shareInvite(invite: Invite) {
    const { url } = await unwrapReply(api.POST('/invites/{id}/share', getRequestOptions(invite)));
    await fileSharer.shareLink(url);
  }

  async function resendInvite(invite: Invite) {
    await unwrapReply(api.POST('/invites/{id}/resend', getRequestOptions(invite)));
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
    await unwrapReply(api.DELETE('/invites/{id}', getRequestOptions(invite)));
    showToast('Invite revoked');
    await refreshInvites();
  }

  return {
    shareInvite: withErrorToast(shareInvite),
    resendInvite: withErrorToast(resendInvite),
    revokeInvite: withErrorToast(revokeInvite),
  };
}
