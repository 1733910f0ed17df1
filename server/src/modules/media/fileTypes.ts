import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { extensionAliases, mimesByExtension } from '../../acceptedFileTypes.js';
import { HttpError } from '../../http/errors.js';
import type { FileType } from '../images/processing.js';

const SAMPLE_BYTES = 8192;
/** PDF readers accept this many bytes before the header. */
const PDF_HEADER_RANGE_BYTES = 1024;

const ACCEPTED_TYPES_MESSAGE =
  'Kingpost takes PDFs, photos (JPEG, PNG, WebP, GIF, HEIC), Office files (doc, docx, xls, xlsx, ppt, pptx) and text (txt, csv).';

const TEXT_EXTENSIONS = ['txt', 'csv'];
/** Legacy Office files and password-protected current ones are Compound File Binary containers. */
const OFFICE_EXTENSIONS = ['doc', 'xls', 'ppt', 'docx', 'xlsx', 'pptx'];

/** Returns the accepted type that `extension`, without its dot and in any case, stands for. */
export function findTypeByExtension(extension: string): FileType | undefined {
  const lowerCase = extension.toLowerCase();
  const canonicalExtension = extensionAliases.get(lowerCase) ?? lowerCase;
  const mime = mimesByExtension.get(canonicalExtension);
  return mime ? { mime, extension: canonicalExtension } : undefined;
}

/**
 * Text can begin like a binary format: "MZ-100" like an executable, "GIFT" like an image and a
 * UTF-16 byte order mark like MPEG audio. Those formats have NUL bytes and no byte order mark.
 */
function canBeText(sample: Buffer): boolean {
  return !sample.includes(0) || ['fffe', 'feff'].includes(sample.toString('hex', 0, 2));
}

/** Returns the extension that the content has, given its signature and the extension in its name. */
function decideExtension(signature: string | undefined, named: string, sample: Buffer) {
  if (signature === 'pdf') return signature;
  if (signature === 'cfb') return OFFICE_EXTENSIONS.includes(named) ? named : undefined;
  if (TEXT_EXTENSIONS.includes(named) && (!signature || canBeText(sample))) return named;
  const hasPdfHeader = sample.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-');
  return !signature && named === 'pdf' && hasPdfHeader ? named : signature;
}

/** Decides the type from the bytes, and for text and legacy Office files from the extension too. */
export async function detectFileType(filePath: string, fileName: string): Promise<FileType> {
  const signature = await fileTypeFromFile(filePath);
  const sample = await readStream(createReadStream(filePath, { end: SAMPLE_BYTES - 1 }));
  const namedExtension = path.extname(fileName.trim()).slice(1).toLowerCase();
  const type = findTypeByExtension(decideExtension(signature?.ext, namedExtension, sample) ?? '');
  if (type) return type;
  throw new HttpError(415, {
    code: 'unsupported_file_type',
    message: `file "${fileName}" has the unsupported type "${signature?.mime ?? 'unknown'}"`,
    userMessage: findTypeByExtension(namedExtension)
      ? `This isn't a real .${namedExtension} file. ${ACCEPTED_TYPES_MESSAGE}`
      : ACCEPTED_TYPES_MESSAGE,
  });
}
