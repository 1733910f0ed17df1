import type { Media } from '../api/types';

export type FileVersion = Pick<Media, 'versionNumber' | 'fileName' | 'mime' | 'sizeBytes'> &
  Partial<Pick<Media, 'uploaderId' | 'createdAt'>>;

export type DocumentRoutes = {
  DocumentViewer: {
    projectId: string;
    mediaId: string;
    /** An earlier version to show instead of the current one. */
    version?: FileVersion;
    /** Opens a PDF at this page, even if it is a plan, which otherwise opens as its sheets. */
    pageNumber?: number;
  };
  /** The photo viewer. `DocumentViewer` shows it too, for a link to a single file. */
  Gallery: { projectId: string; mediaIds: string[]; initialIndex: number };
  VersionHistory: { projectId: string; mediaId: string };
  RecentlyDeleted: { projectId: string };
};
