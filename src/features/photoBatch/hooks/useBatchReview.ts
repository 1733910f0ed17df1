import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Label } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { getLoadedRows } from '../../../shared/sync/cascades';
import { withErrorToast } from '../../../shared/ui';
import { confirmDiscardingPhotos, usePhotoSource } from '../../photos';
import { useLastCreatedPostId } from '../../posts';
import { useEditorAudience, type ProjectView } from '../../projects';
import {
  batchDetailsSchema,
  createBatchPosts,
  type BatchDetails,
  type BatchPhoto,
  type PhotoBatch,
} from '../domain/photoBatch';
import type { PhotoBatchStore } from '../domain/photoBatchStore';

export interface BatchReviewProps {
  project: ProjectView;
  batch: PhotoBatch;
  store: PhotoBatchStore;
}

export type BatchReview = ReturnType<typeof useBatchReview>;

/** Returns `labelId`, or an empty id if its label was deleted. */
function validateLabelId(labels: Label[], labelId: string | undefined): string {
  return labels.find(label => label.id === labelId)?.id ?? '';
}

export function useBatchReview({ project, batch, store }: BatchReviewProps) {
  const projectId = project.id;
  const navigation = useAppNavigation();
  const sync = useSync();
  const { files } = useServices();
  const photoSource = usePhotoSource();

  function createInitialDetails(): BatchDetails {
    const posts = getLoadedRows(sync.cache, sync.outbox.operations, projectId, 'posts');
    const labels = batch.details ?? posts.find(post => post.authorId === sync.userId);
    return {
      text: '',
      visibility: 'everyone',
      ...batch.details,
      roomId: validateLabelId(project.rooms, labels?.roomId),
      categoryId: validateLabelId(project.categories, labels?.categoryId),
    };
  }

  const [defaultValues] = useState(createInitialDetails);
  const form = useForm({ resolver: zodResolver(batchDetailsSchema), defaultValues });
  const details = { ...defaultValues, ...useWatch({ control: form.control }) };
  const audience = useEditorAudience(project, details.visibility);

  async function changeDetail(name: keyof BatchDetails, value: string) {
    form.setValue(name, value, { shouldValidate: form.formState.isSubmitted });
    await store.saveDetails(form.getValues());
  }

  async function postPhotos(values: BatchDetails) {
    if (!(await audience.confirmAudience())) return;
    const { visibility } = audience;
    await store.submitPhotos(async photos => {
      const changes = createBatchPosts(projectId, photos, { ...values, visibility });
      await sync.enqueue(...changes);
      useLastCreatedPostId.setState(changes.at(-1)?.rowId);
      navigation.popTo('Project', { projectId, tab: 'posts' });
    });
  }

  async function editPhoto(mediaId: string) {
    await store.renderCaptures();
    const { file } = (await store.readBatch()).photos.find(photo => photo.mediaId === mediaId)!;
    const editedFile = await photoSource.editPhoto(file);
    if (!editedFile) return;
    await store.updatePhoto(mediaId, { file: editedFile });
    await files.remove(file.path);
  }

  async function discardPhotos(photos: BatchPhoto[]) {
    if (!(await confirmDiscardingPhotos(photos.length))) return;
    if (photos.length === batch.photos.length) navigation.goBack();
    await store.discardPhotos(photos.map(photo => photo.mediaId));
  }

  return {
    title: formatCount(batch.photos.length, 'photo'),
    details,
    audience,
    errors: form.formState.errors,
    isPosting: form.formState.isSubmitting,
    changeDetail: withErrorToast(changeDetail),
    post: withErrorToast(() => form.handleSubmit(postPhotos)()),
    editPhoto: withErrorToast(editPhoto),
    saveCaption: withErrorToast((mediaId: string, caption: string) =>
      store.updatePhoto(mediaId, { caption: caption || undefined }),
    ),
    discardPhotos: withErrorToast(discardPhotos),
  };
}
