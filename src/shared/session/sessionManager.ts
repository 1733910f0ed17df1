import { createStore } from 'zustand/vanilla';
import { AccessTokens } from '../api/accessTokens';
import { createApi, type Api } from '../api/client';
import type { Schemas, User } from '../api/types';
import { readJson, writeJson } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { SyncClient } from '../sync/syncClient';

const USER_KEY = 'session/user';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; user: User; sync: SyncClient };

/** Starts and ends the session of the phone's one signed-in user. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  /** For the routes that need no access token. */
  readonly publicApi: Api;
  private restoration: Promise<void> | undefined;

  constructor(private readonly services: CoreServices) {
    this.publicApi = createApi(services.serverUrl);
  }

  /** Resumes the stored session without the network. Later calls share the first one's result. */
  restore(): Promise<void> {
    this.restoration ??= this.readStoredSession();
    return this.restoration;
  }

  async signIn({ user, accessToken, refreshToken }: Schemas['Session']): Promise<void> {
    await this.services.secrets.write(refreshToken);
    await writeJson(this.services.storage, USER_KEY, user);
    await this.startSession(user, accessToken);
  }

  async updateUser(user: User): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn' || state.user.id !== user.id) return;
    this.store.setState({ ...state, user }, true);
    await writeJson(this.services.storage, USER_KEY, user);
  }

  async signOut(): Promise<void> {
    const refreshToken = await this.services.secrets.read();
    await this.endSession();
    if (refreshToken)
      void this.publicApi.POST('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
  }

  private async readStoredSession(): Promise<void> {
    const user = await readJson<User>(this.services.storage, USER_KEY);
    if (user) return this.startSession(user);
    // The iOS keychain survives an uninstall, so a token without a stored user is stale.
    await this.services.secrets.clear();
    this.store.setState({ status: 'signedOut' }, true);
  }

  private async startSession(user: User, initialToken?: string): Promise<void> {
    const tokens = new AccessTokens({
      publicApi: this.publicApi,
      initialToken,
      readRefreshToken: async () => (await this.services.secrets.read()) ?? '',
      onSessionExpired: () => void this.endSession(),
    });
    const sync = new SyncClient(this.services, user.id, tokens);
    await sync.start();
    this.store.setState({ status: 'signedIn', user, sync }, true);
  }

  /** Erases the cache. The outbox and the drafts wait for the user's next sign-in. */
  private async endSession(): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn') return;
    state.sync.stop();
    await this.services.storage.removeMany([USER_KEY]);
    await this.services.secrets.clear();
    await state.sync.cache.eraseAll();
    this.store.setState({ status: 'signedOut' }, true);
  }
}

const managers = new WeakMap<CoreServices, SessionManager>();

/** Returns the one manager of `services`, which the screens and background tasks share. */
export function getSessionManager(services: CoreServices): SessionManager {
  const manager = managers.get(services) ?? new SessionManager(services);
  managers.set(services, manager);
  return manager;
}
