import {
  queryOptions,
  replaceEqualDeep,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { readJson, removeByPrefix, writeJson, type KeyValueStore } from '../ports/keyValueStore';
import { createSingleFlight } from './singleFlight';

export interface CacheEntry<Value> {
  /** Undefined until the phone has received the value. */
  value: Value | undefined;
  /** False while the first pull still has pages to load. */
  isComplete: boolean;
  /** The failure of the latest pull. */
  error: unknown;
}

export interface SourceOptions {
  queryClient: QueryClient;
  queryKey: QueryKey;
  storage: KeyValueStore;
  storageKey: string;
}

/** Server data that one TanStack query reads from storage, and that only `pull` writes. */
export abstract class CachedSource<Value> {
  readonly query;
  protected isDisposed = false;

  /** Settles with a pull that started after the call. */
  readonly pull = createSingleFlight(async () => {
    await this.load();
    try {
      await this.fetchAndStore();
    } catch (error) {
      this.publish({ error });
      throw error;
    }
  });

  constructor(protected readonly options: SourceOptions) {
    this.query = queryOptions({
      queryKey: options.queryKey,
      queryFn: () => this.readEntry(),
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: false,
    });
  }

  load(): Promise<CacheEntry<Value>> {
    return this.options.queryClient.ensureQueryData(this.query);
  }

  /** Stops running and future pulls from writing. */
  dispose(): void {
    this.isDisposed = true;
  }

  protected abstract readStoredValue(): Promise<Value | undefined>;

  protected abstract fetchAndStore(): Promise<void>;

  protected publish(changes: Partial<CacheEntry<Value>>): void {
    if (this.isDisposed) return;
    this.options.queryClient.setQueryData<CacheEntry<Value>>(
      this.options.queryKey,
      entry => entry && { ...entry, ...changes },
    );
  }

  private async readEntry(): Promise<CacheEntry<Value>> {
    const value = await this.readStoredValue().catch(async () => {
      // An unreadable cache is discarded, and the next pull fetches everything.
      await removeByPrefix(this.options.storage, this.options.storageKey);
      return undefined;
    });
    return { value, isComplete: value !== undefined, error: null };
  }
}

/** A small value that is fetched and stored whole. */
export class CachedResource<Value> extends CachedSource<Value> {
  constructor(
    options: SourceOptions,
    private readonly fetchValue: () => Promise<Value>,
  ) {
    super(options);
  }

  protected readStoredValue(): Promise<Value | undefined> {
    return readJson<Value>(this.options.storage, this.options.storageKey);
  }

  protected async fetchAndStore(): Promise<void> {
    const fetchedValue = await this.fetchValue();
    if (this.isDisposed) return;
    const previousValue = (await this.load()).value;
    // Unchanged parts keep their identity, so the components that show them do not render again.
    const value = replaceEqualDeep(previousValue, fetchedValue);
    if (value !== previousValue)
      await writeJson(this.options.storage, this.options.storageKey, value);
    this.publish({ value, isComplete: true, error: null });
  }
}
