import { v4 as generateUuid } from 'uuid';
import type { LocalFile } from '../ports/fileStore';
import type { PickedFile } from '../ports/pickers';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { storagePaths } from '../sync/keys';
import { showToast } from '../ui/toast';
import { splitFileName } from './fileNames';
import { findFileRefusal, type FileRefusal } from './fileRefusals';

export type RefusalHandler = (refusal: FileRefusal) => void;

function showRefusalToast({ name, reason }: FileRefusal): void {
  showToast(`“${name}” wasn't added. ${reason}.`);
}

/** Returns a function that moves picked files to durable storage, except those it refuses. */
export function useFileImport(onRefuse: RefusalHandler = showRefusalToast) {
  const { files } = useServices();
  const { userId } = useSync();
  return async function importFiles(pickedFiles: PickedFile[]): Promise<LocalFile[]> {
    const localFiles: LocalFile[] = [];
    for (const { uri, name, mime } of pickedFiles) {
      // iOS decides how to load a local file from its extension.
      const extension = splitFileName(name).suffix.toLowerCase();
      const path = `${storagePaths.uploads(userId)}/${generateUuid()}${extension}`;
      const sizeBytes = await files.importFile(uri, path);
      const refusal = findFileRefusal({ name, mime, sizeBytes });
      if (refusal) {
        await files.remove(path);
        onRefuse(refusal);
      } else {
        localFiles.push({ path, name, mime, sizeBytes });
      }
    }
    return localFiles;
  };
}
