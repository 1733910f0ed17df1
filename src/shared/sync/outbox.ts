import pLimit from 'p-limit';
import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { logRejection } from '../logging/logError';
import type { CoreServices } from '../ports/services';
import type { Change } from './changes';
import { getLocalFile, OUTBOX_FORMAT_VERSION, type Operation } from './operations';
import { OutboxStorage } from './outboxStorage';
import { appendOperation, replaceOperation } from './queueEdits';

export interface OutboxState {
  operations: Operation[];
  /** The stored entries that this version of the app cannot read. */
  unreadableCount: number;
}

export type NewOperation = Pick<Operation, 'change' | 'parentId' | 'cascadedIds' | 'isDraft'> &
  Partial<Pick<Operation, 'state'>>;

/** Makes the sequence numbers follow the order of the array. */
function renumberOperations(operations: Operation[]): Operation[] {
  let sequence = 0;
  return operations.map(operation => {
    sequence = Math.max(sequence + 1, operation.sequence);
    return sequence === operation.sequence ? operation : { ...operation, sequence };
  });
}

function listFilePaths(operations: Operation[]): string[] {
  return operations.flatMap(({ change }) => getLocalFile(change)?.path ?? []);
}

/** One user's persisted queue of writes. Every mutation is stored before it becomes visible. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ operations: [], unreadableCount: 0 }));
  private readonly storage: OutboxStorage;
  private readonly runExclusively = pLimit(1);
  private isLoaded = false;

  constructor(
    private readonly services: CoreServices,
    readonly userId: string,
  ) {
    this.storage = new OutboxStorage(services.storage, userId);
  }

  get operations(): Operation[] {
    return this.store.getState().operations;
  }

  /** Reads the stored operations, unless they are loaded already. */
  load(): Promise<void> {
    return this.mutate(operations => operations);
  }

  /** Appends the operations in one transaction. */
  append(newOperations: NewOperation[]): Promise<void> {
    return this.mutate(operations =>
      newOperations.reduce(
        (queue, fields) =>
          renumberOperations(appendOperation(queue, this.createOperation(queue, fields))),
        operations,
      ),
    );
  }

  /** Replaces a failed operation in one transaction. */
  replace(operationId: string, newOperations: NewOperation[]): Promise<void> {
    return this.mutate(operations => {
      // Renumbering gives each replacement the next sequence number after its predecessor.
      const replacements = newOperations.map(fields => this.createOperation([], fields));
      return renumberOperations(replaceOperation(operations, operationId, replacements));
    });
  }

  /** Removes the operations that have not changed since the caller read them. */
  async remove(targets: Operation[]): Promise<void> {
    if (targets.length === 0) return;
    const statesById = new Map(targets.map(({ id, state }) => [id, state]));
    await this.mutate(operations =>
      operations.filter(({ id, state }) => statesById.get(id) !== state),
    );
  }

  /** Replaces the queue with the result of `edit`, and removes the files that it no longer needs. */
  mutate(edit: (operations: Operation[]) => Operation[], { shouldRetainFiles = false } = {}) {
    return this.runExclusively(async () => {
      if (!this.isLoaded) this.store.setState(await this.storage.read());
      this.isLoaded = true;
      const previous = this.operations;
      const operations = edit(previous);
      if (operations === previous) return;
      await this.persistDifference(previous, operations);
      this.store.setState({ operations });
      if (!shouldRetainFiles) await this.removeUnusedFiles(previous, operations);
    });
  }

  private persistDifference(previous: Operation[], operations: Operation[]): Promise<void> {
    const unchanged = new Set(previous);
    const ids = new Set(operations.map(({ id }) => id));
    return this.storage.write(
      operations.filter(operation => !unchanged.has(operation)),
      previous.filter(({ id }) => !ids.has(id)),
    );
  }

  private async removeUnusedFiles(previous: Operation[], operations: Operation[]): Promise<void> {
    const usedPaths = new Set(listFilePaths(operations));
    for (const path of listFilePaths(previous)) {
      // The mutation is already stored, so a file that remains must not make it fail.
      if (!usedPaths.has(path))
        await this.services.files.remove(path).catch(logRejection('outbox.removeFile'));
    }
  }

  private createOperation(queue: Operation[], fields: NewOperation): Operation {
    return {
      state: 'waiting',
      ...fields,
      formatVersion: OUTBOX_FORMAT_VERSION,
      id: generateUuid(),
      sequence: (queue.at(-1)?.sequence ?? 0) + 1,
      userId: this.userId,
      createdAt: new Date().toISOString(),
      // The JSON copy drops undefined fields, so the change reads the same after a restart.
      change: JSON.parse(JSON.stringify(fields.change)) as Change,
      failureCount: 0,
    };
  }
}
