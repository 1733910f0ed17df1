import { useCallback, useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { useDocumentCache } from '../../../shared/files/useDocumentCache';
import { confirmDeletion } from '../../../shared/items/confirmDeletion';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { useRow } from '../../../shared/sync/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { confirmSharingWithClients, type ProjectView } from '../../projects';
import { useFileExport } from './useFileExport';
import { useFileRetry } from './useFileRetry';
import { useNewVersion } from './useNewVersion';

export type TransferMode = 'copy' | 'move';
export type FileSheet = 'menu' | 'share' | 'rename' | 'caption' | 'details' | TransferMode;

export type FileActions = ReturnType<typeof useFileActions>;

interface Selection {
  /** The file as it was when selected, which the forms start from. */
  file: MediaRow;
  /** Changes with every selection, which resets the forms of the sheets. */
  key: number;
}

/** The state and actions behind `FileSheets`. `onRemove` follows a deletion or a move. */
export function useFileActions(project: ProjectView, onRemove?: () => void) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const documentCache = useDocumentCache();
  const newVersion = useNewVersion();
  const [selection, setSelection] = useState<Selection>();
  const [visibleSheet, setVisibleSheet] = useState<FileSheet>();
  // A new version can arrive while a sheet is open. A removed file stays until its sheet closes.
  const currentFile = useRow(project.id, 'media', selection?.file.id);
  const getTarget = (file: MediaRow) => ({ projectId: project.id, rowId: file.id });

  const selectFile = useCallback((file: MediaRow, sheet: FileSheet = 'menu') => {
    setSelection(previous => ({ file, key: (previous?.key ?? 0) + 1 }));
    setVisibleSheet(sheet);
  }, []);

  async function updateFile(file: MediaRow, changes: Schemas['UpdateMedia']) {
    if (changes.visibility === 'everyone' && !(await confirmSharingWithClients(project.clients))) {
      return;
    }
    const body = { ...changes, base: { visibility: file.visibility } };
    await sync.enqueue({ type: 'media.update', ...getTarget(file), body });
  }

  async function transferFile(
    file: MediaRow,
    mode: TransferMode,
    targetName: string,
    body: Schemas['TransferMedia'],
  ) {
    await sync.enqueue({ type: `media.${mode}`, ...getTarget(file), body });
    showToast(`${mode === 'copy' ? 'Copying' : 'Moving'} to ${targetName}`);
    if (mode === 'move') onRemove?.();
  }

  async function deleteFile(file: MediaRow) {
    const isConfirmed = await confirmDeletion(sync, {
      rowId: file.id,
      title: `Delete “${file.fileName}”?`,
      effect: 'It disappears for everyone.',
    });
    if (!isConfirmed) return;
    await sync.enqueue({ type: 'media.delete', ...getTarget(file), body: null });
    onRemove?.();
  }

  async function cancelUpload(file: MediaRow, operationId: string) {
    // A camera photo exists nowhere else on the phone.
    const isConfirmed =
      file.kind !== 'photo' ||
      (await requestConfirmation({
        title: 'Discard this photo?',
        message: "It hasn't been uploaded yet.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await sync.discardOperation(operationId);
    if (file.localFile) onRemove?.();
  }

  return {
    ...useFileExport(),
    project,
    selection: selection && { ...selection, currentFile: currentFile ?? selection.file },
    visibleSheet,
    selectFile,
    showSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(undefined),
    openHistory: (file: MediaRow) =>
      navigation.navigate('VersionHistory', { projectId: project.id, mediaId: file.id }),
    update: withErrorToast(updateFile),
    newVersion,
    addVersion: newVersion.pickFile,
    transfer: withErrorToast(transferFile),
    deleteFile: withErrorToast(deleteFile),
    cancelUpload: withErrorToast(cancelUpload),
    setKept: withErrorToast((file: MediaRow, isKept: boolean) =>
      documentCache.setKept(file, isKept),
    ),
    retry: useFileRetry(),
    discard: withErrorToast((operationId: string) => sync.discardOperation(operationId)),
  };
}
