import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker, PickedFile } from '../ports/pickers';

/** Android's access to a picked file is transient, so the file is copied at once. */
async function copyDocument({ uri, name, type }: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`keepLocalCopy failed for "${name}": ${copy.copyError}`);
  return { uri: copy.localUri, name: name ?? 'Document', mime: type ?? 'application/octet-stream' };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocuments({ isMultiple }) {
    try {
      return await Promise.all((await pick({ allowMultiSelection: isMultiple })).map(copyDocument));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
