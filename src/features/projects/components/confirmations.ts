import type { Member } from '../../../shared/api/types';
import { formatList } from '../../../shared/format/text';
import { requestConfirmation } from '../../../shared/ui';

/** Asks before a saved team-only item becomes visible to clients. */
export function confirmSharingWithClients(clients: Pick<Member, 'name'>[]): Promise<boolean> {
  const names = formatList(clients.map(client => client.name)) || 'Any client you invite';
  return requestConfirmation({
    title: 'Show this to everyone?',
    message: `${names} will see it, along with its comments and attachments.`,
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
