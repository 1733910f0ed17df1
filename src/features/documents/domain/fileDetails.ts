import type { Media, Schemas } from '../../../shared/api/types';
import { isPhotoFile } from '../../../shared/files/fileKinds';
import { formatCount, formatFileSize } from '../../../shared/format/text';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { ProjectView } from '../../projects';

export type FileDetails = Pick<Media, 'roomId' | 'categoryId' | 'visibility'>;

export function getChangedDetails(file: FileDetails, details: FileDetails): Schemas['UpdateMedia'] {
  return {
    ...(details.roomId !== file.roomId && { roomId: details.roomId }),
    ...(details.categoryId !== file.categoryId && { categoryId: details.categoryId }),
    ...(details.visibility !== file.visibility && { visibility: details.visibility }),
  };
}

/** Formats "Kitchen · Cabinets · 1.8 MB", or "… · 5 sheets" for a plan. */
export function formatFileDetails(project: Pick<ProjectView, 'getLabelName'>, file: Media): string {
  const sheetCount = file.sheetSet?.items.length;
  return [
    project.getLabelName(file.roomId),
    project.getLabelName(file.categoryId),
    sheetCount ? formatCount(sheetCount, 'sheet') : formatFileSize(file.sizeBytes),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats "2 photos" or "3 files". */
export function formatBatchCount(files: LocalFile[]): string {
  return formatCount(files.length, files.every(isPhotoFile) ? 'photo' : 'file');
}
