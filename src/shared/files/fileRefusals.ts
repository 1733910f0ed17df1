import { fileTypes, limits } from '../api/generated/rules';
import type { LocalFile } from '../ports/fileStore';
import { splitFileName } from './fileNames';

/** A picked file that the server would not accept. `reason` is in the user's words. */
export interface FileRefusal {
  name: string;
  reason: string;
}

const UNKNOWN_MIME = 'application/octet-stream';

function isSupportedType({ name, mime }: Pick<LocalFile, 'name' | 'mime'>): boolean {
  const extension = splitFileName(name.trim()).suffix.slice(1).toLowerCase();
  if (Object.keys(fileTypes).includes(extension)) return true;
  // The server reads the type from the bytes, so "A1.2" can be a PDF. Text needs its extension.
  if (!/[a-z]/.test(extension) && (mime === UNKNOWN_MIME || mime === '')) return true;
  return !mime.startsWith('text/') && Object.values<string>(fileTypes).includes(mime);
}

export function findFileRefusal(file: Omit<LocalFile, 'path'>): FileRefusal | undefined {
  const { name, sizeBytes } = file;
  if (!isSupportedType(file))
    return { name, reason: 'Kingpost takes PDFs, photos, Office files and text' };
  if (sizeBytes > limits.fileBytes) return { name, reason: 'Files must be 50 MB or smaller' };
  return undefined;
}
