import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { DECODING_MEMORY_BYTES, runDecodingJob } from '../decodingQueue.js';

const createRequest = (userId, fields = {}) => ({
  userId,
  priority: 'interactive',
  memoryBytes: 1,
  ...fields,
});

/** Runs a short job per request, and returns the most that ran at once and the order of their users. */
async function runJobs(requests) {
  const startedUserIds = [];
  let runningCount = 0;
  let peakCount = 0;
  const runJob = request =>
    runDecodingJob(request, async () => {
      startedUserIds.push(request.userId);
      peakCount = Math.max(peakCount, ++runningCount);
      await setImmediate();
      runningCount--;
    });
  await Promise.allSettled(requests.map(runJob));
  return { peakCount, startedUserIds };
}

test.each([
  ['small jobs run two at a time', 1, 2],
  ['jobs that do not fit in memory together run one at a time', DECODING_MEMORY_BYTES * 0.6, 1],
])('%s', async (_, memoryBytes, expectedCount) => {
  const requests = ['a', 'b', 'c', 'd'].map(userId => createRequest(userId, { memoryBytes }));
  expect((await runJobs(requests)).peakCount).toBe(expectedCount);
});

test('one user occupies one slot', async () => {
  expect((await runJobs(Array(4).fill(createRequest('a')))).peakCount).toBe(1);
});

test.each(['interactive', 'background'])(
  '%s jobs are served round-robin by user',
  async priority => {
    const requests = [...'aaabbc'].map(userId =>
      createRequest(userId, { priority, memoryBytes: DECODING_MEMORY_BYTES }),
    );
    expect((await runJobs(requests)).startedUserIds.join('')).toBe('abcaba');
  },
);

test('a waiting job whose signal aborts never starts', async () => {
  const controller = new AbortController();
  const run = runJobs([createRequest('a'), createRequest('a', { signal: controller.signal })]);
  controller.abort();
  expect((await run).startedUserIds).toEqual(['a']);
});

test.each([
  ['runs beside a background job', 1, ['background', 'photo']],
  [
    'preempts a background job for its memory',
    DECODING_MEMORY_BYTES,
    ['background', 'photo', 'background'],
  ],
])('an interactive job %s', async (_, memoryBytes, expectedStarts) => {
  const starts = [];
  const photoEvents = new EventTarget();
  const photoEnd = once(photoEvents, 'end');
  const backgroundRun = runDecodingJob(
    createRequest('a', { priority: 'background' }),
    async signal => {
      starts.push('background');
      await Promise.race([photoEnd, once(signal, 'abort')]);
      signal.throwIfAborted();
    },
  );
  await setImmediate();

  await runDecodingJob(createRequest('b', { memoryBytes }), async () => starts.push('photo'));
  photoEvents.dispatchEvent(new Event('end'));
  await backgroundRun;

  expect(starts).toEqual(expectedStarts);
});

test('a failed job does not block the next one', async () => {
  const failJob = () => Promise.reject(new Error('Decoding failed'));
  await expect(runDecodingJob(createRequest('a'), failJob)).rejects.toThrow('Decoding failed');
  await expect(runDecodingJob(createRequest('a'), async () => 'decoded')).resolves.toBe('decoded');
});
