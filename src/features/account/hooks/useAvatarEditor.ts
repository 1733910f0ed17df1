import { useMutation } from '@tanstack/react-query';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { useSessionManager, useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';

export function useAvatarEditor() {
  const { files } = useServices();
  const { api, transport } = useSync();
  const sessionManager = useSessionManager();
  const photoSource = usePhotoSource();

  const upload = useMutation({
    async mutationFn({ path }: LocalFile) {
      await transport.upload({ route: '/me/avatar', path, fields: {} });
      await sessionManager.updateUser(await unwrapReply(api.GET('/me')));
    },
  });

  const removal = useMutation({
    mutationFn: async () => sessionManager.updateUser(await unwrapReply(api.DELETE('/me/avatar'))),
    onError: error => showToast(getUserMessage(error)),
  });

  async function uploadWithRetry(photo: LocalFile): Promise<void> {
    try {
      await upload.mutateAsync(photo);
    } catch (error) {
      const isRetried = await requestConfirmation({
        title: "Your photo wasn't saved",
        message: getUserMessage(error),
        confirmLabel: 'Try again',
      });
      if (isRetried) await uploadWithRetry(photo);
    }
  }

  async function cropAndUpload([photo]: LocalFile[]): Promise<void> {
    if (!photo) return;
    const squarePhoto = await photoSource.editPhoto(photo, { lockedRatio: '1:1' });
    await files.remove(photo.path);
    if (!squarePhoto) return;
    await uploadWithRetry(squarePhoto);
    await files.remove(squarePhoto.path);
  }

  return {
    isSaving: upload.isPending || removal.isPending,
    takePhoto: withErrorToast(async () => cropAndUpload(await photoSource.takePhotos(1))),
    pickPhoto: withErrorToast(async () => cropAndUpload(await photoSource.pickPhotos(1))),
    removePhoto: () => removal.mutate(),
  };
}
