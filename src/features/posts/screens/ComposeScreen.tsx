import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { PostRow } from '../../../shared/sync/collections';
import { useRow } from '../../../shared/sync/hooks';
import { useDraft, type Draft } from '../../../shared/sync/useDraft';
import { Button, EditorHeader, Screen, Text } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { MissingPost } from '../components/MissingPost';
import { PostEditor } from '../components/PostEditor';
import { POST_DRAFT_NAME, type PostForm } from '../domain/postForm';
import { useEditPost } from '../hooks/useEditPost';
import { useNewPost } from '../hooks/useNewPost';

function NewPostEditor({ project, draft }: { project: ProjectView; draft: Draft<PostForm> }) {
  const { state, isDraftRestored, submit, cancel, discardDraft } = useNewPost(project, draft);
  return (
    <PostEditor
      project={project}
      state={state}
      header={
        <EditorHeader
          title="New post"
          submitLabel="Post"
          isBusy={state.isSubmitting}
          onSubmit={submit}
          onCancel={cancel}
        />
      }
      notice={
        isDraftRestored && (
          <View className="mb-2 flex-row items-center rounded-input border border-border bg-card pl-3.5 pr-1.5">
            <Text variant="secondary" color="mutedText" className="flex-1">
              Your saved draft
            </Text>
            <Button label="Discard draft" variant="link" size="compact" onPress={discardDraft} />
          </View>
        )
      }
    />
  );
}

interface SavedPostEditorProps {
  project: ProjectView;
  post: PostRow;
  isDeleted: boolean;
}

function SavedPostEditor({ project, post, isDeleted }: SavedPostEditorProps) {
  const { state, submit } = useEditPost(project, post, isDeleted);
  return (
    <PostEditor
      project={project}
      state={state}
      header={
        <EditorHeader
          title="Edit post"
          submitLabel="Save"
          isBusy={state.isSubmitting}
          onSubmit={submit}
        />
      }
      notice={
        isDeleted && (
          <View role="alert" className="mb-2 rounded-input bg-warning-tint px-3.5 py-3">
            <Text weight="semibold" color="warning">
              This item was deleted
            </Text>
            <Text variant="secondary" color="warning">
              Save keeps what you wrote as the draft of a new post.
            </Text>
          </View>
        )
      }
    />
  );
}

function NewPost({ project }: { project: ProjectView }) {
  const draft = useDraft<PostForm>(project.id, POST_DRAFT_NAME);
  return draft.isLoaded ? (
    <NewPostEditor project={project} draft={draft} />
  ) : (
    <Screen>{null}</Screen>
  );
}

/** Keeps the post as it was when the editor opened, so that a deletion loses no typed text. */
function SavedPost({ project, postId }: { project: ProjectView; postId: string }) {
  const post = useRow(project.id, 'posts', postId);
  const [originalPost, setOriginalPost] = useState(post);
  if (post && !originalPost) setOriginalPost(post);
  if (!originalPost) return <MissingPost projectId={project.id} postId={postId} />;
  return <SavedPostEditor project={project} post={originalPost} isDeleted={!post} />;
}

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  const { projectId, postId } = route.params;
  return (
    <ProjectGate key={`${projectId}/${postId}`} projectId={projectId}>
      {project =>
        postId ? <SavedPost project={project} postId={postId} /> : <NewPost project={project} />
      }
    </ProjectGate>
  );
}
