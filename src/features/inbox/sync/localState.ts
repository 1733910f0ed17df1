import { createStore } from 'zustand/vanilla';
import { readJson, writeJson, type KeyValueStore } from '../../../shared/ports/keyValueStore';
import { createSingleFlight } from '../../../shared/sync/singleFlight';
import { EMPTY_ITEM_SET, type ItemSet } from '../domain/itemSet';

export interface LocalStateValues {
  /** Items marked as read that the cached Inbox does not reflect yet. */
  readSet: ItemSet;
  /** Items that must not alert this phone again. Undefined until the session's first pull. */
  alertedSet?: ItemSet;
  isPermissionPromptDismissed: boolean;
}

/** The Inbox state that only this phone knows. It survives a restart. */
export class LocalState {
  readonly store = createStore<LocalStateValues>(() => ({
    readSet: EMPTY_ITEM_SET,
    isPermissionPromptDismissed: false,
  }));
  private loading: Promise<void> | undefined;
  private isDisposed = false;

  private readonly save = createSingleFlight(async () => {
    if (!this.isDisposed) await writeJson(this.storage, this.storageKey, this.store.getState());
  });

  constructor(
    private readonly storage: KeyValueStore,
    private readonly storageKey: string,
  ) {}

  async read(): Promise<LocalStateValues> {
    this.loading ??= this.load();
    await this.loading;
    return this.store.getState();
  }

  /** `getChanges` runs synchronously on the current values, so concurrent updates do not interleave. */
  async update(getChanges: (values: LocalStateValues) => Partial<LocalStateValues>): Promise<void> {
    await this.read();
    this.store.setState(getChanges);
    await this.save();
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private async load(): Promise<void> {
    // An unreadable value is replaced by the defaults at the next update.
    const values = await readJson<LocalStateValues>(this.storage, this.storageKey).catch(
      () => undefined,
    );
    if (values) this.store.setState(values);
  }
}
