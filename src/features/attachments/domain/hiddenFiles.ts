import type { Media, Visibility } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';

export interface HiddenFilesWarning {
  message: string;
  /** True when a client would get an empty item, which the server refuses. */
  isBlocking: boolean;
}

type File = Pick<Media, 'fileName' | 'visibility'>;

interface Content {
  visibility: Visibility;
  hasText: boolean;
}

/** Returns the warning for team-only files in an item that everyone can see. */
export function findHiddenFilesWarning(
  { photos, documents }: { photos: File[]; documents: File[] },
  { visibility, hasText }: Content,
): HiddenFilesWarning | undefined {
  const files = [...photos, ...documents];
  const hiddenFiles = files.filter(file => file.visibility === 'team');
  if (visibility === 'team' || hiddenFiles.length === 0) return undefined;
  const isSingle = hiddenFiles.length === 1;
  const subject = isSingle
    ? `${hiddenFiles[0]!.fileName} is`
    : `${formatCount(hiddenFiles.length, 'file')} are`;
  const isBlocking = !hasText && hiddenFiles.length === files.length;
  const consequence = isBlocking
    ? 'a client would see nothing here. Add a note or another file'
    : `a client won't see ${isSingle ? 'it' : 'them'}`;
  return { message: `${subject} team only, so ${consequence}.`, isBlocking };
}
