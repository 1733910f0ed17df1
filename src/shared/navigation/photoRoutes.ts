import type { LocalFile } from '../ports/fileStore';
import type { PickedFile } from '../ports/pickers';

/** Open a route with a `requestId` through `usePhotoSource`, which awaits its result. */
export type PhotoRoutes = {
  Camera: { requestId: string; limit: number; lockedRatio?: '1:1' };
  PhotoEdit: { requestId: string; file: LocalFile; lockedRatio?: '1:1'; isCopy?: boolean };
  PhotoImport: { requestId: string; files: PickedFile[] };
  BatchCamera: { projectId: string };
  BatchReview: { projectId: string };
};
