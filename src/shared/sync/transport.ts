import type { AccessTokens } from '../api/accessTokens';
import { createApi, REQUEST_TIMEOUT_MS, sendRequest, type Api } from '../api/client';
import { ApiError, CancellationError } from '../api/errors';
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
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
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
    return this.transfer(options, request => this.services.files.download(request));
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
      // A proxy answers with a 5xx status for a server that it cannot reach.
      if (reply.status < 500) this.reachability.recordReply();
      else void this.reachability.probe();
      return reply;
    } catch (error) {
      if (!(error instanceof CancellationError)) void this.reachability.probe();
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
      return await run({
        url: this.services.serverUrl + route,
        path,
        headers: { ...headers, Authorization: authorization },
        signal: timeout.signal,
        onProgress(fraction) {
          timeout.restart(fraction < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_REPLY_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
    } catch (error) {
      throw timeout.describeFailure(`The transfer of "${path}"`, error);
    } finally {
      timeout.dispose();
    }
  }
}
