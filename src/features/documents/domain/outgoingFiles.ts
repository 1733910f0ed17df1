import type { OutgoingFile } from '../../../shared/ports/outgoingFiles';
import type { Services } from '../../../shared/ports/services';

/** Saves `file` on the device, or shares it when access is denied. Resolves to true if saved. */
export async function saveOrShare(
  { fileSaver, fileSharer }: Pick<Services, 'fileSaver' | 'fileSharer'>,
  file: OutgoingFile,
): Promise<boolean> {
  const result = await fileSaver.saveFile(file);
  if (result === 'denied') await fileSharer.shareFile(file);
  return result === 'saved';
}

/** Opens a file in the system's viewer, or shares it when no app opens its type. */
export async function openOrShare(
  { systemViewer, fileSharer }: Pick<Services, 'systemViewer' | 'fileSharer'>,
  file: OutgoingFile,
): Promise<void> {
  if ((await systemViewer.openFile(file)) === 'unsupported') await fileSharer.shareFile(file);
}
