import type { CoreServices } from '../ports/services';
import { getSessionManager } from '../session/sessionManager';
import { storagePaths } from '../sync/keys';
import { RetryTimer } from '../sync/retryTimer';
import { createSingleFlight } from '../sync/singleFlight';
import type { SyncClient } from '../sync/syncClient';
import { StoredState } from './storedState';

interface ReadMarkOptions<Values> {
  /** The last segment of the storage key. */
  name: string;
  initialValues: Values;
  /** Sends the marks that the server lacks. It must be idempotent. */
  send: (values: Values) => Promise<void>;
  onSessionEnd?: () => void;
}

/**
 * Stores read marks and sends them until the server has them. They bypass the outbox, because a
 * mark never conflicts and is not an unsent change that the user has to review.
 */
export class ReadMarkStore<Values extends object> extends StoredState<Values> {
  private isStarted = false;
  private readonly retryTimer = new RetryTimer(() => void this.flush());

  /** Calls `send`. It never rejects: after `start`, a failure schedules a retry. */
  readonly flush = createSingleFlight(async () => {
    if (this.isDisposed) return;
    try {
      await this.options.send(await this.read());
      this.retryTimer.reset();
    } catch (error) {
      this.services.logger.logError(`${this.options.name}.send`, error);
      if (this.isStarted && !this.isDisposed) this.retryTimer.schedule();
    }
  });

  constructor(
    private readonly services: CoreServices,
    private readonly sync: SyncClient,
    private readonly options: ReadMarkOptions<Values>,
  ) {
    super(
      services.storage,
      `${storagePaths.cache(sync.userId)}/${options.name}`,
      options.initialValues,
    );
  }

  /** Flushes now and at each reconnection, until the session ends. Later calls have no effect. */
  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.sync.realtime.subscribe('connect', () => void this.flush());
    const unsubscribe = getSessionManager(this.services).store.subscribe(session => {
      if (session.status === 'signedIn' && session.sync === this.sync) return;
      unsubscribe();
      this.isDisposed = true;
      this.retryTimer.reset();
      this.options.onSessionEnd?.();
    });
    void this.flush();
  }
}
