import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { AccessTokens } from '../api/accessTokens';
import { createApi, type Api } from '../api/client';
import type { ApiError } from '../api/errors';
import type { Schemas, User } from '../api/types';
import { logRejection } from '../logging/logError';
import { readJson, removeByPrefix, writeJson } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { storagePaths } from '../sync/keys';
import { SyncClient } from '../sync/syncClient';
import { RefreshTokens } from './refreshTokens';

const USER_KEY = 'session/user';
const EXPIRED_EMAIL_KEY = 'session/expiredEmail';

export type SessionState =
  | { status: 'loading' }
  /** `expiredEmail` is the address of the user whose session the server ended. */
  | { status: 'signedOut'; expiredEmail?: string; isAccountDeleted?: true }
  | { status: 'signedIn'; user: User; sync: SyncClient };

/** Starts and ends the session of the phone's one signed-in user. Transitions run one at a time. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  /** For the routes that need no access token. */
  readonly publicApi: Api;
  private readonly refreshTokens: RefreshTokens;
  private readonly runExclusively = pLimit(1);
  private activeSync: SyncClient | undefined;
  /** Set when the server ended the latest session because its account is deleted. */
  private isAccountDeleted: true | undefined;
  private restoration: Promise<void> | undefined;

  constructor(private readonly services: CoreServices) {
    this.publicApi = createApi(services.serverUrl);
    this.refreshTokens = new RefreshTokens(services, this.publicApi);
  }

  /** Resumes the stored session without the network. Later calls share the first one's result. */
  restore(): Promise<void> {
    this.restoration ??= this.runTransition(async () => {
      if (this.activeSync) return;
      const user = await this.readStoredValue<User>(USER_KEY);
      // The iOS keychain survives an uninstall, so a token can exist without a stored user.
      await (user ? this.startSession(user) : this.clearStoredSession());
    });
    return this.restoration;
  }

  /** Starts a session, replacing the current one if there is one. */
  signIn({ user, accessToken, refreshToken }: Schemas['Session']): Promise<void> {
    return this.runTransition(async () => {
      await this.endSession();
      await this.refreshTokens.activateToken(refreshToken);
      await writeJson(this.services.storage, USER_KEY, user);
      await this.services.storage.removeMany([EXPIRED_EMAIL_KEY]);
      await this.startSession(user, accessToken);
    });
  }

  updateUser(user: User): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.store.getState();
      if (state.status !== 'signedIn' || state.user.id !== user.id) return;
      // Every screen reads the session, so a new object with equal fields would render them all.
      if (shallow(state.user, user)) return;
      this.store.setState({ ...state, user }, true);
      await writeJson(this.services.storage, USER_KEY, user);
    });
  }

  /** Works offline. The server revokes the session as soon as it is reachable. */
  signOut(): Promise<void> {
    return this.runTransition(() => this.endSession());
  }

  /** Signs out after an account deletion, and also erases the user's unsent work. */
  eraseAccount(userId: string): Promise<void> {
    return this.runTransition(async () => {
      await this.endSession();
      await this.eraseUnsentWork(userId);
    });
  }

  /** Runs `transition`, and shows the signed-out state unless it leaves a session running. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      try {
        await transition();
      } finally {
        if (!this.activeSync) {
          const expiredEmail = await this.readStoredValue<string>(EXPIRED_EMAIL_KEY);
          this.store.setState(
            { status: 'signedOut', expiredEmail, isAccountDeleted: this.isAccountDeleted },
            true,
          );
        }
        void this.refreshTokens.revokeRetiredTokens();
      }
    });
  }

  /** An unreadable value counts as absent, so that it leads to Sign in and not to a stuck start. */
  private readStoredValue<Value>(key: string): Promise<Value | undefined> {
    return readJson<Value>(this.services.storage, key).catch(logRejection('session.read'));
  }

  private async startSession(user: User, initialToken?: string): Promise<void> {
    const tokens = new AccessTokens({
      publicApi: this.publicApi,
      initialToken,
      readRefreshToken: () => this.readRefreshToken(sync),
      onSessionExpired: error => void this.expireSession(sync, user, error),
    });
    const sync: SyncClient = new SyncClient(this.services, user.id, tokens);
    this.activeSync = sync;
    this.isAccountDeleted = undefined;
    try {
      await sync.start();
    } catch (error) {
      this.activeSync = undefined;
      throw error;
    }
    this.store.setState({ status: 'signedIn', user, sync }, true);
  }

  /** A request that outlives its session must not receive the next user's token. */
  private async readRefreshToken(sync: SyncClient): Promise<string> {
    const refreshToken = await this.refreshTokens.readActiveToken();
    if (sync !== this.activeSync) throw new Error(`The session of user "${sync.userId}" has ended`);
    return refreshToken ?? '';
  }

  private expireSession(sync: SyncClient, { id, email }: User, error: ApiError): Promise<void> {
    return this.runTransition(async () => {
      if (sync !== this.activeSync) return;
      if (error.code === 'account_deleted') {
        await this.endSession();
        this.isAccountDeleted = true;
        return this.eraseUnsentWork(id);
      }
      await writeJson(this.services.storage, EXPIRED_EMAIL_KEY, email);
      await this.endSession();
    });
  }

  private async eraseUnsentWork(userId: string): Promise<void> {
    const { storage, files } = this.services;
    for (const getPath of [storagePaths.outbox, storagePaths.drafts, storagePaths.uploads]) {
      await removeByPrefix(storage, `${getPath(userId)}/`);
      await files.remove(getPath(userId));
    }
  }

  /** Erases the cache. The outbox and the drafts wait for the user's next sign-in. */
  private async endSession(): Promise<void> {
    const sync = this.activeSync;
    if (!sync) return;
    this.activeSync = undefined;
    this.store.setState({ status: 'loading' }, true);
    sync.stop();
    await this.clearStoredSession();
    await sync.cache.eraseAll();
  }

  private async clearStoredSession(): Promise<void> {
    await this.services.storage.removeMany([USER_KEY]);
    // A token that stays in a failing keychain is retired at the next start or sign-in.
    await this.refreshTokens.retireActiveToken().catch(logRejection('session.retireToken'));
  }
}

const managers = new WeakMap<CoreServices, SessionManager>();

/** Returns the one manager of `services`, which the screens and background tasks share. */
export function getSessionManager(services: CoreServices): SessionManager {
  const manager = managers.get(services) ?? new SessionManager(services);
  managers.set(services, manager);
  return manager;
}
