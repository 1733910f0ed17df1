import { defineScreen } from '../../shared/navigation/routes';
import { DeletedProjectsScreen } from './screens/DeletedProjectsScreen';
import { DocumentViewerScreen } from './screens/DocumentViewerScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
import { VersionHistoryScreen } from './screens/VersionHistoryScreen';

export { FileThumbnail } from './components/FileThumbnail';
export { KeptFileDownloads } from './components/KeptFileDownloads';
export { PhotoPager } from './components/PhotoPager';
export { DocumentsScreen } from './screens/DocumentsScreen';

export const documentScreens = [
  defineScreen('DocumentViewer', DocumentViewerScreen, {
    orientation: 'default',
    // A drag to the right pans a zoomed file or shows the previous photo.
    fullScreenGestureEnabled: false,
  }),
  defineScreen('VersionHistory', VersionHistoryScreen),
  defineScreen('DeletedProjects', DeletedProjectsScreen),
  defineScreen('RecentlyDeleted', RecentlyDeletedScreen),
];
