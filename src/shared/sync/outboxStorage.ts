import { logError, logRejection } from '../logging/logError';
import { listKeys, type KeyValueStore } from '../ports/keyValueStore';
import { getHandler } from './changes';
import { storagePaths } from './keys';
import { OUTBOX_FORMAT_VERSION, type Operation } from './operations';

function parseOperation(text: string | null | undefined): Operation[] {
  try {
    const operation = JSON.parse(text ?? '') as Operation;
    const isSupported =
      operation.formatVersion === OUTBOX_FORMAT_VERSION &&
      getHandler(operation.change) !== undefined;
    return isSupported ? [operation] : [];
  } catch (error) {
    logError('outbox.parse', error);
    return [];
  }
}

/** Stores each operation under its own key, so that a change rewrites and a fault loses only one. */
export class OutboxStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStore,
    userId: string,
  ) {
    this.prefix = `${storagePaths.outbox(userId)}/`;
  }

  /** Unreadable entries are counted and stay in storage, where a later version may read them. */
  async read(): Promise<{ operations: Operation[]; unreadableCount: number }> {
    const keys = await listKeys(this.storage, this.prefix);
    const values = await this.storage.getMany(keys).catch((error: unknown) => {
      logError('outbox.read', error);
      return this.readSeparately(keys);
    });
    const operations = keys.flatMap(key => parseOperation(values[key]));
    operations.sort((first, second) => first.sequence - second.sequence);
    return { operations, unreadableCount: keys.length - operations.length };
  }

  /** Writes before it removes, so that an interruption loses nothing. */
  async write(changed: Operation[], removed: Operation[]): Promise<void> {
    const entries = changed.map(operation => [this.getKey(operation), JSON.stringify(operation)]);
    if (changed.length > 0)
      await this.storage.setMany(Object.fromEntries(entries) as Record<string, string>);
    if (removed.length > 0)
      await this.storage.removeMany(removed.map(operation => this.getKey(operation)));
  }

  private async readSeparately(keys: string[]): Promise<Record<string, string | null>> {
    const values = {};
    for (const key of keys)
      Object.assign(values, await this.storage.getMany([key]).catch(logRejection('outbox.read')));
    return values;
  }

  private getKey(operation: Operation): string {
    return this.prefix + operation.id;
  }
}
