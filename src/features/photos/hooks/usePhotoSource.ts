import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import type { RefusalHandler } from '../../../shared/files/useFileImport';
import { formatCount } from '../../../shared/format/text';
import { logRejection } from '../../../shared/logging/logError';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { PickedFile } from '../../../shared/ports/pickers';
import { useServices } from '../../../shared/ports/services';
import { showToast } from '../../../shared/ui';
import { importProgressStore } from '../domain/importProgress';
import { requestPhotos } from '../domain/photoRequests';
import { usePhotoOriginals, usePhotoWriter } from './usePhotoWriter';

interface EditOptions {
  lockedRatio?: '1:1';
}

function formatUnavailableNotice(photoCount: number): string {
  return `Couldn't get ${formatCount(photoCount, 'photo')} from iCloud. Try again with a signal.`;
}

/** Ways to get photos as files in durable storage. Each resolves nothing when the user cancels. */
export function usePhotoSource(onRefuse?: RefusalHandler) {
  const navigation = useAppNavigation();
  const { photoPicker, imageRenderer } = useServices();
  const originals = usePhotoOriginals();
  const writer = usePhotoWriter(onRefuse);

  useEffect(
    () => void originals.removeUnused().catch(logRejection('photoOriginals.remove')),
    [originals],
  );

  function prepareRequest(): void {
    Keyboard.dismiss();
    originals.removeUnused().catch(logRejection('photoOriginals.remove'));
  }

  async function openLibrary(limit: number): Promise<PickedFile[]> {
    prepareRequest();
    const { photos, unavailableCount } = await photoPicker.pickPhotos(limit);
    if (unavailableCount > 0) showToast(formatUnavailableNotice(unavailableCount));
    return photos;
  }

  return {
    pickPhotos: async (limit: number): Promise<LocalFile[]> => {
      const pickedFiles = await openLibrary(limit);
      importProgressStore.setState({ completedCount: 0, totalCount: pickedFiles.length });
      try {
        return await writer.writePhotos(
          pickedFiles.map(file => ({ original: { ...file, isTemporary: true } })),
          () =>
            importProgressStore.setState(state => ({ completedCount: state.completedCount + 1 })),
        );
      } finally {
        importProgressStore.setState({ totalCount: 0 });
      }
    },

    /** Opens the library, and then the editor. */
    pickAndEditPhotos: async (limit: number): Promise<LocalFile[]> => {
      const files = await openLibrary(limit);
      if (files.length === 0) return [];
      const photos = await requestPhotos(requestId =>
        navigation.navigate('PhotoImport', { requestId, files }),
      );
      // The files that were used have been moved.
      for (const { uri } of files)
        imageRenderer.removeTemporaryFile(uri).catch(logRejection('temporaryFile.remove'));
      return photos;
    },

    /** Opens the camera, and then the editor. */
    takePhotos: (limit: number, options?: EditOptions): Promise<LocalFile[]> => {
      if (limit < 1) return Promise.resolve([]);
      prepareRequest();
      return requestPhotos(requestId =>
        navigation.navigate('Camera', { requestId, limit, ...options }),
      );
    },

    /** Resolves a new file. The caller removes `file`, unless `isCopy` leaves it in use. */
    editPhoto: async (
      file: LocalFile,
      options?: EditOptions & { isCopy?: boolean },
    ): Promise<LocalFile | undefined> => {
      prepareRequest();
      const [editedFile] = await requestPhotos(requestId =>
        navigation.navigate('PhotoEdit', { requestId, file, ...options }),
      );
      return editedFile;
    },
  };
}
