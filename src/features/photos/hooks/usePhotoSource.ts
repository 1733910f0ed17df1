import { useFileImport } from '../../../shared/files/useFileImport';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';

/** Ways to get photos as files in durable storage. Each resolves nothing when the user cancels. */
export function usePhotoSource() {
  const { photoPicker } = useServices();
  const importFiles = useFileImport();
  return {
    pickPhotos: async (limit: number): Promise<LocalFile[]> =>
      importFiles(await photoPicker.pickPhotos(limit)),
  };
}
