import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { listKeys } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { getHandler, type Change } from './changes';
import { storagePaths } from './keys';
import { collectDependents, dependsOn, OUTBOX_FORMAT_VERSION, type Operation } from './operations';

/** One user's persisted queue of writes. Every mutation is stored before it becomes visible. */
export class Outbox {
  readonly store = createStore<{ operations: Operation[] }>(() => ({ operations: [] }));
  private latestMutation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: CoreServices,
    private readonly userId: string,
  ) {}

  get operations(): Operation[] {
    return this.store.getState().operations;
  }

  async load(): Promise<void> {
    const { storage } = this.services;
    const values = await storage.getMany(
      await listKeys(storage, `${storagePaths.outbox(this.userId)}/`),
    );
    const operations = Object.values(values).flatMap(text =>
      text ? [JSON.parse(text) as Operation] : [],
    );
    this.store.setState({
      operations: operations.sort((first, second) => first.sequence - second.sequence),
    });
  }

  /** Appends the changes in one transaction. */
  append(changes: Change[]): Promise<void> {
    return this.runExclusively(async () => {
      const lastSequence = this.operations.at(-1)?.sequence ?? 0;
      const newOperations = changes.map((change, index): Operation => ({
        formatVersion: OUTBOX_FORMAT_VERSION,
        id: generateUuid(),
        sequence: lastSequence + index + 1,
        userId: this.userId,
        createdAt: new Date().toISOString(),
        // The JSON copy drops undefined fields, so the change reads the same after a restart.
        change: JSON.parse(JSON.stringify(change)) as Change,
        state: 'waiting',
        failureCount: 0,
      }));
      await this.persist(newOperations);
      this.store.setState({ operations: [...this.operations, ...newOperations] });
    });
  }

  update(targets: Operation[], changes: Partial<Operation>): Promise<void> {
    return this.runExclusively(async () => {
      const targetIds = new Set(targets.map(target => target.id));
      const operations = this.operations.map(operation =>
        targetIds.has(operation.id) ? { ...operation, ...changes } : operation,
      );
      await this.persist(operations.filter(operation => targetIds.has(operation.id)));
      this.store.setState({ operations });
    });
  }

  /** Removes operations together with their files. */
  remove(targets: Operation[]): Promise<void> {
    return this.runExclusively(async () => {
      if (targets.length === 0) return;
      const targetIds = new Set(targets.map(target => target.id));
      await this.services.storage.removeMany(targets.map(target => this.getKey(target)));
      this.store.setState({
        operations: this.operations.filter(operation => !targetIds.has(operation.id)),
      });
      for (const { change } of targets) {
        const file = getHandler(change).getLocalFile?.(change.body);
        if (file) await this.services.files.remove(file.path);
      }
    });
  }

  /** Queues a failed operation again, with the failed operations that it needs or blocks. */
  requeue(operationId: string): Promise<void> {
    const failedOperations = this.operations.filter(operation => operation.state === 'failed');
    const target = failedOperations.find(operation => operation.id === operationId);
    const roots = failedOperations.filter(
      operation => target && collectDependents(failedOperations, operation).includes(target),
    );
    const group = roots.flatMap(root => collectDependents(failedOperations, root));
    return this.update(group, { state: 'waiting', failureCount: 0, userMessage: undefined });
  }

  /** Removes an operation, those that depend on it, and the attachments that only they use. */
  discard(operationId: string): Promise<void> {
    const target = this.operations.find(operation => operation.id === operationId);
    const group = target ? collectDependents(this.operations, target) : [];
    const attachments = this.operations.filter(
      operation =>
        operation.change.type === 'media.upload' &&
        operation.change.body.isAttachment &&
        group.some(member => dependsOn(member, operation)) &&
        collectDependents(this.operations, operation).every(
          dependent => dependent === operation || group.includes(dependent),
        ),
    );
    return this.remove([...group, ...attachments]);
  }

  private runExclusively(mutate: () => Promise<void>): Promise<void> {
    const mutation = this.latestMutation.then(mutate);
    this.latestMutation = mutation.catch(() => undefined);
    return mutation;
  }

  private persist(operations: Operation[]): Promise<void> {
    return this.services.storage.setMany(
      Object.fromEntries(
        operations.map(operation => [this.getKey(operation), JSON.stringify(operation)]),
      ),
    );
  }

  private getKey(operation: Operation): string {
    return `${storagePaths.outbox(this.userId)}/${operation.id}`;
  }
}
