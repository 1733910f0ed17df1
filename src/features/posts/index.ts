import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { ComposeScreen } from './screens/ComposeScreen';

export { PostsScreen } from './screens/PostsScreen';

export const postScreens = [defineScreen('Compose', ComposeScreen, editorOptions)];
