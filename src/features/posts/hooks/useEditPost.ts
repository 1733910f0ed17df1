import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { PostRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast } from '../../../shared/ui';
import {
  confirmSharingWithClients,
  useDiscardConfirmation,
  type ProjectView,
} from '../../projects';
import { createPostBody, createPostForm, diffPost } from '../domain/postForm';
import { usePostDraftWriter } from './usePostDraftWriter';
import { usePostForm } from './usePostForm';

/** `post` is the post as it was when the editor opened. */
export function useEditPost(project: ProjectView, post: PostRow, isDeleted: boolean) {
  const navigation = useAppNavigation();
  const appendToDraft = usePostDraftWriter();
  const state = usePostForm(project, createPostForm(post));
  const body = diffPost(post, state.values, project.members);
  const hasChanges = Object.keys(body).length > 0;
  const { allowLeaving } = useDiscardConfirmation(hasChanges, {
    message: 'The post will stay as it was.',
    onDiscard: state.attachmentEditor.deleteLocalFiles,
  });

  function closeAfterSave() {
    allowLeaving();
    navigation.goBack();
  }

  async function savePost() {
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
    closeAfterSave();
  }

  async function keepAsDraft() {
    const { text, visibility } = state.values;
    await appendToDraft(project.id, {
      text,
      visibility,
      attachments: state.attachmentEditor.availableAttachments,
    });
    closeAfterSave();
    showToast('Draft saved');
  }

  return {
    state,
    submit: () => (isDeleted ? withErrorToast(keepAsDraft)() : state.submitForm(savePost)),
  };
}
