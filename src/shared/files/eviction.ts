/** One version of a file whose content is on the phone. */
export interface CacheEntry {
  id: string;
  projectId: string;
  versionNumber: number;
  mime?: string;
  sizeBytes: number;
}

export interface CacheLimits {
  sizeBytes: number;
  entryCount: number;
}

export function findLatestEntry(entries: CacheEntry[], mediaId: string): CacheEntry | undefined {
  return entries
    .filter(entry => entry.id === mediaId)
    .sort((first, second) => second.versionNumber - first.versionNumber)[0];
}

/**
 * Returns the entries beyond `limits`, given `entries` with the most recently opened first. The
 * latest version of a kept file is never evicted and does not count.
 */
export function selectEvictions(
  entries: CacheEntry[],
  keptIds: string[],
  limits: CacheLimits,
): CacheEntry[] {
  const exemptEntries = new Set(keptIds.map(mediaId => findLatestEntry(entries, mediaId)));
  let totalBytes = 0;
  return entries
    .filter(entry => !exemptEntries.has(entry))
    .filter((entry, index) => {
      totalBytes += entry.sizeBytes;
      return totalBytes > limits.sizeBytes || index >= limits.entryCount;
    });
}
