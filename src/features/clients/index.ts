import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { ClientPreviewScreen } from './screens/ClientPreviewScreen';
import { CoverScreen } from './screens/CoverScreen';
import { WeeklyUpdateScreen } from './screens/WeeklyUpdateScreen';

export { ProjectFeed } from './components/ProjectFeed';

export const clientScreens = [
  defineScreen('ClientPreview', ClientPreviewScreen),
  defineScreen('Cover', CoverScreen, editorOptions),
  defineScreen('WeeklyUpdate', WeeklyUpdateScreen, editorOptions),
];
