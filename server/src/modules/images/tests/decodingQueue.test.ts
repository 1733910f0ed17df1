import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { DECODING_CONCURRENCY, runDecodingJob } from '../decodingQueue.js';

test('no more than DECODING_CONCURRENCY jobs run at once', async () => {
  let runningCount = 0;
  let peakCount = 0;
  async function countJob() {
    peakCount = Math.max(peakCount, ++runningCount);
    await setImmediate();
    runningCount--;
  }

  await Promise.all(Array.from({ length: 10 }, () => runDecodingJob(countJob)));

  expect(peakCount).toBe(DECODING_CONCURRENCY);
});

test('failed jobs do not block the next one', async () => {
  const failJob = () => Promise.reject(new Error('Decoding failed'));
  await Promise.allSettled(Array.from({ length: 5 }, () => runDecodingJob(failJob)));

  await expect(runDecodingJob(async () => 'decoded')).resolves.toBe('decoded');
});
