import { createStore } from 'zustand/vanilla';
import { logRejection } from '../logging/logError';
import { readJson, writeJson } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { storagePaths } from '../sync/keys';
import type { SyncClient } from '../sync/syncClient';
import { queueContentDownload } from './downloadQueue';
import { selectEvictions, type CacheEntry, type CacheLimits } from './eviction';
import { locateMedia, type MediaReference } from './mediaLocations';

const DEFAULT_LIMITS: CacheLimits = { sizeBytes: 500 * 1024 * 1024, entryCount: 1000 };

interface CacheIndex {
  /** The most recently opened first. */
  entries: CacheEntry[];
  /** The project id of each file with "Keep on this phone", by media id. */
  keptFiles: Record<string, string>;
}

/** The full content of the files that one user has opened or keeps, with LRU eviction. */
export class DocumentCache {
  readonly index = createStore<CacheIndex>(() => ({ entries: [], keptFiles: {} }));
  /** The progress of each running download in percent, by path. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly runningFetches = new Map<string, Promise<void>>();
  private readonly storageKey: string;
  private readonly loading: Promise<void>;

  constructor(
    private readonly services: Pick<CoreServices, 'files' | 'storage'>,
    private readonly sync: Pick<SyncClient, 'userId' | 'transport'>,
    private readonly limits = DEFAULT_LIMITS,
  ) {
    this.storageKey = `${storagePaths.cache(sync.userId)}/documentIndex`;
    // An unreadable index starts empty, like every other corrupt cache value.
    this.loading = readJson<CacheIndex>(services.storage, this.storageKey).then(
      index => index && this.index.setState(index),
      logRejection('documentIndex.load'),
    );
  }

  /** Returns the path of a file's content, which is downloaded if the phone lacks it. */
  async fetchContent(media: MediaReference): Promise<string> {
    const { path, route } = locateMedia(this.sync.userId, media, 'content');
    if (!route) return path;
    const fetching =
      this.runningFetches.get(path) ??
      this.downloadIfAbsent(path, route)
        .then(() => this.recordOpening(media))
        .finally(() => this.runningFetches.delete(path));
    this.runningFetches.set(path, fetching);
    await fetching;
    return path;
  }

  async setKept({ id, projectId }: MediaReference, isKept: boolean): Promise<void> {
    await this.updateIndex(({ entries, keptFiles }) => {
      const { [id]: _previous, ...otherFiles } = keptFiles;
      return { entries, keptFiles: isKept ? { ...otherFiles, [id]: projectId } : otherFiles };
    });
  }

  private async downloadIfAbsent(path: string, route: string): Promise<void> {
    if (await this.services.files.getUri(path)) return;
    try {
      await queueContentDownload(() =>
        this.sync.transport.download({
          route,
          path,
          onProgress: fraction => this.progress.setState({ [path]: Math.round(fraction * 100) }),
        }),
      );
    } finally {
      this.progress.setState({ [path]: undefined });
    }
  }

  private recordOpening(media: MediaReference): Promise<void> {
    const { id, projectId, versionNumber, mime, sizeBytes = 0 } = media;
    const isOther = (entry: CacheEntry) =>
      entry.id !== id || entry.projectId !== projectId || entry.versionNumber !== versionNumber;
    return this.updateIndex(({ entries, keptFiles }) => ({
      entries: [{ id, projectId, versionNumber, mime, sizeBytes }, ...entries.filter(isOther)],
      keptFiles,
    }));
  }

  private async updateIndex(update: (index: CacheIndex) => CacheIndex): Promise<void> {
    await this.loading;
    const { entries, keptFiles } = update(this.index.getState());
    const evictions = selectEvictions(entries, Object.keys(keptFiles), this.limits);
    this.index.setState({
      entries: entries.filter(entry => !evictions.includes(entry)),
      keptFiles,
    });
    for (const entry of evictions) {
      await this.services.files.remove(locateMedia(this.sync.userId, entry, 'content').path);
    }
    await writeJson(this.services.storage, this.storageKey, this.index.getState());
  }
}
