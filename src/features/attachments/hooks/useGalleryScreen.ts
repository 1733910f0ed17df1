import { useState } from 'react';
import { locateMedia, useMediaFile } from '../../../shared/files/useCachedFile';
import type { RootRoutes } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { useCachedSource } from '../../../shared/sync/hooks';
import { withErrorToast } from '../../../shared/ui';
import { useAttachedFiles } from './useAttachedFiles';

export function useGalleryScreen({ projectId, mediaIds, initialIndex }: RootRoutes['Gallery']) {
  const { fileSharer } = useServices();
  const { cache, puller, userId } = useSync();
  const { error } = useCachedSource(cache.getProjectSources(projectId).collections.media);
  const { photos, isLoading } = useAttachedFiles(
    projectId,
    mediaIds.map(mediaId => ({ mediaId })),
  );
  const [requestedIndex, setIndex] = useState(initialIndex);
  // A photo can be deleted while the gallery is open.
  const index = Math.min(requestedIndex, photos.length - 1);
  const currentPhoto = photos[index];
  const content = useMediaFile(currentPhoto, 'content');

  async function sharePhoto() {
    if (!currentPhoto) return;
    if (!content.uri) await content.retry({ throwOnError: true, cancelRefetch: false });
    const { path } = locateMedia(userId, currentPhoto, 'content');
    await fileSharer.shareFile({ path, name: currentPhoto.fileName, mime: currentPhoto.mime });
  }

  return {
    photos,
    isLoading,
    error,
    retry: () => void puller.pullProject(projectId),
    index,
    setIndex,
    currentPhoto,
    sharePhoto: withErrorToast(sharePhoto),
  };
}
