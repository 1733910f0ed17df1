import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { limits } from '../../../shared/api/generated/rules';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import { getGeneralLabelId, postFormSchema, useLastCreatedPostId } from '../../posts';
import { confirmDiscarding, type ProjectView } from '../../projects';
import type { UpdateValues, WeeklyDraft } from './useWeeklyDraft';

export function useWeeklyUpdateEditor(
  project: ProjectView,
  { stored, photos, createValues }: WeeklyDraft,
) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const [postId] = useState(() => generateUuid());
  const [values, setValues] = useState(() => stored.initialValue ?? createValues());
  const [isRestored, setIsRestored] = useState(stored.initialValue !== undefined);
  const [isPosting, setIsPosting] = useState(false);
  const [error, setError] = useState<string>();
  // A ticked photo can be deleted or made team-only in the meantime.
  const mediaIds = values.mediaIds.filter(id => photos.some(photo => photo.id === id));

  function updateValues(fields: Partial<UpdateValues>) {
    const nextValues = { ...values, ...fields };
    setValues(nextValues);
    setError(undefined);
    withErrorToast(stored.saveDraft)(nextValues);
  }

  function togglePhoto(mediaId: string) {
    if (mediaIds.includes(mediaId))
      updateValues({ mediaIds: mediaIds.filter(id => id !== mediaId) });
    else if (mediaIds.length < limits.attachedPhotoCount)
      updateValues({ mediaIds: [...mediaIds, mediaId] });
    else showToast(`An update can have up to ${limits.attachedPhotoCount} photos.`);
  }

  async function postUpdate() {
    const { data: form, error: formError } = postFormSchema.safeParse({
      text: values.text,
      attachments: mediaIds.map(mediaId => ({ mediaId })),
      pickedUserIds: [],
      roomId: getGeneralLabelId(project.rooms),
      categoryId: getGeneralLabelId(project.categories),
      visibility: 'everyone',
    });
    if (!form) return setError(formError.issues[0]?.message);
    const { text, roomId, categoryId } = form;
    const body = {
      kind: 'weekly_update',
      notifiesClients: true,
      text,
      mediaIds,
      roomId,
      categoryId,
    } as const;
    setIsPosting(true);
    await sync
      .enqueue({ type: 'post.create', projectId: project.id, rowId: postId, body })
      .finally(() => setIsPosting(false));
    useLastCreatedPostId.setState(postId);
    withErrorToast(stored.clearDraft)();
    navigation.popTo('Project', { projectId: project.id, tab: 'posts' });
  }

  async function discardDraft() {
    if (!(await confirmDiscarding('this draft', 'A new one is written from this week.'))) return;
    await stored.clearDraft();
    setValues(createValues());
    setIsRestored(false);
  }

  return {
    text: values.text,
    mediaIds,
    error,
    isRestored,
    isPosting,
    setText: (text: string) => updateValues({ text }),
    togglePhoto,
    submit: withErrorToast(postUpdate),
    discardDraft: withErrorToast(discardDraft),
  };
}
