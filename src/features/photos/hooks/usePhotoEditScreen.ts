import { useEffect, useState } from 'react';
import type { PhotoRoutes } from '../../../shared/navigation/photoRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { showToast } from '../../../shared/ui';
import { confirmLeavingEditor } from '../domain/confirmations';
import type { PhotoOriginal } from '../domain/photoOriginals';
import { usePhotoEditor } from './usePhotoEditor';
import { usePhotoRequest } from './usePhotoRequest';
import { usePhotoOriginals } from './usePhotoWriter';

export function usePhotoEditScreen({
  requestId,
  file,
  lockedRatio,
  isCopy,
}: PhotoRoutes['PhotoEdit']) {
  const navigation = useAppNavigation();
  const originals = usePhotoOriginals();
  const [original, setOriginal] = useState<PhotoOriginal>();
  const editor = usePhotoEditor(original ? [{ ...original, isReadOnly: isCopy }] : [], lockedRatio);

  const returnPhotos = usePhotoRequest(requestId, () => confirmLeavingEditor(editor));

  useEffect(() => {
    originals.find(file).then(setOriginal, () => {
      showToast('This photo is no longer on your phone.');
      navigation.goBack();
    });
  }, [originals, file, navigation]);

  return { editor, returnPhotos, cancel: () => navigation.goBack() };
}
