import BlobUtil from 'react-native-blob-util';
import { nativeFileStore } from '../fileStore';

/** The content of each file, by absolute path. */
const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async path => mockFiles.has(path),
  mkdir: async () => undefined,
  async moveFile(source, target) {
    mockFiles.set(target, mockFiles.get(source));
    mockFiles.delete(source);
  },
  readFile: async path => mockFiles.get(path),
  stat: async path => ({ size: mockFiles.get(path).length }),
  unlink: async path => mockFiles.delete(path),
}));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

beforeEach(() => mockFiles.clear());

/** Downloads `body`. Without `status` the transfer stays incomplete until it is aborted. */
function download({ body, status, controller = new AbortController(), verifyContent = jest.fn() }) {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch() {
      let cancel;
      mockFiles.set(path, body);
      const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        if (status) resolve({ info: () => ({ status, headers: { 'content-length': '9' } }) });
        else void Promise.resolve().then(() => controller.abort());
      });
      return Object.assign(task, { cancel, progress: () => task });
    },
  }));
  return nativeFileStore.download({
    url: 'https://kingpost.example/media/1/content',
    headers: {},
    path: 'plan.bin',
    signal: controller.signal,
    onProgress: () => undefined,
    verifyContent,
  });
}

test('importing moves the file of a percent-encoded URI and returns its size', async () => {
  mockFiles.set('/caches/50% plan', 'bytes');
  expect(await nativeFileStore.importFile('file:///caches/50%25%20plan', 'plan.pdf')).toBe(5);
  expect([...mockFiles.keys()]).toEqual(['/documents/kingpost/plan.pdf']);
});

test('a complete download becomes the file', async () => {
  await download({ body: 'bytes', status: 200 });
  expect([...mockFiles]).toEqual([['/documents/kingpost/plan.bin', 'bytes']]);
});

test('a download that fails verification leaves no file', async () => {
  const verifyContent = (reply, sizeBytes) => {
    throw new Error(`${sizeBytes} of ${reply.getHeader('Content-Length')}`);
  };
  await expect(download({ body: 'bytes', status: 200, verifyContent })).rejects.toThrow('5 of 9');
  expect(mockFiles.size).toBe(0);
});

test('an error reply is returned and leaves no file', async () => {
  expect(await download({ body: '{}', status: 404 })).toMatchObject({ status: 404, body: '{}' });
  expect(mockFiles.size).toBe(0);
});

test('an aborted download leaves no file', async () => {
  await expect(download({ body: 'byt' })).rejects.toThrow('canceled');
  expect(mockFiles.size).toBe(0);
});

test('a download that is aborted before its request starts leaves no file', async () => {
  const controller = new AbortController();
  const result = download({ body: 'bytes', status: 200, controller });
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(mockFiles.size).toBe(0);
});
