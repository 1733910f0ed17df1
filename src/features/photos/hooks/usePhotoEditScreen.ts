import { useEffect, useState } from 'react';
import type { PhotoRoutes } from '../../../shared/navigation/photoRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { requestConfirmation, showToast } from '../../../shared/ui';
import type { PhotoOriginal } from '../domain/photoOriginals';
import { usePhotoEditor } from './usePhotoEditor';
import { usePhotoRequest } from './usePhotoRequest';
import { usePhotoOriginals } from './usePhotoWriter';

export function usePhotoEditScreen({ requestId, file, lockedRatio }: PhotoRoutes['PhotoEdit']) {
  const navigation = useAppNavigation();
  const originals = usePhotoOriginals();
  const [original, setOriginal] = useState<PhotoOriginal>();
  const editor = usePhotoEditor(original ? [original] : [], lockedRatio);

  const returnPhotos = usePhotoRequest(requestId, async () => {
    if (editor.isSaving) return false;
    if (!editor.hasChanges) return true;
    return requestConfirmation({
      title: 'Discard your edits?',
      message: 'The photo stays as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  });

  useEffect(() => {
    originals.find(file).then(setOriginal, () => {
      showToast('This photo is no longer on your phone.');
      navigation.goBack();
    });
  }, [originals, file, navigation]);

  return { editor, returnPhotos, cancel: () => navigation.goBack() };
}
