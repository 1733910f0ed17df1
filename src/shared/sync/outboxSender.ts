import { createStore } from 'zustand/vanilla';
import { unwrapReply } from '../api/client';
import { ApiError, getUserMessage, hasStatus, NetworkError } from '../api/errors';
import { createDeletion, getHandler } from './changes';
import {
  collectDependents,
  isCreation,
  isRejected,
  listRequiredIds,
  type Operation,
} from './operations';
import type { Outbox } from './outbox';
import { updateOperations } from './queueEdits';
import { RetryTimer } from './retryTimer';
import { createSingleFlight } from './singleFlight';
import type { Transport } from './transport';

const MAX_UPLOAD_FAILURE_COUNT = 3;
const INTERRUPTED_UPLOAD_MESSAGE =
  "The upload didn't get through. The file is still on this phone.";

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

function findNextOperation(operations: Operation[]): Operation | undefined {
  return operations.find(({ state }) => state === 'waiting' || state === 'discarded');
}

function findBlocker(operations: Operation[], operation: Operation): Operation | undefined {
  const requiredIds = listRequiredIds(operation);
  return operations.find(
    other => isRejected(other) && isCreation(other) && requiredIds.includes(other.change.rowId),
  );
}

/** Sends the outbox's operations in order. */
export class OutboxSender {
  /** The operation that is being sent, and the progress of its upload from 0 to 1. */
  readonly progress = createStore<{ operationId?: string; fraction: number }>(() => ({
    fraction: 0,
  }));
  private readonly retryTimer = new RetryTimer(() => void this.flush());
  private isStopped = false;

  /** Resolves when nothing is waiting, or when a retry is scheduled. */
  readonly flush = createSingleFlight(async () => {
    const { reachability } = this.transport;
    try {
      await this.outbox.load();
      while (!this.isStopped && findNextOperation(this.outbox.operations)) {
        // An operation that was never sent can still be edited or cancelled on the phone alone.
        if (reachability.isOffline) return;
        const operation = await this.claimNextOperation();
        if (operation) await this.processOperation(operation);
        this.retryTimer.reset();
      }
    } catch {
      if (!this.isStopped) this.retryTimer.schedule();
    }
  });

  constructor(
    private readonly outbox: Outbox,
    private readonly transport: Transport,
    private readonly onSettled: (projectId: string) => void,
  ) {}

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  /** Stores that the next operation is in doubt and returns it, or fails it if it is blocked. */
  private async claimNextOperation(): Promise<Operation | undefined> {
    let claimed: Operation | undefined;
    await this.outbox.mutate(operations => {
      const next = findNextOperation(operations);
      if (!next) return operations;
      const blocker = next.state === 'waiting' && findBlocker(operations, next);
      if (blocker) {
        const { state, userMessage } = blocker;
        return updateOperations(operations, [next], { state, userMessage });
      }
      claimed = next;
      return next.isInDoubt
        ? operations
        : updateOperations(operations, [next], { isInDoubt: true });
    });
    return claimed;
  }

  private async processOperation(operation: Operation): Promise<void> {
    const controller = new AbortController();
    const abortIfDiscarded = () => {
      if (!this.findUnchanged(this.outbox.operations, operation)) controller.abort();
    };
    const unsubscribe = this.outbox.store.subscribe(abortIfDiscarded);
    abortIfDiscarded();
    this.progress.setState({ operationId: operation.id, fraction: 0 });
    try {
      if (operation.state === 'discarded') await this.revokeOperation(operation, controller.signal);
      else await this.sendOperation(operation, controller.signal);
    } finally {
      unsubscribe();
      this.progress.setState({ operationId: undefined, fraction: 0 });
    }
    this.onSettled(operation.change.projectId);
  }

  private async sendOperation(operation: Operation, signal: AbortSignal): Promise<void> {
    try {
      await this.sendChange(operation, operation.id, signal);
    } catch (error) {
      if (signal.aborted) return;
      return this.handleFailure(operation, error);
    }
    await this.settle(operation, { state: 'acknowledged' });
  }

  /**
   * Makes the server ignore a request that may still arrive. If the request was committed, the row
   * that it created is deleted; a committed edit stands.
   */
  private async revokeOperation(operation: Operation, signal: AbortSignal): Promise<void> {
    const { id, change } = operation;
    const { isRecorded } = await unwrapReply(
      this.transport.api.PUT('/idempotency-keys/{key}', { params: { path: { key: id } }, signal }),
    );
    if (!isRecorded) return this.outbox.remove([operation]);
    if (!isCreation(operation)) return this.settle(operation, { state: 'acknowledged' });
    const deletion = createDeletion(change);
    await this.sendChange({ ...operation, change: deletion }, `${id}/deletion`, signal).catch(
      (error: unknown) => {
        if (!isRefusal(error)) throw error;
      },
    );
    await this.settle(operation, { state: 'acknowledged', change: deletion });
  }

  private sendChange(
    { change, createdAt }: Operation,
    key: string,
    signal: AbortSignal,
  ): Promise<unknown> {
    return getHandler(change).send(change.body, {
      projectId: change.projectId,
      rowId: change.rowId,
      performedAt: createdAt,
      api: this.transport.api,
      transport: this.transport,
      headers: { 'Idempotency-Key': key },
      signal,
      onProgress: fraction => this.progress.setState({ fraction }),
    });
  }

  /** Moves the operation out of the `waiting` state, or rethrows an error that is worth a retry. */
  private async handleFailure(operation: Operation, error: unknown): Promise<void> {
    const handler = getHandler(operation.change);
    if (isRefusal(error)) {
      const isGone = error.status === 410 || error.code === 'not_found';
      if (isGone && handler.effect === 'delete')
        return this.settle(operation, { state: 'acknowledged' });
      const state = error.status === 410 ? 'obsolete' : 'failed';
      return this.reject(operation, { state, userMessage: error.userMessage, isInDoubt: false });
    }
    const isUploadFault = handler.getLocalFile && !hasStatus(error, 429);
    if (isUploadFault && (await this.transport.reachability.probe())) {
      const failureCount = operation.failureCount + 1;
      const userMessage =
        error instanceof NetworkError ? INTERRUPTED_UPLOAD_MESSAGE : getUserMessage(error);
      if (failureCount >= MAX_UPLOAD_FAILURE_COUNT)
        return this.reject(operation, { state: 'failed', userMessage });
      await this.settle(operation, { failureCount });
    }
    throw error;
  }

  /** Finds the operation in the queue, unless the user discarded it during its request. */
  private findUnchanged(operations: Operation[], operation: Operation): Operation | undefined {
    return operations.find(({ id, state }) => id === operation.id && state === operation.state);
  }

  private settle(operation: Operation, changes: Partial<Operation>): Promise<void> {
    return this.outbox.mutate(operations =>
      this.findUnchanged(operations, operation)
        ? updateOperations(operations, [operation], changes)
        : operations,
    );
  }

  /** Applies `changes` to the operation, and its state and message to its dependents. */
  private reject(operation: Operation, changes: Partial<Operation>): Promise<void> {
    const { state, userMessage } = changes;
    return this.outbox.mutate(operations => {
      const current = this.findUnchanged(operations, operation);
      if (!current) return operations;
      const group = collectDependents(operations, current);
      const rejected = updateOperations(operations, group, { state, userMessage });
      return updateOperations(rejected, [current], changes);
    });
  }
}
