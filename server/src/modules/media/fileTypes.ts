import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { HttpError } from '../../http/errors.js';

export interface FileType {
  mime: string;
  extension: string;
}

const EXTENSIONS_DETECTED_FROM_BYTES = new Set([
  'pdf',
  'jpg',
  'png',
  'webp',
  'gif',
  'heic',
  'docx',
  'xlsx',
  'pptx',
]);

const LEGACY_OFFICE_MIMES = new Map([
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['ppt', 'application/vnd.ms-powerpoint'],
]);

const TEXT_MIMES = new Map([
  ['txt', 'text/plain'],
  ['csv', 'text/csv'],
]);

/** Decides the type from the bytes, and for text and legacy Office files from the extension too. */
export async function detectFileType(filePath: string, fileName: string): Promise<FileType> {
  const detected = await fileTypeFromFile(filePath);
  if (detected && EXTENSIONS_DETECTED_FROM_BYTES.has(detected.ext)) {
    return { mime: detected.mime, extension: detected.ext };
  }
  const extension = path.extname(fileName).slice(1).toLowerCase();
  const mime =
    detected?.ext === 'cfb' ? LEGACY_OFFICE_MIMES.get(extension) : TEXT_MIMES.get(extension);
  if (mime) return { mime, extension };
  throw new HttpError(415, {
    code: 'unsupported_file_type',
    message: `file "${fileName}" has the unsupported type "${detected?.mime ?? 'unknown'}"`,
    userMessage:
      'Kingpost takes PDFs, photos (JPEG, PNG, WebP, GIF, HEIC), Office files (doc, docx, xls, xlsx, ppt, pptx) and text (txt, csv).',
  });
}
