import { useCallback, useMemo, useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import type { MediaRow } from '../../../shared/sync/collections';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import {
  formatSkippedPhotos,
  listActionTargets,
  toggleIds,
  type PhotoLabels,
} from '../domain/photoSelection';
import { useFileExport } from './useFileExport';

export type PhotoSelection = ReturnType<typeof usePhotoSelection>;

/** The multi-select mode of the photo grid. Only `listedPhotos` count as selected. */
export function usePhotoSelection(project: ProjectView, listedPhotos: MediaRow[]) {
  const sync = useSync();
  const { shareFiles } = useFileExport();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const photos = useMemo(
    () => (selectedIds ? listedPhotos.filter(photo => selectedIds.has(photo.id)) : []),
    [listedPhotos, selectedIds],
  );
  const { relabelable, removable } = listActionTargets(project, photos, sync.userId);
  const getTarget = (photo: MediaRow) => ({ projectId: project.id, rowId: photo.id });
  const end = useCallback(() => setSelectedIds(undefined), []);
  const togglePhotos = useCallback((toggledPhotos: MediaRow[]) => {
    const mediaIds = toggledPhotos.map(photo => photo.id);
    setSelectedIds(ids => toggleIds(ids, mediaIds));
  }, []);

  async function applyChanges(changes: Change[], formatMessage: (photoCount: string) => string) {
    await sync.enqueue(...changes);
    end();
    showToast(formatMessage(formatCount(changes.length, 'photo')));
  }

  const relabelPhotos = (body: PhotoLabels) =>
    applyChanges(
      relabelable.map(photo => ({ type: 'media.update', ...getTarget(photo), body })),
      photoCount => `${photoCount} relabeled`,
    );

  const movePhotos = (targetName: string, body: Schemas['TransferMedia']) =>
    applyChanges(
      removable.map(photo => ({ type: 'media.move', ...getTarget(photo), body })),
      photoCount => `Moving ${photoCount} to ${targetName}`,
    );

  async function deletePhotos() {
    const unsentCount = removable.filter(photo => photo.localFile).length;
    const sentences = [
      'Deleted photos disappear for everyone, and can be restored from Recently deleted for 30 days.',
      unsentCount > 0 && `${formatCount(unsentCount, 'unsent photo')} can't be restored.`,
      formatSkippedPhotos(photos.length, removable.length),
    ];
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCount(removable.length, 'photo')}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await applyChanges(
      removable.map(photo => ({ type: 'media.delete', ...getTarget(photo), body: null })),
      photoCount => `${photoCount} deleted`,
    );
  }

  return {
    /** Undefined outside multi-select mode. */
    selectedIds,
    photos,
    relabelable,
    removable,
    begin: () => setSelectedIds(new Set()),
    end,
    togglePhotos,
    sharePhotos: () => shareFiles(photos),
    relabelPhotos: withErrorToast(relabelPhotos),
    movePhotos: withErrorToast(movePhotos),
    deletePhotos: withErrorToast(deletePhotos),
  };
}
