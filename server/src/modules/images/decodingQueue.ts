export const MEGABYTE = 1_000_000;

/** The memory of all running jobs. The server's own, and what the allocator retains, adds up to 300 MB. */
export const DECODING_MEMORY_BYTES = 600 * MEGABYTE;

/**
 * sharp occupies one of libuv's four threads per operation, and file I/O needs the same threads.
 * Background jobs have their own slot, so a slow PDF never occupies the slot of an upload.
 */
const SLOT_COUNTS = { interactive: 2, background: 1 };

export interface DecodingRequest {
  /** The user that the work is for. Users are served round-robin. */
  userId: string;
  /** A request waits for an `interactive` job. A `background` job can be preempted and rerun. */
  priority: keyof typeof SLOT_COUNTS;
  /** The job's peak memory, at most `DECODING_MEMORY_BYTES`. */
  memoryBytes: number;
  /** Removes a waiting job from the queue, and is passed on to a running one. */
  signal?: AbortSignal;
}

interface Entry extends DecodingRequest {
  /** Lower rounds run first. A user has one job per round and priority. */
  round: number;
  /** Defined while the job runs. */
  preemption?: AbortController;
  start(preemptionSignal: AbortSignal): void;
}

/** The waiting and running jobs, in arrival order. */
const entries = new Set<Entry>();

function listEntries(priority: Entry['priority']): Entry[] {
  return [...entries].filter(entry => entry.priority === priority);
}

function getNextRound({ userId, priority }: DecodingRequest): number {
  const queue = listEntries(priority);
  const previousEntry = queue.findLast(entry => entry.userId === userId);
  if (previousEntry) return previousEntry.round + 1;
  return queue.length === 0 ? 0 : Math.min(...queue.map(entry => entry.round));
}

function findNextEntry(priority: Entry['priority']): Entry | undefined {
  const queue = listEntries(priority);
  const runningUserIds = queue.filter(entry => entry.preemption).map(entry => entry.userId);
  if (runningUserIds.length >= SLOT_COUNTS[priority]) return undefined;
  return queue
    .filter(entry => !runningUserIds.includes(entry.userId))
    .sort((first, second) => first.round - second.round)[0];
}

function getFreeBytes(candidates: Iterable<Entry>): number {
  return [...candidates]
    .filter(entry => entry.preemption)
    .reduce((freeBytes, entry) => freeBytes - entry.memoryBytes, DECODING_MEMORY_BYTES);
}

function startEntries(): void {
  const entry = findNextEntry('interactive') ?? findNextEntry('background');
  if (!entry) return;
  if (entry.memoryBytes <= getFreeBytes(entries)) {
    entry.preemption = new AbortController();
    entry.start(entry.preemption.signal);
    return startEntries();
  }
  const fitsWithoutBackgroundJobs = entry.memoryBytes <= getFreeBytes(listEntries('interactive'));
  if (entry.priority === 'interactive' && fitsWithoutBackgroundJobs) {
    for (const { preemption } of listEntries('background')) preemption?.abort();
  }
}

/** Resolves with the signal that preempts the job, or with undefined if `entry.signal` aborts. */
function waitForAdmission(entry: Entry): Promise<AbortSignal | undefined> {
  return new Promise(resolve => {
    const cancel = () => resolve(undefined);
    entry.signal?.addEventListener('abort', cancel, { once: true });
    entry.preemption = undefined;
    entry.start = preemptionSignal => {
      entry.signal?.removeEventListener('abort', cancel);
      resolve(preemptionSignal);
    };
    startEntries();
  });
}

/**
 * Runs `job` when a slot and its memory are free. `job` decodes sequentially, and should reject soon
 * after its signal aborts. A preempted background job runs again from its start.
 */
export async function runDecodingJob<Result>(
  request: DecodingRequest,
  job: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { memoryBytes, signal } = request;
  if (memoryBytes > DECODING_MEMORY_BYTES) {
    throw new RangeError(`memoryBytes is ${memoryBytes}, which exceeds ${DECODING_MEMORY_BYTES}`);
  }
  const entry: Entry = { ...request, round: getNextRound(request), start: () => undefined };
  entries.add(entry);
  try {
    for (;;) {
      signal?.throwIfAborted();
      const preemptionSignal = await waitForAdmission(entry);
      if (!preemptionSignal) continue;
      try {
        return await job(signal ? AbortSignal.any([signal, preemptionSignal]) : preemptionSignal);
      } catch (error) {
        if (!preemptionSignal.aborted) throw error;
      }
    }
  } finally {
    entries.delete(entry);
    startEntries();
  }
}
