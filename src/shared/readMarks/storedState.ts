import { createStore, type StoreApi } from 'zustand/vanilla';
import { logRejection } from '../logging/logError';
import { readJson, writeJson, type KeyValueStore } from '../ports/keyValueStore';
import { createSingleFlight } from '../sync/singleFlight';

/** A store whose values are written to `storageKey` at each update, and so survive a restart. */
export class StoredState<Values extends object> {
  readonly store: StoreApi<Values>;
  /** Once true, nothing more is written. */
  isDisposed = false;
  private loading: Promise<void> | undefined;

  private readonly save = createSingleFlight(async () => {
    if (!this.isDisposed) await writeJson(this.storage, this.storageKey, this.store.getState());
  });

  constructor(
    private readonly storage: KeyValueStore,
    private readonly storageKey: string,
    initialValues: Values,
  ) {
    this.store = createStore(() => initialValues);
  }

  async read(): Promise<Values> {
    this.loading ??= this.load();
    await this.loading;
    return this.store.getState();
  }

  /** `getChanges` runs synchronously on the current values, so concurrent updates do not interleave. */
  async update(getChanges: (values: Values) => Partial<Values>): Promise<void> {
    await this.read();
    this.store.setState(getChanges);
    await this.save();
  }

  private async load(): Promise<void> {
    // An unreadable value is replaced by `initialValues` at the next update.
    const values = await readJson<Values>(this.storage, this.storageKey).catch(
      logRejection('storedState.load'),
    );
    if (values) this.store.setState(values);
  }
}
