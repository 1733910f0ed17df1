import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { postMultipart } from '../../src/shared/api/multipart';
import type { FileStore } from '../../src/shared/ports/fileStore';

const store = createStore('kingpost-files', 'files');
const objectUrls = new Map<string, string>();

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`No file is stored at "${path}"`);
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  objectUrls.delete(path);
  await set(path, blob, store);
}

export const browserFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await writeBlob(path, blob);
    URL.revokeObjectURL(sourceUri);
    return blob.size;
  },

  async getUri(path) {
    const blob = await get<Blob>(path, store);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },

  async remove(path) {
    const paths = (await keys<string>(store)).filter(
      key => key === path || key.startsWith(`${path}/`),
    );
    await delMany(paths, store);
  },

  async download({ url, headers, path, signal, onProgress, verifyContent }) {
    const response = await fetch(url, { headers, signal });
    const reply = {
      status: response.status,
      body: '',
      getHeader: (name: string) => response.headers.get(name),
    };
    if (reply.status !== 200) return { ...reply, body: await response.text() };
    const totalBytes = Number(response.headers.get('Content-Length') ?? Infinity);
    let receivedBytes = 0;
    const progress = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress(receivedBytes / totalBytes);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body?.pipeThrough(progress), response).blob();
    verifyContent(reply, blob.size);
    await writeBlob(path, blob);
    return reply;
  },

  async upload(request) {
    const blob = await readBlob(request.path);
    return postMultipart(request, form => form.append('file', blob, 'file'));
  },
};
