import { unwrapReply } from '../../../shared/api/client';
import type { Contact } from '../../../shared/api/types';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatJobLinkText, getFirstName } from '../domain/texts';

export function useContactActions(project: ProjectView, contact: Contact) {
  const { fileSharer } = useServices();
  const { api, puller } = useSync();
  const options = { params: { path: { id: contact.id } } };
  const firstName = getFirstName(contact);
  const pullProject = () => puller.handleProjectEvent(project.id);

  async function sendJobLink() {
    const isConfirmed =
      !contact.linkIssuedAt ||
      (await requestConfirmation({
        title: 'Send a new job link?',
        message: `The link that ${firstName} has now stops working, and so does its calendar.`,
        confirmLabel: 'Send new link',
      }));
    if (!isConfirmed) return;
    const { url } = await unwrapReply(api.POST('/contacts/{id}/link', options));
    void pullProject();
    await fileSharer.shareText(formatJobLinkText(contact, project.name, url));
  }

  async function revokeJobLink() {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off this job link?',
      message: `${firstName} can't open it and gets no e-mails until you send a new link.`,
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapReply(api.DELETE('/contacts/{id}/link', options));
    showToast('Job link turned off');
    await pullProject();
  }

  async function inviteContact(email: string) {
    const isConfirmed = await requestConfirmation({
      title: `Invite ${firstName} to the team?`,
      message: `Unlike a job link, the app shows ${firstName} every post, task, price and file, team-only ones too. Their tasks follow them when they join.`,
      confirmLabel: 'Send invite',
    });
    if (!isConfirmed) return;
    const params = { path: { id: project.id } };
    await unwrapReply(
      api.POST('/projects/{id}/invites', { params, body: { email, role: 'team' } }),
    );
    showToast(`Invited ${email}`);
    await pullProject();
  }

  async function removeContact() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${contact.name}?`,
      message:
        'Their job link stops working, and their open tasks become unassigned. Finished work keeps their name.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapReply(api.DELETE('/contacts/{id}', options));
    showToast(`Removed ${contact.name}`);
    await pullProject();
  }

  return {
    sendJobLink: withErrorToast(sendJobLink),
    revokeJobLink: withErrorToast(revokeJobLink),
    inviteContact: withErrorToast(inviteContact),
    removeContact: withErrorToast(removeContact),
  };
}
