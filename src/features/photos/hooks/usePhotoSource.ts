import { useFileImport } from '../../../shared/files/useFileImport';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { requestPhotos } from '../domain/photoRequests';

/** Ways to get photos as files in durable storage. Each resolves nothing when the user cancels. */
export function usePhotoSource() {
  const navigation = useAppNavigation();
  const { photoPicker } = useServices();
  const importFiles = useFileImport();
  return {
    pickPhotos: async (limit: number): Promise<LocalFile[]> =>
      importFiles(await photoPicker.pickPhotos(limit)),

    /** Opens the camera, and then the editor. */
    takePhotos: (limit: number): Promise<LocalFile[]> =>
      requestPhotos(requestId => navigation.navigate('Camera', { requestId, limit })),

    /** Resolves a new file. The caller removes `file`. */
    async editPhoto(
      file: LocalFile,
      options: { lockedRatio?: '1:1' } = {},
    ): Promise<LocalFile | undefined> {
      const [editedFile] = await requestPhotos(requestId =>
        navigation.navigate('PhotoEdit', { requestId, file, ...options }),
      );
      return editedFile;
    },
  };
}
