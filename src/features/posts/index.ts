import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { ComposeScreen } from './screens/ComposeScreen';
import { PostDetailScreen } from './screens/PostDetailScreen';

export { PostCard } from './components/PostCard';
export { SourcePostLink } from './components/PostLinks';
export { UnsentCommentFooter } from './components/UnsentCommentFooter';
export { useLastCreatedPostId } from './hooks/useLastCreatedPostId';
export { getGeneralLabelId, postFormSchema } from './domain/postForm';
export { usePostDraftWriter } from './hooks/usePostDraftWriter';
export { PostsScreen } from './screens/PostsScreen';

export const postScreens = [
  defineScreen('Compose', ComposeScreen, editorOptions),
  defineScreen('PostDetail', PostDetailScreen),
];
