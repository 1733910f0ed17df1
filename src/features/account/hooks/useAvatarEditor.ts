import { useMutation } from '@tanstack/react-query';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import { logError } from '../../../shared/logging/logError';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { useSessionManager, useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';

const EDITOR_OPTIONS = { lockedRatio: '1:1' } as const;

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
      logError('avatar.upload', error);
      const isRetried = await requestConfirmation({
        title: "Your photo wasn't saved",
        message: getUserMessage(error),
        confirmLabel: 'Try again',
      });
      if (isRetried) await uploadWithRetry(photo);
    }
  }

  async function saveAvatar(squarePhoto: LocalFile | undefined): Promise<void> {
    if (!squarePhoto) return;
    await uploadWithRetry(squarePhoto);
    await files.remove(squarePhoto.path);
  }

  const takePhoto = withErrorToast(async () => {
    const [squarePhoto] = await photoSource.takePhotos(1, EDITOR_OPTIONS);
    await saveAvatar(squarePhoto);
  });

  const pickPhoto = withErrorToast(async () => {
    const [photo] = await photoSource.pickPhotos(1);
    if (!photo) return;
    const squarePhoto = await photoSource.editPhoto(photo, EDITOR_OPTIONS);
    await files.remove(photo.path);
    await saveAvatar(squarePhoto);
  });

  return {
    isSaving: upload.isPending || removal.isPending,
    takePhoto,
    pickPhoto,
    removePhoto: () => removal.mutate(),
  };
}
