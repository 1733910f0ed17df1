import { useState } from 'react';
import { useStore } from 'zustand';
import type { PhotoRoutes } from '../../../shared/navigation/photoRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { withErrorToast } from '../../../shared/ui';
import type { CameraSession } from '../domain/cameraSession';
import { cameraSettingsStore } from '../domain/cameraSettings';
import { confirmDiscardingPhotos } from '../domain/confirmations';
import { createShot, type PhotoOriginal } from '../domain/photoOriginals';
import { usePhotoEditor } from './usePhotoEditor';
import { usePhotoRequest } from './usePhotoRequest';
import { usePhotoSource } from './usePhotoSource';
import { useTemporaryFiles } from './useTemporaryFiles';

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
      if (editor.hasChanges && !(await confirmDiscardingPhotos(1))) return;
      setShots([]);
    }
    setIsEditing(false);
  }

  const returnPhotos = usePhotoRequest(requestId, async () => {
    if (!isEditing) return shots.length === 0 || confirmDiscardingPhotos(shots.length);
    if (!editor.isSaving) await returnToCamera();
    return false;
  });

  const session: CameraSession = {
    shotCount: shots.length,
    lastShotUri: shots.at(-1)?.uri,
    limit,
    seriesChoice: {
      isSeries,
      setIsSeries: isSelected => cameraSettingsStore.setState({ isSeries: isSelected }),
    },
    addShot(uri) {
      trackFile(uri);
      setShots(current => [...current, createShot(uri)]);
      if (!isSeries || shots.length + 1 >= limit) setIsEditing(true);
    },
    reviewShots: () => setIsEditing(true),
    pickFromLibrary: withErrorToast(async () => {
      const photos = await pickPhotos(limit);
      if (photos.length > 0) returnPhotos(photos);
    }),
    close: () => navigation.goBack(),
  };

  return {
    session,
    editor,
    isEditing,
    isSeries,
    returnPhotos,
    returnToCamera: withErrorToast(returnToCamera),
    removeShot: withErrorToast(async (uri: string) => {
      if (!(await confirmDiscardingPhotos(1))) return;
      setShots(current => current.filter(shot => shot.uri !== uri));
    }),
  };
}
