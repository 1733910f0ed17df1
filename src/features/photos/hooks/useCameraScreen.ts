import { useState } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../shared/format/text';
import type { PhotoRoutes } from '../../../shared/navigation/photoRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { requestConfirmation, withErrorToast } from '../../../shared/ui';
import { cameraSettingsStore } from '../domain/cameraSettings';
import { createShot, type PhotoOriginal } from '../domain/photoOriginals';
import { usePhotoEditor } from './usePhotoEditor';
import { usePhotoRequest } from './usePhotoRequest';
import { usePhotoSource } from './usePhotoSource';
import { useTemporaryFiles } from './useTemporaryFiles';

export type CameraScreenState = ReturnType<typeof useCameraScreen>;

function confirmDiscarding(photoCount: number): Promise<boolean> {
  return requestConfirmation({
    title:
      photoCount === 1 ? 'Discard this photo?' : `Discard ${formatCount(photoCount, 'photo')}?`,
    message: "Photos that you don't use aren't kept on your phone.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
}

/** The camera and the editor are two steps of one screen, so that edits survive further shots. */
export function useCameraScreen({ requestId, limit, lockedRatio }: PhotoRoutes['Camera']) {
  const navigation = useAppNavigation();
  const { pickPhotos } = usePhotoSource();
  const trackFile = useTemporaryFiles();
  const [shots, setShots] = useState<PhotoOriginal[]>([]);
  const [isEditing, setIsEditing] = useState(false);
  const isSeriesPreferred = useStore(cameraSettingsStore, settings => settings.isSeries);
  const isSeries = isSeriesPreferred && limit > 1;
  const editor = usePhotoEditor(shots, lockedRatio);

  /** A series keeps its shots. A single shot is taken again. */
  async function returnToCamera(): Promise<void> {
    if (!isSeries) {
      if (editor.hasChanges && !(await confirmDiscarding(1))) return;
      setShots([]);
    }
    setIsEditing(false);
  }

  const returnPhotos = usePhotoRequest(requestId, async () => {
    if (!isEditing) return shots.length === 0 || confirmDiscarding(shots.length);
    if (!editor.isSaving) await returnToCamera();
    return false;
  });

  return {
    editor,
    shots,
    limit,
    isEditing,
    isSeries,
    returnPhotos,
    returnToCamera: withErrorToast(returnToCamera),
    setIsSeries: (isSelected: boolean) => cameraSettingsStore.setState({ isSeries: isSelected }),
    openEditor: () => setIsEditing(true),
    close: () => navigation.goBack(),

    addShot: (uri: string) => {
      trackFile(uri);
      setShots(current => [...current, createShot(uri)]);
      if (!isSeries || shots.length + 1 >= limit) setIsEditing(true);
    },

    removeShot: withErrorToast(async (uri: string) => {
      if (!(await confirmDiscarding(1))) return;
      setShots(current => current.filter(shot => shot.uri !== uri));
    }),

    pickFromLibrary: withErrorToast(async () => {
      const photos = await pickPhotos(limit);
      if (photos.length > 0) returnPhotos(photos);
    }),
  };
}
