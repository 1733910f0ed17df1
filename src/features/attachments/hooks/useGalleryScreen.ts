import { useState } from 'react';
import type { RootRoutes } from '../../../shared/navigation/routes';
import { useAttachedFiles } from './useAttachedFiles';

export function useGalleryScreen({ projectId, mediaIds, initialIndex }: RootRoutes['Gallery']) {
  const { photos, isLoading } = useAttachedFiles(
    projectId,
    mediaIds.map(mediaId => ({ mediaId })),
  );
  const [requestedIndex, setIndex] = useState(initialIndex);
  // A photo can be deleted while the gallery is open.
  const index = Math.min(requestedIndex, photos.length - 1);
  return { photos, isLoading, index, setIndex, currentPhoto: photos[index] };
}
