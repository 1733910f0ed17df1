import { hasStatus } from '../api/errors';
import { readJson } from '../ports/keyValueStore';
import { CachedSource, type SourceOptions } from './cachedSource';
import { repackChunks } from './chunks';
import { compareNewestFirst, type Collection, type Rows } from './collections';

const FIRST_PAGE_SIZE = 200;
const LATER_PAGE_SIZE = 1000;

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
  /** Called after a pull that removed rows is stored. */
  onRowsRemoved?: (ids: string[]) => Promise<unknown>;
}

interface Manifest {
  syncToken: string;
  chunkCount: number;
}

/** The rows of one collection of one project, newest first. */
export class CachedCollection<Row extends Rows[Collection]> extends CachedSource<Row[]> {
  private chunks: Row[][] = [];
  private syncToken: string | undefined;

  constructor(protected override readonly options: CollectionOptions<Row>) {
    super(options);
  }

  protected async readStoredValue(): Promise<Row[] | undefined> {
    const { storage } = this.options;
    const manifest = await readJson<Manifest>(storage, this.getKey('manifest'));
    if (!manifest) return undefined;
    const keys = Array.from({ length: manifest.chunkCount }, (_, index) => this.getKey(index));
    const values = await storage.getMany(keys);
    // A missing chunk fails to parse, which discards the collection.
    this.chunks = keys.map(key => JSON.parse(values[key] ?? '') as Row[]);
    this.syncToken = manifest.syncToken;
    return this.chunks.flat().sort(compareNewestFirst);
  }

  protected async fetchAndStore(): Promise<void> {
    const delta = await this.fetchAllPages();
    if (this.isDisposed) return;
    const isComplete = delta.isReset || !this.syncToken;
    if (!isComplete && delta.items.length === 0 && delta.deletedIds.length === 0) {
      if (delta.syncToken !== this.syncToken) await this.store(this.chunks, [], delta.syncToken);
      this.publish({ error: null });
      return;
    }
    const removedIds = isComplete ? this.listIdsAbsentFrom(delta.items) : delta.deletedIds;
    const { chunks, changedIndexes } = repackChunks(this.chunks, delta.items, removedIds);
    await this.store(chunks, changedIndexes, delta.syncToken);
    this.publish({ value: chunks.flat().sort(compareNewestFirst), isComplete: true, error: null });
    await this.options.onRowsRemoved?.(removedIds);
  }

  private async fetchAllPages(): Promise<Page<Row>> {
    const firstPage = await this.options.fetchPage({
      since: this.syncToken,
      limit: FIRST_PAGE_SIZE,
    });
    let { items, nextCursor, syncToken } = firstPage;
    while (nextCursor && !this.isDisposed) {
      // The first pull paints the newest rows while the older pages load.
      if (!this.syncToken) this.publish({ value: items });
      try {
        const page = await this.options.fetchPage({ cursor: nextCursor, limit: LATER_PAGE_SIZE });
        items = items.concat(page.items);
        ({ nextCursor, syncToken } = page);
      } catch (error) {
        if (hasStatus(error, 409)) return this.fetchAllPages();
        throw error;
      }
    }
    return { ...firstPage, items, syncToken };
  }

  private listIdsAbsentFrom(rows: Row[]): string[] {
    const presentIds = new Set(rows.map(row => row.id));
    return this.chunks.flat().flatMap(row => (presentIds.has(row.id) ? [] : [row.id]));
  }

  /** Stores the rows and their token in one call, so that neither is ever ahead of the other. */
  private async store(chunks: Row[][], changedIndexes: number[], syncToken: string): Promise<void> {
    const manifest: Manifest = { syncToken, chunkCount: chunks.length };
    await this.options.storage.setMany({
      ...Object.fromEntries(
        changedIndexes.map(index => [this.getKey(index), JSON.stringify(chunks[index])]),
      ),
      [this.getKey('manifest')]: JSON.stringify(manifest),
    });
    this.chunks = chunks;
    this.syncToken = syncToken;
  }

  private getKey(part: 'manifest' | number): string {
    return `${this.options.storageKey}/${part}`;
  }
}
