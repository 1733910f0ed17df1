import { formatCount } from '../../../shared/format/text';
import { requestConfirmation } from '../../../shared/ui';

/** Asks before photos from the camera, which have no other copy, are removed. */
export function confirmDiscardingPhotos(photoCount: number): Promise<boolean> {
  return requestConfirmation({
    title:
      photoCount === 1 ? 'Discard this photo?' : `Discard ${formatCount(photoCount, 'photo')}?`,
    message: "Photos that you don't use aren't kept on your phone.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
}

/** Resolves whether the editor may close, and asks the user if that would lose edits. */
export async function confirmLeavingEditor(editor: { isSaving: boolean; hasChanges: boolean }) {
  if (editor.isSaving) return false;
  if (!editor.hasChanges) return true;
  return requestConfirmation({
    title: 'Discard your edits?',
    message: 'The photo stays as it was.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
