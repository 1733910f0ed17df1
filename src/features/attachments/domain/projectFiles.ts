import { foldText } from '../../../shared/format/folding';
import type { MediaRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';

/** An attachment can be referenced only once its own item has claimed it on the server. */
export function isReferable({ isAttachment, localFile, pending }: MediaRow): boolean {
  return !localFile || (!isAttachment && pending?.state !== 'failed');
}

/** Keeps the files whose name, caption and labels together hold every word of `query`. */
export function searchFiles(
  project: Pick<ProjectView, 'getLabelName'>,
  files: MediaRow[],
  query: string,
): MediaRow[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return files;
  return files.filter(({ fileName, caption, roomId, categoryId }) => {
    const labelNames = [roomId, categoryId].map(project.getLabelName);
    const text = foldText([fileName, caption, ...labelNames].join(' '));
    return words.every(word => text.includes(word));
  });
}
