import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import supertest from 'supertest';

export const createPdfBytes = (marker: string) => Buffer.from(`%PDF-1.4\n% ${marker}\n%%EOF\n`);

export function createPhotoBytes() {
  const create = { width: 8, height: 6, channels: 3, background: 'teal' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** Lists the server's blobs and temporary files. */
export function listStoredFiles(server) {
  return readdirSync(server.context.config.dataDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export async function readContent(user, file, query = {}) {
  const request = user.get(`/media/${file.id}/content`).query(query);
  return (await request.responseType('blob').expect(200)).body;
}

export function uploadVersion(user, file, bytes, fileName = 'revision.pdf') {
  return user.request('post', `/media/${file.id}/versions`).attach('file', bytes, fileName);
}

/** Creates a share link, and returns a function that requests it without an access token. */
export async function createLink(user, file) {
  const { url } = (await user.post(`/media/${file.id}/share`).expect(201)).body;
  return () => supertest(user.server.url).get(new URL(url).pathname);
}

/** Has the client approve an option that shows `photo`. */
export async function lockPhoto({ pro, client, createTask }, photo) {
  const options = [{ name: 'Green zellige', mediaId: photo.id }];
  const task = await createTask(pro, { assigneeId: client.id, options });
  await client.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id });
}
