import { v4 as generateUuid } from 'uuid';
import { limits } from '../api/generated/rules';
import type { LocalFile } from '../ports/fileStore';
import type { PickedFile } from '../ports/pickers';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { storagePaths } from '../sync/keys';
import { showToast } from '../ui/toast';
import { splitFileName } from './fileNames';

/** Returns a function that moves picked files to durable storage and refuses those over the limit. */
export function useFileImport() {
  const { files } = useServices();
  const { userId } = useSync();
  return async function importFiles(pickedFiles: PickedFile[]): Promise<LocalFile[]> {
    const localFiles: LocalFile[] = [];
    for (const { uri, name, mime } of pickedFiles) {
      // iOS decides how to load a local file from its extension.
      const extension = splitFileName(name).suffix.toLowerCase();
      const path = `${storagePaths.uploads(userId)}/${generateUuid()}${extension}`;
      const sizeBytes = await files.importFile(uri, path);
      if (sizeBytes > limits.fileBytes) {
        await files.remove(path);
        showToast('Files must be 50 MB or smaller');
      } else {
        localFiles.push({ path, name, mime, sizeBytes });
      }
    }
    return localFiles;
  };
}
