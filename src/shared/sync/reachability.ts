import { createStore } from 'zustand/vanilla';
import { createApi, sendRequest, type Api } from '../api/client';
import { UpdateRequiredError } from '../api/errors';
import { logError } from '../logging/logError';
import { RetryTimer } from './retryTimer';

const PROBE_TIMEOUT_MS = 8000;

/**
 * Decides whether the app is offline. A failed or slow request only prompts a probe of `/health`,
 * so that one bad request among good ones does not toggle the state.
 */
export class Reachability {
  readonly store = createStore(() => ({ isOffline: false, isUpdateRequired: false }));
  private readonly api: Api;
  private readonly retryTimer = new RetryTimer(() => void this.probe());
  private activeProbe: Promise<boolean> | undefined;
  private replyCount = 0;

  constructor(
    serverUrl: string,
    private readonly stopSignal: AbortSignal,
  ) {
    this.api = createApi(serverUrl, request =>
      sendRequest(request, { timeoutMs: PROBE_TIMEOUT_MS, signals: [stopSignal] }),
    );
    stopSignal.addEventListener('abort', () => this.retryTimer.reset());
  }

  get isOffline(): boolean {
    return this.store.getState().isOffline;
  }

  recordReply(): void {
    this.replyCount++;
    this.retryTimer.reset();
    if (this.isOffline) this.store.setState({ isOffline: false, isUpdateRequired: false });
  }

  /** Goes offline, and probes with backoff until the server replies. */
  recordOutage(): void {
    if (this.stopSignal.aborted) return;
    this.retryTimer.schedule();
    if (!this.isOffline) this.store.setState({ isOffline: true });
  }

  /** Resolves whether the server is reachable. Concurrent calls share one request. */
  probe(): Promise<boolean> {
    this.activeProbe ??= this.sendProbe();
    return this.activeProbe;
  }

  private async sendProbe(): Promise<boolean> {
    const previousReplyCount = this.replyCount;
    const reply = await this.api.GET('/health').catch((error: unknown) => {
      if (error instanceof UpdateRequiredError)
        this.store.setState({ isOffline: true, isUpdateRequired: true });
      logError('reachability.probe', error);
    });
    this.activeProbe = undefined;
    if (reply?.response.ok) this.recordReply();
    // A reply to another request is newer evidence than this failure.
    else if (this.isOffline || this.replyCount === previousReplyCount) this.recordOutage();
    return reply?.response.ok ?? false;
  }
}
