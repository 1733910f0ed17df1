import { hasStatus } from '../api/errors';
import { logError, logRejection } from '../logging/logError';
import { readJson, removeByPrefix } from '../ports/keyValueStore';
import { CachedSource, type StepAwaiter, type SourceOptions } from './cachedSource';
import { repackChunks } from './chunks';
import {
  CACHE_SCHEMA_VERSION,
  compareNewestFirst,
  mergeRows,
  type Collection,
  type Rows,
} from './collections';

const SMALL_PAGE_SIZE = 200;
const LARGE_PAGE_SIZE = 1000;

export interface PageQuery {
  since?: string;
  cursor?: string;
  limit: number;
}

export interface Page<Row> {
  items: Row[];
  deletedIds: string[];
  nextCursor: string | null;
  syncToken: string;
  isReset: boolean;
}

interface CollectionOptions<Row> extends SourceOptions {
  fetchPage: (query: PageQuery) => Promise<Page<Row>>;
  /** Called when the stored rows cannot be read, so that the owner starts a pull. */
  onUnreadable: () => void;
  /** Called before a pull that removes rows is stored. */
  onRowsRemoved?: (ids: string[]) => Promise<unknown>;
}

interface Manifest {
  /** Absent in a cache of version 1.0.0. */
  schemaVersion?: number;
  syncToken: string;
  chunkCount: number;
}

/**
 * The rows of one collection of one project, newest first. A pull reads only the manifest; the
 * rows load when a screen shows them or a delta changes them.
 */
export class CachedCollection<Row extends Rows[Collection]> extends CachedSource<Row[]> {
  private manifest: Promise<Manifest | undefined> | undefined;
  private chunks: Row[][] = [];
  private isUnreadable = false;
  /** The pages so far of a pull that has more to fetch, merged into one. */
  private partialPull: Page<Row> | undefined;

  constructor(protected override readonly options: CollectionOptions<Row>) {
    super(options);
  }

  override clear(error: unknown, erasure: Promise<unknown>): void {
    super.clear(error, erasure);
    this.resetStoredState();
  }

  protected async readStoredValue(): Promise<Row[] | undefined> {
    const manifest = await this.getManifest();
    if (manifest?.schemaVersion !== CACHE_SCHEMA_VERSION) return undefined;
    try {
      this.chunks = await this.readChunks(manifest);
      return this.chunks.flat().sort(compareNewestFirst);
    } catch (error) {
      logError('cache.read', error);
      this.isUnreadable = true;
      this.options.onUnreadable();
      return undefined;
    }
  }

  protected async readSyncToken(): Promise<string | undefined> {
    const manifest = await this.getManifest();
    const isUsable = manifest?.schemaVersion === CACHE_SCHEMA_VERSION && !this.isUnreadable;
    return isUsable ? manifest.syncToken : undefined;
  }

  protected async fetchAndStore(awaitStep: StepAwaiter): Promise<void> {
    // An interrupted pull continues at its cursor. It started before this call, so another follows.
    if (this.partialPull) await this.pullPages(awaitStep, SMALL_PAGE_SIZE);
    await this.pullPages(awaitStep, LARGE_PAGE_SIZE);
  }

  private async pullPages(awaitStep: StepAwaiter, pageSize: number): Promise<void> {
    if (this.isUnreadable) {
      await awaitStep(removeByPrefix(this.options.storage, `${this.options.storageKey}/`));
      this.resetStoredState();
    }
    const storedManifest = await awaitStep(this.getManifest());
    const manifest =
      storedManifest?.schemaVersion === CACHE_SCHEMA_VERSION ? storedManifest : undefined;
    const delta = await this.fetchAllPages(awaitStep, manifest?.syncToken, pageSize);
    const { items, deletedIds, syncToken } = delta;
    const isWholeList = delta.isReset || !manifest;
    if (!isWholeList && items.length === 0 && deletedIds.length === 0) {
      if (syncToken !== manifest.syncToken)
        await this.store(awaitStep, { ...manifest, syncToken }, {});
      return;
    }

    const { value: rows = [] } = await awaitStep(this.load());
    if (this.isUnreadable) return this.pullPages(awaitStep, pageSize);
    const outdatedRows =
      storedManifest && !manifest ? await awaitStep(this.removeOutdatedRows(storedManifest)) : [];
    const removedIds = isWholeList
      ? listIdsAbsentFrom([...rows, ...outdatedRows], items)
      : deletedIds;
    if (removedIds.length > 0 && this.options.onRowsRemoved)
      await awaitStep(this.options.onRowsRemoved(removedIds));
    const previousChunks = manifest ? this.chunks : [];
    const { chunks, changedIndexes } = repackChunks(previousChunks, items, removedIds);
    await this.store(
      awaitStep,
      { schemaVersion: CACHE_SCHEMA_VERSION, syncToken, chunkCount: chunks.length },
      Object.fromEntries(
        changedIndexes.map(index => [this.getKey(index), JSON.stringify(chunks[index])]),
      ),
    );
    this.chunks = chunks;
    this.publish({ value: mergeRows(rows, items, removedIds), isComplete: true });
  }

  private async fetchAllPages(
    awaitStep: StepAwaiter,
    since: string | undefined,
    pageSize: number,
  ): Promise<Page<Row>> {
    const { fetchPage } = this.options;
    let pull = this.partialPull ?? (await awaitStep(fetchPage({ since, limit: SMALL_PAGE_SIZE })));
    while (pull.nextCursor) {
      this.partialPull = pull;
      if (!since) {
        // The first pull paints the newest rows while the older pages load.
        await awaitStep(this.load());
        this.publish({ value: pull.items });
      }
      try {
        const page = await awaitStep(fetchPage({ cursor: pull.nextCursor, limit: pageSize }));
        const { nextCursor, syncToken } = page;
        pull = { ...pull, items: pull.items.concat(page.items), nextCursor, syncToken };
      } catch (error) {
        if (!hasStatus(error, 409)) throw error;
        this.partialPull = undefined;
        return this.fetchAllPages(awaitStep, since, pageSize);
      }
    }
    this.partialPull = undefined;
    return pull;
  }

  /** Stores the rows and their token in one call, so that neither is ever ahead of the other. */
  private async store(
    awaitStep: StepAwaiter,
    manifest: Manifest,
    chunkEntries: Record<string, string>,
  ) {
    const entries = { ...chunkEntries, [this.getKey('manifest')]: JSON.stringify(manifest) };
    await awaitStep(this.options.storage.setMany(entries));
    this.manifest = Promise.resolve(manifest);
  }

  private async readChunks({ chunkCount }: Manifest): Promise<Row[][]> {
    const keys = Array.from({ length: chunkCount }, (_, index) => this.getKey(index));
    const values = await this.options.storage.getMany(keys);
    // A missing chunk fails to parse.
    return keys.map(key => JSON.parse(values[key] ?? '') as Row[]);
  }

  /** Removes the rows of another schema version from storage, and returns them for their ids. */
  private async removeOutdatedRows(manifest: Manifest): Promise<{ id: string }[]> {
    const chunks = await this.readChunks(manifest).catch(logRejection('cache.read'));
    await removeByPrefix(this.options.storage, `${this.options.storageKey}/`);
    return chunks?.flat() ?? [];
  }

  /** An unreadable manifest counts as absent, and the next pull fetches everything. */
  private getManifest(): Promise<Manifest | undefined> {
    this.manifest ??= readJson<Manifest>(this.options.storage, this.getKey('manifest')).then(
      manifest => (manifest?.syncToken ? manifest : undefined),
      logRejection('cache.read'),
    );
    return this.manifest;
  }

  private resetStoredState(): void {
    this.manifest = Promise.resolve(undefined);
    this.chunks = [];
    this.isUnreadable = false;
    this.partialPull = undefined;
  }

  private getKey(part: 'manifest' | number): string {
    return `${this.options.storageKey}/${part}`;
  }
}

function listIdsAbsentFrom(rows: { id: string }[], presentRows: { id: string }[]): string[] {
  const presentIds = new Set(presentRows.map(row => row.id));
  return rows.flatMap(row => (presentIds.has(row.id) ? [] : [row.id]));
}
