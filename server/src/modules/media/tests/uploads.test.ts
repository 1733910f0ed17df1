import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { limits } from '../../../limits.js';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes, listStoredFiles, readContent } from './support.js';

const COMPOUND_FILE = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]);
const WINDOWS_EXECUTABLE = Buffer.concat([Buffer.from('4d5a90000300', 'hex'), Buffer.alloc(122)]);
const LINUX_EXECUTABLE = Buffer.concat([Buffer.from('7f454c46020101', 'hex'), Buffer.alloc(57)]);

test.each([
  ['UTF-8 with a byte order mark', Buffer.from('\ufeffBaño,café\n')],
  ['UTF-16LE', Buffer.from('\ufeffBaño,café\r\n', 'utf16le')],
  ['UTF-16BE', Buffer.from('\ufeffBaño,café\r\n', 'utf16le').swap16()],
  ['UTF-16LE without a byte order mark', Buffer.from('Baño,café\r\n', 'utf16le')],
  ['Windows-1252 with CR line endings', Buffer.from('Baño;café\rsink;1\r', 'latin1')],
  ['no bytes', Buffer.alloc(0)],
  ['the first letters of an executable', Buffer.from('MZ-100,faucet\n')],
  ['the first letters of a GIF', Buffer.from('GIFT LIST,price\n')],
])('a CSV file of %s comes back byte for byte', async (_description, bytes) => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, {}, bytes, 'list.csv');
  expect(file.mime).toBe('text/csv');
  expect(await readContent(pro, file)).toEqual(bytes);
});

test.each([
  ['quote.doc', COMPOUND_FILE, 'application/msword'],
  ['encrypted.xlsx', COMPOUND_FILE, expect.stringContaining('spreadsheetml')],
  ['mislabelled.txt', PDF_BYTES, 'application/pdf'],
  ['scanner.pdf', Buffer.concat([Buffer.from('\r\n'), PDF_BYTES]), 'application/pdf'],
])('"%s" gets the type of its content', async (name, bytes, mime) => {
  const { pro, uploadFile } = await setUpProject();
  expect(await uploadFile(pro, {}, bytes, name)).toMatchObject({ mime, kind: 'document' });
});

test.each([
  ['setup.txt', WINDOWS_EXECUTABLE],
  ['tool.csv', LINUX_EXECUTABLE],
  ['installer.msi', COMPOUND_FILE],
  ['page.pdf', Buffer.from('<html></html>')],
  ['logo.svg', Buffer.from('<svg></svg>')],
])('"%s" is refused with the list of accepted types', async (name, bytes) => {
  const { server, pro, project } = await setUpProject();
  const { body } = await pro.upload({ projectId: project.id }, bytes, name).expect(415);
  expect(body.error.userMessage).toContain('PDFs, photos');
  expect(listStoredFiles(server)).toEqual([]);
});

test('a web page named quote.doc is refused as not being what its name says', async () => {
  const { pro, project } = await setUpProject();
  const bytes = Buffer.from('<html>Sign in</html>');
  const { body } = await pro.upload({ projectId: project.id }, bytes, 'quote.doc').expect(415);
  expect(body.error.userMessage).toContain("This isn't a real .doc file.");
});

test('JPEG bytes named IMG_1.HEIC are stored as IMG_1.jpg', async () => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, {}, await createPhotoBytes(), 'IMG_1.HEIC');
  expect(file).toMatchObject({ fileName: 'IMG_1.jpg', mime: 'image/jpeg', kind: 'photo' });
});

test('a PDF whose thumbnail fails is stored without one', async () => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, {}, PDF_BYTES);
  expect(file.hasThumbnail).toBe(false);
  expect(await readContent(pro, file)).toEqual(PDF_BYTES);
});

test('a file of exactly 50 MB is accepted', async () => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, {}, Buffer.alloc(limits.fileBytes, 'a'), 'log.txt');
  expect(file.sizeBytes).toBe(52_428_800);
});

test('one byte more than 50 MB is refused', async () => {
  const { server, pro, project } = await setUpProject();
  const bytes = Buffer.alloc(limits.fileBytes + 1, 'a');
  const { body } = await pro.upload({ projectId: project.id }, bytes, 'log.txt').expect(413);
  expect(body.error.userMessage).toBe('Files must be 50 MB or smaller');
  expect(listStoredFiles(server)).toEqual([]);
});

test('a Content-Length of 60 MB is refused before the body is sent', async () => {
  const { server, pro } = await setUpProject();
  const request = createHttpRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${pro.session.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': 60_000_000,
    },
  });
  request.flushHeaders();

  const [response] = await once(request, 'response');
  const body = await readJson(response);
  request.destroy();

  expect(response.statusCode).toBe(413);
  expect(body).toMatchObject({ error: { userMessage: 'Files must be 50 MB or smaller' } });
});

test('a file of 60 MB on a connection without keep-alive is refused without a temporary file', async () => {
  const { server, pro, project } = await setUpProject();
  const createTemporaryPath = vi.spyOn(server.context.blobStore, 'createTemporaryPath');
  await pro
    .upload({ projectId: project.id }, Buffer.alloc(60_000_000), 'log.txt')
    .set('Connection', 'close')
    .expect(413);
  expect(createTemporaryPath).not.toHaveBeenCalled();
});

test('a connection that closes halfway leaves no record and no partial file', async () => {
  const { server, pro, project, listItems } = await setUpProject();
  const request = createHttpRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${pro.session.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });
  const clientError = new Promise(resolve => request.on('error', resolve));
  request.write(
    `--part\r\nContent-Disposition: form-data; name="projectId"\r\n\r\n${project.id}\r\n` +
      '--part\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n',
  );
  request.write(Buffer.alloc(100_000, PDF_BYTES));
  await vi.waitFor(() => expect(listStoredFiles(server)).toHaveLength(1), 10_000);

  request.destroy();
  await clientError;

  await vi.waitFor(() => expect(listStoredFiles(server)).toEqual([]), 10_000);
  expect(await listItems(pro, 'media')).toEqual([]);
});

test('ENOSPC after the first blob answers 507 and leaves no row or file', async () => {
  const { server, pro, project, listItems } = await setUpProject();
  const { blobStore } = server.context;
  const storeBlob = blobStore.store.bind(blobStore);
  vi.spyOn(blobStore, 'store')
    .mockImplementationOnce(storeBlob)
    .mockRejectedValue(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));

  const response = await pro.upload({ projectId: project.id }, await createPhotoBytes(), 'a.jpg');

  expect([response.status, response.body.error.code]).toEqual([507, 'storage_full']);
  expect(listStoredFiles(server)).toEqual([]);
  expect(await listItems(pro, 'media')).toEqual([]);
});

test('an upload whose row is refused leaves no blob', async () => {
  const { server, pro, project, uploadFile } = await setUpProject();
  const { id } = await uploadFile(pro);
  const storedFiles = listStoredFiles(server);
  await pro.upload({ projectId: project.id, id }, await createPhotoBytes(), 'a.jpg').expect(409);
  expect(listStoredFiles(server)).toEqual(storedFiles);
});

test.each([
  ['Baño.pdf', `attachment; filename="Ba_o.pdf"; filename*=UTF-8''Ba%C3%B1o.pdf`],
  ['Unit #2 50% plan.pdf', 'attachment; filename="Unit #2 50% plan.pdf"'],
])('"%s" is served with nosniff under its name', async (fileName, disposition) => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, { fileName });
  expect((await pro.get(`/media/${file.id}/content`)).headers).toMatchObject({
    'content-disposition': disposition,
    'x-content-type-options': 'nosniff',
  });
});

test('content supports Range', async () => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, {}, Buffer.from('0123456789'), 'digits.txt');
  await pro.get(`/media/${file.id}/content`).set('Range', 'bytes=2-4').expect(206, '234');
});
