import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { filterRows } from '../../../shared/filters/matching';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { getLoadedRows } from '../../../shared/sync/cascades';
import type { Draft } from '../../../shared/sync/useDraft';
import { showToast, withErrorToast } from '../../../shared/ui';
import { EMPTY_MESSAGE, hasContent } from '../../comments';
import { confirmDiscarding, type ProjectView } from '../../projects';
import {
  appendToForm,
  createPostBody,
  EMPTY_POST_FORM,
  getGeneralLabelId,
  preselectLabel,
  type PostForm,
} from '../domain/postForm';
import { useLastCreatedPostId } from './useLastCreatedPostId';
import { useDraftAdditionListener } from './usePostDraftWriter';
import { usePostFilter } from './usePostFilter';
import { usePostForm } from './usePostForm';

export function useNewPost(project: ProjectView, draft: Draft<PostForm>) {
  const navigation = useAppNavigation();
  const { userId, cache, outbox } = useSync();
  // Only the initial labels depend on the posts, so a change to them does not render the editor.
  const [posts] = useState(() => getLoadedRows(cache, outbox.operations, project.id, 'posts'));
  const filter = usePostFilter(project, posts);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.initialValue !== undefined);

  function createInitialValues(): PostForm {
    const values = draft.initialValue ?? EMPTY_POST_FORM;
    const defaultLabels =
      project.role === 'client'
        ? {
            roomId: getGeneralLabelId(project.rooms),
            categoryId: getGeneralLabelId(project.categories),
          }
        : posts.find(post => post.authorId === userId);
    return {
      ...values,
      roomId: preselectLabel(project.rooms, {
        draftId: values.roomId,
        filteredIds: filter.selection.room ?? [],
        lastUsedId: defaultLabels?.roomId,
      }),
      categoryId: preselectLabel(project.categories, {
        draftId: values.categoryId,
        filteredIds: filter.selection.category ?? [],
        lastUsedId: defaultLabels?.categoryId,
      }),
    };
  }

  const [initialValues] = useState(createInitialValues);
  const state = usePostForm(
    project,
    initialValues,
    withErrorToast(values => (hasContent(values) ? draft.saveDraft(values) : draft.clearDraft())),
  );
  const [postId] = useState(() => generateUuid());
  useDraftAdditionListener(project.id, addition =>
    state.updateValues(appendToForm(state.values, addition)),
  );

  const canNotifyClients =
    project.role !== 'client' &&
    project.clients.length > 0 &&
    state.audience.visibility === 'everyone';

  async function savePost(values: PostForm) {
    const body = createPostBody(
      { ...values, attachments: state.attachmentEditor.availableAttachments },
      project.members,
    );
    await state.enqueuePost({
      type: 'post.create',
      projectId: project.id,
      rowId: postId,
      body: { ...body, notifiesClients: canNotifyClients && values.notifiesClients === true },
    });
    useLastCreatedPostId.setState(postId);
    withErrorToast(draft.clearDraft)();
    navigation.goBack();
    if (filterRows([{ ...body, authorId: userId }], filter.fields, filter.selection).length === 0)
      showToast('Your filter hides the new post.', { label: 'Show all', onPress: filter.clear });
  }

  function cancel() {
    if (hasContent(state.values)) showToast('Draft saved');
    navigation.goBack();
  }

  async function discardDraft() {
    const isConfirmed = await confirmDiscarding(
      'this draft',
      'Its text and attachments will be removed.',
    );
    if (!isConfirmed) return;
    setIsDraftRestored(false);
    state.updateValues({ ...EMPTY_MESSAGE, visibility: state.audience.visibility });
    await state.attachmentEditor.deleteLocalFiles();
  }

  return {
    state,
    isDraftRestored,
    canNotifyClients,
    submit: () => state.submitForm(savePost),
    cancel,
    discardDraft: withErrorToast(discardDraft),
  };
}
