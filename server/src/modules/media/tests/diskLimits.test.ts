import { once } from 'node:events';
import { IncomingMessage, request as createHttpRequest } from 'node:http';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { listStoredFiles } from './support.js';

const AMPLE_SPACE = { totalBytes: 20e9, freeBytes: 5e9 };
const RESERVED_SPACE = { totalBytes: 20e9, freeBytes: 0.9e9 };

async function setUpFullDisk() {
  const fixture = await setUpProject();
  const { server, pro, project } = fixture;
  const file = await fixture.uploadFile(pro, {}, Buffer.from('notes'), 'notes.txt');
  const getDiskSpace = vi.spyOn(server.context.blobStore, 'getDiskSpace');
  getDiskSpace.mockResolvedValue(RESERVED_SPACE);
  const uploadLog = () => pro.upload({ projectId: project.id }, Buffer.alloc(5e6, 'a'), 'log.txt');
  return { ...fixture, file, getDiskSpace, uploadLog };
}

describe('at the free-space reserve', () => {
  test('an upload answers 507 and stores nothing', async () => {
    const { server, uploadLog } = await setUpFullDisk();
    expect((await uploadLog().expect(507)).body.error.code).toBe('storage_full');
    expect(listStoredFiles(server)).toHaveLength(1);
  });

  test('an upload that is halfway stops', async () => {
    const { getDiskSpace, uploadLog } = await setUpFullDisk();
    getDiskSpace.mockResolvedValue(AMPLE_SPACE);
    getDiskSpace.mockResolvedValueOnce(AMPLE_SPACE).mockResolvedValueOnce(RESERVED_SPACE);
    await uploadLog().expect(507);
  });

  test('refreshing, posting and deleting go on', async () => {
    const { server, pro, createPost, file } = await setUpFullDisk();
    const { refreshToken } = pro.session;
    await supertest(server.url).post('/auth/refresh').send({ refreshToken }).expect(200);
    await createPost(pro);
    await pro.delete(`/media/${file.id}`).expect(204);
  });

  test('/health reports it with a status that keeps phones online', async () => {
    const { server } = await setUpFullDisk();
    await supertest(server.url).get('/health').expect(200, { status: 'storage_full' });
  });
});

test('an upload without progress for a minute is ended and its file removed', async () => {
  const { server, pro } = await setUpProject();
  // Fake timers do not apply to sockets, so the minute is shortened.
  const setSocketTimeout = vi
    .spyOn(IncomingMessage.prototype, 'setTimeout')
    .mockImplementation(function () {
      return this.socket.setTimeout(1000);
    });
  onTestFinished(() => setSocketTimeout.mockRestore());
  const request = createHttpRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${pro.session.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });

  request.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nabc',
  );
  await once(request, 'error');

  expect(setSocketTimeout.mock.calls).toEqual([[60_000]]);
  await vi.waitFor(() => expect(listStoredFiles(server)).toEqual([]), 10_000);
});
