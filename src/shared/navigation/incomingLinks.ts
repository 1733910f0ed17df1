import { createStore } from 'zustand/vanilla';
import { logRejection } from '../logging/logError';
import { readJson, writeJson } from '../ports/keyValueStore';
import { useServices, type Services } from '../ports/services';
import { parseAppLink, type AppLink } from './appLinks';

const STORAGE_KEY = 'links/pending';

type LinkServices = Pick<Services, 'links' | 'storage' | 'serverUrl'>;

/** A link that needs a signed-in user. */
export type PendingLink = Exclude<AppLink, { type: 'resetPassword' }>;

interface IncomingLinksState {
  /** Stored until it is cleared, so it survives sign-up, sign-in and a restart. */
  pendingLink?: PendingLink;
  /** Never stored. It does not displace `pendingLink`, because an invitee may need a reset. */
  resetToken?: string;
}

/** Holds the links that opened the app until a navigator has handled them. */
export class IncomingLinks {
  readonly store = createStore<IncomingLinksState>(() => ({}));

  constructor(private readonly services: LinkServices) {}

  /** Call it once per process: `getInitialUrl` returns the launch URL on every call. */
  async start(): Promise<void> {
    const { links, storage } = this.services;
    links.subscribe(url => this.receiveUrl(url));
    const [initialUrl, storedLink] = await Promise.all([
      links.getInitialUrl(),
      readJson<PendingLink>(storage, STORAGE_KEY).catch(logRejection('pendingLink.load')),
    ]);
    if (initialUrl) this.receiveUrl(initialUrl);
    this.store.setState(({ pendingLink = storedLink }) => ({ pendingLink }));
  }

  /** Replaces the pending link, or clears it for undefined. */
  setPendingLink(pendingLink: PendingLink | undefined): void {
    const { storage } = this.services;
    const write = pendingLink
      ? writeJson(storage, STORAGE_KEY, pendingLink)
      : storage.removeMany([STORAGE_KEY]);
    // After a storage failure the link still opens; it only does not survive a restart.
    write.catch(logRejection('pendingLink.store'));
    this.store.setState({ pendingLink });
  }

  /** Clears the pending link if it is still the invite of `token`. */
  clearInvite(token: string): void {
    const { pendingLink } = this.store.getState();
    if (pendingLink?.type === 'invite' && pendingLink.token === token)
      this.setPendingLink(undefined);
  }

  clearResetToken(): void {
    this.store.setState({ resetToken: undefined });
  }

  private receiveUrl(url: string): void {
    const link = parseAppLink(url, this.services.serverUrl);
    if (link?.type === 'resetPassword') this.store.setState({ resetToken: link.token });
    else if (link) this.setPendingLink(link);
  }
}

const instances = new WeakMap<LinkServices, IncomingLinks>();

function getIncomingLinks(services: LinkServices): IncomingLinks {
  const existingInstance = instances.get(services);
  if (existingInstance) return existingInstance;
  const instance = new IncomingLinks(services);
  instances.set(services, instance);
  void instance.start();
  return instance;
}

/** Returns the one instance that the signed-out and the signed-in app share. */
export function useIncomingLinks(): IncomingLinks {
  return getIncomingLinks(useServices());
}
