import { useFileImport } from '../../../shared/files/useFileImport';
import { useMediaFile } from '../../../shared/files/useCachedFile';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { showToast, withErrorToast } from '../../../shared/ui';
import { createShot, usePhotoSource, type CameraSession } from '../../photos';
import { usePhotoBatch } from './usePhotoBatch';

const MAX_LIBRARY_PHOTO_COUNT = 100;

export function useBatchCamera(projectId: string): CameraSession {
  const navigation = useAppNavigation();
  const { batch, store } = usePhotoBatch(projectId);
  const { pickPhotos } = usePhotoSource();
  const importFiles = useFileImport();
  const photos = batch?.photos ?? [];
  const lastPhoto = photos.at(-1);
  const { uri: lastShotUri } = useMediaFile(
    lastPhoto && { id: lastPhoto.mediaId, projectId, versionNumber: 1, localFile: lastPhoto.file },
    'grid',
  );
  const reviewShots = () => navigation.navigate('BatchReview', { projectId });

  return {
    shotCount: photos.length,
    lastShotUri,
    reviewShots,
    addShot: withErrorToast(async (uri: string) => {
      const shot = createShot(uri);
      const captures = (await importFiles([shot])).map(file => ({
        ...file,
        takenAt: shot.takenAt,
      }));
      await store.addPhotos(captures, { isRendered: false });
      await store.renderCaptures();
    }),
    pickFromLibrary: withErrorToast(async () => {
      const files = await pickPhotos(MAX_LIBRARY_PHOTO_COUNT);
      await store.addPhotos(files, { isRendered: true });
      if (files.length > 0) reviewShots();
    }),
    close() {
      if (photos.length > 0) showToast(`${formatCount(photos.length, 'photo')} kept to post later`);
      navigation.goBack();
    },
  };
}
