import type { Task } from '../../../../shared/api/types';
import { MediaImage } from '../../../../shared/files/MediaImage';
import { usePhotos } from '../../hooks/usePhotos';

/** The first photo of a punch item, if it has one. */
export function PunchThumbnail({ task }: { task: Task }) {
  const [photo] = usePhotos(task.projectId, task.mediaIds).photos;
  return photo && <MediaImage media={photo} variant="grid" className="h-14 w-14 rounded-input" />;
}
