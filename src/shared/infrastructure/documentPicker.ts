import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { v4 as generateUuid } from 'uuid';
import { UserFacingError } from '../api/errors';
import type { DocumentPicker, PickedFile } from '../ports/pickers';
import { toFileUri } from './fileStore';

async function createEmptyFile(): Promise<string> {
  const path = `${CachesDirectoryPath}/${generateUuid()}`;
  await writeFile(path, '');
  return toFileUri(path);
}

/** Android's access to a picked file is transient, so the file is copied at once. */
async function copyToCache({ uri, name, size }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') return copy.localUri;
  // Android reports the copy of an empty file as an error.
  if (size === 0) return createEmptyFile();
  throw new UserFacingError(
    `keepLocalCopy failed for "${name}": ${copy.copyError}`,
    `Couldn't read “${name ?? 'that file'}”. Check that it is downloaded to this phone.`,
  );
}

async function toPickedFile(document: DocumentPickerResponse): Promise<PickedFile> {
  return {
    uri: await copyToCache(document),
    name: document.name ?? 'Document',
    mime: document.type ?? 'application/octet-stream',
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocuments({ isMultiple }) {
    try {
      return await Promise.all((await pick({ allowMultiSelection: isMultiple })).map(toPickedFile));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
