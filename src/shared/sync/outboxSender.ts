import { createStore } from 'zustand/vanilla';
import { unwrapReply } from '../api/client';
import {
  ApiError,
  CancellationError,
  CredentialError,
  getUserMessage,
  NetworkError,
  SuspensionError,
} from '../api/errors';
import { logError } from '../logging/logError';
import { createDeletion, getHandler, listCreatedIds } from './changes';
import { getLocalFile, type Operation } from './operations';
import type { Outbox } from './outbox';
import { rejectOperation, updateOperations, type Rejection } from './queueEdits';
import { RetryTimer } from './retryTimer';
import {
  findRejectedCreation,
  getLane,
  lanes,
  listSendableOperations,
  type Lane,
} from './sendOrder';
import { createSingleFlight } from './singleFlight';
import type { Transport } from './transport';

const MAX_UPLOAD_FAILURE_COUNT = 3;
const INTERRUPTED_UPLOAD_MESSAGE =
  "The upload didn't get through. The file is still on this phone.";

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Whether every other request would fail with the same error now. */
function affectsAllRequests(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 401 || error.status === 429;
  return error instanceof CredentialError || error instanceof CancellationError;
}

/** Finds the operation in the queue, unless the user discarded it during its request. */
function findUnchanged(operations: Operation[], operation: Operation): Operation | undefined {
  return operations.find(({ id, state }) => id === operation.id && state === operation.state);
}

/** Sends the outbox's operations, one at a time in each lane. `sendOrder.ts` decides their order. */
export class OutboxSender {
  /** The progress from 0 to 1 of each operation that is being sent, by id. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly retryTimer = new RetryTimer(() => void this.flush());
  private readonly laneDrains = lanes.map(lane => createSingleFlight(() => this.drainLane(lane)));
  /** The operations that wait for `retryTimer`, while unrelated ones are sent. */
  private readonly deferredIds = new Set<string>();
  /** True while all operations wait for `retryTimer`. */
  private isPaused = false;
  private isStopped = false;

  constructor(
    private readonly outbox: Outbox,
    private readonly transport: Transport,
    private readonly onProcessed: (projectId: string) => void,
  ) {}

  /** Resolves when no more operations can be sent now. It never rejects. */
  async flush(): Promise<void> {
    this.deferredIds.clear();
    this.isPaused = false;
    do await this.drainLanes();
    while (lanes.some(lane => this.findNextOperation(this.outbox.operations, lane)));
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private drainLanes(): Promise<unknown> {
    return Promise.all(this.laneDrains.map(drain => drain()));
  }

  private async drainLane(lane: Lane): Promise<void> {
    try {
      await this.outbox.load();
      while (this.findNextOperation(this.outbox.operations, lane)) {
        const operation = await this.claimNextOperation(lane);
        if (operation) await this.processOperation(operation);
        if (this.deferredIds.size === 0 && !this.isPaused) this.retryTimer.reset();
        // An operation in another lane may have waited for this one.
        void this.drainLanes();
      }
    } catch (error) {
      logError('outbox.flush', error);
      this.isPaused = true;
      if (!this.isStopped) this.retryTimer.schedule();
    }
  }

  private findNextOperation(operations: Operation[], lane: Lane): Operation | undefined {
    // An operation that was never sent can still be edited or cancelled on the phone alone.
    if (this.isStopped || this.isPaused || this.transport.reachability.isOffline) return undefined;
    return listSendableOperations(operations).find(
      operation => getLane(operation) === lane && !this.deferredIds.has(operation.id),
    );
  }

  /** Stores that the next operation is in doubt and returns it, or fails it if it lacks a row. */
  private async claimNextOperation(lane: Lane): Promise<Operation | undefined> {
    let claimed: Operation | undefined;
    await this.outbox.mutate(operations => {
      const next = this.findNextOperation(operations, lane);
      if (!next) return operations;
      const creation = next.state === 'waiting' && findRejectedCreation(operations, next);
      if (creation) {
        const { state, userMessage } = creation;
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
      if (!findUnchanged(this.outbox.operations, operation)) controller.abort();
    };
    const unsubscribe = this.outbox.store.subscribe(abortIfDiscarded);
    abortIfDiscarded();
    this.progress.setState({ [operation.id]: 0 });
    try {
      if (operation.state === 'discarded') await this.revokeOperation(operation, controller.signal);
      else await this.sendOperation(operation, controller.signal);
    } finally {
      unsubscribe();
      this.progress.setState(({ [operation.id]: _fraction, ...others }) => others, true);
    }
    if (!this.deferredIds.has(operation.id)) this.onProcessed(operation.change.projectId);
  }

  private async sendOperation(operation: Operation, signal: AbortSignal): Promise<void> {
    try {
      await this.sendChange(operation, operation.id, signal);
    } catch (error) {
      if (signal.aborted) return;
      return this.handleFailure(operation, error);
    }
    await this.updateOperation(operation, { state: 'acknowledged' });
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
    if (listCreatedIds(change).length === 0)
      return this.updateOperation(operation, { state: 'acknowledged' });
    const deletion = { ...operation, change: createDeletion(change) };
    await this.sendChange(deletion, `${id}/deletion`, signal).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    await this.updateOperation(operation, { state: 'acknowledged', change: deletion.change });
  }

  private sendChange(operation: Operation, key: string, signal: AbortSignal): Promise<unknown> {
    const { id, change, createdAt } = operation;
    return getHandler(change).send(change.body, {
      projectId: change.projectId,
      rowId: change.rowId,
      performedAt: createdAt,
      api: this.transport.api,
      transport: this.transport,
      headers: { 'Idempotency-Key': key },
      signal,
      onProgress: fraction => this.progress.setState({ [id]: fraction }),
    });
  }

  /** Rejects or defers the operation, or rethrows an error that must pause every lane. */
  private async handleFailure(operation: Operation, error: unknown): Promise<void> {
    if (affectsAllRequests(error)) throw error;
    if (isRefusal(error)) return this.handleRefusal(operation, error);
    logError('outbox.send', error);
    if (error instanceof NetworkError || error instanceof ApiError)
      return this.handleInterruption(operation, error);
    // A fault in the app's own code would repeat on every attempt.
    await this.rejectOperation(operation, { state: 'failed', userMessage: getUserMessage(error) });
  }

  private handleRefusal(operation: Operation, { status, code, userMessage }: ApiError) {
    const isGone = status === 410 || code === 'not_found';
    if (isGone && getHandler(operation.change).effect === 'delete')
      return this.updateOperation(operation, { state: 'acknowledged' });
    const state = status === 410 ? 'obsolete' : 'failed';
    return this.rejectOperation(operation, {
      state,
      userMessage,
      errorCode: code,
      isInDoubt: false,
    });
  }

  private async handleInterruption(operation: Operation, error: NetworkError | ApiError) {
    const isReachable = await this.transport.reachability.probe();
    if (isReachable && getLocalFile(operation.change) && !(error instanceof SuspensionError)) {
      const failureCount = operation.failureCount + 1;
      const userMessage =
        error instanceof ApiError ? error.userMessage : INTERRUPTED_UPLOAD_MESSAGE;
      if (failureCount >= MAX_UPLOAD_FAILURE_COUNT)
        return this.rejectOperation(operation, { state: 'failed', userMessage });
      await this.updateOperation(operation, { failureCount });
    }
    this.deferredIds.add(operation.id);
    if (!this.isStopped) this.retryTimer.schedule();
  }

  private updateOperation(operation: Operation, changes: Partial<Operation>): Promise<void> {
    return this.outbox.mutate(operations =>
      findUnchanged(operations, operation)
        ? updateOperations(operations, [operation], changes)
        : operations,
    );
  }

  private rejectOperation(operation: Operation, rejection: Rejection): Promise<void> {
    return this.outbox.mutate(operations => {
      const current = findUnchanged(operations, operation);
      return current ? rejectOperation(operations, current, rejection) : operations;
    });
  }
}
