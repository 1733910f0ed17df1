import {
  createNativeError,
  documentPickerModule,
  documentViewerModule,
  fileSystemModule,
  shareModule,
} from './nativeModules';
import { nativeFileSaver, nativeFileSharer, nativeSystemViewer } from '../outgoingFiles';

const file = { path: 'cache/1.bin', name: 'Unit #2 50% plan.pdf', mime: 'application/pdf' };

const getCopiedPaths = () => fileSystemModule.copyFile.mock.lastCall.slice(0, 2);

beforeEach(() => shareModule.open.mockResolvedValue({ success: true, message: 'OK' }));

test('a file is shared as a copy under its name', async () => {
  await nativeFileSharer.shareFile(file);
  expect(getCopiedPaths()).toEqual([
    '/documents/kingpost/cache/1.bin',
    '/caches/outgoing/Unit #2 50% plan.pdf',
  ]);
  expect(JSON.stringify(shareModule.open.mock.lastCall)).toContain(
    '"file:///caches/outgoing/Unit%20%232%2050%25%20plan.pdf"',
  );
});

test('several files of one name are shared together as separate copies', async () => {
  const photo = { path: 'cache/1.bin', name: 'Wall.jpg', mime: 'image/jpeg' };
  await nativeFileSharer.shareFiles([photo, photo]);
  expect(shareModule.open.mock.lastCall[0].urls).toEqual([
    'file:///caches/outgoing/0/Wall.jpg',
    'file:///caches/outgoing/1/Wall.jpg',
  ]);
});

test('dismissing the share sheet is no error', async () => {
  shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(nativeFileSharer.shareFile(file)).resolves.toBeUndefined();
});

test('a failure of the share sheet is passed on', async () => {
  shareModule.open.mockRejectedValue(createNativeError('not_available'));
  await expect(nativeFileSharer.shareFile(file)).rejects.toThrow('not_available');
});

test.each([
  ['over 255 bytes', `${'図'.repeat(116)}.pdf`, `${'図'.repeat(83)}.pdf`],
  ['with a colon', 'Unit 4: plan.pdf', 'Unit 4- plan.pdf'],
  ['with a slash', 'Oak/Elm report.pdf', 'Oak-Elm report.pdf'],
])('a name %s is made valid for the file system', async (_description, name, expectedName) => {
  await nativeFileSharer.shareFile({ ...file, name });
  expect(getCopiedPaths()[1]).toBe(`/caches/outgoing/${expectedName}`);
});

test.each([
  ['saved', null],
  ['denied', 'No output stream'],
])('saving resolves "%s" when the error of the write is %p', async (expectedResult, error) => {
  documentPickerModule.writeDocuments.mockResolvedValue([{ uri: 'content://plan', error }]);
  expect(await nativeFileSaver.saveFile(file)).toBe(expectedResult);
});

test.each([
  ['denied', 'EACCES'],
  ['cancelled', 'OPERATION_CANCELED'],
])('saving resolves "%s" when the dialog rejects with %s', async (expectedResult, code) => {
  // Android shows the dialog in the first call, and iOS in the second.
  documentPickerModule.saveDocument.mockRejectedValue(createNativeError(code));
  documentPickerModule.writeDocuments.mockRejectedValue(createNativeError(code));
  expect(await nativeFileSaver.saveFile(file)).toBe(expectedResult);
});

test('a type that no app opens is unsupported', async () => {
  documentViewerModule.viewDocument.mockRejectedValue(
    createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
  );
  expect(await nativeSystemViewer.openFile(file)).toBe('unsupported');
});

test('another failure of the viewer is passed on', async () => {
  documentViewerModule.viewDocument.mockRejectedValue(createNativeError('NULL_PRESENTER'));
  await expect(nativeSystemViewer.openFile(file)).rejects.toThrow('NULL_PRESENTER');
});
