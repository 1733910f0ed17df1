import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { Pin } from '../../../shared/api/types';
import type { Point } from '../../../shared/imaging/geometry';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useSync } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import type { PinGroup } from '../domain/pinnedItems';
import type { PlanSheet } from '../domain/planRows';

const MAX_PHOTO_COUNT = 10;

export type PinPlacement = ReturnType<typeof usePinPlacement>;

/**
 * Placing pins on a sheet. It stays active after each pin, so that a punch walk goes on with a tap.
 * `onPin` receives the group of each new pin.
 */
export function usePinPlacement({ plan, sheet }: PlanSheet, onPin: (group: PinGroup) => void) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const { takePhotos, pickPhotos } = usePhotoSource();
  const { projectId } = plan;
  const [isActive, setIsActive] = useState(false);
  const [placedPin, setPlacedPin] = useState<Pin>();
  const pin = placedPin?.sheetId === sheet.id ? placedPin : undefined;

  function finishPin(group: PinGroup) {
    setPlacedPin(undefined);
    onPin(group);
  }

  function createTask(type: 'punch' | 'task') {
    navigation.push('TaskEditor', { projectId, type, pin, isCameraFirst: type === 'punch' });
    finishPin('open');
  }

  async function pinTask(task: TaskRow) {
    const body = { pin, base: { visibility: task.visibility } };
    await sync.enqueue({ type: 'task.update', projectId, rowId: task.id, body });
    finishPin('open');
  }

  /** No form asks for the photos' audience, so they take the plan's. */
  async function pinPhotos(getPhotos: (limit: number) => Promise<LocalFile[]>) {
    const files = await getPhotos(MAX_PHOTO_COUNT);
    if (files.length === 0) return;
    const { visibility } = plan;
    await sync.enqueue(
      ...files.map(
        file =>
          ({
            type: 'media.upload',
            projectId,
            rowId: generateUuid(),
            body: { file, pin, visibility },
          }) as const,
      ),
    );
    showToast(
      visibility === 'team' ? 'Pinned and added to Docs, team only' : 'Pinned and added to Docs',
    );
    finishPin('photos');
  }

  return {
    isActive,
    pin,
    placePin: ({ x, y }: Point) => {
      setIsActive(true);
      setPlacedPin({ mediaId: plan.id, sheetId: sheet.id, x, y });
    },
    stopPlacing: () => {
      setIsActive(false);
      setPlacedPin(undefined);
    },
    createTask,
    pinTask: withErrorToast(pinTask),
    pinCameraPhotos: withErrorToast(() => pinPhotos(takePhotos)),
    pinLibraryPhotos: withErrorToast(() => pinPhotos(pickPhotos)),
  };
}
