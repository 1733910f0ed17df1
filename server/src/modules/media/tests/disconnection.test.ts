import { expect, test, vi } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { runDecodingJob } from '../../images/decodingQueue.js';
import { createPhotoBytes, listStoredFiles } from './support.js';

test('a photo that waits for decoding is dropped when its uploader disconnects', async () => {
  const { server, pro, project } = await setUpProject();
  const waitForFileCount = count =>
    vi.waitFor(() => expect(listStoredFiles(server)).toHaveLength(count), 10_000);

  await runDecodingJob({ userId: pro.id, priority: 'interactive', memoryBytes: 1 }, async () => {
    const request = pro.upload({ projectId: project.id }, await createPhotoBytes(), 'wall.jpg');
    request.end(() => undefined);
    await waitForFileCount(1);
    request.abort();
    await waitForFileCount(0);
  });
});
