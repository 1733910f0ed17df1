import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { PostRow } from '../../../shared/sync/collections';
import type { Draft } from '../../../shared/sync/useDraft';
import { showToast, withErrorToast } from '../../../shared/ui';
import {
  confirmSharingWithClients,
  useDiscardConfirmation,
  type ProjectView,
} from '../../projects';
import { createPostBody, createPostForm, diffPost, type PostForm } from '../domain/postForm';
import { usePostDraftWriter } from './usePostDraftWriter';
import { usePostForm } from './usePostForm';

export interface SavedPostEditorProps {
  project: ProjectView;
  /** The post as it was when the editor opened. Only differences from it are sent. */
  post: PostRow;
  draft: Draft<PostForm>;
  /** True once someone has deleted the post. Saving then moves the edit to the new post's draft. */
  isDeleted: boolean;
}

export function useEditPost({ project, post, draft, isDeleted }: SavedPostEditorProps) {
  const navigation = useAppNavigation();
  const appendToDraft = usePostDraftWriter();
  const isEdited = (values: PostForm) =>
    Object.keys(diffPost(post, values, project.members)).length > 0;
  const state = usePostForm(
    project,
    draft.initialValue ?? createPostForm(post),
    withErrorToast(values => (isEdited(values) ? draft.saveDraft(values) : draft.clearDraft())),
  );
  const hasChanges = isEdited(state.values);
  const { allowLeaving } = useDiscardConfirmation(hasChanges, {
    message: 'The post will stay as it was.',
    async onDiscard() {
      await draft.clearDraft();
      await state.attachmentEditor.deleteLocalFiles();
    },
  });

  async function closeAfterSave() {
    await draft.clearDraft();
    allowLeaving();
    navigation.goBack();
  }

  async function savePost() {
    const body = diffPost(post, state.values, project.members);
    if (body.visibility === 'everyone' && !(await confirmSharingWithClients(project.clients)))
      return;
    const change = { type: 'post.update', projectId: project.id, rowId: post.id } as const;
    if (post.pending?.state === 'failed') {
      // A mention of someone who has left can be the cause, so the mentions are resolved again.
      const { mentionedUserIds } = createPostBody(state.values, project.members);
      await state.enqueuePost({ ...change, body: { ...body, mentionedUserIds } });
    } else if (hasChanges) {
      await state.enqueuePost({ ...change, body });
    }
    await closeAfterSave();
  }

  async function saveAsDraft() {
    const { text, visibility } = state.values;
    await appendToDraft(project.id, {
      text,
      visibility,
      attachments: state.attachmentEditor.availableAttachments,
    });
    await closeAfterSave();
    showToast('Draft saved');
  }

  return {
    state,
    submit: () => (isDeleted ? withErrorToast(saveAsDraft)() : state.submitForm(savePost)),
  };
}
