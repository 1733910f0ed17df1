import { format } from 'date-fns/format';

/** Splits "A1.2 plan.pdf" into "A1.2 plan" and ".pdf". `suffix` is empty without an extension. */
export function splitFileName(fileName: string): { baseName: string; suffix: string } {
  const suffix = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  return { baseName: fileName.slice(0, fileName.length - suffix.length), suffix };
}

/** Returns `newName` with the extension of `currentName`, as the server stores a rename. */
export function preserveExtension(currentName: string, newName: string): string {
  const { suffix } = splitFileName(currentName);
  const typed = splitFileName(newName);
  const hasSuffix = typed.suffix.toLowerCase() === suffix.toLowerCase();
  return (hasSuffix ? typed.baseName.trimEnd() : newName) + suffix;
}

/** Formats "Photo 2027-03-04 09.30.15", without an extension. */
export function formatPhotoName(date: Date): string {
  return `Photo ${format(date, 'yyyy-MM-dd HH.mm.ss')}`;
}
