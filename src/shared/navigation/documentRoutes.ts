import type { Media } from '../api/types';

export type FileVersion = Pick<Media, 'versionNumber' | 'fileName' | 'mime' | 'sizeBytes'> &
  Partial<Pick<Media, 'uploaderId' | 'createdAt'>>;

export type DocumentRoutes = {
  DocumentViewer: {
    projectId: string;
    mediaId: string;
    /** An earlier version to show instead of the current one. */
    version?: FileVersion;
    /** The photos to swipe through, which include `mediaId`. */
    photoIds?: string[];
  };
  VersionHistory: { projectId: string; mediaId: string };
  RecentlyDeleted: { projectId: string };
};
