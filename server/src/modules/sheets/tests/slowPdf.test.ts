import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { resolveWorkerModule, runInWorker } from '../../images/workerThread.js';
import { getFailure } from '../indexing/pdfTasks.js';

test('a task that exceeds its timeout counts as too complex', async () => {
  const moduleUrl = resolveWorkerModule('../indexing/worker', import.meta.url);
  const task = { moduleUrl, name: 'readPages', input: {}, heapBytes: 0 };
  const { signal } = new AbortController();
  const error = await runInWorker(task, { signal, timeoutMs: 1 }).catch(reason => reason);
  expect(getFailure(error.message)).toBe('too_complex');
});

test('a failed PDF is queued again on request', { timeout: 60_000 }, async () => {
  const { server, pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro);
  await server.context.backgroundTasks.waitUntilIdle();
  const { body } = await pro.patch(`/media/${file.id}`, { isPlan: true }).expect(200);
  expect(body.sheetSet).toMatchObject({ status: 'pending', failure: null });
});
