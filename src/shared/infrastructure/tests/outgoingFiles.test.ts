import { copyFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { nativeFileSaver, nativeFileSharer, nativeSystemViewer } from '../outgoingFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));

const file = { path: 'cache/1.bin', name: 'Unit #2 50% plan.pdf', mime: 'application/pdf' };

const createError = code => Object.assign(new Error(code), { code });

test('a file is shared as a copy under its name', async () => {
  await nativeFileSharer.shareFile(file);
  expect(copyFile).toHaveBeenLastCalledWith(
    '/documents/kingpost/cache/1.bin',
    '/caches/outgoing/Unit #2 50% plan.pdf',
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/outgoing/Unit%20%232%2050%25%20plan.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  ['over 255 bytes', `${'図'.repeat(116)}.pdf`, `${'図'.repeat(83)}.pdf`],
  ['with a colon', 'Unit 4: plan.pdf', 'Unit 4- plan.pdf'],
  ['with a slash', 'Oak/Elm report.pdf', 'Oak-Elm report.pdf'],
])('a name %s is made valid for the file system', async (_description, name, expectedName) => {
  await nativeFileSharer.shareFile({ ...file, name });
  expect(copyFile).toHaveBeenLastCalledWith(expect.anything(), `/caches/outgoing/${expectedName}`);
});

test.each([
  ['saved', async () => [{ uri: 'content://plan', name: file.name, error: null }]],
  ['denied', async () => [{ uri: 'content://plan', name: null, error: 'No output stream' }]],
  ['denied', () => Promise.reject(createError('EACCES'))],
  ['cancelled', () => Promise.reject(createError('OPERATION_CANCELED'))],
])('saving resolves "%s" (case %#)', async (expectedResult, implementation) => {
  saveDocuments.mockImplementation(implementation);
  expect(await nativeFileSaver.saveFile(file)).toBe(expectedResult);
});

test('a type that no app opens is unsupported', async () => {
  viewDocument.mockRejectedValue(createError('UNABLE_TO_OPEN_FILE_TYPE'));
  expect(await nativeSystemViewer.openFile(file)).toBe('unsupported');
});

test('another failure of the viewer is passed on', async () => {
  viewDocument.mockRejectedValue(createError('NULL_PRESENTER'));
  await expect(nativeSystemViewer.openFile(file)).rejects.toThrow('NULL_PRESENTER');
});
