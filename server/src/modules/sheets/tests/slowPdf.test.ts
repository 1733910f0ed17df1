import { expect, test, vi } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { runInWorker } from '../../images/workerThread.js';

vi.mock('../../images/workerThread.js', async importOriginal => ({
  ...(await importOriginal()),
  runInWorker: vi.fn(async () => {
    throw new Error('readPages exceeded timeoutMs=30000');
  }),
}));

test('a PDF that exceeds the timeout fails as too complex, and is read again on request', async () => {
  const { server, pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro);
  await server.context.backgroundTasks.waitUntilIdle();
  expect((await pro.get(`/media/${file.id}/sheets`)).body).toMatchObject({
    status: 'failed',
    failure: 'too_complex',
  });

  runInWorker.mockClear();
  await pro.patch(`/media/${file.id}`, { isPlan: true }).expect(200);
  await server.context.backgroundTasks.waitUntilIdle();
  expect(runInWorker).toHaveBeenCalledOnce();
});
