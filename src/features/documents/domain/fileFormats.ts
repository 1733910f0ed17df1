import { splitFileName } from '../../../shared/files/fileNames';

export type FileFormat = 'pdf' | 'spreadsheet' | 'wordDocument' | 'presentation' | 'other';

const formatsBySuffix: Record<string, FileFormat> = {
  '.pdf': 'pdf',
  '.xls': 'spreadsheet',
  '.xlsx': 'spreadsheet',
  '.csv': 'spreadsheet',
  '.doc': 'wordDocument',
  '.docx': 'wordDocument',
  '.ppt': 'presentation',
  '.pptx': 'presentation',
};

/** The server gives every stored name the extension of its true type. */
export function getFileFormat(fileName: string): FileFormat {
  return formatsBySuffix[splitFileName(fileName).suffix.toLowerCase()] ?? 'other';
}
