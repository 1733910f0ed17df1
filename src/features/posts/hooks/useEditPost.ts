import type { EditDraft } from '../../../shared/items/useEditDraft';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { PostRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast } from '../../../shared/ui';
import {
  canChangeAudience,
  confirmSharingWithClients,
  useDiscardConfirmation,
  type ProjectView,
} from '../../projects';
import { createPostBase, createPostBody, diffPost, type PostForm } from '../domain/postForm';
import { usePostDraftWriter } from './usePostDraftWriter';
import { usePostForm } from './usePostForm';

export interface SavedPostEditorProps {
  project: ProjectView;
  /** The post as it is now, or as it was before its deletion. */
  post: PostRow;
  /** Only differences from its `baseValues` are sent. */
  draft: EditDraft<PostForm>;
  /** True once someone has deleted the post. Saving then moves the edit to the new post's draft. */
  isDeleted: boolean;
}

export function useEditPost({ project, post, draft, isDeleted }: SavedPostEditorProps) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const appendToDraft = usePostDraftWriter();
  const { baseValues } = draft;
  const change = { type: 'post.update', projectId: project.id, rowId: post.id } as const;
  const isEdited = (values: PostForm) =>
    Object.keys(diffPost(baseValues, values, project.members)).length > 0;
  const state = usePostForm(
    project,
    draft.initialValue ?? baseValues,
    withErrorToast(values => (isEdited(values) ? draft.saveDraft(values) : draft.clearDraft())),
    {
      base: baseValues.visibility,
      current: post.visibility,
      isChangeable: canChangeAudience(project, post, post.authorId),
      hideItem: () => sync.enqueue({ ...change, body: { visibility: 'team' } }),
    },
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

  async function savePost(values: PostForm) {
    // The editor shows the current audience, so that is the one which the author saw.
    const seenValues = { ...baseValues, visibility: post.visibility };
    const changes = diffPost(seenValues, values, project.members);
    if (changes.visibility === 'everyone' && !(await confirmSharingWithClients(project.clients)))
      return;
    const body = { ...changes, base: createPostBase(seenValues, changes) };
    if (post.pending?.state === 'failed') {
      // A mention of someone who has left can be the cause, so the mentions are resolved again.
      const { mentionedUserIds } = createPostBody(values, project.members);
      await state.enqueuePost(
        { ...change, body: { ...body, mentionedUserIds } },
        draft.failedOperationId,
      );
    } else if (Object.keys(changes).length > 0) {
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
