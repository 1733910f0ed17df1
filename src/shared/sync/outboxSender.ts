import { createStore } from 'zustand/vanilla';
import { ApiError, getUserMessage, hasStatus } from '../api/errors';
import { getHandler } from './changes';
import { collectDependents, dependsOn, type Operation } from './operations';
import type { Outbox } from './outbox';
import { RetryTimer } from './retryTimer';
import { createSingleFlight } from './singleFlight';
import type { Transport } from './transport';

const MAX_UPLOAD_FAILURE_COUNT = 3;

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Sends the outbox's operations in order. */
export class OutboxSender {
  /** The progress of the running upload, from 0 to 1. */
  readonly progress = createStore<{ operationId?: string; fraction: number }>(() => ({
    fraction: 0,
  }));
  private readonly retryTimer = new RetryTimer(() => void this.flush());
  private activeRequest: { operationId: string; controller: AbortController } | undefined;
  private isStopped = false;

  /** Resolves when nothing is waiting, or when a retry is scheduled. */
  readonly flush = createSingleFlight(async () => {
    try {
      for (
        let operation = this.findNextOperation();
        operation;
        operation = this.findNextOperation()
      ) {
        await this.processOperation(operation);
      }
      this.retryTimer.reset();
    } catch {
      if (!this.isStopped) this.retryTimer.schedule();
    }
  });

  constructor(
    private readonly outbox: Outbox,
    private readonly transport: Transport,
    private readonly onSettled: (projectId: string) => void,
  ) {
    outbox.store.subscribe(({ operations }) => {
      const isDiscarded = !operations.some(
        operation => operation.id === this.activeRequest?.operationId,
      );
      if (isDiscarded) this.activeRequest?.controller.abort();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
    this.activeRequest?.controller.abort();
  }

  private findNextOperation(): Operation | undefined {
    return this.isStopped
      ? undefined
      : this.outbox.operations.find(operation => operation.state === 'waiting');
  }

  private async processOperation(operation: Operation): Promise<void> {
    const blocker = this.outbox.operations.find(
      other =>
        (other.state === 'failed' || other.state === 'obsolete') && dependsOn(operation, other),
    );
    if (blocker)
      return this.outbox.update([operation], {
        state: blocker.state,
        userMessage: blocker.userMessage,
      });

    const controller = new AbortController();
    this.activeRequest = { operationId: operation.id, controller };
    try {
      await this.sendOperation(operation, controller.signal);
      await this.outbox.update([operation], { state: 'acknowledged' });
    } catch (error) {
      if (!controller.signal.aborted) await this.handleFailure(operation, error);
    } finally {
      this.activeRequest = undefined;
      this.progress.setState({ operationId: undefined, fraction: 0 });
    }
    this.onSettled(operation.change.projectId);
  }

  private sendOperation({ id, change }: Operation, signal: AbortSignal): Promise<unknown> {
    return getHandler(change).send(change.body, {
      projectId: change.projectId,
      rowId: change.rowId,
      api: this.transport.api,
      transport: this.transport,
      headers: { 'Idempotency-Key': id },
      signal,
      onProgress: fraction => this.progress.setState({ operationId: id, fraction }),
    });
  }

  /** Moves the operation out of the `waiting` state, or rethrows an error that is worth a retry. */
  private async handleFailure(operation: Operation, error: unknown): Promise<void> {
    const { outbox } = this;
    const handler = getHandler(operation.change);
    const userMessage = getUserMessage(error);
    const group = collectDependents(outbox.operations, operation);
    if (hasStatus(error, 410)) {
      return outbox.update(
        group,
        handler.effect === 'delete'
          ? { state: 'acknowledged' }
          : { state: 'obsolete', userMessage },
      );
    }
    if (isRefusal(error)) return outbox.update(group, { state: 'failed', userMessage });
    if (handler.getLocalFile && !hasStatus(error, 429) && (await this.isServerReachable())) {
      const failureCount = operation.failureCount + 1;
      if (failureCount >= MAX_UPLOAD_FAILURE_COUNT)
        return outbox.update(group, { state: 'failed', userMessage });
      await outbox.update([operation], { failureCount });
    }
    throw error;
  }

  private async isServerReachable(): Promise<boolean> {
    const reply = await this.transport.api.GET('/health').catch(() => undefined);
    return reply?.response.ok ?? false;
  }
}
