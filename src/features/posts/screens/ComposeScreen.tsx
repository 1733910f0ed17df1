import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDraft } from '../../../shared/sync/useDraft';
import { useEditDraft } from '../../../shared/sync/useEditDraft';
import { Screen } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { MissingItem } from '../components/MissingItem';
import { NewPostEditor } from '../components/NewPostEditor';
import { SavedPostEditor } from '../components/SavedPostEditor';
import {
  createPostForm,
  EMPTY_POST_FORM,
  POST_DRAFT_NAME,
  type PostForm,
} from '../domain/postForm';
import { useItem } from '../hooks/useItem';

function NewPostLoader({ project }: { project: ProjectView }) {
  const draft = useDraft<PostForm>(project.id, POST_DRAFT_NAME);
  if (!draft.isLoaded) return <Screen>{null}</Screen>;
  return <NewPostEditor project={project} draft={draft} />;
}

function SavedPostLoader({ project, postId }: { project: ProjectView; postId: string }) {
  const { firstSeenItem: post, lookup } = useItem(project.id, 'posts', postId);
  const savedValues = post ? createPostForm(post) : EMPTY_POST_FORM;
  const draft = useEditDraft(project.id, `${POST_DRAFT_NAME}/${postId}`, savedValues);
  if (!post) return <MissingItem lookup={lookup} />;
  if (!draft.isLoaded) return <Screen>{null}</Screen>;
  return (
    <SavedPostEditor project={project} post={post} draft={draft} isDeleted={lookup.isDeleted} />
  );
}

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  const { projectId, postId } = route.params;
  return (
    <ProjectGate key={`${projectId}/${postId}`} projectId={projectId}>
      {project =>
        postId ? (
          <SavedPostLoader project={project} postId={postId} />
        ) : (
          <NewPostLoader project={project} />
        )
      }
    </ProjectGate>
  );
}
