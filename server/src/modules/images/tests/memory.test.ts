import { expect, test } from 'vitest';
import { DECODING_MEMORY_BYTES, MEGABYTE } from '../decodingQueue.js';
import { throwDecodingError } from '../errors.js';
import { estimateMemoryBytes } from '../memoryEstimate.js';
import { resolveWorkerModule, runInWorker } from '../workerThread.js';
import { createOversizedPng, setUpProcessing } from './fixtures.js';

function runTestTask(name, input, timeoutMs = 30_000) {
  const moduleUrl = resolveWorkerModule('workerTasks', import.meta.url);
  const task = { moduleUrl, name, input, heapBytes: 10 * MEGABYTE };
  return runInWorker(task, { signal: new AbortController().signal, timeoutMs });
}

test.each([
  ['a 48-megapixel HEIC', { format: 'heif', width: 8064, height: 6048 }, 20],
  ['a 50-megapixel HEIC', { format: 'heif', width: 8192, height: 6144 }, 20],
  [
    'a rotated 250-megapixel JPEG',
    { format: 'jpeg', width: 20_000, height: 12_500, orientation: 6 },
    50,
  ],
  ['an upright 250-megapixel JPEG', { format: 'jpeg', width: 20_000, height: 12_500 }, 50],
])('%s is within the memory limit', (_, header, fileMegabytes) => {
  const memoryBytes = estimateMemoryBytes({ channels: 3, ...header }, fileMegabytes * MEGABYTE);
  expect(memoryBytes).toBeLessThan(DECODING_MEMORY_BYTES);
});

test('an image that cannot be decoded within the memory limit is refused from its header', async () => {
  const { processBytes } = await setUpProcessing();
  const png = await createOversizedPng(15_000, 15_000, { progressive: true });
  await expect(processBytes(png)).rejects.toMatchObject({
    status: 413,
    details: { userMessage: expect.stringContaining('too large for its format') },
  });
});

test('a task that exceeds its heap fails with a retryable error, even if it has a result', async () => {
  const run = runTestTask('growHeap', { pageCount: 1000 }).catch(throwDecodingError);
  await expect(run).rejects.toMatchObject({ status: 503, details: { code: 'out_of_memory' } });
});

test.each([
  'VipsJpeg: Insufficient memory (case 4)',
  'vips_tracked: out of memory --- size == 571 MB',
  'Array buffer allocation failed',
])('the decoder error "%s" is retryable', message => {
  expect(() => throwDecodingError(new Error(message))).toThrow(
    expect.objectContaining({ status: 503 }),
  );
});

test('a task that exceeds its timeout is ended', async () => {
  await expect(runTestTask('loopForever', {}, 100)).rejects.toThrow('exceeded timeoutMs=100');
});
