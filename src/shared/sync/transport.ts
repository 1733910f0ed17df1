import { createStore } from 'zustand/vanilla';
import type { AccessTokens } from '../api/accessTokens';
import { createApi, REQUEST_TIMEOUT_MS, sendRequest, type Api } from '../api/client';
import { ApiError, NetworkError } from '../api/errors';
import type { TransferReply, TransferRequest } from '../ports/fileStore';
import type { CoreServices } from '../ports/services';

/** The server processes an upload before it replies, which takes longer than a stall. */
const UPLOAD_REPLY_TIMEOUT_MS = 90_000;

export interface TransferOptions {
  /** A path on the server, such as `/media`. */
  route: string;
  /** A path in the file store. */
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Authorized requests and file transfers. Their results decide whether the app is offline. */
export class Transport {
  readonly api: Api;
  readonly connection = createStore(() => ({ isOffline: false }));

  constructor(
    private readonly services: CoreServices,
    private readonly tokens: AccessTokens,
  ) {
    this.api = createApi(services.serverUrl, request =>
      this.send(authorization => {
        const attempt = request.clone();
        attempt.headers.set('Authorization', authorization);
        return sendRequest(attempt);
      }),
    );
  }

  setOffline(isOffline: boolean): void {
    if (this.connection.getState().isOffline !== isOffline) this.connection.setState({ isOffline });
  }

  download(options: TransferOptions): Promise<void> {
    return this.transfer(options, request => this.services.files.download(request));
  }

  upload(options: TransferOptions & { fields: Record<string, string> }): Promise<void> {
    return this.transfer(options, request =>
      this.services.files.upload({ ...request, fields: options.fields }),
    );
  }

  private async send<Reply extends { status: number }>(
    sendAttempt: (authorization: string) => Promise<Reply>,
  ) {
    try {
      const reply = await this.tokens.sendAuthorized(sendAttempt);
      // A proxy answers 502 to 504 for a server that it cannot reach.
      this.setOffline(reply.status >= 502 && reply.status <= 504);
      return reply;
    } catch (error) {
      if (error instanceof NetworkError) this.setOffline(true);
      throw error;
    }
  }

  private async transfer(
    options: TransferOptions,
    run: (request: TransferRequest) => Promise<TransferReply>,
  ) {
    const { status, body } = await this.send(authorization =>
      this.runWithStallTimeout(options, authorization, run),
    );
    if (status >= 300) throw new ApiError(status, parseErrorBody(body));
  }

  private async runWithStallTimeout(
    { route, path, headers, signal, onProgress }: TransferOptions,
    authorization: string,
    run: (request: TransferRequest) => Promise<TransferReply>,
  ): Promise<TransferReply> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    try {
      if (signal?.aborted) throw new Error(`The transfer of "${path}" was cancelled`);
      return await run({
        url: this.services.serverUrl + route,
        path,
        headers: { ...headers, Authorization: authorization },
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(timer);
          timer = setTimeout(abort, fraction < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_REPLY_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
    } catch (error) {
      throw signal?.aborted
        ? error
        : new NetworkError(`The transfer of "${path}" failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }
}
