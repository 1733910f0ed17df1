import { useEditDraft } from '../../../shared/items/useEditDraft';
import { useFailedEdit } from '../../../shared/items/useFailedEdit';
import { useItem } from '../../../shared/items/useItem';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDraft } from '../../../shared/sync/useDraft';
import { Screen } from '../../../shared/ui';
import { canRead, MissingItem, ProjectGate, type ProjectView } from '../../projects';
import { NewPostEditor } from '../components/NewPostEditor';
import { SavedPostEditor } from '../components/SavedPostEditor';
import { UnsentCommentFooter } from '../components/UnsentCommentFooter';
import {
  createPostForm,
  EMPTY_POST_FORM,
  POST_DRAFT_NAME,
  type PostForm,
} from '../domain/postForm';

function NewPostLoader({ project }: { project: ProjectView }) {
  const draft = useDraft<PostForm>(project.id, POST_DRAFT_NAME);
  if (!draft.isLoaded) return <Screen>{null}</Screen>;
  return <NewPostEditor project={project} draft={draft} />;
}

function SavedPostLoader({ project, postId }: { project: ProjectView; postId: string }) {
  const { item, firstSeenItem: post, lookup } = useItem(project.id, 'posts', postId);
  const savedValues = post ? createPostForm(post) : EMPTY_POST_FORM;
  const failedEdit = useFailedEdit(postId, post, createPostForm);
  const draft = useEditDraft(project.id, `${POST_DRAFT_NAME}/${postId}`, savedValues, failedEdit);
  if (!post || !canRead(project.role, post.visibility))
    return <MissingItem lookup={lookup} deletedFooter={<UnsentCommentFooter lookup={lookup} />} />;
  if (!draft.isLoaded) return <Screen>{null}</Screen>;
  return (
    <SavedPostEditor
      project={project}
      post={item ?? post}
      draft={draft}
      isDeleted={lookup.isDeleted}
    />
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
