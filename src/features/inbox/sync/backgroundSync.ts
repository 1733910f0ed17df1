import { getSessionManager } from '../../../shared/session/sessionManager';
import { getInboxClient, type InboxServices } from './inboxClient';

/** The background fetch: sends the outbox, pulls the projects and alerts for new Inbox items. */
export async function runBackgroundSync(services: InboxServices): Promise<void> {
  const sessionManager = getSessionManager(services);
  await sessionManager.restore();
  const session = sessionManager.store.getState();
  if (session.status !== 'signedIn') return;
  const inbox = getInboxClient(services, session.sync);
  inbox.start();
  // They run concurrently, so that a long upload cannot use up the time that the system allows.
  await Promise.all([inbox.alertNewItems(), session.sync.synchronize()]);
}
