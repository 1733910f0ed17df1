import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { openPromise as openZip } from 'yauzl';
import {
  extensionAliases,
  mimesByExtension,
  officeMimesByExtension,
} from '../../acceptedFileTypes.js';
import { HttpError } from '../../http/errors.js';
import { countPages } from '../images/normalization.js';
import type { FileType } from '../images/processing.js';

const SAMPLE_BYTES = 8192;
/** PDF readers accept this many bytes before the header. */
const PDF_HEADER_RANGE_BYTES = 1024;

const ACCEPTED_TYPES_MESSAGE =
  'Kingpost takes PDFs, photos (JPEG, PNG, WebP, GIF, HEIC, AVIF, TIFF), Word, Excel, PowerPoint and OpenDocument files, and text (txt, csv, rtf).';

const TEXT_EXTENSIONS = ['txt', 'csv'];
/** The part that makes a ZIP archive an Office Open XML or an OpenDocument package. */
const MANIFEST_NAMES = ['[content_types].xml', 'meta-inf/manifest.xml'];
const MAX_EXAMINED_ENTRY_COUNT = 10_000;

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
  // Legacy Office files and password-protected current ones are Compound File Binary containers.
  if (signature === 'cfb') return officeMimesByExtension.has(named) ? named : undefined;
  if (TEXT_EXTENSIONS.includes(named) && (!signature || canBeText(sample))) return named;
  const hasPdfHeader = sample.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-');
  return !signature && named === 'pdf' && hasPdfHeader ? named : signature;
}

/** Part names are case-insensitive, which `file-type` does not allow for. */
async function isOfficePackage(zipPath: string): Promise<boolean> {
  try {
    const zip = await openZip(zipPath);
    for await (const { fileName } of zip.eachEntry()) {
      if (MANIFEST_NAMES.includes(fileName.toLowerCase())) return true;
      if (zip.entriesRead > MAX_EXAMINED_ENTRY_COUNT) break;
    }
    return false;
  } catch (error) {
    // Any other error means that the archive is malformed.
    if (error instanceof Error && 'syscall' in error) throw error;
    return false;
  }
}

/** Decides the type from the bytes, and for text and Office containers from the extension too. */
export async function detectFileType(filePath: string, fileName: string): Promise<FileType> {
  const signature = await fileTypeFromFile(filePath);
  const sample = await readStream(createReadStream(filePath, { end: SAMPLE_BYTES - 1 }));
  const namedExtension = path.extname(fileName.trim()).slice(1).toLowerCase();
  const isNamedPackage =
    signature?.ext === 'zip' &&
    officeMimesByExtension.has(namedExtension) &&
    (await isOfficePackage(filePath));
  const extension = isNamedPackage
    ? namedExtension
    : decideExtension(signature?.ext, namedExtension, sample);
  const type = findTypeByExtension(extension ?? '');
  if (type?.extension === 'tif') return { ...type, isMultiPage: (await countPages(filePath)) > 1 };
  if (type) return type;
  throw new HttpError(415, {
    code: 'unsupported_file_type',
    message: `file "${fileName}" has the unsupported type "${signature?.mime ?? 'unknown'}"`,
    userMessage: findTypeByExtension(namedExtension)
      ? `This isn't a real .${namedExtension} file. ${ACCEPTED_TYPES_MESSAGE}`
      : ACCEPTED_TYPES_MESSAGE,
  });
}
