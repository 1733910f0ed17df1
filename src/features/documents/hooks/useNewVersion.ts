import { useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { useFileImport } from '../../../shared/files/useFileImport';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { withErrorToast } from '../../../shared/ui';
import { createVersionBase } from '../domain/versions';

export interface PickedVersion {
  document: MediaRow;
  file: LocalFile;
  base: Schemas['MediaBase'];
  isSubmitted?: boolean;
}

export type NewVersion = ReturnType<typeof useNewVersion>;

/** Adding a version: pick its file, then confirm the name and say what changed. */
export function useNewVersion() {
  const sync = useSync();
  const { documentPicker, files } = useServices();
  const importFiles = useFileImport();
  const [pickedVersion, setPickedVersion] = useState<PickedVersion>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function pickFile(document: MediaRow) {
    const [file] = await importFiles(await documentPicker.pickDocuments({ isMultiple: false }));
    if (!file) return;
    setPickedVersion({ document, file, base: createVersionBase(document, sync.outbox.operations) });
    setIsSheetVisible(true);
  }

  async function submit(
    { document, file, base }: PickedVersion,
    fields: { newName?: string; versionNote?: string },
  ) {
    const target = { projectId: document.projectId, rowId: document.id };
    await sync.enqueue({ type: 'media.addVersion', ...target, body: { file, base, ...fields } });
    setPickedVersion({ document, file, base, isSubmitted: true });
    setIsSheetVisible(false);
  }

  /** Runs when the sheet has closed. */
  async function finish() {
    setPickedVersion(undefined);
    if (pickedVersion && !pickedVersion.isSubmitted) await files.remove(pickedVersion.file.path);
  }

  return {
    pickedVersion,
    isSheetVisible,
    pickFile: withErrorToast(pickFile),
    submit,
    closeSheet: () => setIsSheetVisible(false),
    finish: withErrorToast(finish),
  };
}
