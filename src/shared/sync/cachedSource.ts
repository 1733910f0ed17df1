import {
  queryOptions,
  replaceEqualDeep,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { CancellationError } from '../api/errors';
import { logRejection } from '../logging/logError';
import { readJson, writeJson, type KeyValueStore } from '../ports/keyValueStore';
import { CACHE_SCHEMA_VERSION } from './collections';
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

/** Awaits a step of a pull, and throws if the source was erased or disposed in the meantime. */
export type StepAwaiter = <Result>(step: Promise<Result>) => Promise<Result>;

/** Server data that one TanStack query reads from storage, and that only `pull` writes. */
export abstract class CachedSource<Value> {
  readonly query;
  private error: unknown = null;
  private erasure: Promise<unknown> = Promise.resolve();
  private isDisposed = false;

  /** Resolves or rejects with a pull that started after the call. */
  readonly pull = createSingleFlight(async () => {
    const { erasure } = this;
    const awaitStep: StepAwaiter = step =>
      step.finally(() => {
        if (this.isDisposed || this.erasure !== erasure)
          throw new CancellationError(`The pull of "${this.options.storageKey}" was cancelled`);
      });
    try {
      await awaitStep(erasure);
      await this.fetchAndStore(awaitStep);
      await this.setError(null);
    } catch (error) {
      if (!(error instanceof CancellationError)) await this.setError(error);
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

  /** Returns the entry, reading it from storage into memory on first use. */
  load(): Promise<CacheEntry<Value>> {
    return this.options.queryClient.ensureQueryData(this.query);
  }

  /** Returns the value if it is in memory. */
  getLoadedValue(): Value | undefined {
    return this.options.queryClient.getQueryData(this.query.queryKey)?.value;
  }

  /** Whether the latest pull succeeded, and stored the server's state at `syncToken`. */
  async isAtSyncToken(syncToken: string | undefined): Promise<boolean> {
    return !!syncToken && !this.error && (await this.readSyncToken()) === syncToken;
  }

  /** Cancels the running pull and shows `error` instead of the value. Pulls wait for `erasure`. */
  clear(error: unknown, erasure: Promise<unknown>): void {
    this.erasure = erasure.catch(logRejection('cache.erase'));
    this.error = error;
    this.publish({ value: undefined, isComplete: false, error });
  }

  /** Stops running and future pulls from writing. */
  dispose(): void {
    this.isDisposed = true;
  }

  protected abstract readStoredValue(): Promise<Value | undefined>;

  protected abstract readSyncToken(): Promise<string | undefined>;

  protected abstract fetchAndStore(awaitStep: StepAwaiter): Promise<void>;

  /** Updates the entry if it is in memory. */
  protected publish(changes: Partial<CacheEntry<Value>>): void {
    this.options.queryClient.setQueryData<CacheEntry<Value>>(
      this.options.queryKey,
      entry => entry && { ...entry, ...changes },
    );
  }

  private async setError(error: unknown): Promise<void> {
    if (this.error === error) return;
    this.error = error;
    // An entry that is being read may have copied the previous error.
    if (this.options.queryClient.getQueryState(this.options.queryKey)) await this.load();
    this.publish({ error: this.error });
  }

  private async readEntry(): Promise<CacheEntry<Value>> {
    const { erasure } = this;
    await erasure;
    const value = await this.readStoredValue();
    if (this.erasure !== erasure) return this.readEntry();
    return { value, isComplete: value !== undefined, error: this.error };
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

  protected async readStoredValue(): Promise<Value | undefined> {
    const { storage, storageKey } = this.options;
    // The next pull overwrites a value that is unreadable or has another schema version.
    const stored = await readJson<{ schemaVersion?: number; value: Value }>(
      storage,
      storageKey,
    ).catch(logRejection('cache.read'));
    return stored?.schemaVersion === CACHE_SCHEMA_VERSION ? stored.value : undefined;
  }

  protected async readSyncToken(): Promise<string | undefined> {
    const { value } = await this.load();
    return (value as { syncToken?: string } | undefined)?.syncToken;
  }

  protected async fetchAndStore(awaitStep: StepAwaiter): Promise<void> {
    const fetchedValue = await awaitStep(this.fetchValue());
    const previousValue = (await awaitStep(this.load())).value;
    // Unchanged parts retain their identity, so the components that show them do not render again.
    const value = replaceEqualDeep(previousValue, fetchedValue);
    if (value === previousValue) return;
    await awaitStep(
      writeJson(this.options.storage, this.options.storageKey, {
        schemaVersion: CACHE_SCHEMA_VERSION,
        value,
      }),
    );
    this.publish({ value, isComplete: true });
  }
}
