import type { Member } from '../../../shared/api/types';
import { formatList } from '../../../shared/format/text';
import { requestConfirmation } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';

function formatClientNames(clients: Pick<Member, 'name'>[]): string {
  return formatList(clients.map(client => client.name)) || 'Any client you invite';
}

/** Asks before a saved team-only item becomes visible to clients. */
export function confirmSharingWithClients(clients: Pick<Member, 'name'>[]): Promise<boolean> {
  return requestConfirmation({
    title: 'Show this to everyone?',
    message: `${formatClientNames(clients)} will see it, along with its comments and attachments.`,
    confirmLabel: 'Show to everyone',
  });
}

/** Asks before unsaved input is lost. `message` says what happens to it. */
export function confirmDiscarding(
  subject: 'your changes' | 'this draft',
  message: string,
): Promise<boolean> {
  return requestConfirmation({
    title: `Discard ${subject}?`,
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before content that was written under "Team only" goes to everyone. */
export function confirmSendingToEveryone({
  clients,
  role,
}: Pick<ProjectView, 'clients' | 'role'>): Promise<boolean> {
  const readers = role === 'client' ? 'Everyone in this project' : formatClientNames(clients);
  return requestConfirmation({
    title: 'Send this to everyone?',
    message: `You wrote it as Team only, but that no longer applies. ${readers} will see it.`,
    confirmLabel: 'Send to everyone',
    cancelLabel: 'Keep editing',
  });
}
