import { buffer as readStream } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { setUpProject } from '../../../testing/testProject.js';

function createZip(entries) {
  const zip = new ZipFile();
  for (const [name, text] of Object.entries(entries))
    zip.addBuffer(Buffer.from(text), name, { compress: false });
  zip.end();
  return readStream(zip.outputStream);
}

const createOfficePackage = (contentType, partName = '[Content_Types].xml') =>
  createZip({ [partName]: `<Types><Override ContentType="${contentType}.main+xml"/></Types>` });
const createCompoundFile = () =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]);
const createImage = (height = 30) =>
  sharp({ create: { width: 40, height, channels: 3, background: 'green', pageHeight: 30 } });

async function upload(bytes, fileName) {
  const { pro, project } = await setUpProject();
  return pro.upload({ projectId: project.id }, await bytes, fileName);
}

test.each([
  ['budget.xlsm', () => createOfficePackage('application/vnd.ms-excel.sheet.macroEnabled')],
  ['letter.docm', () => createOfficePackage('application/vnd.ms-word.document.macroEnabled')],
  ['budget.xlsb', () => createZip({ '[Content_Types].xml': '<Types/>' })],
  ['budget.xlsx', () => createOfficePackage('application/unknown', '[content_types].xml')],
  ['letter.dot', createCompoundFile],
  ['tour.pps', createCompoundFile],
  ['scope.rtf', () => Buffer.from('{\\rtf1\\ansi Scope}')],
  ['scope.odt', () => createZip({ mimetype: 'application/vnd.oasis.opendocument.text' })],
  ['permit.tiff', () => createImage(90).tiff().toBuffer()],
])('%s is stored as a document under its name', async (fileName, createBytes) => {
  const { body } = await upload(createBytes(), fileName);
  expect(body).toMatchObject({ fileName, kind: 'document' });
});

test.each([
  ['site.avif', () => createImage().avif().toBuffer()],
  ['site.tif', () => createImage().tiff().toBuffer()],
])('%s is stored as a JPEG photo', async (fileName, createBytes) => {
  const { body } = await upload(createBytes(), fileName);
  expect(body).toMatchObject({ fileName: 'site.jpg', kind: 'photo', width: 40, height: 30 });
});

test('a ZIP archive with an Office name is refused', async () => {
  expect((await upload(createZip({ 'setup.exe': 'MZ' }), 'budget.xlsx')).status).toBe(415);
});
