import { hasStatus } from '../api/errors';
import { readJson, removeByPrefix } from '../ports/keyValueStore';
import { CachedSource, type Guard, type SourceOptions } from './cachedSource';
import { repackChunks } from './chunks';
import { compareNewestFirst, mergeRows, type Collection, type Rows } from './collections';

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
    this.forgetStoredState();
  }

  protected async readStoredValue(): Promise<Row[] | undefined> {
    const manifest = await this.getManifest();
    if (!manifest) return undefined;
    try {
      const keys = Array.from({ length: manifest.chunkCount }, (_, index) => this.getKey(index));
      const values = await this.options.storage.getMany(keys);
      // A missing chunk fails to parse.
      this.chunks = keys.map(key => JSON.parse(values[key] ?? '') as Row[]);
      return this.chunks.flat().sort(compareNewestFirst);
    } catch {
      this.isUnreadable = true;
      this.options.onUnreadable();
      return undefined;
    }
  }

  protected async fetchAndStore(guard: Guard): Promise<void> {
    // An interrupted pull continues at its cursor. It started before this call, so another follows.
    if (this.partialPull) await this.pullPages(guard, SMALL_PAGE_SIZE);
    await this.pullPages(guard, LARGE_PAGE_SIZE);
  }

  private async pullPages(guard: Guard, pageSize: number): Promise<void> {
    if (this.isUnreadable) {
      await guard(removeByPrefix(this.options.storage, `${this.options.storageKey}/`));
      this.forgetStoredState();
    }
    const manifest = await guard(this.getManifest());
    const delta = await this.fetchAllPages(guard, manifest?.syncToken, pageSize);
    const { items, deletedIds, syncToken } = delta;
    const isWholeList = delta.isReset || !manifest;
    if (!isWholeList && items.length === 0 && deletedIds.length === 0) {
      if (syncToken !== manifest.syncToken) await this.store(guard, { ...manifest, syncToken }, {});
      return;
    }

    const { value: rows = [] } = await guard(this.load());
    if (this.isUnreadable) return this.pullPages(guard, pageSize);
    const removedIds = isWholeList ? listIdsAbsentFrom(rows, items) : deletedIds;
    if (removedIds.length > 0 && this.options.onRowsRemoved)
      await guard(this.options.onRowsRemoved(removedIds));
    const previousChunks = manifest ? this.chunks : [];
    const { chunks, changedIndexes } = repackChunks(previousChunks, items, removedIds);
    await this.store(
      guard,
      { syncToken, chunkCount: chunks.length },
      Object.fromEntries(
        changedIndexes.map(index => [this.getKey(index), JSON.stringify(chunks[index])]),
      ),
    );
    this.chunks = chunks;
    this.publish({ value: mergeRows(rows, items, removedIds), isComplete: true });
  }

  private async fetchAllPages(
    guard: Guard,
    since: string | undefined,
    pageSize: number,
  ): Promise<Page<Row>> {
    const { fetchPage } = this.options;
    let pull = this.partialPull ?? (await guard(fetchPage({ since, limit: SMALL_PAGE_SIZE })));
    while (pull.nextCursor) {
      this.partialPull = pull;
      if (!since) {
        // The first pull paints the newest rows while the older pages load.
        await guard(this.load());
        this.publish({ value: pull.items });
      }
      try {
        const page = await guard(fetchPage({ cursor: pull.nextCursor, limit: pageSize }));
        const { nextCursor, syncToken } = page;
        pull = { ...pull, items: pull.items.concat(page.items), nextCursor, syncToken };
      } catch (error) {
        if (!hasStatus(error, 409)) throw error;
        this.partialPull = undefined;
        return this.fetchAllPages(guard, since, pageSize);
      }
    }
    this.partialPull = undefined;
    return pull;
  }

  /** Stores the rows and their token in one call, so that neither is ever ahead of the other. */
  private async store(guard: Guard, manifest: Manifest, chunkEntries: Record<string, string>) {
    const entries = { ...chunkEntries, [this.getKey('manifest')]: JSON.stringify(manifest) };
    await guard(this.options.storage.setMany(entries));
    this.manifest = Promise.resolve(manifest);
  }

  /** An unreadable manifest counts as absent, and the next pull fetches everything. */
  private getManifest(): Promise<Manifest | undefined> {
    this.manifest ??= readJson<Manifest>(this.options.storage, this.getKey('manifest')).then(
      manifest => (manifest?.syncToken ? manifest : undefined),
      () => undefined,
    );
    return this.manifest;
  }

  private forgetStoredState(): void {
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
