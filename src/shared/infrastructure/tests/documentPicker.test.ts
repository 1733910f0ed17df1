import { createNativeError, documentPickerModule, fileSystemModule } from './nativeModules';
import { nativeDocumentPicker } from '../documentPicker';

const FAILED_COPY = { status: 'error', copyError: 'No data was copied to the destination file' };

function pickDocument(document, copy) {
  documentPickerModule.pick.mockResolvedValue([
    { uri: 'content://1', name: 'notes.txt', type: null, ...document },
  ]);
  documentPickerModule.keepLocalCopy.mockResolvedValue([copy]);
  return nativeDocumentPicker.pickDocuments({ isMultiple: true });
}

test('a picked document is a local copy with its display name', async () => {
  expect(await pickDocument({ size: 5 }, { status: 'success', localUri: 'file:///a' })).toEqual([
    { uri: 'file:///a', name: 'notes.txt', mime: 'application/octet-stream' },
  ]);
});

test('an empty document, which Android fails to copy, becomes an empty file', async () => {
  const [{ uri }] = await pickDocument({ size: 0 }, FAILED_COPY);
  const [path, content] = fileSystemModule.writeFile.mock.lastCall;
  expect([`file://${path}`, content]).toEqual([uri, '']);
});

test('an unreadable document is named in the error', async () => {
  await expect(pickDocument({ size: 5 }, FAILED_COPY)).rejects.toMatchObject({
    userMessage: expect.stringContaining('notes.txt'),
  });
});

test('cancelling picks nothing', async () => {
  documentPickerModule.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  expect(await nativeDocumentPicker.pickDocuments({ isMultiple: false })).toEqual([]);
});

test('a failure to present the picker is passed on', async () => {
  documentPickerModule.pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));
  await expect(nativeDocumentPicker.pickDocuments({ isMultiple: false })).rejects.toThrow(
    'NULL_PRESENTER',
  );
});
