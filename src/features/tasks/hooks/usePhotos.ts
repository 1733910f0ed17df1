import { useRowsById } from '../../../shared/sync/hooks';

/** Returns the photos among `mediaIds` in their order, and the ids that the phone has no row of. */
export function usePhotos(projectId: string, mediaIds: string[]) {
  const filesById = useRowsById(projectId, 'media', mediaIds);
  return {
    photos: mediaIds.flatMap(id => filesById.get(id) ?? []).filter(file => file.kind === 'photo'),
    absentIds: mediaIds.filter(id => !filesById.has(id)),
  };
}
