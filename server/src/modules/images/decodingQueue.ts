import { availableParallelism } from 'node:os';
import sharp from 'sharp';

/**
 * sharp occupies one of libuv's four threads per operation, and file I/O needs the same threads.
 * This limit leaves it two of them, and leaves one core for requests.
 */
export const DECODING_CONCURRENCY = Math.max(1, Math.min(2, availableParallelism() - 1));

sharp.concurrency(1);
// Each file is read for one request only, and the cache would keep removed files open.
sharp.cache(false);

const waitingJobs: (() => void)[] = [];
let runningJobCount = 0;

/** Runs jobs in arrival order, `DECODING_CONCURRENCY` at a time. A job decodes sequentially. */
export async function runDecodingJob<Result>(job: () => Promise<Result>): Promise<Result> {
  if (runningJobCount < DECODING_CONCURRENCY) runningJobCount++;
  else await new Promise<void>(resolve => waitingJobs.push(resolve));
  try {
    return await job();
  } finally {
    const startNextJob = waitingJobs.shift();
    if (startNextJob) startNextJob();
    else runningJobCount--;
  }
}
