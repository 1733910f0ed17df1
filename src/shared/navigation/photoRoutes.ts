import type { LocalFile } from '../ports/fileStore';

/** Open these through `usePhotoSource`, which awaits the result that `requestId` identifies. */
export type PhotoRoutes = {
  Camera: { requestId: string; limit: number; lockedRatio?: '1:1' };
  PhotoEdit: { requestId: string; file: LocalFile; lockedRatio?: '1:1' };
};
