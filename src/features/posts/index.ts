import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { attachmentScreens } from '../attachments';
import { ComposeScreen } from './screens/ComposeScreen';
import { PostDetailScreen } from './screens/PostDetailScreen';

export { MissingItem } from './components/MissingItem';
export { RestoredDraftNotice } from './components/RestoredDraftNotice';
export { useItem } from './hooks/useItem';
export { usePostDraftWriter } from './hooks/usePostDraftWriter';
export { PostsScreen } from './screens/PostsScreen';

export const postScreens = [
  defineScreen('Compose', ComposeScreen, editorOptions),
  defineScreen('PostDetail', PostDetailScreen),
  ...attachmentScreens,
];
