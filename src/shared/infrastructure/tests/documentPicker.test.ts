import { writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from '../documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));

const FAILED_COPY = { status: 'error', copyError: 'No data was copied to the destination file' };

function pickDocument(document, copy) {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'notes.txt', type: null, ...document }]);
  keepLocalCopy.mockResolvedValue([copy]);
  return nativeDocumentPicker.pickDocuments({ isMultiple: true });
}

test('a picked document is a local copy with its display name', async () => {
  expect(await pickDocument({ size: 5 }, { status: 'success', localUri: 'file:///a' })).toEqual([
    { uri: 'file:///a', name: 'notes.txt', mime: 'application/octet-stream' },
  ]);
});

test('an empty document, which Android fails to copy, becomes an empty file', async () => {
  const [{ uri }] = await pickDocument({ size: 0 }, FAILED_COPY);
  expect(writeFile).toHaveBeenCalledWith(uri.replace('file://', ''), '');
});

test('an unreadable document is named in the error', async () => {
  await expect(pickDocument({ size: 5 }, FAILED_COPY)).rejects.toMatchObject({
    userMessage: expect.stringContaining('notes.txt'),
  });
});

test('cancelling picks nothing', async () => {
  pick.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' }));
  expect(await nativeDocumentPicker.pickDocuments({ isMultiple: false })).toEqual([]);
});
