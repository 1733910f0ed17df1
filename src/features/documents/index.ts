import { defineScreen } from '../../shared/navigation/routes';
import { DeletedProjectsScreen } from './screens/DeletedProjectsScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
import { VersionHistoryScreen } from './screens/VersionHistoryScreen';

export { FileSheets } from './components/FileSheets';
export { FileStatusText } from './components/FileStatusText';
export { FileThumbnail } from './components/FileThumbnail';
export { FormSheet } from './components/FormSheet';
export { KeptFileDownloads } from './components/KeptFileDownloads';
export { PhotoTile } from './components/photoGrid/PhotoTile';
export { sortByCaptureTime } from './domain/photoGrid';
export { useFileActions } from './hooks/useFileActions';
export { useFileStatus } from './hooks/useFileStatus';
export { useKeptState } from './hooks/useKeptState';
export { DocumentsScreen } from './screens/DocumentsScreen';
export { DocumentViewerScreen } from './screens/DocumentViewerScreen';
export { PhotoViewer } from './screens/PhotoViewerScreen';

export const documentScreens = [
  defineScreen('Gallery', PhotoViewerScreen, {
    animation: 'fade',
    orientation: 'default',
    gestureEnabled: false,
  }),
  defineScreen('VersionHistory', VersionHistoryScreen),
  defineScreen('DeletedProjects', DeletedProjectsScreen),
  defineScreen('RecentlyDeleted', RecentlyDeletedScreen),
];
