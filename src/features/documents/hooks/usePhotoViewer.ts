import { useMemo, useState } from 'react';
import type { RootRoutes } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { indexRows } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';
import type { ProjectView } from '../../projects';
import { useFileActions } from './useFileActions';

/** Pages through those of `mediaIds` that still exist. A deleted photo gives way to the next. */
export function usePhotoViewer(
  project: ProjectView,
  { mediaIds, initialIndex }: RootRoutes['Gallery'],
) {
  const navigation = useAppNavigation();
  const { puller } = useSync();
  const { rows, error } = useCollection(project.id, 'media');
  const mediaById = indexRows(rows);
  const photos = useMemo(
    () => mediaIds.flatMap(mediaId => mediaById.get(mediaId) ?? []),
    [mediaIds, mediaById],
  );
  const [requestedIdIndex, setRequestedIdIndex] = useState(initialIndex);
  const earlierCount = mediaIds.slice(0, requestedIdIndex).filter(id => mediaById.has(id)).length;
  const index = Math.min(earlierCount, photos.length - 1);
  const close = () => navigation.goBack();

  return {
    photos,
    index,
    isDeleted: useIsAbsenceConfirmed(project.id, 'media', photos.length > 0 ? [] : mediaIds),
    error,
    fileActions: useFileActions(project, photos.length > 1 ? undefined : close),
    close,
    retry: () => void puller.pullProject(project.id),
    showPhotoAt: (nextIndex: number) => {
      const photo = photos[nextIndex];
      if (photo) setRequestedIdIndex(mediaIds.indexOf(photo.id));
    },
  };
}
