import pLimit from 'p-limit';
import { unwrapReply, type Api } from '../api/client';
import { logError, logRejection } from '../logging/logError';
import type { CoreServices } from '../ports/services';
import { createSingleFlight } from '../sync/singleFlight';

interface StoredTokens {
  activeToken?: string;
  /** Tokens of sessions that ended on this phone and that the server has not revoked yet. */
  retiredTokens: string[];
}

const NO_TOKENS: StoredTokens = { retiredTokens: [] };

/** Holds refresh tokens in secure storage until the server confirms their revocation. */
export class RefreshTokens {
  /** Never rejects. After a failure it runs again when the network returns. */
  readonly revokeRetiredTokens = createSingleFlight(() => this.sendRevocations());
  private readonly runExclusively = pLimit(1);
  private unsubscribeFromConnectivity: (() => void) | undefined;

  constructor(
    private readonly services: CoreServices,
    private readonly publicApi: Api,
  ) {}

  async readActiveToken(): Promise<string | undefined> {
    return (await this.readTokens()).activeToken;
  }

  /** Stores the token of a new session, and retires the previous one. */
  activateToken(token: string): Promise<void> {
    return this.runExclusively(async () => {
      // An entry that can no longer be decrypted must not prevent signing in.
      const { activeToken, retiredTokens } =
        (await this.readTokens().catch(logRejection('session.readTokens'))) ?? NO_TOKENS;
      await this.writeTokens({
        activeToken: token,
        retiredTokens: [...retiredTokens, activeToken].filter(
          (retiredToken): retiredToken is string => !!retiredToken && retiredToken !== token,
        ),
      });
    });
  }

  retireActiveToken(): Promise<void> {
    return this.runExclusively(async () => {
      const { activeToken, retiredTokens } = await this.readTokens();
      if (activeToken) await this.writeTokens({ retiredTokens: [...retiredTokens, activeToken] });
    });
  }

  private removeRetiredToken(token: string): Promise<void> {
    return this.runExclusively(async () => {
      const { activeToken, retiredTokens } = await this.readTokens();
      await this.writeTokens({
        activeToken,
        retiredTokens: retiredTokens.filter(retiredToken => retiredToken !== token),
      });
    });
  }

  private async sendRevocations(): Promise<void> {
    try {
      for (const refreshToken of (await this.readTokens()).retiredTokens) {
        await unwrapReply(this.publicApi.POST('/auth/logout', { body: { refreshToken } }));
        await this.removeRetiredToken(refreshToken);
      }
      this.unsubscribeFromConnectivity?.();
      this.unsubscribeFromConnectivity = undefined;
    } catch (error) {
      logError('session.revoke', error);
      this.unsubscribeFromConnectivity ??= this.services.connectivity.subscribe(isConnected => {
        if (isConnected) void this.revokeRetiredTokens();
      });
    }
  }

  private async readTokens(): Promise<StoredTokens> {
    const secret = await this.services.secrets.read();
    return secret ? (JSON.parse(secret) as StoredTokens) : NO_TOKENS;
  }

  private writeTokens(tokens: StoredTokens): Promise<void> {
    const { secrets } = this.services;
    const isEmpty = !tokens.activeToken && tokens.retiredTokens.length === 0;
    return isEmpty ? secrets.clear() : secrets.write(JSON.stringify(tokens));
  }
}
