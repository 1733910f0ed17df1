import path from 'node:path';
import { createValidationError } from '../../http/errors.js';
import { countCodePoints } from '../../http/fields.js';
import { limits } from '../../limits.js';
import { truncateText } from '../../text.js';
import { findTypeByExtension } from './fileTypes.js';

const FALLBACK_BASE_NAME = 'File';

export const FORBIDDEN_NAME_CHARACTERS = /[/\\\p{Cc}]/gu;

/**
 * Returns the stored name of an upload whose content has `extension`. Another file type's extension
 * is replaced, a missing one is appended, and a name over the limit is shortened.
 */
export function createStoredName(uploadedName: string, extension: string): string {
  const name = uploadedName.trim().replace(FORBIDDEN_NAME_CHARACTERS, '-');
  const namedSuffix = path.extname(name);
  const namedType = findTypeByExtension(namedSuffix.slice(1));
  const baseName = namedType ? path.basename(name, namedSuffix) : name;
  const suffix = namedType?.extension === extension ? namedSuffix : `.${extension}`;
  const shortenedName = truncateText(baseName, limits.fileNameLength - suffix.length);
  return (shortenedName || FALLBACK_BASE_NAME) + suffix;
}

/** Returns `newName` with the extension of `currentName`, whether or not `newName` repeats it. */
export function preserveExtension(currentName: string, newName: string): string {
  const suffix = path.extname(currentName);
  const hasSuffix = newName.toLowerCase().endsWith(suffix.toLowerCase());
  const baseName = hasSuffix ? newName.slice(0, newName.length - suffix.length).trimEnd() : newName;
  if (!baseName) {
    throw createValidationError(
      'fileName',
      `fileName "${newName}" consists of the extension alone`,
      "The name can't be empty.",
    );
  }
  if (countCodePoints(baseName + suffix) > limits.fileNameLength) {
    throw createValidationError(
      'fileName',
      `fileName with the extension "${suffix}" exceeds ${limits.fileNameLength} code points`,
      `Use ${limits.fileNameLength} characters or fewer, including ${suffix}.`,
    );
  }
  return baseName + suffix;
}
