import type { AccessTokens } from '../api/accessTokens';
import { createApi, REQUEST_TIMEOUT_MS, sendRequest, type Api } from '../api/client';
import { ApiError, CancellationError, NetworkError } from '../api/errors';
import { assertServerReply } from '../api/serverVersion';
import { Timeout } from '../api/timeout';
import type { TransferReply, TransferRequest } from '../ports/fileStore';
import type { CoreServices } from '../ports/services';
import { Reachability } from './reachability';

/** A request without a reply after this time may be on a stalled connection. */
const SLOW_REQUEST_MS = 4000;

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
  return body ? JSON.parse(body) : undefined;
}

/** A connection that closes early can end a download without an error. */
function verifyContent(reply: TransferReply, sizeBytes: number): void {
  assertServerReply(reply);
  // The Content-Length of a reply that a proxy compressed is not the size of the file.
  const expectedSize = !reply.getHeader('Content-Encoding') && reply.getHeader('Content-Length');
  if (expectedSize && Number(expectedSize) !== sizeBytes)
    throw new NetworkError(`The download has ${sizeBytes} bytes instead of ${expectedSize}`);
}

/** A wrong password also answers 401, and a repeat would count against the limit of attempts. */
async function isTokenRejection(reply: Response): Promise<boolean> {
  return (
    reply.status === 401 &&
    new ApiError(401, parseErrorBody(await reply.clone().text())).code !== 'wrong_password'
  );
}

/** Authorized requests and file transfers. It reports their results to `reachability`. */
export class Transport {
  readonly api: Api;
  readonly reachability: Reachability;
  readonly connection: Reachability['store'];
  private readonly lifetime = new AbortController();

  constructor(
    private readonly services: CoreServices,
    private readonly tokens: AccessTokens,
  ) {
    this.reachability = new Reachability(services.serverUrl, this.lifetime.signal);
    this.connection = this.reachability.store;
    this.api = createApi(services.serverUrl, request => this.sendJsonRequest(request));
  }

  /** Cancels running and future requests, so that none of them outlives the session. */
  stop(): void {
    this.lifetime.abort();
  }

  download(options: TransferOptions): Promise<void> {
    return this.transfer(options, request =>
      this.services.files.download({ ...request, verifyContent }),
    );
  }

  upload(options: TransferOptions & { fields: Record<string, string> }): Promise<void> {
    return this.transfer(options, request =>
      this.services.files.upload({ ...request, fields: options.fields }),
    );
  }

  private async sendJsonRequest(request: Request): Promise<Response> {
    const timer = setTimeout(() => void this.reachability.probe(), SLOW_REQUEST_MS);
    try {
      return await this.send(authorization => {
        const attempt = request.clone();
        attempt.headers.set('Authorization', authorization);
        return sendRequest(attempt, { signals: [request.signal, this.lifetime.signal] });
      }, isTokenRejection);
    } finally {
      clearTimeout(timer);
    }
  }

  private async send<Reply extends { status: number }>(
    sendAttempt: (authorization: string) => Promise<Reply>,
    isTokenRejected?: (reply: Reply) => Promise<boolean>,
  ): Promise<Reply> {
    if (this.lifetime.signal.aborted) throw new CancellationError('The transport is stopped');
    try {
      const reply = await this.tokens.sendAuthorized(sendAttempt, isTokenRejected);
      if (reply.status < 500) this.reachability.recordReply();
      else void this.reachability.probe();
      return reply;
    } catch (error) {
      if (error instanceof NetworkError) void this.reachability.probe();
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
    const timeout = new Timeout(REQUEST_TIMEOUT_MS, [
      this.lifetime.signal,
      ...(signal ? [signal] : []),
    ]);
    try {
      if (timeout.signal.aborted) throw new Error('The signal was aborted before the transfer');
      const reply = await run({
        url: this.services.serverUrl + route,
        path,
        headers: { ...headers, Authorization: authorization },
        signal: timeout.signal,
        onProgress(fraction) {
          timeout.restart(fraction < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_REPLY_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
      assertServerReply(reply);
      return reply;
    } catch (error) {
      throw timeout.createRequestError(`The transfer of "${path}"`, error);
    } finally {
      timeout.dispose();
    }
  }
}
