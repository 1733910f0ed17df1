import { unwrapReply, type Api } from './client';
import { CredentialError, hasStatus, type ApiError } from './errors';

interface AccessTokenOptions {
  publicApi: Api;
  initialToken?: string;
  readRefreshToken: () => Promise<string>;
  onSessionExpired: (error: ApiError) => void;
}

/** Holds the access token in memory and refreshes it once for all concurrent requests. */
export class AccessTokens {
  private token: string | undefined;
  private pendingRefresh: Promise<string> | undefined;

  constructor(private readonly options: AccessTokenOptions) {
    this.token = options.initialToken;
  }

  /** Returns the current token, or a new one when the current one is `rejectedToken`. */
  getToken(rejectedToken?: string): Promise<string> {
    if (this.token && this.token !== rejectedToken) return Promise.resolve(this.token);
    this.pendingRefresh ??= this.refreshToken().finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  /** Calls `send` with an Authorization header, and once more with a new token if the server rejects it. */
  async sendAuthorized<Reply extends { status: number }>(
    send: (authorization: string) => Promise<Reply>,
    isTokenRejected: (reply: Reply) => boolean | Promise<boolean> = reply => reply.status === 401,
  ): Promise<Reply> {
    const token = await this.getToken();
    const reply = await send(`Bearer ${token}`);
    return (await isTokenRejected(reply)) ? send(`Bearer ${await this.getToken(token)}`) : reply;
  }

  private async refreshToken(): Promise<string> {
    const { publicApi, readRefreshToken, onSessionExpired } = this.options;
    try {
      const refreshToken = await readRefreshToken().catch((cause: unknown) => {
        throw new CredentialError(`Reading the refresh token failed: ${String(cause)}`);
      });
      const body = { refreshToken };
      this.token = (await unwrapReply(publicApi.POST('/auth/refresh', { body }))).accessToken;
      return this.token;
    } catch (error) {
      if (hasStatus(error, 401)) onSessionExpired(error);
      throw error;
    }
  }
}
