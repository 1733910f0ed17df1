import { defineScreen } from '../../shared/navigation/routes';
import { DocumentViewerScreen } from './screens/DocumentViewerScreen';

export { FileThumbnail } from './components/FileThumbnail';
export { DocumentsScreen } from './screens/DocumentsScreen';

export const documentScreens = [defineScreen('DocumentViewer', DocumentViewerScreen)];
