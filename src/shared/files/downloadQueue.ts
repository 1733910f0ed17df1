import pLimit from 'p-limit';

// Android runs five requests per host and queues the rest, where their timeout would expire unsent.
// These limits add up to five, and thumbnails cannot take the slots of an opened file.
const limitThumbnails = pLimit(3);

/** Runs the download of a file's full content when one of its two slots is free. */
export const queueContentDownload = pLimit(2);

/** Admits one kept file at a time to `queueContentDownload`, so an opened file has a free slot. */
export const queueKeptFile = pLimit(1);

const runningThumbnails = new Map<string, Promise<void>>();

/** Skips `download` if `signal` aborts while it waits, as when its row scrolls out of view. */
export function queueThumbnailDownload(
  path: string,
  signal: AbortSignal,
  download: () => Promise<void>,
): Promise<void> {
  return (
    runningThumbnails.get(path) ??
    limitThumbnails(() => {
      if (signal.aborted) return;
      const running = download().finally(() => runningThumbnails.delete(path));
      runningThumbnails.set(path, running);
      return running;
    })
  );
}
