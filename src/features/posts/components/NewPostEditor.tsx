import type { Draft } from '../../../shared/sync/useDraft';
import { EditorHeader } from '../../../shared/ui';
import { RestoredDraftNotice } from '../../../shared/ui/RestoredDraftNotice';
import type { ProjectView } from '../../projects';
import type { PostForm } from '../domain/postForm';
import { useNewPost } from '../hooks/useNewPost';
import { PostEditor } from './PostEditor';

export function NewPostEditor({
  project,
  draft,
}: {
  project: ProjectView;
  draft: Draft<PostForm>;
}) {
  const { state, isDraftRestored, submit, cancel, discardDraft } = useNewPost(project, draft);
  return (
    <PostEditor
      project={project}
      state={state}
      header={
        <EditorHeader title="New post" submitLabel="Post" onSubmit={submit} onCancel={cancel} />
      }
      notice={isDraftRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
    />
  );
}
