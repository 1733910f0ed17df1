import { limits } from '../../../shared/api/generated/rules';
import type { Post } from '../../../shared/api/types';
import type { TaskValues } from './taskForm';

const MAX_TITLE_LENGTH = 80;

/** Returns the first line, shortened at a word if it is long. */
function createTitle(text: string): string {
  const characters = [...text.split('\n')[0]!];
  if (characters.length <= MAX_TITLE_LENGTH) return characters.join('');
  return `${characters
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}

/** Returns the values of a task that is made from `post`. Keeping the audience never widens it. */
export function createPostValues({
  id,
  text,
  roomId,
  mediaIds,
  visibility,
}: Post): Partial<TaskValues> {
  const title = createTitle(text);
  return {
    sourcePostId: id,
    title,
    notes: title === text ? '' : [...text].slice(0, limits.taskNotesLength).join(''),
    roomId,
    attachments: mediaIds.map(mediaId => ({ mediaId })),
    visibility,
  };
}
