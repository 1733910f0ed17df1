import { createScreenRequests } from '../../../shared/navigation/screenRequests';
import type { LocalFile } from '../../../shared/ports/fileStore';

export const { sendRequest: requestPhotos, resolveRequest: resolvePhotoRequest } =
  createScreenRequests<LocalFile[]>();
