import { splitFileName } from '../../../shared/files/fileNames';

export type FileFormat = 'pdf' | 'spreadsheet' | 'wordDocument' | 'presentation' | 'other';

const suffixPatterns: [FileFormat, RegExp][] = [
  ['pdf', /^\.pdf$/i],
  ['spreadsheet', /^\.(xl\w+|o[dt]s|csv)$/i],
  ['wordDocument', /^\.(do[ct][xm]?|o[dt]t|rtf)$/i],
  ['presentation', /^\.(pp\w+|pot[xm]?|o[dt]p)$/i],
];

/** The server gives every stored name the extension of its true type. */
export function getFileFormat(fileName: string): FileFormat {
  const { suffix } = splitFileName(fileName);
  return suffixPatterns.find(([, pattern]) => pattern.test(suffix))?.[0] ?? 'other';
}
